import { entitlementSchema, hasTutorAccess, type Entitlement } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { readLedger } from '../credits/ledger';
import { parseDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';
import type { PurchaseRecord } from './purchaseRecords';

const entitlementDocumentSchema = entitlementSchema.extend({
  /** The purchase that the entitlement follows. */
  purchaseKey: z.string().nullable().default(null),
});

/** What a purchase does to one account, within one transaction. `grantId` marks a new payment. */
interface Subscriber {
  applyPlan(record: PurchaseRecord, willRenew: boolean, grantId: string | null): void;
  grantPack(record: PurchaseRecord, grantId: string): void;
  revokePack(record: PurchaseRecord): void;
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
    applyPlan({ id: purchaseKey, receipt, status, credits, expiresAt }, willRenew, grantId) {
      const entitlement: Entitlement = {
        planId: receipt.productId,
        status: status === 'revoked' ? 'expired' : status,
        renewsAt: expiresAt,
        willRenew,
        monthlyCredits: credits,
      };
      // An older subscription, such as the one that an upgrade replaced, must not end the newer.
      const shouldFollow =
        grantId !== null ||
        current.purchaseKey === null ||
        current.purchaseKey === purchaseKey ||
        (hasTutorAccess(entitlement) && !hasTutorAccess(current));
      if (!shouldFollow) return;

      if (status === 'revoked') {
        const delta = -ledger.balance.monthly;
        ledger.postEntry({ bucket: 'monthly', delta, reason: 'revocation', sourceId: purchaseKey });
      }
      if (!hasTutorAccess(entitlement)) ledger.endMonthlyPeriod();
      if (grantId !== null) ledger.startMonthlyPeriod(grantId, credits);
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
