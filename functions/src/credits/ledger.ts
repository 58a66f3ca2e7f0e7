import { creditBalanceSchema, type CreditBalance } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { parseDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';

type Bucket = keyof CreditBalance;

/** In spending order. */
export const BUCKETS: readonly Bucket[] = ['monthly', 'invite', 'topup'];

export const EMPTY_BALANCE: CreditBalance = { monthly: 0, invite: 0, topup: 0 };

/** `users/{uid}/creditLedger/{id}`, which also has `createdAt`. */
interface LedgerEntry {
  bucket: Bucket;
  delta: number;
  reason:
    | 'monthly_grant'
    | 'monthly_expiry'
    | 'topup'
    | 'invite'
    | 'chat_text'
    | 'chat_voice'
    | 'refund'
    | 'revocation';
  /** The message id, store transaction key or invite code that caused the entry. */
  sourceId: string;
}

/** `creditBalances/{uid}` */
const balanceDocumentSchema = creditBalanceSchema.extend({
  /** The grant that the monthly bucket belongs to, or null outside a paid period. */
  monthlyGrantId: z.string().nullable(),
});
type BalanceDocument = z.infer<typeof balanceDocumentSchema>;

/**
 * The only writer of a user's ledger and balance. It collects entries during one transaction, and
 * `commit` writes both together, so the balance always equals the sum of the ledger.
 */
export class Ledger {
  readonly #context: ServerContext;
  readonly #transaction: Transaction;
  readonly #uid: string;
  readonly #state: BalanceDocument;
  readonly #entries: LedgerEntry[] = [];

  /** Without `state`, starts the ledger of a new account. */
  constructor(
    context: ServerContext,
    transaction: Transaction,
    uid: string,
    state: BalanceDocument = { ...EMPTY_BALANCE, monthlyGrantId: null },
  ) {
    this.#context = context;
    this.#transaction = transaction;
    this.#uid = uid;
    this.#state = state;
  }

  get balance(): CreditBalance {
    return creditBalanceSchema.parse(this.#state);
  }

  get monthlyGrantId(): string | null {
    return this.#state.monthlyGrantId;
  }

  postEntry(entry: LedgerEntry): void {
    if (entry.delta === 0) return;
    const credits = this.#state[entry.bucket] + entry.delta;
    if (credits < 0) {
      throw new RangeError(`delta ${entry.delta} would leave bucket ${entry.bucket} at ${credits}`);
    }
    this.#state[entry.bucket] = credits;
    this.#entries.push(entry);
  }

  /** Expires the unused monthly credits. */
  endMonthlyPeriod(): void {
    const { monthly, monthlyGrantId } = this.#state;
    if (monthlyGrantId === null) return;
    this.postEntry({
      bucket: 'monthly',
      delta: -monthly,
      reason: 'monthly_expiry',
      sourceId: monthlyGrantId,
    });
    this.#state.monthlyGrantId = null;
  }

  startMonthlyPeriod(grantId: string, credits: number): void {
    this.endMonthlyPeriod();
    this.postEntry({
      bucket: 'monthly',
      delta: credits,
      reason: 'monthly_grant',
      sourceId: grantId,
    });
    this.#state.monthlyGrantId = grantId;
  }

  /** Adds the writes to the transaction. Call it once, after the transaction's last read. */
  commit(): void {
    const { firestore, getNowMs } = this.#context;
    for (const entry of this.#entries) {
      const reference = firestore.collection(paths.creditLedger(this.#uid)).doc();
      this.#transaction.create(reference, toDocumentData({ ...entry, createdAt: getNowMs() }));
    }
    this.#transaction.set(firestore.doc(paths.creditBalance(this.#uid)), this.#state);
  }
}

export async function readLedger(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
): Promise<Ledger> {
  const snapshot = await transaction.get(context.firestore.doc(paths.creditBalance(uid)));
  return new Ledger(context, transaction, uid, parseDocument(balanceDocumentSchema, snapshot));
}
