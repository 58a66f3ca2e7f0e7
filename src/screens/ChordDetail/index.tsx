import { Screen } from '@/components/ui/Screen';

export function ChordDetailScreen() {
  return (
    <Screen header="back" title="ChordDetail">
      {null}
    </Screen>
  );
}
