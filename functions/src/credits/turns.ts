import {
  AppError,
  CHAT_FUNCTION_TIMEOUT_SECONDS,
  creditBalanceSchema,
  entitlementSchema,
  hasTutorAccess,
  sumCredits,
  TURN_COSTS,
  type CreditBalance,
} from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { assertAccountExists } from '../account/accountStatus';
import { parseDocument, parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { SECOND_MS } from '../runtime/durations';
import { paths } from '../runtime/paths';
import { readRateLimiter, type RateLimitName } from '../runtime/rateLimiter';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { BUCKETS, EMPTY_BALANCE, readLedger, type Ledger } from './ledger';

/** A reservation that outlives the function that made it is an orphan. */
export const RESERVATION_LIFETIME_MS = (CHAT_FUNCTION_TIMEOUT_SECONDS + 5) * SECOND_MS;

/** `users/{uid}/turns/{messageId}` */
export const turnSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  state: z.enum(['reserved', 'settled', 'refunded']),
  attempt: z.int(),
  reservedCredits: creditBalanceSchema,
  monthlyGrantId: z.string().nullable(),
  expiresAt: z.number(),
  storedResult: z.unknown(),
});
type Turn = z.infer<typeof turnSchema>;

export interface TurnRequest {
  uid: string;
  conversationId: string;
  messageId: string;
  inputMode: keyof typeof TURN_COSTS;
}

export interface Reservation {
  uid: string;
  messageId: string;
  attempt: number;
}

type ReserveResult =
  | { state: 'reserved'; reservation: Reservation }
  | { state: 'settled'; storedResult: unknown; balance: CreditBalance };

/** The rate limit that a refunded turn counts against. */
type RefundCause = Extract<RateLimitName, 'failedTurn' | 'unchargedTurn' | 'voiceCommand'>;

/** Only a recording can end uncharged, so typing still works when those limits are reached. */
const RATE_LIMITS_BY_INPUT_MODE: Record<TurnRequest['inputMode'], RateLimitName[]> = {
  text: ['turn', 'failedTurn'],
  voice: ['turn', 'failedTurn', 'unchargedTurn', 'voiceCommand'],
};

/** Reads the account's status and the turn. */
async function readTurn(
  { firestore }: ServerContext,
  transaction: Transaction,
  { uid, messageId }: { uid: string; messageId: string },
) {
  const reference = firestore.collection(paths.turns(uid)).doc(messageId);
  const [userSnapshot, turnSnapshot] = await Promise.all([
    transaction.get(firestore.doc(paths.user(uid))),
    transaction.get(reference),
  ]);
  return { userSnapshot, reference, turn: parseOptionalDocument(turnSchema, turnSnapshot) };
}

function isReservationOpen(turn: Turn | null, { attempt }: Reservation): turn is Turn {
  return turn?.state === 'reserved' && turn.attempt === attempt;
}

function postCharge(ledger: Ledger, { messageId, inputMode }: TurnRequest): CreditBalance {
  const cost = TURN_COSTS[inputMode];
  const availableCredits = sumCredits(ledger.balance);
  if (availableCredits < cost) {
    throw new AppError('insufficient_credits', `Cost ${cost} exceeds balance ${availableCredits}`);
  }
  const reservedCredits = { ...EMPTY_BALANCE };
  for (const bucket of BUCKETS) {
    reservedCredits[bucket] = Math.min(ledger.balance[bucket], cost - sumCredits(reservedCredits));
    const delta = -reservedCredits[bucket];
    ledger.postEntry({ bucket, delta, reason: `chat_${inputMode}`, sourceId: messageId });
  }
  return reservedCredits;
}

function postRefund(ledger: Ledger, { id: sourceId, reservedCredits, monthlyGrantId }: Turn): void {
  for (const bucket of BUCKETS) {
    ledger.postEntry({ bucket, delta: reservedCredits[bucket], reason: 'refund', sourceId });
  }
  if (monthlyGrantId !== ledger.monthlyGrantId) {
    const delta = -reservedCredits.monthly;
    ledger.postEntry({ bucket: 'monthly', delta, reason: 'monthly_expiry', sourceId });
  }
}

