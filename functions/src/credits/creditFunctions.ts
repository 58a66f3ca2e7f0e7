import { defineScheduledJob } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import { refundAllOrphanedTurns } from './orphanedTurns';

export function createCreditFunctions(context: ServerContext) {
  return {
    refundTurns: defineScheduledJob(context, 'every 10 minutes', {
      orphanedTurns: () => refundAllOrphanedTurns(context),
    }),
  };
}
