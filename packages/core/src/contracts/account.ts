import * as z from 'zod';

/** Milliseconds since the Unix epoch. Firestore stores the same instant as a `Timestamp`. */
export const epochMsSchema = z.number();

export const preferencesSchema = z.object({
  leftHanded: z.boolean(),
  preferFlats: z.boolean(),
  voiceReplies: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  leftHanded: false,
  preferFlats: false,
  voiceReplies: true,
};

/** `users/{uid}` */
export const userSchema = preferencesSchema.extend({
  email: z.string(),
  createdAt: epochMsSchema,
  inviteCodeUsed: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** `entitlements/{uid}`, which exists from the account's creation. */
export const entitlementSchema = z.object({
  planId: z.string().nullable(),
  status: z.enum(['active', 'grace', 'expired', 'none']),
  /** The end of the paid period. */
  renewsAt: epochMsSchema.nullable(),
  /** False after the user cancelled in the store: the plan then ends at `renewsAt`. */
  willRenew: z.boolean(),
  monthlyCredits: z.int(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function hasTutorAccess(entitlement: Pick<Entitlement, 'status'>): boolean {
  return entitlement.status === 'active' || entitlement.status === 'grace';
}

/** `creditBalances/{uid}`, which exists from the account's creation. Fields are in spending order. */
export const creditBalanceSchema = z.object({ monthly: z.int(), invite: z.int(), topup: z.int() });
export type CreditBalance = z.infer<typeof creditBalanceSchema>;

export function sumCredits(balance: CreditBalance): number {
  return balance.monthly + balance.invite + balance.topup;
}

export const planStatusSchema = z.object({
  entitlement: entitlementSchema,
  balance: creditBalanceSchema,
});
export type PlanStatus = z.infer<typeof planStatusSchema>;
