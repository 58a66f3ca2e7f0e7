import { userSchema } from '@fretside/core';

import { parseDocument, toDocumentData } from '../runtime/documents';
import { describeError } from '../runtime/errorLogging';
import { hashValue } from '../runtime/hashing';
import { paths } from '../runtime/paths';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { assertAccountExists } from './accountStatus';

/** Deleting the Auth record ends the user's sessions. The record may already be gone. */
export async function deleteAuthRecord({ auth }: ServerContext, uid: string): Promise<void> {
  // Unlike `deleteUser`, the batch call counts a missing user as deleted.
  const [failure] = (await auth.deleteUsers([uid])).errors;
  if (failure) throw failure.error;
}

/** Ends the account and frees its address at once. The daily purge erases the rest of its data. */
export async function deleteAccount(context: ServerContext, uid: string): Promise<void> {
  const { firestore, logger, getNowMs } = context;
  await runTransaction(context, async (transaction) => {
    const userSnapshot = await transaction.get(firestore.doc(paths.user(uid)));
    assertAccountExists(userSnapshot);
    const { email } = parseDocument(userSchema, userSnapshot);
    transaction.delete(userSnapshot.ref);
    transaction.delete(firestore.collection(paths.emailIndex).doc(hashValue(email)));
    transaction.set(
      firestore.collection(paths.deletionRequests).doc(uid),
      toDocumentData({ requestedAt: getNowMs() }),
    );
  });

  // The token is already refused, and the purge repeats this step.
  await deleteAuthRecord(context, uid).catch((error: unknown) => {
    logger.error('auth_deletion_failed', { uid, ...describeError(error) });
  });
}
