import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { type Round, tallyAnswers } from '@/lib/earTraining/round';
import { getFullAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** The round's score for each sound that it asked for. */
export function Breakdown({ round }: { round: Round }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const preferFlats = usePreference('preferFlats');

  return (
    <ListSection title={t('earTraining.breakdown')}>
      {tallyAnswers(round).map(({ answer, correctCount, questionCount }) => {
        const score = { correct: correctCount, total: questionCount };
        return (
          <ListRow
            key={answer.id}
            title={getFullAnswerName(answer, preferFlats)}
            trailing={
              <View
                accessible
                aria-label={t('earTraining.spokenScore', score)}
                style={styles.score}
              >
                <View style={[styles.track, { backgroundColor: colors.fill }]}>
                  <View style={[styles.bar, { flex: correctCount / questionCount }]} />
                </View>
                <Text variant="bodyStrong" isTabular>
                  {t('earTraining.score', score)}
                </Text>
              </View>
            }
          />
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  track: { width: 64, height: 8, flexDirection: 'row', borderRadius: radii.round },
  bar: { borderRadius: radii.round, backgroundColor: accentColors.earTraining },
});
