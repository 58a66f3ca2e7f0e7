import { Screen } from '@/components/ui/Screen';

export function MetronomeScreen() {
  return (
    <Screen header="back" title="Metronome">
      {null}
    </Screen>
  );
}
