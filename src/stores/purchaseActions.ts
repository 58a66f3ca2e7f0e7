import { getErrorCode, hasTutorAccess } from '@fretside/core';

import type { PurchaseResult, StorePurchase } from '@/services/billing/types';

import { createAccountStore } from './accountStore';
import { subscribeToResume } from './connectivityStore';
import type { AccountScope } from './scope';

type PurchaseStatus = PurchaseResult['status'];

/** Takes purchases from the store to the server. Each action rejects with an `AppError`. */
export function createPurchaseActions(account: AccountScope) {
  const { backend, billing } = account.app.services;
  const accountStore = account.getInstance(createAccountStore);
  /** Paid purchases that the server has not recorded yet. The store also repeats them at launch. */
  const unrecordedPurchases = new Map<string, StorePurchase>();

  async function recordPurchase(purchase: StorePurchase): Promise<void> {
    const { token } = purchase.receipt;
    try {
      const planStatus = await backend.callFunction('redeemPurchase', purchase.receipt);
      accountStore.getState().setPlanStatus(planStatus);
      unrecordedPurchases.delete(token);
    } catch (error) {
      const isRefused = getErrorCode(error).startsWith('receipt_');
      if (isRefused) unrecordedPurchases.delete(token);
      else unrecordedPurchases.set(token, purchase);
      throw error;
    }
    // The credits are granted. If finishing fails, the store reports the purchase again at launch.
    await purchase.finish().catch(() => {});
  }

  function recordInBackground(purchase: StorePurchase): void {
    recordPurchase(purchase).catch(() => {});
  }

  async function completePurchase(result: PurchaseResult): Promise<PurchaseStatus> {
    if (result.status === 'purchased') await recordPurchase(result.purchase);
    return result.status;
  }

  account.onDispose(billing.subscribeToUnfinishedPurchases(recordInBackground));
  account.onDispose(
    subscribeToResume(account.app, () => unrecordedPurchases.forEach(recordInBackground)),
  );

  return {
    buyPlan: (planId: string) => billing.purchase(planId, account.userId).then(completePurchase),

    buyTopUp: (packId: string) => billing.buyTopUp(packId, account.userId).then(completePurchase),

    /** Resolves to whether the account has a plan afterwards. */
    async restorePurchases(): Promise<boolean> {
      const results = await Promise.allSettled((await billing.restore()).map(recordPurchase));
      await accountStore.getState().refreshAccount();
      const { profile } = accountStore.getState();
      if (profile && hasTutorAccess(profile.entitlement)) return true;

      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      return false;
    },

    async managePlan(): Promise<void> {
      await billing.manage();
      accountStore.getState().setPlanStatus(await backend.callFunction('refreshEntitlement', {}));
    },
  };
}
