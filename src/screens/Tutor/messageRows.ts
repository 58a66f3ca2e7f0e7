import type { Message } from '@fretside/core';

import type { PendingTurn } from '@/stores/tutor/pendingTurn';

/** About three lines. A longer question would push the start of its answer off the screen. */
const MAX_VISIBLE_QUESTION_LENGTH = 100;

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

/** Returns the row to put at the top, so that the newest answer is read from its start. */
export function getLatestTurnIndex(rows: MessageRow[]): number {
  const question = rows.at(-2);
  const isQuestionShown =
    rows.at(-1)?.kind === 'assistant' &&
    question?.kind === 'user' &&
    question.message.text.length <= MAX_VISIBLE_QUESTION_LENGTH &&
    !question.message.text.includes('\n');
  return rows.length - (isQuestionShown ? 2 : 1);
}
