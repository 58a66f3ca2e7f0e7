import { Screen } from '@/components/ui/Screen';

export function HandsFreeScreen() {
  return (
    <Screen header="back" title="HandsFree">
      {null}
    </Screen>
  );
}
