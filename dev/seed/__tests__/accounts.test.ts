import { sumCredits } from '@fretside/core';

import { createBillingFunctions } from '../../../functions/src/billing/billingFunctions';
import { DAY_MS } from '../../../functions/src/runtime/durations';
import { expectConsistentLedger } from '../../../test/support/serverAccounts';
import { callFunction, createTestContext } from '../../../test/support/serverContext';
import { createFakeBillingServices } from '../../functions/fakeStore';
import { seedAccount } from '../accounts';

const context = createTestContext();
const functions = createBillingFunctions(context, () => createFakeBillingServices(context));
afterAll(context.dispose);

it.each([
  ['active', 300],
  ['grace', 10],
  ['expired', 10],
  ['none', 10],
])('keeps a seeded plan %s a month later, with %i credits', async (plan, expectedCredits) => {
  const { uid } = await seedAccount(context, { plan, credits: 10 });
  context.advanceClock(31 * DAY_MS);

  const { entitlement, balance } = await callFunction(functions.refreshEntitlement, {}, uid);

  expect(entitlement.status).toBe(plan);
  expect(sumCredits(balance)).toBe(expectedCredits);
  await expectConsistentLedger(context, uid);
});

it('lets an account with an expired plan subscribe again', async () => {
  const { uid } = await seedAccount(context, { plan: 'expired', credits: 0 });
  const receipt = { store: 'app_store', productId: 'plan_plus', token: `fake:${uid}:1` };

  expect(await callFunction(functions.redeemPurchase, receipt, uid)).toMatchObject({
    entitlement: { status: 'active', planId: 'plan_plus' },
    balance: { monthly: 900 },
  });
});
