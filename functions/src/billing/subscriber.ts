import { entitlementSchema, hasTutorAccess, type Entitlement } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { readLedger } from '../credits/ledger';
import { parseDocument, toDocumentData } from '../runtime/documents';
import { HOUR_MS } from '../runtime/durations';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';
import type { PurchaseRecord } from './purchaseRecords';

const PERIOD_END_TOLERANCE_MS = HOUR_MS;

const entitlementDocumentSchema = entitlementSchema.extend({
  /** The purchase that the entitlement follows. */
  purchaseKey: z.string().nullable().default(null),
});

interface PlanChange {
  willRenew?: boolean;
  /** Set for a store transaction that has earned no grant yet. */
  grantId?: string | null;
  /** True the first time that the account presents the subscription. */
  isFirstRedemption?: boolean;
}

/** What a purchase does to one account, within one transaction. */
interface Subscriber {
  applyPlan(record: PurchaseRecord, change?: PlanChange): void;
  grantPack(record: PurchaseRecord, grantId: string): void;
  revokePack(record: PurchaseRecord): void;
}

/**
 * Google Play issues a new purchase token, without a charge, when the user resubscribes or
 * schedules a downgrade. That purchase continues the paid period, with its remaining credits.
 */
function continuesPeriod(current: Entitlement, next: Entitlement): boolean {
  return (
    current.status === 'active' &&
    next.status === 'active' &&
    next.planId === current.planId &&
    Math.abs((next.renewsAt ?? 0) - (current.renewsAt ?? 0)) <= PERIOD_END_TOLERANCE_MS
  );
}

/** Call at most one method of the result, after the transaction's last read. */
export async function readSubscriber(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
): Promise<Subscriber> {
  const reference = context.firestore.doc(paths.entitlement(uid));
  const ledger = await readLedger(context, transaction, uid);
  const current = parseDocument(entitlementDocumentSchema, await transaction.get(reference));

  return {
    applyPlan(
      { id: purchaseKey, receipt, status, credits, expiresAt },
      { willRenew = false, grantId = null, isFirstRedemption = false } = {},
    ) {
      const entitlement: Entitlement = {
        planId: receipt.productId,
        status: status === 'revoked' ? 'expired' : status,
        renewsAt: expiresAt,
        willRenew,
        monthlyCredits: credits,
      };
      const isContinuation = isFirstRedemption && continuesPeriod(current, entitlement);
      // An older subscription, such as the one that an upgrade replaced, must not end the newer.
      const shouldFollow =
        grantId !== null ||
        isContinuation ||
        current.purchaseKey === null ||
        current.purchaseKey === purchaseKey ||
        (hasTutorAccess(entitlement) && !hasTutorAccess(current));
      if (!shouldFollow) return;

      if (status === 'revoked') {
        const delta = -ledger.balance.monthly;
        ledger.postEntry({ bucket: 'monthly', delta, reason: 'revocation', sourceId: purchaseKey });
      }
      if (!hasTutorAccess(entitlement)) ledger.endMonthlyPeriod();
      if (grantId !== null && !isContinuation) ledger.startMonthlyPeriod(grantId, credits);
      transaction.set(reference, toDocumentData({ ...entitlement, purchaseKey }));
      ledger.commit();
    },

    grantPack({ credits }, grantId) {
      ledger.postEntry({ bucket: 'topup', delta: credits, reason: 'topup', sourceId: grantId });
      ledger.commit();
    },

    revokePack({ id, credits }) {
      const delta = -Math.min(credits, ledger.balance.topup);
      ledger.postEntry({ bucket: 'topup', delta, reason: 'revocation', sourceId: id });
      ledger.commit();
    },
  };
}
