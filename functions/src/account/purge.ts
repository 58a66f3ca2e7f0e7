import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS } from '../runtime/durations';
import { getOwnerUid, paths } from '../runtime/paths';
import { deleteQueryResults, processQueryResults } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import { deleteAuthRecord } from './deleteAccount';

/** A turn that was running at deletion must still find the conversation marked as deleted. */
const CONVERSATION_PURGE_DELAY_MS = HOUR_MS;
/** A report copies an answer, and a deleted conversation's text must be gone within 30 days. */
const REPORT_RETENTION_MS = 28 * DAY_MS;

/**
 * Erases deleted accounts. `storeTransactions` stay: they name no user, and prevent a second grant.
 * The request goes last, so an interrupted purge resumes on the next run.
 */
export function purgeDeletedAccounts(context: ServerContext): Promise<number> {
  const { firestore } = context;
  const requests = firestore.collection(paths.deletionRequests).orderBy('requestedAt');
  return processQueryResults(context, requests, async ({ id: uid, ref: requestReference }) => {
    await firestore.recursiveDelete(firestore.doc(paths.user(uid)));
    await deleteQueryResults(
      context,
      firestore.collection(paths.purchases).where('uid', '==', uid),
    );
    await deleteAuthRecord(context, uid);
    await firestore
      .batch()
      .delete(firestore.doc(paths.entitlement(uid)))
      .delete(firestore.doc(paths.creditBalance(uid)))
      .delete(firestore.collection(paths.rateLimits).doc(uid))
      .delete(requestReference)
      .commit();
  });
}

export function purgeDeletedConversations(context: ServerContext): Promise<number> {
  const { firestore, getNowMs } = context;
  const conversations = firestore
    .collectionGroup('conversations')
    .where('deletedAt', '<=', Timestamp.fromMillis(getNowMs() - CONVERSATION_PURGE_DELAY_MS))
    .orderBy('deletedAt');
  return processQueryResults(context, conversations, async ({ id: conversationId, ref }) => {
    const uid = getOwnerUid(ref.path);
    const endedTurns = firestore
      .collection(paths.turns(uid))
      .where('conversationId', '==', conversationId)
      .where('state', 'in', ['settled', 'refunded']);
    await firestore.recursiveDelete(firestore.collection(paths.messages(uid, conversationId)));
    await deleteQueryResults(context, endedTurns);
    await ref.delete();
  });
}

export function purgeExpiredDocuments(context: ServerContext, path: string): Promise<number> {
  const now = Timestamp.fromMillis(context.getNowMs());
  return deleteQueryResults(
    context,
    context.firestore.collection(path).where('expiresAt', '<=', now),
  );
}

export function purgeOldReports(context: ServerContext): Promise<number> {
  const cutoff = Timestamp.fromMillis(context.getNowMs() - REPORT_RETENTION_MS);
  const reports = context.firestore.collectionGroup('reports').where('createdAt', '<=', cutoff);
  return deleteQueryResults(context, reports);
}
