import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageSize } from '@/hooks/usePageSize';
import { PASS_SCORE } from '@/lib/earTraining/history';
import type { Exercise } from '@/lib/earTraining/levels';
import { QUESTION_COUNT } from '@/lib/earTraining/questions';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Three fit a 320-point screen. Larger text wraps them onto further rows. */
const MIN_WIDTH = 78;

interface LevelButtonProps {
  exercise: Exercise;
  bestScore: number | null;
  isRecommended: boolean;
  onPress: () => void;
}

export function LevelButton({ exercise, bestScore, isRecommended, onPress }: LevelButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = usePageSize();
  const { type, level } = exercise;
  const name = t(`earTraining.exercises.${type}.levels.level${level}.name`);
  const isPassed = bestScore !== null && bestScore >= PASS_SCORE;
  const score = { correct: bestScore ?? 0, total: QUESTION_COUNT };
  const label = [
    t('earTraining.levelLabel', { exercise: t(`earTraining.exercises.${type}.name`), level, name }),
    bestScore !== null &&
      t('earTraining.bestScore', { score: t('earTraining.spokenScore', score) }),
    isPassed && t('earTraining.passed'),
    isRecommended && t('earTraining.upNext'),
  ];
  const textStyle = isRecommended && styles.recommendedText;

  return (
    <Touchable
      label={label.filter(Boolean).join('. ')}
      accessibilityHint={t(`earTraining.exercises.${type}.levels.level${level}.description`)}
      onPress={onPress}
      style={[
        styles.button,
        {
          flexBasis: MIN_WIDTH * fontScale,
          backgroundColor: isRecommended ? accentColors.earTraining : colors.fill,
        },
      ]}
    >
      <View style={styles.titleRow}>
        <Text variant="label" style={textStyle}>
          {t('earTraining.level', { level })}
        </Text>
        {isPassed && <CircleCheck size={14} color={colors.successText} />}
        {isRecommended && <Play size={12} color={accentColors.label} fill={accentColors.label} />}
      </View>
      <Text variant="caption" color="secondaryText" style={[styles.name, textStyle]}>
        {name}
      </Text>
      {bestScore !== null && (
        <Text variant="caption" style={textStyle}>
          {t('earTraining.bestScore', { score: t('earTraining.score', score) })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: spacing.small,
    borderRadius: radii.field,
    borderCurve: 'continuous',
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexGrow: 1 },
  recommendedText: { color: accentColors.label },
});
