import { Screen } from '@/components/ui/Screen';

export function ConversationsScreen() {
  return (
    <Screen header="back" title="Conversations">
      {null}
    </Screen>
  );
}
