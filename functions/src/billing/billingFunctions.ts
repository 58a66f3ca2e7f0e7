import { creditBalanceSchema, entitlementSchema, type PlanStatus } from '@fretside/core';

import { refundOrphanedTurns } from '../credits/orphanedTurns';
import { defineCallable, definePublicCallable } from '../runtime/callable';
import { parseDocument } from '../runtime/documents';
import { paths } from '../runtime/paths';
import { consumeRateLimit } from '../runtime/rateLimiter';
import { defineScheduledJob } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import { PRODUCT_CATALOG } from './products';
import { redeemPurchase, type BillingServices } from './redeemPurchase';
import { revokeRefundedPacks, syncDuePurchases, syncUserPlans } from './syncPurchases';

async function getPlanStatus({ firestore }: ServerContext, uid: string): Promise<PlanStatus> {
  const [entitlementSnapshot, balanceSnapshot] = await Promise.all([
    firestore.doc(paths.entitlement(uid)).get(),
    firestore.doc(paths.creditBalance(uid)).get(),
  ]);
  return {
    entitlement: parseDocument(entitlementSchema, entitlementSnapshot),
    balance: parseDocument(creditBalanceSchema, balanceSnapshot),
  };
}

export function createBillingFunctions(context: ServerContext, getServices: () => BillingServices) {
  return {
    listProducts: definePublicCallable(context, 'listProducts', {}, async () => PRODUCT_CATALOG),
    redeemPurchase: defineCallable(context, 'redeemPurchase', {}, async (receipt, uid) => {
      await consumeRateLimit(context, uid, 'purchaseRedemption');
      await redeemPurchase(context, getServices(), uid, receipt);
      return getPlanStatus(context, uid);
    }),
    refreshEntitlement: defineCallable(context, 'refreshEntitlement', {}, async (_request, uid) => {
      await refundOrphanedTurns(context, uid);
      await syncUserPlans(context, getServices(), uid);
      return getPlanStatus(context, uid);
    }),
    syncPurchases: defineScheduledJob(context, 'every 15 minutes', {
      duePurchases: () => syncDuePurchases(context, getServices()),
    }),
    syncRefunds: defineScheduledJob(context, 'every 6 hours', {
      refundedPacks: () => revokeRefundedPacks(context, getServices()),
    }),
  };
}
