import { randomUUID } from 'node:crypto';

import {
  DEFAULT_PREFERENCES,
  emailSchema,
  entitlementSchema,
  preferencesSchema,
  type StoreReceipt,
} from '@fretside/core';
import * as z from 'zod';

import { createAccount } from '../../functions/src/account/createAccount';
import { redeemPurchase } from '../../functions/src/billing/redeemPurchase';
import { readLedger } from '../../functions/src/credits/ledger';
import { runTransaction, type ServerContext } from '../../functions/src/runtime/serverContext';
import { createFakeBillingServices, endFakeSubscriptionPeriod } from '../functions/fakeStore';
import { conversationSeedSchema, seedConversations } from './conversations';

const SOURCE_ID = 'seed';

/** Fields are nullish because the callable protocol sends `undefined` as null. */
export const accountSeedSchema = z.strictObject({
  plan: entitlementSchema.shape.status,
  /** Monthly credits as far as the plan has them, and top-up credits beyond that. */
  credits: z.int().min(0),
  inviteCredits: z.int().min(0).nullish(),
  email: emailSchema.nullish(),
  preferences: preferencesSchema.nullish(),
  conversations: conversationSeedSchema.nullish(),
});
export type AccountSeed = z.infer<typeof accountSeedSchema>;

async function seedPlan(context: ServerContext, uid: string, plan: AccountSeed['plan']) {
  if (plan === 'none') return;
  const services = createFakeBillingServices(context);
  const token = `fake:${uid}:${SOURCE_ID}`;
  const receipt: StoreReceipt = { store: 'app_store', productId: 'plan_starter', token };
  await redeemPurchase(context, services, uid, receipt);
  if (plan === 'active') return;
  await endFakeSubscriptionPeriod(context, uid, plan);
  await redeemPurchase(context, services, uid, receipt);
}

function seedCredits(context: ServerContext, uid: string, { credits, inviteCredits }: AccountSeed) {
  return runTransaction(context, async (transaction) => {
    const ledger = await readLedger(context, transaction, uid);
    const monthlyCredits = Math.min(credits, ledger.balance.monthly);
    const entries = [
      { bucket: 'monthly', delta: monthlyCredits - ledger.balance.monthly, reason: 'chat_text' },
      { bucket: 'invite', delta: inviteCredits ?? 0, reason: 'invite' },
      { bucket: 'topup', delta: credits - monthlyCredits, reason: 'topup' },
    ] as const;
    for (const entry of entries) ledger.postEntry({ ...entry, sourceId: SOURCE_ID });
    ledger.commit();
  });
}

/** Creates an account through the production code and the fake store. */
export async function seedAccount(
  context: ServerContext,
  seed: AccountSeed,
): Promise<{ uid: string; email: string; conversationIds: string[] }> {
  const uid = randomUUID();
  const email = seed.email ?? `${uid}@example.com`;
  const preferences = seed.preferences ?? DEFAULT_PREFERENCES;
  await runTransaction(context, async (transaction) => {
    createAccount(context, transaction, uid, email, preferences).commit();
  });
  await seedPlan(context, uid, seed.plan);
  await seedCredits(context, uid, seed);
  const conversationIds = await seedConversations(context, uid, seed.conversations ?? {});
  return { uid, email, conversationIds };
}
