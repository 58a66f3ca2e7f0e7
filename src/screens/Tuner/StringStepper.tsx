import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_STRING_MIDI, MIN_STRING_MIDI } from '@/lib/tuner/tunings';
import { playHaptic } from '@/services/haptics';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useNoteLabels } from './useNoteLabels';

interface StringStepperProps {
  stringIndex: number;
  midi: number;
  onChange: (midi: number) => void;
}

export function StringStepper({ stringIndex, midi, onChange }: StringStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNote, formatOrdinal, formatString } = useNoteLabels();
  const string = formatString(stringIndex);

  function stepNote(semitones: number): void {
    playHaptic('selection');
    onChange(midi + semitones);
  }

  return (
    <View style={styles.column}>
      <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
        <IconButton
          variant="plain"
          icon={ChevronUp}
          label={t('tuner.editor.raise', { string })}
          isDisabled={midi >= MAX_STRING_MIDI}
          onPress={() => stepNote(1)}
        />
        <Text
          variant="title"
          aria-label={t('tuner.peg', { string, note: formatNote(midi) })}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatNote(midi)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronDown}
          label={t('tuner.editor.lower', { string })}
          isDisabled={midi <= MIN_STRING_MIDI}
          onPress={() => stepNote(-1)}
        />
      </View>
      <Text
        aria-hidden
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {formatOrdinal(stringIndex)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.tiny },
  stepper: { alignItems: 'center', borderRadius: radii.field },
});
