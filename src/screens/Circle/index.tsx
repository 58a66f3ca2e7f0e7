import { Screen } from '@/components/ui/Screen';

export function CircleScreen() {
  return (
    <Screen header="back" title="Circle">
      {null}
    </Screen>
  );
}
