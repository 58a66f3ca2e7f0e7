import { AppError, LOGIN_CODE_RESEND_SECONDS } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { parseOptionalDocument, toDocumentData } from './documents';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { paths } from './paths';
import { runTransaction, type ServerContext } from './serverContext';

/** Each limit is a list of sliding windows, all of which apply. */
export const RATE_LIMITS = {
  // Per email address.
  loginCodeResend: [{ maxCount: 1, windowMs: LOGIN_CODE_RESEND_SECONDS * SECOND_MS }],
  loginCode: [
    { maxCount: 5, windowMs: HOUR_MS },
    { maxCount: 10, windowMs: DAY_MS },
  ],
  // Per caller address, which a school class or a carrier's customers can share.
  codeRequest: [{ maxCount: 60, windowMs: HOUR_MS }],
  codeGuess: [{ maxCount: 100, windowMs: HOUR_MS }],
  // Per user.
  turn: [
    { maxCount: 30, windowMs: MINUTE_MS },
    { maxCount: 600, windowMs: HOUR_MS },
  ],
  failedTurn: [{ maxCount: 60, windowMs: HOUR_MS }],
  unchargedTurn: [
    { maxCount: 60, windowMs: HOUR_MS },
    { maxCount: 300, windowMs: DAY_MS },
  ],
  voiceCommand: [
    { maxCount: 300, windowMs: HOUR_MS },
    { maxCount: 1000, windowMs: DAY_MS },
  ],
  memoryEdit: [{ maxCount: 120, windowMs: HOUR_MS }],
  report: [{ maxCount: 20, windowMs: DAY_MS }],
  purchaseRedemption: [{ maxCount: 60, windowMs: HOUR_MS }],
  entitlementRefresh: [{ maxCount: 20, windowMs: HOUR_MS }],
} satisfies Record<string, { maxCount: number; windowMs: number }[]>;

export type RateLimitName = keyof typeof RATE_LIMITS;

const MAX_WINDOW_MS = DAY_MS;

/** `rateLimits/{subjectId}`: recent event times in epoch milliseconds, ascending, by limit name. */
const rateLimitDocumentSchema = z.object({ events: z.record(z.string(), z.array(z.number())) });

interface RateLimiter {
  /** Throws `rate_limited`, with the time to wait, if one more event would exceed the limit. */
  assertAvailable(name: RateLimitName): void;
  /** Writes one event in the transaction. */
  recordEvent(name: RateLimitName): void;
  /** Removes the latest event in the transaction. */
  releaseEvent(name: RateLimitName): void;
}

/** Reads all the limits of a subject (a uid, or the hash of an address) with one document read. */
export async function readRateLimiter(
  { firestore, getNowMs }: ServerContext,
  transaction: Transaction,
  subjectId: string,
): Promise<RateLimiter> {
  const reference = firestore.collection(paths.rateLimits).doc(subjectId);
  const snapshot = await transaction.get(reference);
  const events = parseOptionalDocument(rateLimitDocumentSchema, snapshot)?.events ?? {};
  const nowMs = getNowMs();

  function writeEvents(name: RateLimitName, eventTimesMs: number[]): void {
    events[name] = eventTimesMs;
    transaction.set(reference, toDocumentData({ events, expiresAt: nowMs + MAX_WINDOW_MS }));
  }

  return {
    assertAvailable(name) {
      const waitTimesMs = RATE_LIMITS[name].map(({ maxCount, windowMs }) => {
        const blockingEventMs = events[name]?.at(-maxCount) ?? -Infinity;
        return blockingEventMs + windowMs - nowMs;
      });
      const waitSeconds = Math.ceil(Math.max(...waitTimesMs) / SECOND_MS);
      if (waitSeconds > 0) {
        throw new AppError('rate_limited', `Rate limit ${name} exceeded`, waitSeconds);
      }
    },
    recordEvent(name) {
      const longestWindowMs = Math.max(...RATE_LIMITS[name].map(({ windowMs }) => windowMs));
      const recentEvents = (events[name] ?? []).filter((ms) => ms > nowMs - longestWindowMs);
      writeEvents(name, [...recentEvents, nowMs]);
    },
    releaseEvent(name) {
      writeEvents(name, events[name]?.slice(0, -1) ?? []);
    },
  };
}

/** Counts one event in a transaction of its own, or throws `rate_limited`. */
export function consumeRateLimit(
  context: ServerContext,
  subjectId: string,
  name: RateLimitName,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const rateLimiter = await readRateLimiter(context, transaction, subjectId);
    rateLimiter.assertAvailable(name);
    rateLimiter.recordEvent(name);
  });
}
