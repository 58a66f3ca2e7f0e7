import { randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { createAuthFunctions } from '../../functions/src/auth/authFunctions';
import { getCallerAddress } from '../../functions/src/auth/callerAddress';
import { createInvite, generateInviteCode } from '../../functions/src/auth/inviteCodes';

export const HASH_KEY = 'test-hash-key';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

let addressCount = 0;

/** An address in the range that is reserved for documentation. It is only ever a header value. */
export function createCallerAddress(): string {
  addressCount += 1;
  return `2001:db8:${addressCount.toString(16)}::1`;
}

/** The sign-in functions with the production limits, and an outbox in place of SMTP. */
export function createSignInHarness(context) {
  const outbox = [];
  const sendMail = jest.fn(async (mail) => {
    outbox.push(mail);
  });
  const functions = createAuthFunctions(context, () => ({
    sendMail,
    hashKey: HASH_KEY,
    getCallerAddress,
  }));
  const bindCallable =
    (callable) =>
    (data, callerAddress = createCallerAddress()) =>
      callable.run({ data, rawRequest: { headers: { 'x-forwarded-for': callerAddress } } });
  const requestCode = bindCallable(functions.requestCode);
  const verifyCode = bindCallable(functions.verifyCode);

  const listMails = (email) => outbox.filter(({ to }) => to === email);

  async function receiveCode(email, inviteCode?: string): Promise<string> {
    await requestCode({ email, inviteCode });
    return /\d{6}/.exec(listMails(email).at(-1).text)[0];
  }

  async function submitCode(data) {
    const { customToken, inviteOutcome } = await verifyCode(data);
    return { uid: jwt.decode(customToken).uid, inviteOutcome };
  }

  async function signIn(email, { inviteCode, preferences } = {}) {
    return submitCode({ email, code: await receiveCode(email, inviteCode), preferences });
  }

  async function createTestInvite(overrides = {}) {
    const invite = { maxUses: 5, uses: 0, expiresAt: null, grantsCredits: 20, ...overrides };
    const id = generateInviteCode();
    await createInvite(context.firestore, { id, ...invite });
    return id;
  }

  return {
    requestCode,
    verifyCode,
    sendMail,
    listMails,
    receiveCode,
    submitCode,
    signIn,
    createTestInvite,
  };
}
