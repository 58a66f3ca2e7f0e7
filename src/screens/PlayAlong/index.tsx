import { Screen } from '@/components/ui/Screen';

export function PlayAlongScreen() {
  return (
    <Screen header="back" title="PlayAlong">
      {null}
    </Screen>
  );
}
