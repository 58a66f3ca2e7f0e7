import { AppError } from '@fretside/core';

import {
  createTestUser,
  expectConsistentLedger,
  getBalance,
  listLedgerEntries,
} from '../../../../test/support/serverAccounts';
import { createBillingHarness, PERIOD_MS } from '../../../../test/support/serverBilling';
import { createTestContext, getOutcome } from '../../../../test/support/serverContext';
import { runTurn, startTurn } from '../../../../test/support/serverTurns';
import { deleteAccount } from '../../account/deleteAccount';
import { purgeDeletedAccounts } from '../../account/purge';
import { refundTurn, RESERVATION_LIFETIME_MS } from '../../credits/turns';
import { DAY_MS, HOUR_MS } from '../../runtime/durations';
import { paths } from '../../runtime/paths';

const context = createTestContext();
const { firestore, advanceClock } = context;
const billing = createBillingHarness(context);
const { buyProduct, updatePurchase, renewPlan, redeemReceipt, refreshPlan, getEntitlement } =
  billing;

// The scheduled job reads every purchase, so each test starts without any.
afterEach(() => firestore.recursiveDelete(firestore.collection(paths.purchases)));
afterAll(context.dispose);

const createUser = () => createTestUser(context, { plan: 'none', credits: 0 });

async function createCustomer(productId = 'plan_starter') {
  const uid = await createUser();
  const receipt = buyProduct(uid, productId);
  return { uid, receipt, planStatus: await redeemReceipt(uid, receipt) };
}

async function runSyncAfter(durationMs) {
  advanceClock(durationMs);
  await billing.functions.syncPurchases.run({});
}

async function expectPlan(uid, expectedEntitlement, expectedBalance) {
  expect(await getEntitlement(uid)).toMatchObject(expectedEntitlement);
  expect(await getBalance(context, uid)).toMatchObject(expectedBalance);
  await expectConsistentLedger(context, uid);
}

