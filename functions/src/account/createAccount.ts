import type { Entitlement, Preferences, User } from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';

import { Ledger } from '../credits/ledger';
import { toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';

export const NO_ENTITLEMENT: Entitlement = {
  planId: null,
  status: 'none',
  renewsAt: null,
  willRenew: false,
  monthlyCredits: 0,
};

interface NewAccount {
  uid: string;
  email: string;
  emailHash: string;
  preferences: Preferences;
  inviteCodeUsed: string | null;
}

/** Writes a new account's documents. Returns its empty ledger, which the caller must commit. */
export function createAccount(
  context: ServerContext,
  transaction: Transaction,
  { uid, email, emailHash, preferences, inviteCodeUsed }: NewAccount,
): Ledger {
  const { firestore, getNowMs } = context;
  const user: User = { ...preferences, email, inviteCodeUsed, createdAt: getNowMs() };
  transaction.create(firestore.doc(paths.user(uid)), toDocumentData(user));
  transaction.create(firestore.collection(paths.emailIndex).doc(emailHash), { uid });
  transaction.create(firestore.doc(paths.entitlement(uid)), NO_ENTITLEMENT);
  return new Ledger(context, transaction, uid);
}
