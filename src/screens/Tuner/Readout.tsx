import { getOctave } from '@fretside/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TunerReading } from '@/lib/tuner/reading';
import { isTuningComplete } from '@/lib/tuner/tunerState';
import { isMicrophoneUnavailable } from '@/stores/tunerListener';
import { useTunerStore } from '@/stores/tunerStore';
import { accentColors, fontFamilies, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { STATUS_COLORS } from './statusColors';
import { useNoteLabels } from './useNoteLabels';

const STATUS_ICONS = { flat: ArrowUp, inTune: Check, sharp: ArrowDown, farSharp: ArrowDown };
const IDLE_ICONS = {
  listening: AudioLines,
  locked: AudioLines,
  finished: Check,
  askingPermission: Mic,
  suspended: Volume2,
  recovering: MicOff,
};

/** Keeps the last line from wrapping, which would move the pegs with each reading. */
const MAX_DETAIL_SCALE = 1.3;

interface ReadoutProps {
  /** The font size of the note's letter, and the height of its row. */
  noteSize: number;
}

/** The only component that renders for each reading. */
export function Readout({ noteSize }: ReadoutProps) {
  const reading = useTunerStore(useShallow((state) => state.tuner.reading));
  return reading ? (
    <NoteReadout reading={reading} noteSize={noteSize} />
  ) : (
    <IdleReadout noteSize={noteSize} />
  );
}

function NoteReadout({ reading, noteSize }: ReadoutProps & { reading: TunerReading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatName, formatNote } = useNoteLabels();
  const { noteMidi, noteCents, targetMidi, frequencyHz, status } = reading;
  const [letter, accidental] = formatName(noteMidi);
  const note = formatNote(noteMidi);
  const Icon = STATUS_ICONS[status];
  const color = STATUS_COLORS[status].text;

  let instruction: string = t(`tuner.instructions.${status}`);
  let offset: string = t('tuner.offset', {
    count: Math.abs(noteCents),
    cents: noteCents > 0 ? `+${noteCents}` : String(noteCents).replace('-', '−'),
    frequency: frequencyHz.toFixed(1),
  });
  if (noteMidi !== targetMidi) {
    instruction = t('tuner.instructionToTarget', { instruction, note: formatNote(targetMidi) });
    offset = t('tuner.noteOffset', { note, offset });
  }
  useAnnouncement(`${note}. ${instruction}`);

  // The explicit height lets the line overflow its row, where native layout would clip it.
  const letterFont = { fontSize: noteSize, lineHeight: 1.2 * noteSize, height: 1.2 * noteSize };
  const suffixFont = { fontSize: 0.36 * noteSize, lineHeight: 0.44 * noteSize };
  return (
    <View style={styles.readout}>
      <View accessible role="img" aria-label={note} style={[styles.note, { height: noteSize }]}>
        <View style={{ width: 0.3 * noteSize }} />
        <Text allowFontScaling={false} style={[styles.bold, letterFont]}>
          {letter}
        </Text>
        <View style={{ width: 0.3 * noteSize }}>
          <Text
            allowFontScaling={false}
            style={[styles.bold, suffixFont, { height: suffixFont.lineHeight }]}
          >
            {accidental}
          </Text>
          <Text allowFontScaling={false} color="secondaryText" style={[styles.bold, suffixFont]}>
            {getOctave(noteMidi)}
          </Text>
        </View>
      </View>
      <View style={styles.instruction}>
        <Icon size={22} strokeWidth={3} color={colors[color]} />
        <Text variant="headline" color={color} isCentered style={styles.instructionText}>
          {instruction}
        </Text>
      </View>
      <Text color="secondaryText" isCentered isTabular maxFontSizeMultiplier={MAX_DETAIL_SCALE}>
        {offset}
      </Text>
    </View>
  );
}

function IdleReadout({ noteSize }: ReadoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatString } = useNoteLabels();
  const targetIndex = useTunerStore((state) => state.tuner.targetIndex);
  const idleState = useTunerStore(({ microphoneStatus, tuner }) => {
    if (isMicrophoneUnavailable(microphoneStatus)) return 'recovering';
    if (microphoneStatus !== 'listening') return microphoneStatus;
    if (isTuningComplete(tuner)) return 'finished';
    return tuner.isLocked ? 'locked' : 'listening';
  });
  const title = t(`tuner.idle.${idleState}.title`, { string: formatString(targetIndex) });
  useAnnouncement(idleState === 'recovering' ? title : undefined);

  const Icon = IDLE_ICONS[idleState];
  const isFinished = idleState === 'finished';
  const badgeSize = 0.72 * noteSize;
  const badge = {
    width: badgeSize,
    height: badgeSize,
    backgroundColor: isFinished ? accentColors.success : colors.fill,
  };

  return (
    <View style={styles.readout}>
      <View style={[styles.note, { height: noteSize }]}>
        <View style={[styles.badge, badge]}>
          <Icon size={badgeSize / 2} color={isFinished ? accentColors.label : colors.text} />
        </View>
      </View>
      <Text variant="headline" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered maxFontSizeMultiplier={MAX_DETAIL_SCALE}>
        {t(`tuner.idle.${idleState}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingHorizontal: spacing.gutter },
  note: { flexDirection: 'row', alignItems: 'center' },
  bold: { fontFamily: fontFamilies.bold },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  instructionText: { flexShrink: 1 },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
