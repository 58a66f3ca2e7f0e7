import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { EXERCISE_TYPES } from '@/lib/earTraining/answers';
import type { RootScreenProps } from '@/navigation/routes';
import { useDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';
import { useEarHistoryStore } from '@/stores/earHistoryStore';
import { spacing } from '@/themes/tokens';

import { ExerciseCard } from './ExerciseCard';
import { Overview } from './Overview';
import { RecentRounds } from './RecentRounds';
import { WeakSpots } from './WeakSpots';

export function EarTrainingScreen({ navigation }: RootScreenProps<'EarTraining'>) {
  const { t } = useTranslation();
  const history = useEarHistoryStore((state) => state.value);
  const isLoaded = useEarHistoryStore((state) => state.isLoaded);
  const stopDiagram = useDiagramPlaybackStore((state) => state.stopDiagram);

  // Not on blur, which arrives after a new round has started playing its first question.
  useEffect(() => () => stopDiagram(), [stopDiagram]);

  return (
    <Screen header="back" title={t('tools.names.EarTraining')} contentStyle={styles.content}>
      {isLoaded ? (
        <View style={styles.cards}>
          <Overview history={history} />
          {EXERCISE_TYPES.map((type) => (
            <ExerciseCard
              key={type}
              type={type}
              history={history}
              onStart={(exercise) => navigation.navigate('EarRound', exercise)}
            />
          ))}
        </View>
      ) : (
        <LoadingState />
      )}
      {history.sessions.length > 0 && (
        <>
          <WeakSpots sessions={history.sessions} />
          <RecentRounds sessions={history.sessions} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.section },
  cards: { gap: spacing.medium },
});
