import type { Message } from '@fretside/core';

import type { PendingTurn } from '@/stores/tutor/pendingTurn';

export type MessageRow =
  | { kind: Message['role']; id: string; message: Message }
  | { kind: 'pending'; id: string; turn: PendingTurn };

/** Returns a conversation's rows, oldest first. A failed question stays where it was asked. */
export function listMessageRows(messages: Message[], pendingTurns: PendingTurn[]): MessageRow[] {
  const getOrder = (row: MessageRow) => {
    if (row.kind !== 'pending') return row.message.sequenceNumber;
    return row.turn.error === null
      ? Number.MAX_SAFE_INTEGER
      : row.turn.previousSequenceNumber + 0.5;
  };
  const messageRows = messages.map((message): MessageRow => ({
    kind: message.role,
    id: message.id,
    message,
  }));
  const pendingRows = pendingTurns
    .filter(({ messageId }) => !messages.some(({ id }) => id === messageId))
    .map((turn): MessageRow => ({ kind: 'pending', id: turn.messageId, turn }));
  return [...messageRows, ...pendingRows].sort((left, right) => getOrder(left) - getOrder(right));
}
