import { AppError } from '@fretside/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/**
 * An account is live while `users/{uid}` exists: deletion removes that document first. Read it in
 * any transaction that writes the user's data, so that nothing is written after the purge.
 */
export function assertAccountExists(userSnapshot: DocumentSnapshot): void {
  if (!userSnapshot.exists) {
    throw new AppError('unauthenticated', `No account for uid ${userSnapshot.id}`);
  }
}
