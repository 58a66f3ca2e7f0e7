import {
  createTestUser,
  fillCollection,
  findDocuments,
  getBalance,
} from '../../../../test/support/serverAccounts';
import { createBillingHarness } from '../../../../test/support/serverBilling';
import {
  callFunction,
  createTestContext,
  getOutcome,
} from '../../../../test/support/serverContext';
import { createEmail, createSignInHarness } from '../../../../test/support/serverSignIn';
import {
  createTurnRequest,
  finishTurn,
  runTurn,
  startTurn,
} from '../../../../test/support/serverTurns';
import { refundTurn, reserveTurn } from '../../credits/turns';
import { DAY_MS } from '../../runtime/durations';
import { hashValue } from '../../runtime/hashing';
import { paths } from '../../runtime/paths';
import { createAccountFunctions } from '../accountFunctions';

let context, functions;

beforeEach(() => {
  context = createTestContext();
  functions = createAccountFunctions(context);
});
afterEach(() => context.dispose());

const deleteAccount = (uid) => callFunction(functions.deleteAccount, {}, uid);
const runPurge = () => functions.purgeData.run({});

async function addConversation(uid, conversationId, deletedAt = null) {
  await context.firestore.doc(paths.conversation(uid, conversationId)).set({ deletedAt });
  await fillCollection(context, paths.messages(uid, conversationId), 2, { text: 'Hi' });
}

describe('deleting an account', () => {
  it('removes the Auth record and refuses the old token', async () => {
    const uid = await createTestUser(context);
    await context.auth.createUser({ uid });
    await deleteAccount(uid);

    expect(await getOutcome(context.auth.getUser(uid))).toBe('auth/user-not-found');
    expect(await getOutcome(createBillingHarness(context).refreshPlan(uid))).toBe(
      'unauthenticated',
    );
  });

  it('lets the address start a new account at once, which the purge leaves alone', async () => {
    const { signIn } = createSignInHarness(context);
    const email = createEmail();
    const { uid: deletedUid } = await signIn(email);
    await deleteAccount(deletedUid);

    const { uid } = await signIn(email);
    await runPurge();

    expect(uid).not.toBe(deletedUid);
    expect((await signIn(email)).uid).toBe(uid);
  });

  it('leaves no document that names the user after the purge', async () => {
    const billing = createBillingHarness(context);
    const email = createEmail();
    const { uid } = await createSignInHarness(context).signIn(email);
    await billing.redeemReceipt(uid, billing.buyProduct(uid, 'plan_starter'));
    await runTurn(context, uid);
    await addConversation(uid, 'c');
    await fillCollection(context, paths.memoryItems(uid), 1, { text: 'Small hands' });

    await deleteAccount(uid);
    context.advanceClock(DAY_MS);
    await runPurge();

    expect(await findDocuments(context, [uid, email, hashValue(email)])).toEqual([]);
  });

  it('writes nothing for a turn that was still running', async () => {
    const uid = await createTestUser(context);
    const reservation = await startTurn(context, uid);
    await deleteAccount(uid);
    await runPurge();

    expect(await getOutcome(finishTurn(context, reservation))).toBe('unauthenticated');
    await refundTurn(context, reservation, 'failedTurn');
    expect(await findDocuments(context, [uid])).toEqual([]);
  });

  it('resumes a purge that failed, and purges the other accounts meanwhile', async () => {
    const uids = [await createTestUser(context), await createTestUser(context)];
    for (const uid of uids) await deleteAccount(uid);
    jest.spyOn(context.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Unavailable'));

    await runPurge();
    expect((await context.firestore.collection(paths.deletionRequests).get()).size).toBe(1);

    await runPurge();
    expect(await findDocuments(context, uids)).toEqual([]);
  });
});

describe('the daily purge', () => {
  it('erases a deleted conversation with its messages and turns, and nothing else', async () => {
    const uid = await createTestUser(context);
    const request = createTurnRequest(uid);
    await finishTurn(context, (await reserveTurn(context, request)).reservation);
    await addConversation(uid, request.conversationId, new Date(context.getNowMs()));
    await addConversation(uid, 'kept-conversation');

    context.advanceClock(DAY_MS);
    await runPurge();

    expect(await findDocuments(context, [request.conversationId])).toEqual([]);
    expect(await findDocuments(context, ['kept-conversation'])).toHaveLength(3);
    expect(await getBalance(context, uid)).toMatchObject({ monthly: 9 });
  });

  it('erases expired login codes and keeps current ones', async () => {
    const { receiveCode, verifyCode } = createSignInHarness(context);
    const [oldEmail, email] = [createEmail(), createEmail()];
    await receiveCode(oldEmail);
    context.advanceClock(DAY_MS);
    const code = await receiveCode(email);

    await runPurge();

    expect(await findDocuments(context, [hashValue(oldEmail)])).toEqual([]);
    expect(await getOutcome(verifyCode({ email, code }))).toBe('ok');
  });

  it('keeps a report for 28 days', async () => {
    await fillCollection(context, paths.reports('uid'), 1, {
      createdAt: new Date(context.getNowMs()),
    });
    context.advanceClock(27 * DAY_MS);
    await runPurge();
    expect(await findDocuments(context, ['reports'])).toHaveLength(1);

    context.advanceClock(DAY_MS);
    await runPurge();
    expect(await findDocuments(context, ['reports'])).toEqual([]);
  });
});
