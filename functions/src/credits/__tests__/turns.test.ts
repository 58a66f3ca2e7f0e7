import {
  createTestUser,
  expectConsistentLedger,
  getBalance,
  listLedgerEntries,
} from '../../../../test/support/serverAccounts';
import { createTestContext, getOutcome } from '../../../../test/support/serverContext';
import {
  createTurnRequest,
  finishTurn,
  runTurn,
  startTurn,
} from '../../../../test/support/serverTurns';
import { paths } from '../../runtime/paths';
import { RATE_LIMITS } from '../../runtime/rateLimiter';
import { createCreditFunctions } from '../creditFunctions';
import { refundTurn, RESERVATION_LIFETIME_MS, reserveTurn, settleTurn } from '../turns';

const context = createTestContext();
const { firestore, advanceClock } = context;
const { refundTurns } = createCreditFunctions(context);
afterAll(context.dispose);

const getMonthlyCredits = async (uid) => (await getBalance(context, uid)).monthly;

describe('reserving', () => {
  it('spends monthly, then invite, then top-up credits', async () => {
    const uid = await createTestUser(context, { credits: 1, inviteCredits: 1, topupCredits: 5 });
    const { balance } = await runTurn(context, uid, 'voice');

    expect(balance).toEqual({ monthly: 0, invite: 0, topup: 4 });
    await expectConsistentLedger(context, uid);
  });

  it.each([
    ['none', 'plan_required'],
    ['expired', 'plan_required'],
    ['grace', 'ok'],
  ])('with plan status %s gives %s', async (plan, expectedOutcome) => {
    const uid = await createTestUser(context, { plan, credits: 0, inviteCredits: 5 });
    expect(await getOutcome(runTurn(context, uid))).toBe(expectedOutcome);
  });

  it('refuses a spoken turn on 2 credits without a write, and allows a typed one', async () => {
    const uid = await createTestUser(context, { credits: 2 });

    expect(await getOutcome(startTurn(context, uid, 'voice'))).toBe('insufficient_credits');
    expect(await listLedgerEntries(context, uid)).toHaveLength(1);
    expect(await getOutcome(startTurn(context, uid, 'text'))).toBe('ok');
  });

  it.each([
    ['failedTurn', 'rate_limited'],
    ['unchargedTurn', 'ok'],
    ['voiceCommand', 'ok'],
  ])('at the %s limit refuses speech, and typing gives %s', async (cause, typedOutcome) => {
    const uid = await createTestUser(context);
    const events = { [cause]: Array(RATE_LIMITS[cause][0].maxCount - 1).fill(context.getNowMs()) };
    await firestore.collection(paths.rateLimits).doc(uid).set({ events });
    await refundTurn(context, await startTurn(context, uid, 'voice'), cause);

    expect(await getOutcome(startTurn(context, uid, 'voice'))).toBe('rate_limited');
    expect(await getOutcome(runTurn(context, uid, 'text'))).toBe(typedOutcome);
  });
});

describe('a repeated message id', () => {
  it('is in progress while the first attempt runs', async () => {
    const request = createTurnRequest(await createTestUser(context));
    await reserveTurn(context, request);
    expect(await getOutcome(reserveTurn(context, request))).toBe('turn_in_progress');
  });

  it('gets the stored result without a charge, even on an empty balance', async () => {
    const request = createTurnRequest(await createTestUser(context, { credits: 1 }));
    const { reservation } = await reserveTurn(context, request);
    await finishTurn(context, reservation, { answerId: 'a' });

    expect(await reserveTurn(context, request)).toEqual({
      state: 'settled',
      storedResult: { answerId: 'a' },
      balance: { monthly: 0, invite: 0, topup: 0 },
    });
  });

  it('is refused in another conversation', async () => {
    const request = createTurnRequest(await createTestUser(context));
    await finishTurn(context, (await reserveTurn(context, request)).reservation);
    const movedRequest = { ...request, conversationId: 'other' };
    expect(await getOutcome(reserveTurn(context, movedRequest))).toBe('invalid_request');
  });
});

describe('refunds', () => {
  it('returns each credit to its bucket, once', async () => {
    const uid = await createTestUser(context, { credits: 1, inviteCredits: 1, topupCredits: 1 });
    const reservation = await startTurn(context, uid, 'voice');
    await refundTurn(context, reservation, 'failedTurn');
    await refundTurn(context, reservation, 'failedTurn');

    expect(await getBalance(context, uid)).toEqual({ monthly: 1, invite: 1, topup: 1 });
    await expectConsistentLedger(context, uid);
  });

  it('leaves a settled turn charged', async () => {
    const uid = await createTestUser(context);
    const reservation = await startTurn(context, uid);
    await finishTurn(context, reservation);
    await refundTurn(context, reservation, 'failedTurn');
    expect(await getMonthlyCredits(uid)).toBe(9);
  });

  it('refunds a killed turn on schedule, and refuses its late finish', async () => {
    const uid = await createTestUser(context);
    const reservation = await startTurn(context, uid);
    await refundTurns.run({});
    expect(await getMonthlyCredits(uid)).toBe(9);

    advanceClock(RESERVATION_LIFETIME_MS);
    await refundTurns.run({});

    const storeAnswer = jest.fn();
    const lateFinish = settleTurn(context, reservation, storeAnswer);
    expect(await getOutcome(lateFinish)).toBe('tutor_unavailable');
    expect(storeAnswer).not.toHaveBeenCalled();
    expect(await getMonthlyCredits(uid)).toBe(10);
    await expectConsistentLedger(context, uid);
  });

  it("charges a killed turn's retry once, whatever the first attempt does later", async () => {
    const request = createTurnRequest(await createTestUser(context, { credits: 1 }));
    const first = (await reserveTurn(context, request)).reservation;
    advanceClock(RESERVATION_LIFETIME_MS);
    const second = (await reserveTurn(context, request)).reservation;

    expect(await getOutcome(finishTurn(context, first))).toBe('tutor_unavailable');
    await refundTurn(context, first, 'failedTurn');
    expect((await finishTurn(context, second)).balance.monthly).toBe(0);
    await expectConsistentLedger(context, request.uid);
  });
});
