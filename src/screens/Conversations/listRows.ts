import type { Conversation } from '@fretside/core';

import { i18n } from '@/locales/i18n';
import type { PendingTurn } from '@/stores/tutor/pendingTurn';

export interface ConversationListRow extends Pick<
  Conversation,
  'id' | 'title' | 'snippet' | 'updatedAt'
> {
  /** False until its first answer, since the server stores a conversation only then. */
  isStored: boolean;
  hasFailedTurn: boolean;
}

/** Lists the conversations that have only unanswered questions, then the stored ones. */
export function listRows(
  conversations: Conversation[],
  pendingTurns: PendingTurn[],
): ConversationListRow[] {
  const latestTurns = new Map(pendingTurns.map((turn) => [turn.conversationId, turn]));
  const describeTurn = ({ error }: PendingTurn) => ({
    snippet: i18n.t(error === null ? 'conversations.sending' : 'conversations.unanswered'),
    hasFailedTurn: error !== null,
  });

  const storedRows = conversations.map((conversation) => {
    const turn = latestTurns.get(conversation.id);
    return {
      ...conversation,
      isStored: true,
      hasFailedTurn: false,
      ...(turn && describeTurn(turn)),
    };
  });
  const unstoredRows = [...latestTurns.values()]
    .filter(({ conversationId }) => !conversations.some(({ id }) => id === conversationId))
    .reverse()
    .map((turn) => ({
      id: turn.conversationId,
      title: 'text' in turn.input ? turn.input.text : i18n.t('chat.spokenQuestion'),
      updatedAt: turn.createdAt,
      isStored: false,
      ...describeTurn(turn),
    }));
  return [...unstoredRows, ...storedRows];
}
