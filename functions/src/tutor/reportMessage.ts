import { AppError, messageSchema, type CallableRequest } from '@fretside/core';

import { assertAccountExists } from '../account/accountStatus';
import { parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import { readRateLimiter } from '../runtime/rateLimiter';
import { runTransaction, type ServerContext } from '../runtime/serverContext';

/** Stores one report per answer, with a copy of the answer that outlives its conversation. */
export async function reportMessage(
  context: ServerContext,
  uid: string,
  { conversationId, messageId, reason }: CallableRequest<'reportMessage'>,
): Promise<void> {
  const { firestore, logger, getNowMs } = context;
  await runTransaction(context, async (transaction) => {
    const [userSnapshot, messageSnapshot, rateLimiter] = await Promise.all([
      transaction.get(firestore.doc(paths.user(uid))),
      transaction.get(firestore.collection(paths.messages(uid, conversationId)).doc(messageId)),
      readRateLimiter(context, transaction, uid),
    ]);
    assertAccountExists(userSnapshot);
    const message = parseOptionalDocument(messageSchema, messageSnapshot);
    if (message?.role !== 'assistant') {
      throw new AppError('message_not_found', `No answer has messageId ${messageId}`);
    }
    rateLimiter.assertAvailable('report');

    const { text, diagrams } = message;
    const report = { conversationId, reason, text, diagrams, createdAt: getNowMs() };
    transaction.set(
      firestore.collection(paths.reports(uid)).doc(messageId),
      toDocumentData(report),
    );
    rateLimiter.recordEvent('report');
  });
  logger.warn('message_reported', { uid, messageId, reason });
}
