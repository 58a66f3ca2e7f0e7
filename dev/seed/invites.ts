import * as z from 'zod';

import { createInvite } from '../../functions/src/auth/inviteCodes';
import { DAY_MS } from '../../functions/src/runtime/durations';
import type { ServerContext } from '../../functions/src/runtime/serverContext';

const MAX_USES = 1000;
const DEFAULT_CREDITS = 50;

export const inviteSeedSchema = z.strictObject({
  state: z.enum(['valid', 'expired', 'used_up']),
  credits: z.int().min(0).nullish(),
});
export type InviteSeed = z.infer<typeof inviteSeedSchema>;

export function seedInvite(
  { firestore, getNowMs }: ServerContext,
  code: string,
  { state, credits }: InviteSeed,
): Promise<void> {
  return createInvite(firestore, {
    id: code,
    maxUses: MAX_USES,
    uses: state === 'used_up' ? MAX_USES : 0,
    expiresAt: state === 'expired' ? getNowMs() - DAY_MS : null,
    grantsCredits: credits ?? DEFAULT_CREDITS,
  });
}
