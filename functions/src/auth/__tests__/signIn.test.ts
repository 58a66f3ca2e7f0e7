import { getBalance } from '../../../../test/support/serverAccounts';
import { createTestContext, getOutcome } from '../../../../test/support/serverContext';
import {
  createCallerAddress,
  createEmail,
  createSignInHarness,
  getWrongCode,
  HASH_KEY,
} from '../../../../test/support/serverSignIn';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../runtime/durations';
import { hashValue, hashWithKey } from '../../runtime/hashing';
import { paths } from '../../runtime/paths';
import { RATE_LIMITS } from '../../runtime/rateLimiter';
import { getCallerAddress } from '../callerAddress';

const context = createTestContext();
const { firestore, advanceClock } = context;
const { requestCode, verifyCode, sendMail, listMails, receiveCode, signIn, createTestInvite } =
  createSignInHarness(context);
afterAll(context.dispose);

const getUser = async (uid) => (await firestore.doc(paths.user(uid)).get()).data();

describe('login codes', () => {
  it("creates an account with the device's preferences, and keeps them at the next sign-in", async () => {
    const email = createEmail();
    const preferences = { leftHanded: true, preferFlats: true, voiceReplies: false };
    const { uid } = await signIn(email, { preferences });

    const second = await signIn(email, { preferences: { ...preferences, leftHanded: false } });

    expect(second.uid).toBe(uid);
    expect(await getUser(uid)).toMatchObject({ email, ...preferences });
  });

  it('accepts an address and a code as people type them', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect(await getOutcome(verifyCode(typed))).toBe('ok');
  });

  it('accepts a code once', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await verifyCode({ email, code });
    expect(await getOutcome(verifyCode({ email, code }))).toBe('login_code_expired');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    advanceClock(10 * MINUTE_MS);
    expect(await getOutcome(verifyCode({ email, code }))).toBe('login_code_expired');
  });

  it('stores and logs neither the code nor the address', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await getOutcome(verifyCode({ email, code: getWrongCode(code) }));

    const stored = await firestore.collection(paths.loginCodes).doc(hashValue(email)).get();
    const values = [stored.data(), ...context.logEntries].flatMap(Object.values).map(String);
    expect(values.filter((value) => value.includes(email) || value.includes(code))).toEqual([]);
  });

  it('keeps the previous code and allows a retry when the mail server fails', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    advanceClock(MINUTE_MS);
    sendMail.mockRejectedValueOnce(new Error(`550 <${email}> rejected`));
    sendMail.mockRejectedValueOnce(new Error('Connection timeout'));

    expect(await getOutcome(requestCode({ email }))).toBe('mail_unavailable');
    expect(await getOutcome(requestCode({ email }))).toBe('mail_unavailable');
    expect(await getOutcome(verifyCode({ email, code }))).toBe('ok');
    expect(JSON.stringify(context.logEntries)).not.toContain(email);
  });
});

describe('sign-in limits', () => {
  it('says how long to wait for a resend', async () => {
    const email = createEmail();
    await requestCode({ email });
    advanceClock(15 * SECOND_MS);
    await expect(requestCode({ email })).rejects.toMatchObject({
      details: { code: 'rate_limited', retryAfterSeconds: 45 },
    });
  });

  it('sends an address five codes an hour and ten a day', async () => {
    const email = createEmail();
    const sentCounts = [];
    for (const delayMs of [0, HOUR_MS, HOUR_MS, DAY_MS]) {
      advanceClock(delayMs);
      for (let index = 0; index < 6; index++) {
        await getOutcome(requestCode({ email }));
        advanceClock(MINUTE_MS);
      }
      sentCounts.push(listMails(email).length);
    }
    expect(sentCounts).toEqual([5, 10, 10, 15]);
  });

  it.each([
    ['codeRequest', requestCode, { inviteCode: 'UNKNOWN1' }, 'invite_invalid'],
    ['codeGuess', verifyCode, { code: '123456' }, 'login_code_expired'],
  ])("counts a refused call against the caller's %s limit", async (name, call, data, outcome) => {
    const address = createCallerAddress();
    const network = getCallerAddress({ headers: { 'x-forwarded-for': address } });
    const subjectId = hashWithKey(HASH_KEY, network);
    const events = Array(RATE_LIMITS[name][0].maxCount - 1).fill(context.getNowMs());
    await firestore
      .collection(paths.rateLimits)
      .doc(subjectId)
      .set({ events: { [name]: events } });

    expect(await getOutcome(call({ email: createEmail(), ...data }, address))).toBe(outcome);
    expect(await getOutcome(call({ email: createEmail(), ...data }, address))).toBe('rate_limited');
  });
});

describe('invite codes', () => {
  it('credits a code that was typed in lower case', async () => {
    const inviteCode = await createTestInvite();
    const { uid, inviteOutcome } = await signIn(createEmail(), {
      inviteCode: ` ${inviteCode.toLowerCase()} `,
    });

    expect(inviteOutcome).toBe('redeemed');
    expect(await getBalance(context, uid)).toEqual({ monthly: 0, invite: 20, topup: 0 });
    expect(await getUser(uid)).toMatchObject({ inviteCodeUsed: inviteCode });
  });

  it.each([
    ['expired', () => createTestInvite({ expiresAt: context.getNowMs() })],
    ['used up', () => createTestInvite({ uses: 5 })],
    ['unknown', async () => 'UNKNOWN1'],
  ])('sends nothing for a code that is %s, and continues without it', async (_, createCode) => {
    const email = createEmail();
    const outcome = await getOutcome(requestCode({ email, inviteCode: await createCode() }));

    expect(outcome).toBe('invite_invalid');
    expect(listMails(email)).toEqual([]);
    expect(await signIn(email)).toMatchObject({ inviteOutcome: 'none' });
  });

  it('redeems one code per account', async () => {
    const email = createEmail();
    await signIn(email, { inviteCode: await createTestInvite() });
    const { uid, inviteOutcome } = await signIn(email, { inviteCode: await createTestInvite() });

    expect(inviteOutcome).toBe('already_used');
    expect(await getBalance(context, uid)).toMatchObject({ invite: 20 });
  });
});
