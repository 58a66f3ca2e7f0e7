import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayButton } from '@/components/DiagramActions/PlayButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { resolveChoice } from '@/lib/earTraining/choiceDiagrams';
import type { EarSession } from '@/lib/earTraining/history';
import { createExampleQuestion } from '@/lib/earTraining/questions';
import { listWeakSpots, type WeakSpot } from '@/lib/earTraining/weakSpots';
import { getAnswerName, getFullAnswerName } from '@/locales/earTrainingText';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

const MAX_ROW_COUNT = 5;

function WeakSpotRow({ answer, confusedAnswer, missCount, attemptCount }: WeakSpot) {
  const { t } = useTranslation();
  const preferFlats = usePreference('preferFlats');
  const name = getFullAnswerName(answer, preferFlats);
  const confused = getAnswerName(confusedAnswer, preferFlats);
  const diagram = useMemo(
    () => ({ ...resolveChoice(createExampleQuestion(answer), answer, preferFlats), name }),
    [answer, name, preferFlats],
  );

  return (
    <ListRow
      title={name}
      subtitle={t('earTraining.missed', { missCount, attemptCount, confused })}
      trailing={<PlayButton diagram={diagram} variant="fill" />}
    />
  );
}

export function WeakSpots({ sessions }: { sessions: readonly EarSession[] }) {
  const { t } = useTranslation();
  const weakSpots = useMemo(() => listWeakSpots(sessions).slice(0, MAX_ROW_COUNT), [sessions]);

  return (
    <ListSection title={t('earTraining.weakSpots')}>
      {weakSpots.map((weakSpot) => (
        <WeakSpotRow key={weakSpot.answer.id} {...weakSpot} />
      ))}
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {t(weakSpots.length > 0 ? 'earTraining.weakSpotsNote' : 'earTraining.noWeakSpots')}
      </Text>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.medium },
});
