import { AppError, type StoreReceipt } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { assertAccountExists } from '../account/accountStatus';
import { parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { getProduct } from './products';
import {
  getNextCheckMs,
  getPurchaseReference,
  getStoreKey,
  purchaseRecordSchema,
  type PurchaseRecord,
} from './purchaseRecords';
import type { StorePurchase } from './stores/types';
import { readSubscriber } from './subscriber';

/** A store's answer about a receipt. */
export interface VerifiedReceipt {
  receipt: StoreReceipt;
  purchase: StorePurchase;
  /** When the request to the store began. */
  checkedAt: number;
}

async function isLiveAccount(
  { firestore }: ServerContext,
  transaction: Transaction,
  uid: string | null | undefined,
): Promise<boolean> {
  // The store repeats whatever the buyer's device attached, which need not be a valid path.
  if (!uid || !z.uuid().safeParse(uid).success) return false;
  return (await transaction.get(firestore.doc(paths.user(uid)))).exists;
}

/**
 * A purchase belongs to the account that it was made for. If that one is deleted, or there is none,
 * it belongs to the first live account that presents it.
 */
async function assertOwnership(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  candidateUids: (string | null | undefined)[],
): Promise<void> {
  for (const candidateUid of candidateUids) {
    if (candidateUid === uid) return;
    if (await isLiveAccount(context, transaction, candidateUid)) {
      throw new AppError('receipt_owned_by_other_account', `The purchase is not bound to ${uid}`);
    }
  }
}

function createRecord(
  uid: string,
  { receipt, purchase, checkedAt }: VerifiedReceipt,
  createdAt: number,
): PurchaseRecord {
  const { kind, credits } = getProduct(purchase.productId);
  return {
    id: getStoreKey(receipt.store, purchase.purchaseId),
    uid,
    kind,
    receipt: { ...receipt, productId: purchase.productId },
    status: purchase.status,
    credits: credits * purchase.quantity,
    expiresAt: purchase.expiresAt,
    createdAt,
    checkedAt,
    nextCheckAt: getNextCheckMs(purchase, createdAt, checkedAt),
  };
}

/** Brings the account in line with the store. Repeating it changes nothing. */
export function recordPurchase(
  context: ServerContext,
  uid: string,
  verified: VerifiedReceipt,
): Promise<void> {
  const { firestore } = context;
  const { receipt, purchase, checkedAt } = verified;
  const reference = getPurchaseReference(
    firestore,
    getStoreKey(receipt.store, purchase.purchaseId),
  );
  const grantId = getStoreKey(receipt.store, purchase.transactionId);
  const grantReference = firestore.collection(paths.storeTransactions).doc(grantId);

  return runTransaction(context, async (transaction) => {
    const [userSnapshot, recordSnapshot, grantSnapshot] = await Promise.all([
      transaction.get(firestore.doc(paths.user(uid))),
      transaction.get(reference),
      transaction.get(grantReference),
    ]);
    assertAccountExists(userSnapshot);
    const previous = parseOptionalDocument(purchaseRecordSchema, recordSnapshot);
    await assertOwnership(context, transaction, uid, [purchase.accountUid, previous?.uid]);

    const isOwnRecord = previous?.uid === uid;
    const isStale = isOwnRecord && previous.checkedAt > checkedAt;
    if (isStale) return;
    const record = createRecord(uid, verified, previous?.createdAt ?? checkedAt);
    const isNewPayment = purchase.status === 'active' && !grantSnapshot.exists;
    const subscriber = await readSubscriber(context, transaction, uid);

    if (record.kind === 'plan') {
      // One store account paid again from another Fretside account, which takes the subscription.
      if (previous && !isOwnRecord && (await isLiveAccount(context, transaction, previous.uid))) {
        const formerOwner = await readSubscriber(context, transaction, previous.uid);
        formerOwner.applyPlan({ ...previous, status: 'expired' });
      }
      subscriber.applyPlan(record, {
        willRenew: purchase.willRenew,
        grantId: isNewPayment ? grantId : null,
        isFirstRedemption: !isOwnRecord,
      });
    } else if (isNewPayment) {
      subscriber.grantPack(record, grantId);
    } else if (!isOwnRecord || previous.status === 'revoked') {
      // This account holds none of the pack's credits, so there is nothing to track or revoke.
      return;
    } else if (record.status === 'revoked') {
      subscriber.revokePack(previous);
    }

    if (isNewPayment) transaction.create(grantReference, toDocumentData({ createdAt: checkedAt }));
    transaction.set(reference, toDocumentData(record));
  });
}

/**
 * Ends a recorded purchase without the store's full state. A final status is left as it is. With
 * `expectedUid`, so is a purchase that has meanwhile moved to another account.
 */
export function endPurchase(
  context: ServerContext,
  purchaseKey: string,
  status: 'expired' | 'revoked',
  expectedUid?: string,
): Promise<void> {
  const reference = getPurchaseReference(context.firestore, purchaseKey);
  return runTransaction(context, async (transaction) => {
    const record = parseOptionalDocument(purchaseRecordSchema, await transaction.get(reference));
    if (!record || (expectedUid !== undefined && record.uid !== expectedUid)) return;
    if (record.status !== 'revoked' && (await isLiveAccount(context, transaction, record.uid))) {
      const subscriber = await readSubscriber(context, transaction, record.uid);
      if (record.kind === 'plan') subscriber.applyPlan({ ...record, status });
      else if (status === 'revoked') subscriber.revokePack(record);
      transaction.update(reference, { status });
    }
    transaction.update(reference, { nextCheckAt: null });
  });
}
