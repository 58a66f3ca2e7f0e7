import type { ProductCatalog } from '@fretside/core';
import {
  fetchProducts,
  getAvailablePurchases,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';

async function getOfferToken(planId: string): Promise<string> {
  const [product] = (await fetchProducts({ skus: [planId], type: 'subs' })) ?? [];
  const offers = product && 'subscriptionOffers' in product ? product.subscriptionOffers : null;
  const offerToken = offers?.[0]?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for planId ${planId}`);
  return offerToken;
}

/**
 * Google Play needs an offer token, and bills two plans side by side unless the request names the
 * one to replace. The App Store does both itself, within a subscription group.
 */
export async function buildPlaySubscriptionRequest(
  planId: string,
  userId: string,
  plans: ProductCatalog['plans'],
): Promise<RequestSubscriptionAndroidProps> {
  const request = {
    skus: [planId],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{ sku: planId, offerToken: await getOfferToken(planId) }],
  };
  const getCredits = (productId: string) => plans.find(({ id }) => id === productId)?.credits ?? 0;
  const currentPurchase = (await getAvailablePurchases()).find(
    ({ productId }) => productId !== planId && getCredits(productId) > 0,
  );
  if (!currentPurchase) return request;

  // Each order earns a full monthly grant, so an upgrade is charged in full and a downgrade waits.
  const isUpgrade = getCredits(planId) > getCredits(currentPurchase.productId);
  return {
    ...request,
    purchaseToken: currentPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: currentPurchase.productId,
      replacementMode: isUpgrade ? 'charge-full-price' : 'deferred',
    },
  };
}
