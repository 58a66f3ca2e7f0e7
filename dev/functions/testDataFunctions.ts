import { onCall } from 'firebase-functions/https';

import { generateInviteCode } from '../../functions/src/auth/inviteCodes';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { accountSeedSchema, seedAccount } from '../seed/accounts';
import { inviteSeedSchema, seedInvite } from '../seed/invites';

/** Callables that give each test and each screenshot its own data. */
export function createTestDataFunctions(context: ServerContext) {
  return {
    createTestAccount: onCall(async ({ data }) => {
      const account = await seedAccount(context, accountSeedSchema.parse(data));
      return { ...account, customToken: await context.auth.createCustomToken(account.uid) };
    }),
    createTestInvite: onCall(async ({ data }) => {
      const code = generateInviteCode();
      await seedInvite(context, code, inviteSeedSchema.parse(data));
      return { code };
    }),
  };
}
