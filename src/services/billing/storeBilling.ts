import { AppError, type ProductCatalog, type StoreReceipt } from '@fretside/core';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type MutationRequestPurchaseArgs,
  type Purchase,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';

import { buildPlaySubscriptionRequest } from './playSubscription';
import { requestPayment } from './requestPayment';
import type { BillingService, PurchaseResult, StorePurchase } from './types';

/** `initConnection` returns at once when connected, and reconnects after Google Play restarted. */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await operation();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('store_unavailable', `The store call failed: ${(error as Error).message}`);
  }
}

/** Adds the store's price to each product, and drops those that the store does not sell here. */
async function addPrices(products: ProductCatalog['plans'], type: 'subs' | 'in-app') {
  const storeProducts = (await fetchProducts({ skus: products.map(({ id }) => id), type })) ?? [];
  const pricedProducts = products.flatMap((product) => {
    const localizedPrice = storeProducts.find(({ id }) => id === product.id)?.displayPrice;
    return localizedPrice ? [{ ...product, localizedPrice }] : [];
  });
  if (pricedProducts.length === 0)
    throw new Error(`fetchProducts returned no product of type ${type}`);
  return pricedProducts;
}

function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

export function createStoreBilling(
  store: StoreReceipt['store'],
  loadCatalog: () => Promise<ProductCatalog>,
): BillingService {
  const isAppStore = store === 'app_store';
  let awaitedProductId: string | null = null;

  function convertPurchase(purchase: Purchase): StorePurchase {
    const { productId } = purchase;
    return {
      receipt: {
        store,
        productId,
        token: isAppStore ? purchase.id : (purchase.purchaseToken ?? ''),
      },
      finish: () =>
        callStore(async () => {
          const isConsumable = (await loadCatalog()).packs.some(({ id }) => id === productId);
          await finishTransaction({ purchase, isConsumable });
        }),
    };
  }

  async function buyProduct(
    productId: string,
    request: MutationRequestPurchaseArgs,
  ): Promise<PurchaseResult> {
    awaitedProductId = productId;
    const outcome = await requestPayment(productId, request).finally(
      () => (awaitedProductId = null),
    );
    if (typeof outcome === 'string') return { status: outcome };
    return { status: 'purchased', purchase: convertPurchase(outcome) };
  }

  async function listUnfinishedPurchases(): Promise<Purchase[]> {
    if (isAppStore) return getPendingTransactionsIOS();
    return (await getAvailablePurchases()).filter(
      (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
    );
  }

  return {
    getPlans: () =>
      callStore(async () => {
        const plans = await addPrices((await loadCatalog()).plans, 'subs');
        return plans.map(({ credits, ...plan }) => ({
          ...plan,
          monthlyCredits: credits,
          period: 'month',
        }));
      }),

    getTopUpPacks: () => callStore(async () => addPrices((await loadCatalog()).packs, 'in-app')),

    purchase: (planId, userId) =>
      callStore(async () => {
        const request = isAppStore
          ? { apple: { sku: planId, appAccountToken: userId } }
          : {
              google: await buildPlaySubscriptionRequest(
                planId,
                userId,
                (await loadCatalog()).plans,
              ),
            };
        return buyProduct(planId, { type: 'subs', request });
      }),

    buyTopUp: (packId, userId) =>
      callStore(() =>
        buyProduct(packId, {
          type: 'in-app',
          request: {
            apple: { sku: packId, appAccountToken: userId },
            google: { skus: [packId], obfuscatedAccountId: userId },
          },
        }),
      ),

    restore: () =>
      callStore(async () => {
        await restorePurchases();
        const purchases = [
          ...(await getAvailablePurchases()),
          ...(await listUnfinishedPurchases()),
        ];
        const purchasesById = new Map(purchases.map((purchase) => [purchase.id, purchase]));
        return [...purchasesById.values()].filter(isPaid).map(convertPurchase);
      }),

    manage: () => callStore(() => deepLinkToSubscriptions({})),

    subscribeToUnfinishedPurchases(listener) {
      let isSubscribed = true;
      function reportPurchase(purchase: Purchase): void {
        const isAwaited = purchase.productId === awaitedProductId;
        if (isSubscribed && isPaid(purchase) && !isAwaited) listener(convertPurchase(purchase));
      }

      const subscription = purchaseUpdatedListener(reportPurchase);
      // The store keeps unfinished purchases, so a failed query is made good at the next launch.
      callStore(listUnfinishedPurchases).then(
        (purchases) => purchases.forEach(reportPurchase),
        () => {},
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
