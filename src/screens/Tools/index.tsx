import { Screen } from '@/components/ui/Screen';

export function ToolsScreen() {
  return (
    <Screen header="tab" title="Tools">
      {null}
    </Screen>
  );
}
