import { Screen } from '@/components/ui/Screen';

export function TunerScreen() {
  return (
    <Screen header="back" title="Tuner">
      {null}
    </Screen>
  );
}
