import { Screen } from '@/components/ui/Screen';

export function ChordsScreen() {
  return (
    <Screen header="back" title="Chords">
      {null}
    </Screen>
  );
}
