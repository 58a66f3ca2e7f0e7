import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/services/haptics';
import { usePreference } from '@/stores/preferencesStore';
import { useTunerStore } from '@/stores/tunerStore';
import { accentColors, radii } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { HeadstockDrawing } from './HeadstockDrawing';
import { computeHeadstockLayout, type HeadstockLayout } from './headstockLayout';
import { useNoteLabels } from './useNoteLabels';

export function Headstock({ height }: { height: number }) {
  const layout = computeHeadstockLayout(height, usePreference('leftHanded'));
  return (
    <View style={styles.headstock}>
      <HeadstockDrawing layout={layout} />
      {layout.strings.map((_, stringIndex) => (
        <Peg key={stringIndex} stringIndex={stringIndex} layout={layout} />
      ))}
    </View>
  );
}

function Peg({ stringIndex, layout }: { stringIndex: number; layout: HeadstockLayout }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatName, formatNote, formatString } = useNoteLabels();
  const midi = useTunerStore(({ tuner }) => tuner.stringMidis[stringIndex]!);
  const isTarget = useTunerStore(({ tuner }) => tuner.targetIndex === stringIndex);
  const isLocked = useTunerStore(({ tuner }) => isTarget && tuner.isLocked);
  const isTuned = useTunerStore(({ tuner }) => tuner.tunedIndexes.includes(stringIndex));
  const lockString = useTunerStore((state) => state.lockString);
  const unlockString = useTunerStore((state) => state.unlockString);

  function handlePress(): void {
    playHaptic('selection');
    if (isLocked) unlockString();
    else lockString(stringIndex);
  }

  const { pegSize, width, strings } = layout;
  const { pegX, y } = strings[stringIndex]!;
  const frame = {
    left: (width - pegSize) / 2 + pegX,
    top: y - pegSize / 2,
    width: pegSize,
    height: pegSize,
  };
  const untunedFill = isTarget ? colors.text : colors.fill;
  const backgroundColor = isTuned ? accentColors.success : untunedFill;

  return (
    <Touchable
      label={t(isTuned ? 'tuner.tunedPeg' : 'tuner.peg', {
        string: formatString(stringIndex),
        note: formatNote(midi),
      })}
      accessibilityHint={t(isLocked ? 'tuner.lockedPegHint' : 'tuner.pegHint')}
      aria-selected={isTarget}
      onPress={handlePress}
      style={[
        styles.peg,
        frame,
        { backgroundColor, borderColor: isTarget ? colors.text : backgroundColor },
      ]}
    >
      <Text
        variant="section"
        color={isTarget ? 'invertedText' : 'text'}
        maxFontSizeMultiplier={1.1}
        style={isTuned && styles.tunedLabel}
      >
        {formatName(midi)}
      </Text>
      {isTuned && (
        <View style={[styles.tick, { backgroundColor: colors.text, borderColor: colors.page }]}>
          <Check size={12} strokeWidth={4} color={colors.page} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headstock: { alignSelf: 'center' },
  peg: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2.5,
  },
  tunedLabel: { color: accentColors.label },
  tick: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 2,
  },
});
