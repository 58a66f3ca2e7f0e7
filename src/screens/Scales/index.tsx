import { Screen } from '@/components/ui/Screen';

export function ScalesScreen() {
  return (
    <Screen header="back" title="Scales">
      {null}
    </Screen>
  );
}
