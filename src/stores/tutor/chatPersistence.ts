import { AppError, errorCodeSchema, getErrorCode } from '@fretside/core';
import * as z from 'zod';
import type { StoreApi } from 'zustand';

import { readAccountCopy, writeAccountCopy } from '../accountCopy';
import type { AccountScope } from '../scope';
import type { PendingTurn } from './pendingTurn';

/** The part of the chat store that a restart restores. */
export interface StoredChatState {
  isRestoring: boolean;
  /** The conversation on screen. Null for a new one, which gets its id with its first turn. */
  conversationId: string | null;
  /** True while the conversation on screen is the one that the last launch left open. */
  isRestoredConversation: boolean;
  /** The sending and failed turns of all conversations, oldest first. */
  pendingTurns: PendingTurn[];
  /** The composer's text. */
  draft: string;
}

const MAX_STORED_TURN_COUNT = 50;

const storedTurnSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  text: z.string(),
  previousSequenceNumber: z.int(),
  createdAt: z.number(),
  /** Null if the turn was being sent when this was written. */
  errorCode: errorCodeSchema.nullable(),
});
type StoredTurn = z.infer<typeof storedTurnSchema>;

const CHAT_FORMAT = {
  key: 'chat',
  version: 1,
  schema: z.object({
    /** The conversation on screen, or null for a new one. */
    conversationId: z.string().nullable(),
    pendingTurns: z.array(storedTurnSchema),
  }),
};

/** Apart from `CHAT_FORMAT`, because it is written on each keystroke. */
const DRAFT_FORMAT = { key: 'draft', version: 1, schema: z.string() };

/** Keeps typed turns only, because a recording is never stored. */
function serializeTurns(turns: PendingTurn[]): StoredTurn[] {
  return turns
    .flatMap(({ input, error, ...fields }) => {
      const errorCode = error === null ? null : getErrorCode(error);
      return 'text' in input ? [{ ...fields, text: input.text, errorCode }] : [];
    })
    .slice(-MAX_STORED_TURN_COUNT);
}

/** A turn that the app's exit interrupted comes back as failed. */
function restoreTurn({ text, errorCode, ...fields }: StoredTurn): PendingTurn {
  const message = `Turn ${fields.messageId} was restored without an answer`;
  const error = new AppError(errorCode ?? 'network_unavailable', message);
  return { ...fields, input: { text }, error };
}

/** Merges the stored state into `store`, and saves each later change. Never rejects. */
export async function restoreChat(
  account: AccountScope,
  store: StoreApi<StoredChatState>,
): Promise<void> {
  const [storedChat, storedDraft] = await Promise.all([
    readAccountCopy(account, CHAT_FORMAT),
    readAccountCopy(account, DRAFT_FORMAT),
  ]);

  store.subscribe(({ conversationId, pendingTurns, draft }, previous) => {
    if (draft !== previous.draft) void writeAccountCopy(account, DRAFT_FORMAT, draft);
    if (conversationId !== previous.conversationId || pendingTurns !== previous.pendingTurns) {
      const chat = { conversationId, pendingTurns: serializeTurns(pendingTurns) };
      void writeAccountCopy(account, CHAT_FORMAT, chat);
    }
  });

  store.setState(({ conversationId, pendingTurns, draft }) => ({
    isRestoring: false,
    conversationId: conversationId ?? storedChat?.conversationId ?? null,
    isRestoredConversation: conversationId === null,
    pendingTurns: [...(storedChat?.pendingTurns.map(restoreTurn) ?? []), ...pendingTurns],
    draft: draft || (storedDraft ?? ''),
  }));
}
