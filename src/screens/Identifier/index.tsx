import { Screen } from '@/components/ui/Screen';

export function IdentifierScreen() {
  return (
    <Screen header="back" title="Identifier">
      {null}
    </Screen>
  );
}