describe('the subscription lifecycle', () => {
  it('starts with the entitlement and the grant', async () => {
    expect((await createCustomer()).planStatus).toEqual({
      entitlement: {
        planId: 'plan_starter',
        status: 'active',
        renewsAt: context.getNowMs() + PERIOD_MS,
        willRenew: true,
        monthlyCredits: 300,
      },
      balance: { monthly: 300, invite: 0, topup: 0 },
    });
  });

  it('replaces unused monthly credits at renewal, and keeps top-up credits', async () => {
    const { uid, receipt } = await createCustomer();
    await redeemReceipt(uid, buyProduct(uid, 'pack_100'));
    await runTurn(context, uid);
    advanceClock(PERIOD_MS);
    renewPlan(receipt);
    await runSyncAfter(0);

    await expectPlan(uid, { status: 'active' }, { monthly: 300, topup: 100 });
    expect(await listLedgerEntries(context, uid)).toContainEqual(
      expect.objectContaining({ reason: 'monthly_expiry', delta: -299 }),
    );
  });

  it('expires a monthly credit that is refunded after the renewal', async () => {
    const { uid, receipt } = await createCustomer();
    const reservation = await startTurn(context, uid);
    renewPlan(receipt);
    await refreshPlan(uid);
    await refundTurn(context, reservation, 'failedTurn');
    await expectPlan(uid, { status: 'active' }, { monthly: 300 });
  });

  it('keeps its credits without a grant during grace, and grants when the payment recovers', async () => {
    const { uid, receipt } = await createCustomer();
    await runTurn(context, uid);
    updatePurchase(receipt, { status: 'grace', transactionId: 'declined-order' });
    await runSyncAfter(PERIOD_MS);
    await expectPlan(uid, { status: 'grace' }, { monthly: 299 });

    renewPlan(receipt);
    await runSyncAfter(DAY_MS);
    await expectPlan(uid, { status: 'active' }, { monthly: 300 });
  });

  it('runs to its end after a cancellation, and then lapses', async () => {
    const { uid, receipt } = await createCustomer();
    updatePurchase(receipt, { willRenew: false });
    expect((await refreshPlan(uid)).entitlement).toMatchObject({
      status: 'active',
      willRenew: false,
    });

    updatePurchase(receipt, { status: 'expired' });
    await runSyncAfter(PERIOD_MS);
    await expectPlan(uid, { status: 'expired' }, { monthly: 0 });
  });

  it('keeps an upgrade when the replaced subscription ends', async () => {
    const { uid, receipt } = await createCustomer();
    await redeemReceipt(uid, buyProduct(uid, 'plan_plus'));
    updatePurchase(receipt, { status: 'expired' });
    await runSyncAfter(DAY_MS);
    await expectPlan(uid, { status: 'active', planId: 'plan_plus' }, { monthly: 900 });
  });

  it.each([
    ['the same order id', (receipt) => ({ transactionId: receipt.token })],
    ['a new order id', () => ({})],
  ])(
    'keeps the remaining credits when a new token with %s continues the period',
    async (_, getIds) => {
      const { uid, receipt } = await createCustomer();
      await runTurn(context, uid);
      await redeemReceipt(uid, buyProduct(uid, 'plan_starter', getIds(receipt)));
      updatePurchase(receipt, { status: 'expired' });
      await runSyncAfter(DAY_MS);
      await expectPlan(uid, { status: 'active' }, { monthly: 299 });
    },
  );

  it('follows a plan change within one subscription', async () => {
    const { uid, receipt } = await createCustomer('plan_plus');
    renewPlan(receipt, { productId: 'plan_starter' });
    await refreshPlan(uid);
    await expectPlan(uid, { planId: 'plan_starter', monthlyCredits: 300 }, { monthly: 300 });
  });

  it('ends with a revocation when the store refunds it', async () => {
    const { uid, receipt } = await createCustomer();
    updatePurchase(receipt, { status: 'revoked' });
    await runSyncAfter(DAY_MS);

    await expectPlan(uid, { status: 'expired' }, { monthly: 0 });
    expect(await listLedgerEntries(context, uid)).toContainEqual(
      expect.objectContaining({ reason: 'revocation', delta: -300 }),
    );
  });

  it('is unchanged during a store outage, and is checked again an hour later', async () => {
    const { uid, receipt } = await createCustomer();
    updatePurchase(receipt, { status: 'expired' });
    const outage = new AppError('store_unavailable', 'HTTP 503');
    billing.store.getPurchase.mockRejectedValueOnce(outage).mockRejectedValueOnce(outage);

    await runSyncAfter(PERIOD_MS);
    expect((await refreshPlan(uid)).entitlement.status).toBe('active');

    await runSyncAfter(HOUR_MS);
    await expectPlan(uid, { status: 'expired' }, { monthly: 0 });
  });

  it('lasts for its paid period if the store no longer finds the receipt', async () => {
    const { uid, receipt } = await createCustomer();
    billing.forgetPurchase(receipt);
    await runSyncAfter(DAY_MS);
    await expectPlan(uid, { status: 'active' }, { monthly: 300 });

    await runSyncAfter(PERIOD_MS);
    await expectPlan(uid, { status: 'expired' }, { monthly: 0 });
  });

  it('ignores a store answer that arrives after a newer one', async () => {
    const { uid, receipt } = await createCustomer();
    const olderPurchase = { ...(await billing.store.getPurchase(receipt)), status: 'expired' };
    billing.store.getPurchase.mockImplementationOnce(async () => {
      advanceClock(1);
      renewPlan(receipt);
      await redeemReceipt(uid, receipt);
      return olderPurchase;
    });
    await refreshPlan(uid);
    await expectPlan(uid, { status: 'active' }, { monthly: 300 });
  });

  it("returns an orphaned turn's credit when the app opens", async () => {
    const { uid } = await createCustomer();
    await startTurn(context, uid);
    advanceClock(RESERVATION_LIFETIME_MS);
    expect((await refreshPlan(uid)).balance.monthly).toBe(300);
  });
});

