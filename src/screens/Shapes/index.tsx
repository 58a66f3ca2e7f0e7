import { Screen } from '@/components/ui/Screen';

export function ShapesScreen() {
  return (
    <Screen header="back" title="Shapes">
      {null}
    </Screen>
  );
}
