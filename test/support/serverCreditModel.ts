import fc from 'fast-check';

import { readLedger } from '../../functions/src/credits/ledger';
import { refundAllOrphanedTurns } from '../../functions/src/credits/orphanedTurns';
import {
  refundTurn,
  RESERVATION_LIFETIME_MS,
  reserveTurn,
} from '../../functions/src/credits/turns';
import { createTestUser, expectConsistentLedger, getBalance } from './serverAccounts';
import { createBillingHarness } from './serverBilling';
import { getOutcome } from './serverContext';
import { createTurnRequest, finishTurn } from './serverTurns';

const INVITE_CREDITS = 2;
const PLAN_CREDITS = 300;
const PACK_CREDITS = 100;

const pickItem = (items, index) => items[index % items.length];

/** The expected state. Credits are tokens in one queue, so it shares no arithmetic with the ledger. */
function createModel() {
  const order = ['monthly', 'invite', 'topup'];
  const model = {
    hasAccess: false,
    periodIndex: 0,
    credits: Array(INVITE_CREDITS).fill('invite'),
    addCredits(credits) {
      model.credits = [...model.credits, ...credits].sort(
        (a, b) => order.indexOf(a) - order.indexOf(b),
      );
    },
    endPeriod() {
      model.credits = model.credits.filter((bucket) => bucket !== 'monthly');
      model.periodIndex += 1;
    },
    refundTurn(turn) {
      if (turn.state !== 'reserved') return;
      const isCurrent = turn.periodIndex === model.periodIndex;
      model.addCredits(turn.credits.filter((bucket) => isCurrent || bucket !== 'monthly'));
      turn.state = 'refunded';
    },
    getBalance: () =>
      Object.fromEntries(
        order.map((name) => [name, model.credits.filter((bucket) => bucket === name).length]),
      ),
  };
  return model;
}

/** Each action changes the real account and the model. `index` picks among earlier turns or receipts. */
function createActions(context, uid, model) {
  const billing = createBillingHarness(context);
  const planReceipt = billing.buyProduct(uid, 'plan_starter', { status: 'expired' });
  const packs = [];
  const turns = [];

  async function reserve(request) {
    const cost = request.inputMode === 'voice' ? 3 : 1;
    const pendingResult = reserveTurn(context, request);
    const fundedOutcome = model.credits.length < cost ? 'insufficient_credits' : 'ok';
    const expectedOutcome = model.hasAccess ? fundedOutcome : 'plan_required';
    expect(await getOutcome(pendingResult)).toBe(expectedOutcome);
    if (expectedOutcome !== 'ok') return;
    const { reservation } = await pendingResult;
    const credits = model.credits.splice(0, cost);
    turns.push({
      request,
      reservation,
      credits,
      periodIndex: model.periodIndex,
      state: 'reserved',
    });
  }

  async function endPlan(status) {
    billing.updatePurchase(planReceipt, { status });
    await billing.redeemReceipt(uid, planReceipt);
    model.hasAccess = false;
    model.endPeriod();
  }

  return {
    startTypedTurn: () => reserve(createTurnRequest(uid, 'text')),
    startSpokenTurn: () => reserve(createTurnRequest(uid, 'voice')),
    async settleTurn(index) {
      const turn = pickItem(turns, index);
      if (!turn) return;
      const isOpen = turn.state === 'reserved';
      expect(await getOutcome(finishTurn(context, turn.reservation))).toBe(
        isOpen ? 'ok' : 'tutor_unavailable',
      );
      if (isOpen) turn.state = 'settled';
    },
    async failTurn(index) {
      const turn = pickItem(turns, index);
      if (!turn) return;
      await refundTurn(context, turn.reservation, 'failedTurn');
      model.refundTurn(turn);
    },
    async replayTurn(index) {
      const request = pickItem(turns, index)?.request;
      const { state } = turns.findLast((turn) => turn.request === request) ?? {};
      if (state === 'refunded') await reserve(request);
      if (state === 'settled') expect((await reserveTurn(context, request)).state).toBe('settled');
      if (state === 'reserved')
        expect(await getOutcome(reserveTurn(context, request))).toBe('turn_in_progress');
    },
    async killOpenTurns() {
      context.advanceClock(RESERVATION_LIFETIME_MS);
      await refundAllOrphanedTurns(context);
      turns.forEach(model.refundTurn);
    },
    async renewPlan() {
      billing.renewPlan(planReceipt);
      await billing.redeemReceipt(uid, planReceipt);
      model.hasAccess = true;
      model.endPeriod();
      model.addCredits(Array(PLAN_CREDITS).fill('monthly'));
    },
    /** Stands for hundreds of turns, so that later turns reach the other buckets. */
    async spendMonthlyCredits(index) {
      const count = Math.max(0, model.getBalance().monthly - (index % 3));
      await context.firestore.runTransaction(async (transaction) => {
        const ledger = await readLedger(context, transaction, uid);
        ledger.postEntry({
          bucket: 'monthly',
          delta: -count,
          reason: 'chat_text',
          sourceId: 'test',
        });
        ledger.commit();
      });
      model.credits.splice(0, count);
    },
    async enterGrace() {
      billing.updatePurchase(planReceipt, { status: 'grace', transactionId: 'declined' });
      await billing.redeemReceipt(uid, planReceipt);
      model.hasAccess = true;
    },
    lapsePlan: () => endPlan('expired'),
    revokePlan: () => endPlan('revoked'),
    async buyPack() {
      const receipt = billing.buyProduct(uid, 'pack_100');
      packs.push({ receipt, isRevoked: false });
      await billing.redeemReceipt(uid, receipt);
      model.addCredits(Array(PACK_CREDITS).fill('topup'));
    },
    async revokePack(index) {
      const pack = pickItem(packs, index);
      if (!pack) return;
      billing.updatePurchase(pack.receipt, { status: 'revoked' });
      await billing.redeemReceipt(uid, pack.receipt);
      if (!pack.isRevoked) model.credits.length -= Math.min(PACK_CREDITS, model.getBalance().topup);
      pack.isRevoked = true;
    },
    replayReceipt: (index) =>
      billing.redeemReceipt(
        uid,
        pickItem([planReceipt, ...packs.map(({ receipt }) => receipt)], index),
      ),
  };
}

const ACTION_WEIGHTS = {
  startTypedTurn: 3,
  startSpokenTurn: 4,
  settleTurn: 3,
  failTurn: 3,
  replayTurn: 2,
  killOpenTurns: 1,
  renewPlan: 3,
  spendMonthlyCredits: 3,
  enterGrace: 1,
  lapsePlan: 1,
  revokePlan: 1,
  buyPack: 2,
  revokePack: 1,
  replayReceipt: 2,
};

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  fc.nat(20),
);

/** Runs random action sequences, and compares the balance with the model after every action. */
export function assertCreditModel(context, { numRuns, seed }) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 25 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const uid = await createTestUser(context, {
      plan: 'none',
      credits: 0,
      inviteCredits: INVITE_CREDITS,
    });
    const model = createModel();
    const actions = createActions(context, uid, model);
    for (const [name, index] of steps) {
      await actions[name](index);
      expect(await getBalance(context, uid)).toEqual(model.getBalance());
      await expectConsistentLedger(context, uid);
    }
  });
  return fc.assert(property, { numRuns, seed, endOnFailure: true });
}
