import { defineCallable } from '../runtime/callable';
import { paths } from '../runtime/paths';
import { defineScheduledJob } from '../runtime/scheduledJobs';
import type { ServerContext } from '../runtime/serverContext';
import { deleteAccount } from './deleteAccount';
import {
  purgeDeletedAccounts,
  purgeDeletedConversations,
  purgeExpiredDocuments,
  purgeOldReports,
} from './purge';

export function createAccountFunctions(context: ServerContext) {
  return {
    deleteAccount: defineCallable(context, 'deleteAccount', {}, async (_request, uid) => {
      await deleteAccount(context, uid);
      return {};
    }),
    purgeData: defineScheduledJob(context, 'every day 03:00', {
      deletedAccounts: () => purgeDeletedAccounts(context),
      deletedConversations: () => purgeDeletedConversations(context),
      oldReports: () => purgeOldReports(context),
      expiredLoginCodes: () => purgeExpiredDocuments(context, paths.loginCodes),
      expiredRateLimits: () => purgeExpiredDocuments(context, paths.rateLimits),
    }),
  };
}
