import { Timestamp, type Query } from 'firebase-admin/firestore';

import { parseDocument } from '../runtime/documents';
import { getOwnerUid, paths } from '../runtime/paths';
import { processQueryResults } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import { refundTurn, turnSchema } from './turns';

function refundExpiredReservations(context: ServerContext, turns: Query): Promise<number> {
  const query = turns
    .where('state', '==', 'reserved')
    .where('expiresAt', '<=', Timestamp.fromMillis(context.getNowMs()))
    .orderBy('expiresAt');
  return processQueryResults(context, query, (snapshot) => {
    const { id: messageId, attempt } = parseDocument(turnSchema, snapshot);
    const uid = getOwnerUid(snapshot.ref.path);
    return refundTurn(context, { uid, messageId, attempt }, 'failedTurn');
  });
}

/** Refunds the turns whose function ended between reservation and settlement. */
export function refundAllOrphanedTurns(context: ServerContext): Promise<number> {
  return refundExpiredReservations(context, context.firestore.collectionGroup('turns'));
}

export function refundOrphanedTurns(context: ServerContext, uid: string): Promise<number> {
  return refundExpiredReservations(context, context.firestore.collection(paths.turns(uid)));
}
