import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SoundWave } from '@/components/SoundWave';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/ui/Text';
import type { EarHistory, EarSession } from '@/lib/earTraining/history';
import { QUESTION_COUNT } from '@/lib/earTraining/questions';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const CHART_ROUND_COUNT = 20;
const CHART_HEIGHT = 44;
/** A score of 0 still draws a bar. */
const MIN_BAR_HEIGHT = 4;
const WAVE_HEIGHT = 56;

/** `sessions` are oldest first. Slots for the rounds still to come are empty. */
function ScoreChart({ sessions }: { sessions: readonly EarSession[] }) {
  const { t } = useTranslation();
  const scores = sessions.map(({ correct }) => correct);

  return (
    <View
      accessible
      role="img"
      aria-label={t('earTraining.chartLabel', { scores: scores.join(', ') })}
      style={styles.chart}
    >
      {Array.from({ length: CHART_ROUND_COUNT }, (_, slotIndex) => {
        const score = scores[slotIndex];
        const height = ((score ?? 0) / QUESTION_COUNT) * CHART_HEIGHT;
        return (
          <View key={slotIndex} style={styles.slot}>
            <View style={[StyleSheet.absoluteFill, styles.bar, styles.track]} />
            {score !== undefined && <View style={[styles.bar, { height }]} />}
          </View>
        );
      })}
    </View>
  );
}

/** The player's figures, or an introduction before the first round. */
export function Overview({ history }: { history: EarHistory }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const panelStyle = [styles.panel, { backgroundColor: colors.earTrainingFill }];
  const sessions = history.sessions.slice(0, CHART_ROUND_COUNT).reverse();

  if (sessions.length === 0) {
    return (
      <View style={panelStyle}>
        <SoundWave height={WAVE_HEIGHT} />
        <View>
          <Text variant="section" role="heading" isCentered>
            {t('earTraining.welcomeTitle')}
          </Text>
          <Text variant="callout" color="secondaryText" isCentered>
            {t('earTraining.welcomeMessage')}
          </Text>
        </View>
      </View>
    );
  }

  const correctCount = sessions.reduce((sum, { correct }) => sum + correct, 0);
  const percent = Math.round((100 * correctCount) / (sessions.length * QUESTION_COUNT));
  return (
    <View style={panelStyle}>
      <StatRow
        stats={[
          { label: t('earTraining.stats.bestStreak'), value: history.bestStreak },
          { label: t('earTraining.stats.rounds'), value: history.roundCount },
          { label: t('earTraining.stats.recent'), value: t('earTraining.percent', { percent }) },
        ]}
      />
      <ScoreChart sessions={sessions} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.medium,
    padding: spacing.gutter,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
  slot: { width: '3%', justifyContent: 'flex-end' },
  track: { opacity: 0.18 },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: accentColors.earTraining,
  },
});