describe('top-up packs', () => {
  it('grants each unit of a purchase', async () => {
    const uid = await createUser();
    const { balance } = await redeemReceipt(uid, buyProduct(uid, 'pack_100', { quantity: 3 }));
    expect(balance.topup).toBe(300);
  });

  it('revokes a refunded pack once, though both checks report it', async () => {
    const { uid, receipt } = await createCustomer('pack_100');
    await redeemReceipt(uid, buyProduct(uid, 'pack_500'));
    updatePurchase(receipt, { status: 'revoked' });
    billing.refundedPackIds.push(receipt.token);

    await runSyncAfter(DAY_MS);
    expect(await getBalance(context, uid)).toMatchObject({ topup: 500 });
    await billing.functions.syncRefunds.run({});
    expect(await getBalance(context, uid)).toMatchObject({ topup: 500 });
  });

  it('stops a revocation at zero', async () => {
    const uid = await createTestUser(context, { credits: 0 });
    const receipt = buyProduct(uid, 'pack_100');
    await redeemReceipt(uid, receipt);
    await runTurn(context, uid, 'voice');
    billing.refundedPackIds.push(receipt.token);
    await billing.functions.syncRefunds.run({});

    expect((await redeemReceipt(uid, receipt)).balance.topup).toBe(0);
    await expectConsistentLedger(context, uid);
  });
});

describe('receipts', () => {
  it.each([
    ['made for another account', true, false],
    ['redeemed by another account', true, true],
    ['made outside the app and redeemed by another account', false, true],
  ])('refuses a purchase %s', async (_, isBound, isRedeemed) => {
    const [ownerUid, otherUid] = [await createUser(), await createUser()];
    const receipt = buyProduct(isBound ? ownerUid : null, 'plan_starter');
    if (isRedeemed) await redeemReceipt(ownerUid, receipt);

    const outcome = await getOutcome(redeemReceipt(otherUid, receipt));
    expect(outcome).toBe('receipt_owned_by_other_account');
    await expectPlan(otherUid, { status: 'none' }, { monthly: 0 });
  });

  it.each([
    ['before', async () => {}],
    ['after', () => purgeDeletedAccounts(context)],
  ])("restores a deleted account's plan %s the purge, without a second grant", async (_, purge) => {
    const { uid: deletedUid, receipt } = await createCustomer();
    await deleteAccount(context, deletedUid);
    await purge();
    const uid = await createUser();

    await redeemReceipt(uid, receipt);
    await expectPlan(uid, { status: 'active' }, { monthly: 0 });

    await purgeDeletedAccounts(context);
    renewPlan(receipt);
    await runSyncAfter(DAY_MS);
    await expectPlan(uid, { status: 'active' }, { monthly: 300 });
  });

  it('keeps a plan that is restored during the store check of the deleted account', async () => {
    const { uid: deletedUid, receipt } = await createCustomer();
    await deleteAccount(context, deletedUid);
    const uid = await createUser();
    const purchase = await billing.store.getPurchase(receipt);
    billing.store.getPurchase.mockImplementationOnce(async () => {
      await redeemReceipt(uid, receipt);
      return purchase;
    });

    await runSyncAfter(DAY_MS);
    await expectPlan(uid, { status: 'active' }, { monthly: 0 });
  });

  it('moves a subscription to the account that pays for it next', async () => {
    const { uid: formerUid, receipt } = await createCustomer();
    const uid = await createUser();
    renewPlan(receipt, { accountUid: uid });
    await redeemReceipt(uid, receipt);

    await expectPlan(uid, { status: 'active' }, { monthly: 300 });
    await expectPlan(formerUid, { status: 'expired' }, { monthly: 0 });
  });

  it('counts a sandbox purchase only for a review account', async () => {
    const uid = await createUser();
    const receipt = buyProduct(uid, 'pack_100', { isSandbox: true });
    expect(await getOutcome(redeemReceipt(uid, receipt))).toBe('receipt_invalid');

    billing.reviewAccountEmails.push(`${uid}@example.com`);
    expect(await getOutcome(redeemReceipt(uid, receipt))).toBe('ok');
  });

  it.each([
    { productId: 'pack_500' },
    { productId: 'plan_plus' },
    { productId: 'x' },
    { token: 'x' },
  ])("refuses a pack's receipt that was changed to %j", async (changes) => {
    const uid = await createUser();
    const receipt = { ...buyProduct(uid, 'pack_100'), ...changes };
    expect(await getOutcome(redeemReceipt(uid, receipt))).toBe('receipt_invalid');
    expect(await listLedgerEntries(context, uid)).toEqual([]);
  });
});
