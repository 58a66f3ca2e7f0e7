import { Screen } from '@/components/ui/Screen';

export function TutorScreen() {
  return (
    <Screen header="tab" title="Tutor">
      {null}
    </Screen>
  );
}
