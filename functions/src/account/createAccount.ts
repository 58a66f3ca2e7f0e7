import type { Entitlement, Preferences, User } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';

import { Ledger } from '../credits/ledger';
import { toDocumentData } from '../runtime/documents';
import { hashValue } from '../runtime/hashing';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';

const NO_ENTITLEMENT: Entitlement = {
  planId: null,
  status: 'none',
  renewsAt: null,
  willRenew: false,
  monthlyCredits: 0,
};

/** Writes a new account's documents. Returns its empty ledger, which the caller must commit. */
export function createAccount(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  email: string,
  preferences: Preferences,
): Ledger {
  const { firestore, getNowMs } = context;
  const user: User = { ...preferences, email, inviteCodeUsed: null, createdAt: getNowMs() };
  transaction.create(firestore.doc(paths.user(uid)), toDocumentData(user));
  transaction.create(firestore.collection(paths.emailIndex).doc(hashValue(email)), { uid });
  transaction.create(firestore.doc(paths.entitlement(uid)), NO_ENTITLEMENT);
  return new Ledger(context, transaction, uid);
}
