import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SoundWave } from '@/components/SoundWave';
import { Text } from '@/components/ui/Text';
import type { Question } from '@/lib/earTraining/questions';
import { getQuestionCue } from '@/locales/earTrainingText';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const WAVE_HEIGHT_FRACTION = 0.16;

export function PromptPanel({ question, isPlaying }: { question: Question; isPlaying: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.panel, { backgroundColor: colors.earTrainingFill }]}>
      <SoundWave height={height * WAVE_HEIGHT_FRACTION} isMoving={isPlaying} />
      <View style={styles.texts}>
        <Text variant="headline" role="heading" isCentered>
          {t(`earTraining.exercises.${question.answer.type}.prompt`)}
        </Text>
        <Text color="earTrainingText" isCentered>
          {getQuestionCue(question)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.section,
    padding: spacing.card,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  texts: { gap: spacing.tiny },
});
