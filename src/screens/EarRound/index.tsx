import { Screen } from '@/components/ui/Screen';

export function EarRoundScreen() {
  return (
    <Screen header="back" title="EarRound">
      {null}
    </Screen>
  );
}
