import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Fields must not hold login codes, invite codes, addresses, message text or audio. */
export type LogFields = Record<string, string | number | boolean | null | undefined>;

export interface Logger {
  info(event: string, fields: LogFields): void;
  warn(event: string, fields: LogFields): void;
  error(event: string, fields: LogFields): void;
}

/** What every domain needs from its environment. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  logger: Logger;
  getNowMs: () => number;
}

/** Twice the SDK's default, since a burst of turns contends for one balance document. */
const MAX_TRANSACTION_ATTEMPTS = 10;

export function runTransaction<Result>(
  { firestore }: ServerContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}
