import { Screen } from '@/components/ui/Screen';

export function ProgressionsScreen() {
  return (
    <Screen header="tab" title="Progressions">
      {null}
    </Screen>
  );
}
