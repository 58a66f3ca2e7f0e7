import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { findNextChange } from '@/lib/playAlong/chart';
import { spacing } from '@/themes/tokens';

import { useCountInBeatIndex, usePlayAlong } from './playAlongContext';

const MAX_FONT_SIZE = 50;
const NEXT_FONT_RATIO = 0.54;
/** A chord name's width in Inter Bold, in ems: a mean character, and extra for a wide "m". */
const CHARACTER_WIDTH = 0.58;
const EXTRA_NAME_WIDTH = 0.5;
const MIN_CAPTION_WIDTH = 58;
/** Below this width the caption leaves out the bars until the change. */
const MIN_BAR_COUNT_WIDTH = 96;

interface UpcomingChordProps {
  chordIndex: number;
  fontSize: number;
  width: number;
}

/** The next chord, or the count while counting in. */
function UpcomingChord({ chordIndex, fontSize, width }: UpcomingChordProps) {
  const { t } = useTranslation();
  const resolved = usePlayAlong((state) => state.resolved);
  const isLooping = usePlayAlong((state) => state.isLooping);
  const countInBeatIndex = useCountInBeatIndex();
  const { chord, barCount } = findNextChange(resolved, chordIndex, isLooping);
  const name = chord?.name ?? t('playAlong.end');
  const caption = t('playAlong.next', { count: width < MIN_BAR_COUNT_WIDTH ? 1 : barCount });
  const isCountIn = countInBeatIndex !== null;

  return (
    <View
      accessible
      aria-label={isCountIn ? t('playAlong.countIn') : t('playAlong.nextChord', { name })}
      style={styles.upcoming}
    >
      <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {isCountIn ? t('playAlong.countIn') : caption}
      </Text>
      <Text
        variant="headline"
        color={isCountIn ? 'rootText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: 30 }}
      >
        {isCountIn ? countInBeatIndex + 1 : name}
      </Text>
    </View>
  );
}

/** Sized for the progression's longest name, so that nothing moves at a change. */
export function ChordNames({ chordIndex, width }: { chordIndex: number; width: number }) {
  const { t } = useTranslation();
  const { chords } = usePlayAlong((state) => state.resolved);
  const { name } = chords[chordIndex]!;
  const maxNameLength = Math.max(...chords.map((chord) => chord.name.length));
  const nameWidthEms = CHARACTER_WIDTH * maxNameLength + EXTRA_NAME_WIDTH;
  const textWidth = width - spacing.small;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    textWidth / (nameWidthEms * (1 + NEXT_FONT_RATIO)),
    (textWidth - MIN_CAPTION_WIDTH) / nameWidthEms,
  );

  return (
    <View style={styles.names}>
      <Text
        variant="pageTitle"
        aria-label={t('playAlong.currentChord', { name })}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.current, { fontSize, minWidth: nameWidthEms * fontSize }]}
      >
        {name}
      </Text>
      <UpcomingChord
        chordIndex={chordIndex}
        width={textWidth - nameWidthEms * fontSize}
        fontSize={Math.max(15, fontSize * NEXT_FONT_RATIO)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  current: { lineHeight: 56 },
  upcoming: { flex: 1 },
});
