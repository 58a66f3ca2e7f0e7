import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { describeError } from './errorLogging';
import { runTransaction, type ServerContext } from './serverContext';

const JOB_TIMEOUT_SECONDS = 540;
const CONCURRENT_DOCUMENT_COUNT = 20;
const DELETE_PAGE_SIZE = 400;

/**
 * Defines a job of independent steps, each of which resolves to the number of documents that it
 * handled. Steps are idempotent, so the next run resumes one that failed or timed out.
 */
export function defineScheduledJob(
  { logger }: ServerContext,
  schedule: string,
  steps: Record<string, () => Promise<number>>,
) {
  const options = { schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS, maxInstances: 1 };
  return onSchedule({ ...options, memory: '512MiB' }, async () => {
    await Promise.all(
      Object.entries(steps).map(async ([step, runStep]) => {
        try {
          logger.info('job_step_finished', { step, documentCount: await runStep() });
        } catch (error) {
          logger.error('job_step_failed', { step, ...describeError(error) });
        }
      }),
    );
  });
}

/** Handles every result of `query`. A document that fails is logged and does not block the rest. */
export async function processQueryResults(
  { logger }: ServerContext,
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<number> {
  let processedCount = 0;
  let pageQuery = query.limit(CONCURRENT_DOCUMENT_COUNT);
  for (;;) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(async (snapshot) => {
        try {
          await processDocument(snapshot);
          processedCount += 1;
        } catch (error) {
          logger.error('document_failed', { path: snapshot.ref.path, ...describeError(error) });
        }
      }),
    );
    if (docs.length < CONCURRENT_DOCUMENT_COUNT) return processedCount;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes in transactions, so that a document that stops matching `query` meanwhile is kept. */
export async function deleteQueryResults(context: ServerContext, query: Query): Promise<number> {
  let deletedCount = 0;
  for (;;) {
    const pageSize = await runTransaction(context, async (transaction) => {
      const { docs } = await transaction.get(query.limit(DELETE_PAGE_SIZE));
      for (const { ref } of docs) transaction.delete(ref);
      return docs.length;
    });
    deletedCount += pageSize;
    if (pageSize < DELETE_PAGE_SIZE) return deletedCount;
  }
}
