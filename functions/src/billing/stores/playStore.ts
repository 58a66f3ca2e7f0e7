// The Google Play Developer API: https://developers.google.com/android-publisher/api-ref/rest
import { AppError, type StoreReceipt } from '@fretside/core';
import * as z from 'zod';

import { getProduct } from '../products';
import { parseStoreData, parseStoreResponse, requestStore } from './storeRequest';
import type { StoreClient, StorePurchase } from './types';

export const PLAY_STORE_URL = 'https://androidpublisher.googleapis.com';
export const PLAY_STORE_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

interface PlayStoreConfig {
  baseUrl: string;
  /** Part of every request path, so another app's token is never found. */
  packageName: string;
  getAccessToken: () => Promise<string>;
  getNowMs: () => number;
}

/** The token becomes a path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** 410 is a subscription that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const PURCHASE_STATES = { purchased: 0, canceled: 1, pending: 2 };
const TEST_PURCHASE_TYPE = 0;

const productPurchaseSchema = z.object({
  purchaseState: z.literal(Object.values(PURCHASE_STATES)),
  purchaseType: z.int().optional(),
  /** Missing for a promo code. */
  orderId: z.string().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_EXPIRED',
  ]),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
type Subscription = z.infer<typeof subscriptionSchema>;

const paidItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.number(),
  latestSuccessfulOrderId: z.string(),
});

const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

function createPendingError(): AppError {
  return new AppError('store_unavailable', 'The payment is still pending');
}

function toPackPurchase(
  { productId, token }: StoreReceipt,
  purchase: z.infer<typeof productPurchaseSchema>,
): StorePurchase {
  if (purchase.purchaseState === PURCHASE_STATES.pending) throw createPendingError();
  return {
    purchaseId: token,
    transactionId: purchase.orderId ?? token,
    productId: purchase.productId ?? productId,
    quantity: purchase.quantity,
    accountUid: purchase.obfuscatedExternalAccountId ?? null,
    isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
    status: purchase.purchaseState === PURCHASE_STATES.purchased ? 'active' : 'revoked',
    expiresAt: null,
    willRenew: false,
  };
}

function toPlanPurchase(token: string, subscription: Subscription, nowMs: number): StorePurchase {
  const { subscriptionState: state, lineItems } = subscription;
  if (state === 'SUBSCRIPTION_STATE_PENDING') throw createPendingError();
  if (state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
    throw new AppError('receipt_invalid', 'The pending payment was canceled');
  }

  // A deferred downgrade lists both plans. The next one has no expiry time until it starts.
  const [latestItem] = [...lineItems].sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
  const item = parseStoreData(paidItemSchema, latestItem);
  // "Canceled" only means that renewal is off.
  const isPaid =
    state === 'SUBSCRIPTION_STATE_ACTIVE' ||
    (state === 'SUBSCRIPTION_STATE_CANCELED' && item.expiryTime > nowMs);
  const unpaidStatus = state === 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' ? 'grace' : 'expired';

  return {
    purchaseId: token,
    transactionId: item.latestSuccessfulOrderId,
    productId: item.productId,
    quantity: 1,
    accountUid: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isSandbox: subscription.testPurchase !== undefined,
    status: isPaid ? 'active' : unpaidStatus,
    expiresAt: item.expiryTime,
    willRenew: lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
  };
}

export function createPlayStoreClient(config: PlayStoreConfig): Required<StoreClient> {
  const purchasesUrl = `${config.baseUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`;

  async function requestPurchase(resourcePath: string, token: string) {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new AppError('receipt_invalid', 'token is not a Google Play purchase token');
    }
    const url = `${purchasesUrl}/${resourcePath}/tokens/${token}`;
    const response = await requestStore(url, config.getAccessToken);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      throw new AppError('receipt_invalid', `Google Play returned HTTP ${response.status}`);
    }
    return response;
  }

  return {
    async getPurchase(receipt) {
      const { productId, token } = receipt;
      if (getProduct(productId).kind === 'pack') {
        const response = await requestPurchase(`products/${productId}`, token);
        return toPackPurchase(receipt, parseStoreResponse(productPurchaseSchema, response));
      }
      const response = await requestPurchase('subscriptionsv2', token);
      const subscription = parseStoreResponse(subscriptionSchema, response);
      return toPlanPurchase(token, subscription, config.getNowMs());
    },

    // Without a `type` parameter, the list holds one-time products only.
    async listRefundedPackIds(sinceMs) {
      const purchaseIds: string[] = [];
      const query = new URLSearchParams({ startTime: String(sinceMs) });
      for (;;) {
        const url = `${purchasesUrl}/voidedpurchases?${query}`;
        const response = await requestStore(url, config.getAccessToken);
        const page = parseStoreResponse(voidedPurchasesSchema, response);
        purchaseIds.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        if (!page.tokenPagination?.nextPageToken) return purchaseIds;
        query.set('token', page.tokenPagination.nextPageToken);
      }
    },
  };
}
