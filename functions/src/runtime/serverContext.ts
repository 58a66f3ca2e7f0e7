import type { Auth } from 'firebase-admin/auth';
import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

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

/**
 * A read in a transaction that lost a lock conflict can fail with INVALID_ARGUMENT, which the SDK
 * retries for only one wording. Nothing was committed, so this reports it as the retryable ABORTED.
 */
function convertClosedTransactionError(error: unknown): unknown {
  const { code, message } = Object(error) as { code?: unknown; message?: unknown };
  const isClosed =
    code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction.*(closed|no longer valid)/i.test(String(message));
  if (!isClosed) return error;
  return Object.assign(new Error(String(message), { cause: error }), { code: GrpcStatus.ABORTED });
}

export function runTransaction<Result>(
  { firestore }: ServerContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    (transaction) =>
      update(transaction).catch((error: unknown) => {
        throw convertClosedTransactionError(error);
      }),
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
