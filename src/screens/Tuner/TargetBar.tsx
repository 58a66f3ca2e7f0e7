import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isTuningComplete } from '@/lib/tuner/tunerState';
import { useTunerStore } from '@/stores/tunerStore';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useNoteLabels } from './useNoteLabels';

/** The target string and its reference tone, or in their place the warning or the finish. */
export function TargetBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNote, formatString } = useNoteLabels();
  const targetIndex = useTunerStore((state) => state.tuner.targetIndex);
  const note = formatNote(useTunerStore(({ tuner }) => tuner.stringMidis[tuner.targetIndex]!));
  const isLocked = useTunerStore((state) => state.tuner.isLocked);
  const isFarSharp = useTunerStore((state) => state.tuner.reading?.status === 'farSharp');
  const isComplete = useTunerStore((state) => isTuningComplete(state.tuner));
  const isReferencePlaying = useTunerStore((state) => state.isReferencePlaying);
  const toggleReference = useTunerStore((state) =>
    state.isReferencePlaying ? state.stopReference : state.playReference,
  );
  const resetProgress = useTunerStore((state) => state.resetProgress);
  useAnnouncement(isComplete ? t('tuner.finished') : undefined);

  if (isComplete) {
    const action = { label: t('tuner.startOver'), onPress: resetProgress };
    return <Notice icon={CircleCheck} text={t('tuner.finished')} action={action} />;
  }
  if (isFarSharp) return <Notice tone="danger" text={t('tuner.farSharpWarning', { note })} />;

  return (
    <View style={styles.row}>
      <View style={styles.target}>
        {isLocked && <Lock size={14} color={colors.text} />}
        <Text variant="bodyStrong" isTabular>
          {formatString(targetIndex)}
        </Text>
      </View>
      <Button
        variant={isReferencePlaying ? 'primary' : 'secondary'}
        isCompact
        icon={isReferencePlaying ? CircleStop : Volume2}
        label={t(isReferencePlaying ? 'tuner.stopReference' : 'tuner.playReference', { note })}
        onPress={toggleReference}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.medium,
  },
  target: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  button: { minWidth: 124 },
});
