import { randomUUID } from 'node:crypto';

import { AppError } from '@fretside/core';

import { createBillingFunctions } from '../../functions/src/billing/billingFunctions';
import { DAY_MS } from '../../functions/src/runtime/durations';
import { paths } from '../../functions/src/runtime/paths';
import { callFunction } from './serverContext';

export const PERIOD_MS = 30 * DAY_MS;

/** The billing functions on an in-memory store whose purchases the test changes. */
export function createBillingHarness(context) {
  const purchasesByToken = new Map();
  const refundedPackIds = [];
  const reviewAccountEmails = [];
  const store = {
    getPurchase: jest.fn(async ({ token }) => {
      if (!purchasesByToken.has(token)) throw new AppError('receipt_invalid', 'Unknown token');
      return { ...purchasesByToken.get(token) };
    }),
  };
  const stores = {
    app_store: store,
    play_store: { ...store, listRefundedPackIds: async () => refundedPackIds },
  };
  const functions = createBillingFunctions(context, () => ({ stores, reviewAccountEmails }));

  /** Makes a purchase in the store, and returns its receipt. */
  function buyProduct(accountUid, productId, overrides = {}) {
    const token = randomUUID();
    const isPlan = productId.startsWith('plan_');
    purchasesByToken.set(token, {
      purchaseId: token,
      transactionId: token,
      productId,
      quantity: 1,
      accountUid,
      isSandbox: false,
      status: 'active',
      expiresAt: isPlan ? context.getNowMs() + PERIOD_MS : null,
      willRenew: isPlan,
      ...overrides,
    });
    return { store: 'play_store', productId, token };
  }

  function updatePurchase({ token }, changes) {
    Object.assign(purchasesByToken.get(token), changes);
  }

  function renewPlan(receipt, changes = {}) {
    const expiresAt = context.getNowMs() + PERIOD_MS;
    updatePurchase(receipt, {
      status: 'active',
      transactionId: randomUUID(),
      expiresAt,
      ...changes,
    });
  }

  return {
    functions,
    store,
    refundedPackIds,
    reviewAccountEmails,
    buyProduct,
    updatePurchase,
    renewPlan,
    forgetPurchase: ({ token }) => purchasesByToken.delete(token),
    redeemReceipt: (uid, receipt) => callFunction(functions.redeemPurchase, receipt, uid),
    refreshPlan: (uid) => callFunction(functions.refreshEntitlement, {}, uid),
    getEntitlement: async (uid) =>
      (await context.firestore.doc(paths.entitlement(uid)).get()).data(),
  };
}
