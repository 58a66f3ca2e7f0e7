import { AppError } from '@fretside/core';

import type {
  BillingService,
  Plan,
  PurchaseResult,
  StorePurchase,
  TopUpPack,
} from '@/services/billing/types';

const PLANS: Plan[] = [
  {
    id: 'plan_starter',
    name: 'Starter',
    monthlyCredits: 300,
    localizedPrice: '$6.99',
    period: 'month',
  },
  { id: 'plan_plus', name: 'Plus', monthlyCredits: 900, localizedPrice: '$14.99', period: 'month' },
];

const PACKS: TopUpPack[] = [
  { id: 'pack_100', name: '100 credits', credits: 100, localizedPrice: '$2.99' },
  { id: 'pack_500', name: '500 credits', credits: 500, localizedPrice: '$9.99' },
];

export type FakeOutcome = PurchaseResult['status'] | 'failed';

/** A store in memory. `chooseOutcome` plays the store's payment sheet. */
export function createFakeBilling(chooseOutcome?: () => Promise<FakeOutcome>) {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const unfinishedPurchases = new Set<StorePurchase>();
  const pendingPurchases: StorePurchase[] = [];
  let planPurchase: StorePurchase | null = null;

  function createPurchase(productId: string, userId: string): StorePurchase {
    const token = `fake:${userId}:${Date.now()}-${Math.random().toString(36).slice(2)}`;
    const purchase: StorePurchase = {
      receipt: { store: 'app_store', productId, token },
      finish: async () => void unfinishedPurchases.delete(purchase),
    };
    return purchase;
  }

  function completePayment(purchase: StorePurchase): void {
    unfinishedPurchases.add(purchase);
    if (PLANS.some((plan) => plan.id === purchase.receipt.productId)) planPurchase = purchase;
  }

  async function buyProduct(productId: string, userId: string): Promise<PurchaseResult> {
    const status = (await chooseOutcome?.()) ?? controls.outcome;
    if (status === 'failed')
      throw new AppError('store_unavailable', 'The fake store was set to fail');
    if (status === 'cancelled') return { status };

    const purchase = createPurchase(productId, userId);
    if (status === 'pending') {
      pendingPurchases.push(purchase);
      return { status };
    }
    completePayment(purchase);
    return { status, purchase };
  }

  async function listProducts<Product>(products: Product[]): Promise<Product[]> {
    if (controls.isReachable) return products;
    throw new AppError('store_unavailable', 'The fake store was set to be unreachable');
  }

  const controls = {
    outcome: 'purchased' as FakeOutcome,
    isReachable: true,
    manageCount: 0,
    getUnfinishedCount: () => unfinishedPurchases.size,
    approvePendingPurchases() {
      for (const purchase of pendingPurchases.splice(0)) {
        completePayment(purchase);
        for (const listener of listeners) listener(purchase);
      }
    },
  };

  const service: BillingService = {
    getPlans: () => listProducts(PLANS),
    getTopUpPacks: () => listProducts(PACKS),
    purchase: buyProduct,
    buyTopUp: buyProduct,
    restore: async () => [
      ...new Set([...unfinishedPurchases, ...(planPurchase ? [planPurchase] : [])]),
    ],
    async manage() {
      controls.manageCount += 1;
    },
    subscribeToUnfinishedPurchases(listener) {
      listeners.add(listener);
      for (const purchase of unfinishedPurchases) listener(purchase);
      return () => void listeners.delete(listener);
    },
  };

  return { service, controls };
}
