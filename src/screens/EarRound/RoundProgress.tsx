import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { QUESTION_COUNT } from '@/lib/earTraining/questions';
import type { RoundScore } from '@/lib/earTraining/round';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** From this streak the icon is filled. */
const MIN_HIGHLIGHTED_STREAK = 3;
/** Keeps the three figures on one line. */
const MAX_FONT_SCALE = 1.3;

function ProgressStep({ result, isCurrent }: { result: boolean | undefined; isCurrent: boolean }) {
  const { colors } = useTheme();
  if (result === undefined) {
    const backgroundColor = isCurrent ? accentColors.earTraining : colors.fill;
    return <View style={[styles.segment, { backgroundColor }]} />;
  }
  const Icon = result ? Check : X;
  const backgroundColor = result ? accentColors.success : accentColors.danger;
  return (
    <View style={[styles.segment, { backgroundColor }]}>
      <Icon size={10} strokeWidth={4} color={accentColors.label} />
    </View>
  );
}

interface RoundProgressProps {
  questionIndex: number;
  score: RoundScore;
}

export function RoundProgress({ questionIndex, score }: RoundProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isHighlighted = score.streak >= MIN_HIGHLIGHTED_STREAK;
  const streakColor = isHighlighted ? 'warningText' : 'text';

  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: QUESTION_COUNT }, (_, index) => (
          <ProgressStep
            key={index}
            result={score.results[index]}
            isCurrent={index === questionIndex}
          />
        ))}
      </View>
      <View style={styles.figures}>
        <Text
          variant="callout"
          color="secondaryText"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.questionNumber}
        >
          {t('earTraining.questionNumber', { number: questionIndex + 1, total: QUESTION_COUNT })}
        </Text>
        <Text variant="label" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('earTraining.currentScore', { count: score.correctCount })}
        </Text>
        <View style={styles.streak}>
          <Flame
            size={15}
            color={colors[streakColor]}
            fill={isHighlighted ? accentColors.warning : 'none'}
          />
          <Text
            variant="label"
            color={streakColor}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('earTraining.streak', { count: score.streak })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.small },
  segments: { flexDirection: 'row', gap: spacing.tiny },
  segment: {
    flex: 1,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
  questionNumber: { flexGrow: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
