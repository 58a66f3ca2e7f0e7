import { getErrorCode, hasTutorAccess } from '@fretside/core';

import type { PurchaseResult, StorePurchase } from '@/services/billing/types';

import { createAccountStore } from './accountStore';
import { subscribeToResume } from './connectivityStore';
import type { AccountScope } from './scope';

/** `unconfirmed`: paid, but the server could not record it yet. It is sent again on resuming. */
export type PurchaseStatus = PurchaseResult['status'] | 'unconfirmed';

/** Takes purchases from the store to the server. Each action rejects with an `AppError`. */
export function createPurchaseActions(account: AccountScope) {
  const { backend, billing } = account.app.services;
  const accountStore = account.getInstance(createAccountStore);
  /** Paid purchases that the server has not recorded yet. The store also repeats them at launch. */
  const unrecordedPurchases = new Map<string, StorePurchase>();

  async function recordPurchase(purchase: StorePurchase): Promise<void> {
    const { token } = purchase.receipt;
    // At launch the account may still be loading, and that older read must not hide the grant.
    if (!accountStore.getState().profile) await accountStore.getState().refreshAccount();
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
    if (result.status !== 'purchased') return result.status;
    try {
      await recordPurchase(result.purchase);
      return 'purchased';
    } catch (error) {
      if (unrecordedPurchases.has(result.purchase.receipt.token)) return 'unconfirmed';
      throw error;
    }
  }

  /** Records an earlier payment for `productId` instead of taking a second one. */
  async function buyProduct(productId: string, pay: () => Promise<PurchaseResult>) {
    const purchase = [...unrecordedPurchases.values()].find(
      ({ receipt }) => receipt.productId === productId,
    );
    return completePurchase(purchase ? { status: 'purchased', purchase } : await pay());
  }

  account.onDispose(billing.subscribeToUnfinishedPurchases(recordInBackground));
  account.onDispose(
    subscribeToResume(account.app, () => unrecordedPurchases.forEach(recordInBackground)),
  );

  return {
    buyPlan: (planId: string) => buyProduct(planId, () => billing.purchase(planId, account.userId)),

    buyTopUp: (packId: string) =>
      buyProduct(packId, () => billing.buyTopUp(packId, account.userId)),

    /** Resolves to whether the account has a plan afterwards. */
    restorePurchases: async (): Promise<boolean> => {
      const results = await Promise.allSettled((await billing.restore()).map(recordPurchase));
      await accountStore.getState().refreshAccount();
      const { profile } = accountStore.getState();
      if (profile && hasTutorAccess(profile.entitlement)) return true;

      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
      return false;
    },
  };
}
