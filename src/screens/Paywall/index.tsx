import { Screen } from '@/components/ui/Screen';

export function PaywallScreen() {
  return (
    <Screen header="back" title="Paywall">
      {null}
    </Screen>
  );
}