/**
 * Takes the turn's cost from the balance, or returns the stored result if `messageId` was already
 * settled. Throws `turn_in_progress`, `plan_required`, `rate_limited` or `insufficient_credits`,
 * and then writes nothing. Follow a reservation with `settleTurn` or `refundTurn`.
 */
export function reserveTurn(context: ServerContext, request: TurnRequest): Promise<ReserveResult> {
  const { uid, conversationId, messageId, inputMode } = request;
  return runTransaction(context, async (transaction) => {
    const { userSnapshot, reference, turn } = await readTurn(context, transaction, request);
    assertAccountExists(userSnapshot);
    const [ledger, rateLimiter, entitlementSnapshot] = await Promise.all([
      readLedger(context, transaction, uid),
      readRateLimiter(context, transaction, uid),
      transaction.get(context.firestore.doc(paths.entitlement(uid))),
    ]);
    const nowMs = context.getNowMs();

    if (turn?.state === 'settled') {
      if (turn.conversationId !== conversationId) {
        throw new AppError('invalid_request', `messageId ${messageId} is in another conversation`);
      }
      return { state: 'settled', storedResult: turn.storedResult, balance: ledger.balance };
    }
    if (turn?.state === 'reserved') {
      const remainingSeconds = Math.ceil((turn.expiresAt - nowMs) / SECOND_MS);
      if (remainingSeconds > 0) {
        throw new AppError('turn_in_progress', `Turn ${messageId} is running`, remainingSeconds);
      }
      postRefund(ledger, turn);
    }

    const entitlement = parseDocument(entitlementSchema, entitlementSnapshot);
    if (!hasTutorAccess(entitlement)) {
      throw new AppError('plan_required', `Entitlement status is ${entitlement.status}`);
    }
    for (const name of RATE_LIMITS_BY_INPUT_MODE[inputMode]) rateLimiter.assertAvailable(name);

    const reservedTurn: Turn = {
      id: messageId,
      conversationId,
      state: 'reserved',
      attempt: (turn?.attempt ?? 0) + 1,
      reservedCredits: postCharge(ledger, request),
      monthlyGrantId: ledger.monthlyGrantId,
      expiresAt: nowMs + RESERVATION_LIFETIME_MS,
      storedResult: null,
    };
    transaction.set(reference, toDocumentData(reservedTurn));
    rateLimiter.recordEvent('turn');
    ledger.commit();
    return { state: 'reserved', reservation: { uid, messageId, attempt: reservedTurn.attempt } };
  });
}

/**
 * Makes the charge final. `storeAnswer` does its reads and then its writes in the same transaction,
 * and may run more than once. Its `storedResult` is what a duplicate request gets from
 * `reserveTurn`: keep it to ids and flags, since it outlives cleared memory items.
 *
 * Throws `tutor_unavailable` if the reservation was refunded in the meantime.
 */
export function settleTurn<Value>(
  context: ServerContext,
  reservation: Reservation,
  storeAnswer: (transaction: Transaction) => Promise<{ value: Value; storedResult: object }>,
): Promise<{ value: Value; balance: CreditBalance }> {
  return runTransaction(context, async (transaction) => {
    const { userSnapshot, reference, turn } = await readTurn(context, transaction, reservation);
    assertAccountExists(userSnapshot);
    if (!isReservationOpen(turn, reservation)) {
      const { messageId, attempt } = reservation;
      throw new AppError('tutor_unavailable', `Attempt ${attempt} of turn ${messageId} has ended`);
    }
    const { balance } = await readLedger(context, transaction, reservation.uid);
    const { value, storedResult } = await storeAnswer(transaction);
    transaction.update(reference, { state: 'settled', storedResult });
    return { value, balance };
  });
}

/** Returns the reserved credits. Does nothing if the attempt has ended or the account is deleted. */
export function refundTurn(
  context: ServerContext,
  reservation: Reservation,
  cause: RefundCause,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { userSnapshot, reference, turn } = await readTurn(context, transaction, reservation);
    if (!userSnapshot.exists || !isReservationOpen(turn, reservation)) return;
    const [ledger, rateLimiter] = await Promise.all([
      readLedger(context, transaction, reservation.uid),
      readRateLimiter(context, transaction, reservation.uid),
    ]);
    postRefund(ledger, turn);
    transaction.update(reference, { state: 'refunded' });
    rateLimiter.recordEvent(cause);
    ledger.commit();
  });
}
