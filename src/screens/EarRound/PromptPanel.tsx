import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SoundWave } from '@/components/SoundWave';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePageSize } from '@/hooks/usePageSize';
import type { ClipOptions } from '@/lib/audio/guitarClips';
import type { Question } from '@/lib/earTraining/questions';
import { getQuestionCue } from '@/locales/earTrainingText';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useIsCompact } from './useIsCompact';

const WAVE_HEIGHT_FRACTION = 0.15;

interface PromptPanelProps {
  question: Question;
  isPlaying: boolean;
  onReplay: (options: ClipOptions) => void;
}

export function PromptPanel({ question, isPlaying, onReplay }: PromptPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height, fontScale } = usePageSize();
  const isCompact = useIsCompact();

  return (
    <View style={[styles.panel, { backgroundColor: colors.earTrainingFill }]}>
      <View style={styles.texts}>
        <Text variant="headline" role="heading" isCentered>
          {t(`earTraining.exercises.${question.answer.type}.prompt`)}
        </Text>
        <Text variant={isCompact ? 'callout' : 'body'} color="earTrainingText" isCentered>
          {getQuestionCue(question)}
        </Text>
      </View>
      <SoundWave height={(height * WAVE_HEIGHT_FRACTION) / fontScale} isMoving={isPlaying} />
      <View style={styles.buttons}>
        <Button
          icon={Volume2}
          label={t('earTraining.replay')}
          isCompact={isCompact}
          onPress={() => onReplay({ isSlow: false })}
        />
        <Button
          variant="secondary"
          icon={Snail}
          label={t('earTraining.playSlower')}
          isCompact={isCompact}
          onPress={() => onReplay({ isSlow: true })}
          style={{ backgroundColor: colors.raisedFill }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  texts: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.small },
});
