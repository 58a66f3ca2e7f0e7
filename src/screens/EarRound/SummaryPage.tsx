import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatRow } from '@/components/StatRow';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PASS_SCORE } from '@/lib/earTraining/history';
import { type Exercise, getNextLevel } from '@/lib/earTraining/levels';
import { QUESTION_COUNT } from '@/lib/earTraining/questions';
import { type Round, scoreRound } from '@/lib/earTraining/round';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Breakdown } from './Breakdown';
import { MistakeList } from './MistakeList';
import { RoundScreen } from './RoundScreen';
import { ScoreRing } from './ScoreRing';

function getVerdictKey(correctCount: number) {
  if (correctCount === QUESTION_COUNT) return 'perfect';
  if (correctCount >= PASS_SCORE) return 'passed';
  return correctCount >= QUESTION_COUNT / 2 ? 'halfway' : 'starting';
}

interface SummaryPageProps {
  round: Round;
  onStart: (exercise: Exercise) => void;
  onDone: () => void;
}

export function SummaryPage({ round, onStart, onDone }: SummaryPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exercise, previousBestScore } = round;
  const { correctCount, longestStreak } = scoreRound(round);
  const isPassed = correctCount >= PASS_SCORE;
  const nextLevel = isPassed ? getNextLevel(exercise.level) : undefined;
  const bestScore = Math.max(correctCount, previousBestScore ?? 0);
  const isNewBest = previousBestScore !== null && correctCount > previousBestScore;
  const verdict = t(`earTraining.verdicts.${getVerdictKey(correctCount)}`);
  useAnnouncement(
    `${verdict}: ${t('earTraining.spokenScore', { correct: correctCount, total: QUESTION_COUNT })}`,
  );

  function getAdvice(): string {
    if (!isPassed) return t('earTraining.advice.retry', { passScore: PASS_SCORE });
    if (nextLevel === undefined) return t('earTraining.advice.lastLevel');
    const description = t(
      `earTraining.exercises.${exercise.type}.levels.level${nextLevel}.description`,
    );
    return t('earTraining.advice.nextLevel', { level: nextLevel, description });
  }

  const replayProps = {
    label: t('earTraining.playAgain'),
    onPress: () => onStart(exercise),
    style: styles.button,
  };
  const footer = nextLevel ? (
    <View style={styles.buttons}>
      <Button variant="secondary" {...replayProps} />
      <Button
        label={t('earTraining.nextLevel')}
        onPress={() => onStart({ ...exercise, level: nextLevel })}
        style={styles.button}
      />
    </View>
  ) : (
    <View style={styles.buttons}>
      <Button variant="secondary" label={t('common.done')} onPress={onDone} style={styles.button} />
      <Button {...replayProps} />
    </View>
  );

  return (
    <RoundScreen exercise={exercise} footer={footer}>
      <View style={[styles.panel, { backgroundColor: colors.earTrainingFill }]}>
        <ScoreRing correctCount={correctCount} />
        {isNewBest && (
          <View style={styles.badge}>
            <Trophy size={14} color={accentColors.label} />
            <Text variant="label" style={styles.badgeText}>
              {t('earTraining.newBest')}
            </Text>
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="headline" role="heading" isCentered>
            {verdict}
          </Text>
          <Text variant="callout" color="secondaryText" isCentered>
            {getAdvice()}
          </Text>
        </View>
        <StatRow
          stats={[
            { label: t('earTraining.stats.longestStreak'), value: longestStreak },
            {
              label: t('earTraining.stats.levelBest'),
              value: t('earTraining.score', { correct: bestScore, total: QUESTION_COUNT }),
            },
          ]}
        />
      </View>
      {correctCount < QUESTION_COUNT && <MistakeList round={round} />}
      <Breakdown round={round} />
    </RoundScreen>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.gutter,
    padding: 20,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.tiny,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
    backgroundColor: accentColors.sounding,
  },
  badgeText: { color: accentColors.label },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1 },
  texts: { gap: spacing.tiny },
});
