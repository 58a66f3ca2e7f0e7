import { storeReceiptSchema, type StoreReceipt } from '@fretside/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DAY_MS, HOUR_MS } from '../runtime/durations';
import { hashValue } from '../runtime/hashing';
import { paths } from '../runtime/paths';
import { PURCHASE_STATUSES, type StorePurchase } from './stores/types';

/** Both stores retry a failed renewal for up to 60 days. */
const BILLING_RETRY_MS = 60 * DAY_MS;
const PACK_REFUND_WINDOW_MS = 90 * DAY_MS;

/** `purchases/{id}`: one subscription or one pack, and the account that it belongs to. */
export const purchaseRecordSchema = z.object({
  id: z.string(),
  uid: z.string(),
  kind: z.enum(['plan', 'pack']),
  receipt: storeReceiptSchema,
  status: z.enum(PURCHASE_STATUSES),
  /** What one payment granted. */
  credits: z.int(),
  expiresAt: z.number().nullable(),
  createdAt: z.number(),
  /** When the store was asked for the state that this record holds. */
  checkedAt: z.number(),
  /** Null once the purchase can no longer change. */
  nextCheckAt: z.number().nullable(),
});
export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

export function getStoreKey(store: StoreReceipt['store'], storeId: string): string {
  return hashValue(`${store}:${storeId}`);
}

export function getPurchaseReference(firestore: Firestore, purchaseKey: string) {
  return firestore.collection(paths.purchases).doc(purchaseKey);
}

/** A plan is checked daily and at the end of its period; a pack at doubling intervals. */
export function getNextCheckMs(
  { status, expiresAt }: Pick<StorePurchase, 'status' | 'expiresAt'>,
  createdAt: number,
  nowMs: number,
): number | null {
  if (expiresAt === null) {
    const ageMs = nowMs - createdAt;
    const isFinal = status === 'revoked' || ageMs >= PACK_REFUND_WINDOW_MS;
    return isFinal ? null : nowMs + Math.max(DAY_MS, ageMs);
  }
  switch (status) {
    case 'active':
      return expiresAt > nowMs ? Math.min(expiresAt, nowMs + DAY_MS) : nowMs + HOUR_MS;
    case 'grace':
      return nowMs + 6 * HOUR_MS;
    case 'expired':
    case 'revoked':
      return nowMs < expiresAt + BILLING_RETRY_MS ? nowMs + DAY_MS : null;
  }
}
