import { Screen } from '@/components/ui/Screen';

export function MemoryScreen() {
  return (
    <Screen header="back" title="Memory">
      {null}
    </Screen>
  );
}
