import { randomUUID } from 'node:crypto';

import {
  AppError,
  DEFAULT_PREFERENCES,
  userSchema,
  type CallableRequest,
  type CallableResponse,
  type InviteOutcome,
} from '@fretside/core';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { createAccount } from '../account/createAccount';
import { readLedger, type Ledger } from '../credits/ledger';
import { parseDocument, parseOptionalDocument } from '../runtime/documents';
import { hashValue } from '../runtime/hashing';
import { paths } from '../runtime/paths';
import { readRateLimiter } from '../runtime/rateLimiter';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { getInviteReference, parseRedeemableInvite } from './inviteCodes';
import {
  areHashesEqual,
  hashLoginCode,
  loginCodeDocumentSchema,
  MAX_LOGIN_ATTEMPTS,
} from './loginCodes';

/** `emailIndex/{emailHash}` */
const emailIndexSchema = z.object({ uid: z.string() });

interface Account {
  uid: string;
  inviteCodeUsed: string | null;
  ledger: Ledger;
}

async function findAccount(
  context: ServerContext,
  transaction: Transaction,
  emailHash: string,
): Promise<Account | null> {
  const { firestore } = context;
  const indexSnapshot = await transaction.get(
    firestore.collection(paths.emailIndex).doc(emailHash),
  );
  if (!indexSnapshot.exists) return null;
  const { uid } = parseDocument(emailIndexSchema, indexSnapshot);
  const user = parseDocument(userSchema, await transaction.get(firestore.doc(paths.user(uid))));
  const ledger = await readLedger(context, transaction, uid);
  return { uid, inviteCodeUsed: user.inviteCodeUsed, ledger };
}

/** Finds or creates the address's account and redeems the invite, which can never block sign-in. */
async function signInAccount(
  context: ServerContext,
  transaction: Transaction,
  { email, preferences }: CallableRequest<'verifyCode'>,
  inviteCode: string | null,
): Promise<{ uid: string; inviteOutcome: InviteOutcome }> {
  const { firestore, getNowMs } = context;
  const account = await findAccount(context, transaction, hashValue(email));
  const inviteSnapshot = inviteCode
    ? await transaction.get(getInviteReference(firestore, inviteCode))
    : null;

  const uid = account?.uid ?? randomUUID();
  const ledger =
    account?.ledger ??
    createAccount(context, transaction, uid, email, preferences ?? DEFAULT_PREFERENCES);

  function redeemInvite(): InviteOutcome {
    if (!inviteSnapshot) return 'none';
    if (account?.inviteCodeUsed) return 'already_used';
    const invite = parseRedeemableInvite(inviteSnapshot, getNowMs());
    if (!invite) return 'invalid';
    transaction.update(inviteSnapshot.ref, { uses: invite.uses + 1 });
    transaction.update(firestore.doc(paths.user(uid)), { inviteCodeUsed: invite.id });
    const delta = invite.grantsCredits;
    ledger.postEntry({ bucket: 'invite', delta, reason: 'invite', sourceId: invite.id });
    return 'redeemed';
  }

  const inviteOutcome = redeemInvite();
  ledger.commit();
  return { uid, inviteOutcome };
}

export async function verifyCode(
  context: ServerContext,
  hashKey: string,
  request: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  const emailHash = hashValue(request.email);
  const reference = context.firestore.collection(paths.loginCodes).doc(emailHash);

  // A wrong guess returns null: throwing inside the transaction would roll back its count.
  const signIn = await runTransaction(context, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const loginCode = parseOptionalDocument(loginCodeDocumentSchema, snapshot);
    if (
      !loginCode ||
      loginCode.expiresAt <= context.getNowMs() ||
      loginCode.attemptCount >= MAX_LOGIN_ATTEMPTS
    ) {
      throw new AppError('login_code_expired', 'The address has no usable login code');
    }
    if (!areHashesEqual(loginCode.codeHash, hashLoginCode(hashKey, request.email, request.code))) {
      transaction.update(reference, { attemptCount: loginCode.attemptCount + 1 });
      return null;
    }

    const rateLimiter = await readRateLimiter(context, transaction, emailHash);
    const result = await signInAccount(context, transaction, request, loginCode.inviteCode);
    transaction.delete(reference);
    // After a used code, the next request is a new sign-in and not a resend.
    rateLimiter.releaseEvent('loginCodeResend');
    return result;
  });
  if (!signIn) throw new AppError('login_code_incorrect', 'code does not match');

  const customToken = await context.auth.createCustomToken(signIn.uid);
  return { customToken, inviteOutcome: signIn.inviteOutcome };
}
