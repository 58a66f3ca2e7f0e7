import { Screen } from '@/components/ui/Screen';

export function EarTrainingScreen() {
  return (
    <Screen header="back" title="EarTraining">
      {null}
    </Screen>
  );
}
