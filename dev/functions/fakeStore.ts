import { AppError, type StoreReceipt } from '@fretside/core';
import * as z from 'zod';

import { getProduct } from '../../functions/src/billing/products';
import type { BillingServices } from '../../functions/src/billing/redeemPurchase';
import {
  PURCHASE_STATUSES,
  type StoreClient,
  type StorePurchase,
} from '../../functions/src/billing/stores/types';
import { parseOptionalDocument, toDocumentData } from '../../functions/src/runtime/documents';
import { DAY_MS } from '../../functions/src/runtime/durations';
import { runTransaction, type ServerContext } from '../../functions/src/runtime/serverContext';

const PERIOD_MS = 30 * DAY_MS;
const TOKEN_PATTERN = /^fake:([\w-]+):.+$/;

/** The fake store's own record: one subscription per account, which a new token replaces. */
const subscriptionSchema = z.object({
  productId: z.string(),
  tokens: z.array(z.string()),
  status: z.enum(PURCHASE_STATUSES),
  startedAt: z.number(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

function getSubscriptionReference({ firestore }: ServerContext, accountUid: string) {
  return firestore.collection('fakeStoreSubscriptions').doc(accountUid);
}

function readOrStartSubscription(
  context: ServerContext,
  accountUid: string,
  { productId, token }: StoreReceipt,
): Promise<Subscription> {
  const reference = getSubscriptionReference(context, accountUid);
  return runTransaction(context, async (transaction) => {
    const current = parseOptionalDocument(subscriptionSchema, await transaction.get(reference));
    if (current?.tokens.includes(token)) return current;
    const subscription: Subscription = {
      productId,
      tokens: [...(current?.tokens ?? []), token],
      status: 'active',
      startedAt: context.getNowMs(),
    };
    transaction.set(reference, toDocumentData(subscription));
    return subscription;
  });
}

async function getPurchase(context: ServerContext, receipt: StoreReceipt): Promise<StorePurchase> {
  const accountUid = TOKEN_PATTERN.exec(receipt.token)?.[1];
  if (!accountUid) throw new AppError('receipt_invalid', 'token is not fake:<uid>:<id>');
  const common = { accountUid, quantity: 1, isSandbox: false };

  if (getProduct(receipt.productId).kind === 'pack') {
    const { productId, token } = receipt;
    const ids = { purchaseId: token, transactionId: token };
    return { ...common, ...ids, productId, status: 'active', expiresAt: null, willRenew: false };
  }

  const subscription = await readOrStartSubscription(context, accountUid, receipt);
  const { productId, tokens, status, startedAt } = subscription;
  const renewalCount =
    status === 'active' ? Math.floor((context.getNowMs() - startedAt) / PERIOD_MS) : 0;
  return {
    ...common,
    purchaseId: accountUid,
    transactionId: `${tokens.at(-1)}:${renewalCount}`,
    productId,
    status,
    expiresAt: startedAt + (renewalCount + 1) * PERIOD_MS,
    willRenew: status === 'active' || status === 'grace',
  };
}

/** Accepts the receipts of dev/fakeBilling.ts, and renews an active plan every 30 days. */
export function createFakeBillingServices(context: ServerContext): BillingServices {
  const store: StoreClient = { getPurchase: (receipt) => getPurchase(context, receipt) };
  return { stores: { app_store: store, play_store: store }, reviewAccountEmails: [] };
}

/** Ends the account's paid period yesterday. It keeps `status` until the next purchase. */
export async function endFakeSubscriptionPeriod(
  context: ServerContext,
  accountUid: string,
  status: 'grace' | 'expired',
): Promise<void> {
  const startedAt = context.getNowMs() - PERIOD_MS - DAY_MS;
  await getSubscriptionReference(context, accountUid).update(toDocumentData({ status, startedAt }));
}
