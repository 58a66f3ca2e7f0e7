import { Screen } from '@/components/ui/Screen';

export function AcknowledgementsScreen() {
  return (
    <Screen header="back" title="Acknowledgements">
      {null}
    </Screen>
  );
}
