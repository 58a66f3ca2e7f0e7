import { getErrorCode, storeReceiptSchema } from '@fretside/core';
import { Timestamp } from 'firebase-admin/firestore';

import { parseDocument, toDocumentData } from '../runtime/documents';
import { DAY_MS, HOUR_MS } from '../runtime/durations';
import { describeError } from '../runtime/errorLogging';
import { paths } from '../runtime/paths';
import { consumeRateLimit } from '../runtime/rateLimiter';
import { processQueryResults } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import {
  getPurchaseReference,
  getStoreKey,
  purchaseRecordSchema,
  type PurchaseRecord,
} from './purchaseRecords';
import { endPurchase } from './recordPurchase';
import { redeemPurchase, type BillingServices } from './redeemPurchase';

const RETRY_DELAY_MS = HOUR_MS;
/** Longer than the job's interval, so that a few failed runs miss no refund. */
const REFUND_LOOKBACK_MS = 7 * DAY_MS;

/** A paid period is never cut short because the store failed to find its receipt. */
function isPermanentFailure(error: unknown, record: PurchaseRecord, nowMs: number): boolean {
  switch (getErrorCode(error)) {
    case 'unauthenticated':
    case 'receipt_owned_by_other_account':
      return true;
    case 'receipt_invalid':
      return (record.expiresAt ?? 0) <= nowMs;
    default:
      return false;
  }
}

async function syncPurchase(
  context: ServerContext,
  services: BillingServices,
  record: PurchaseRecord,
): Promise<void> {
  try {
    await redeemPurchase(context, services, record.uid, record.receipt);
  } catch (error) {
    const nowMs = context.getNowMs();
    if (isPermanentFailure(error, record, nowMs)) {
      context.logger.warn('purchase_ended', { purchaseKey: record.id, ...describeError(error) });
      await endPurchase(context, record.id, 'expired', record.uid);
      return;
    }
    const reference = getPurchaseReference(context.firestore, record.id);
    await reference.update(toDocumentData({ nextCheckAt: nowMs + RETRY_DELAY_MS }));
    throw error;
  }
}

export function syncDuePurchases(
  context: ServerContext,
  services: BillingServices,
): Promise<number> {
  const query = context.firestore
    .collection(paths.purchases)
    .where('nextCheckAt', '<=', Timestamp.fromMillis(context.getNowMs()))
    .orderBy('nextCheckAt');
  return processQueryResults(context, query, (snapshot) =>
    syncPurchase(context, services, parseDocument(purchaseRecordSchema, snapshot)),
  );
}

/** Asks the stores about one user's open plans. On any failure the stored entitlement stands. */
export async function syncUserPlans(
  context: ServerContext,
  services: BillingServices,
  uid: string,
): Promise<void> {
  const { docs } = await context.firestore
    .collection(paths.purchases)
    .where('uid', '==', uid)
    .where('kind', '==', 'plan')
    .get();
  const openRecords = docs
    .map((snapshot) => parseDocument(purchaseRecordSchema, snapshot))
    .filter(({ nextCheckAt }) => nextCheckAt !== null);

  for (const record of openRecords) {
    try {
      await consumeRateLimit(context, uid, 'entitlementRefresh');
      await syncPurchase(context, services, record);
    } catch (error) {
      context.logger.warn('plan_refresh_skipped', { uid, ...describeError(error) });
    }
  }
}

export async function revokeRefundedPacks(
  context: ServerContext,
  { stores }: BillingServices,
): Promise<number> {
  const sinceMs = context.getNowMs() - REFUND_LOOKBACK_MS;
  let refundCount = 0;
  for (const store of storeReceiptSchema.shape.store.options) {
    for (const purchaseId of (await stores[store].listRefundedPackIds?.(sinceMs)) ?? []) {
      await endPurchase(context, getStoreKey(store, purchaseId), 'revoked');
      refundCount += 1;
    }
  }
  return refundCount;
}
