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
