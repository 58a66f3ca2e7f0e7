import { AppError, userSchema, type StoreReceipt } from '@fretside/core';

import { parseDocument } from '../runtime/documents';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';
import { getProduct } from './products';
import { recordPurchase, type VerifiedReceipt } from './recordPurchase';
import type { StoreClients } from './stores/types';

export interface BillingServices {
  stores: StoreClients;
  /** The accounts whose sandbox purchases count, in lower case. */
  reviewAccountEmails: string[];
}

async function isReviewAccount(
  { firestore }: ServerContext,
  { reviewAccountEmails }: BillingServices,
  uid: string,
): Promise<boolean> {
  const { email } = parseDocument(userSchema, await firestore.doc(paths.user(uid)).get());
  return reviewAccountEmails.includes(email);
}

async function verifyReceipt(
  context: ServerContext,
  services: BillingServices,
  uid: string,
  receipt: StoreReceipt,
): Promise<VerifiedReceipt> {
  const { kind } = getProduct(receipt.productId);
  const checkedAt = context.getNowMs();
  const purchase = await services.stores[receipt.store].getPurchase(receipt);

  const isExpectedProduct =
    kind === 'plan'
      ? getProduct(purchase.productId).kind === 'plan'
      : purchase.productId === receipt.productId;
  if (!isExpectedProduct) {
    const message = `Expected product ${receipt.productId}, got ${purchase.productId}`;
    throw new AppError('receipt_invalid', message);
  }
  if (purchase.isSandbox && !(await isReviewAccount(context, services, uid))) {
    throw new AppError('receipt_invalid', 'Sandbox purchases count only for review accounts');
  }
  return { receipt, purchase, checkedAt };
}

/** Asks the store about a receipt and applies its current state: purchase, restore and renewal. */
export async function redeemPurchase(
  context: ServerContext,
  services: BillingServices,
  uid: string,
  receipt: StoreReceipt,
): Promise<void> {
  await recordPurchase(context, uid, await verifyReceipt(context, services, uid, receipt));
}
