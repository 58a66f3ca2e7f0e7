import { tryResolveDiagram } from '@fretside/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { useIsOnline } from '@/stores/connectivityStore';
import { usePreference } from '@/stores/preferencesStore';
import { useAccountScope } from '@/stores/scopeContext';
import { selectIsSending, useChatStore } from '@/stores/tutor/chatStore';
import { createMessageLists } from '@/stores/tutor/messageLists';

import { listFollowUps } from './followUps';
import { useTurnActions } from './useTurnActions';

/** Offers the next questions about the last card of the newest answer. */
export function FollowUpChips({ conversationId }: { conversationId: string }) {
  const list = useAccountScope().getInstance(createMessageLists).getList(conversationId);
  const spec = useStore(list, ({ items }) => items?.[0]?.diagrams.at(-1));
  const isOnline = useIsOnline();
  const isSending = useChatStore(selectIsSending);
  const preferFlats = usePreference('preferFlats');
  const { sendText } = useTurnActions();
  const followUps = useMemo(() => {
    const diagram = spec && tryResolveDiagram(spec, { preferFlats });
    return diagram ? listFollowUps(diagram) : [];
  }, [spec, preferFlats]);

  return followUps.map(({ label, question }) => (
    <Chip
      key={label}
      variant="outline"
      label={label}
      isDisabled={!isOnline || isSending}
      onPress={() => sendText(question)}
    />
  ));
}
