// The emulator makes contending transactions wait about 3 s for a lock. These tests share no
// document and never advance the clock, so they run concurrently and their waits overlap.
import {
  createTestUser,
  expectConsistentLedger,
  getBalance,
  listLedgerEntries,
} from '../../../test/support/serverAccounts';
import { createBillingHarness } from '../../../test/support/serverBilling';
import { countOutcomes, createTestContext, getOutcome } from '../../../test/support/serverContext';
import { createEmail, createSignInHarness, getWrongCode } from '../../../test/support/serverSignIn';
import { runTurn } from '../../../test/support/serverTurns';

const context = createTestContext();
const { verifyCode, receiveCode, submitCode, createTestInvite } = createSignInHarness(context);
const { buyProduct, redeemReceipt } = createBillingHarness(context);
afterAll(context.dispose);

it.concurrent('charges exactly 5 of 20 simultaneous turns on 5 credits', async () => {
  const uid = await createTestUser(context, { credits: 5 });
  const turns = Array.from({ length: 20 }, () => runTurn(context, uid));

  expect(await countOutcomes(turns)).toEqual({ ok: 5, insufficient_credits: 15 });
  expect((await getBalance(context, uid)).monthly).toBe(0);
  await expectConsistentLedger(context, uid);
});

it.concurrent('allows parallel guesses five attempts, and then refuses the right code', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  const guesses = Array.from({ length: 8 }, () => verifyCode({ email, code: getWrongCode(code) }));

  expect(await countOutcomes(guesses)).toEqual({
    login_code_incorrect: 5,
    login_code_expired: 3,
  });
  expect(await getOutcome(verifyCode({ email, code }))).toBe('login_code_expired');
});

it.concurrent('redeems a 3-use code three times among 20 simultaneous sign-ins, and signs in all 20', async () => {
  const inviteCode = await createTestInvite({ maxUses: 3 });
  const requests = await Promise.all(
    Array.from({ length: 20 }, createEmail).map(async (email) => ({
      email,
      code: await receiveCode(email, inviteCode),
    })),
  );

  const results = await Promise.all(requests.map(submitCode));

  const balances = await Promise.all(results.map(({ uid }) => getBalance(context, uid)));
  expect(results.filter(({ inviteOutcome }) => inviteOutcome === 'redeemed')).toHaveLength(3);
  expect(results.filter(({ inviteOutcome }) => inviteOutcome === 'invalid')).toHaveLength(17);
  expect(balances.filter(({ invite }) => invite === 20)).toHaveLength(3);
});

it.concurrent.each(['plan_starter', 'pack_100'])(
  'grants %s once, also when replayed in parallel',
  async (productId) => {
    const uid = await createTestUser(context, { plan: 'none', credits: 0 });
    const receipt = buyProduct(uid, productId);
    await Promise.all([redeemReceipt(uid, receipt), redeemReceipt(uid, receipt)]);
    await redeemReceipt(uid, receipt);
    expect(await listLedgerEntries(context, uid)).toHaveLength(1);
  },
);
