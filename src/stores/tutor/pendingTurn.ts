import { AppError, errorCodeSchema, getErrorCode } from '@fretside/core';
import * as z from 'zod';

export type TurnInput = { text: string } | { audioRef: string; isHandsFree?: boolean };

/** A question that has no stored answer yet. */
export interface PendingTurn {
  conversationId: string;
  /** The idempotency key, which a retry repeats. */
  messageId: string;
  input: TurnInput;
  /** The sequence number of the message that it is shown after, or -1. */
  previousSequenceNumber: number;
  createdAt: number;
  /** Null while it is being sent. */
  error: unknown;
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

export const CHAT_FORMAT = {
  key: 'chat',
  version: 1,
  schema: z.object({
    /** The conversation on screen, or null for a new one. */
    conversationId: z.string().nullable(),
    pendingTurns: z.array(storedTurnSchema),
  }),
};

/** Keeps typed turns only, because a recording is never stored. */
export function serializeTurns(turns: PendingTurn[]): StoredTurn[] {
  return turns
    .flatMap(({ input, error, ...fields }) => {
      const errorCode = error === null ? null : getErrorCode(error);
      return 'text' in input ? [{ ...fields, text: input.text, errorCode }] : [];
    })
    .slice(-MAX_STORED_TURN_COUNT);
}

/** A turn that the app's exit interrupted comes back as failed. */
export function restoreTurn({ text, errorCode, ...fields }: StoredTurn): PendingTurn {
  const message = `Turn ${fields.messageId} was restored without an answer`;
  const error = new AppError(errorCode ?? 'network_unavailable', message);
  return { ...fields, input: { text }, error };
}
