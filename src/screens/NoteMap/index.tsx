import { Screen } from '@/components/ui/Screen';

export function NoteMapScreen() {
  return (
    <Screen header="back" title="NoteMap">
      {null}
    </Screen>
  );
}
