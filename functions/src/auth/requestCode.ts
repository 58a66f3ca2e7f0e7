import { AppError, LOGIN_CODE_LIFETIME_MINUTES, type CallableRequest } from '@fretside/core';

import { toDocumentData } from '../runtime/documents';
import { MINUTE_MS } from '../runtime/durations';
import { describeError } from '../runtime/errorLogging';
import { hashValue } from '../runtime/hashing';
import { paths } from '../runtime/paths';
import { readRateLimiter } from '../runtime/rateLimiter';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { getInviteReference, parseRedeemableInvite } from './inviteCodes';
import { generateLoginCode, hashLoginCode, type LoginCodeDocument } from './loginCodes';
import { createLoginMail, type SendMail } from './mail';

const ADDRESS_RATE_LIMITS = ['loginCode', 'loginCodeResend'] as const;

function consumeAddressLimits(context: ServerContext, emailHash: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const rateLimiter = await readRateLimiter(context, transaction, emailHash);
    for (const name of ADDRESS_RATE_LIMITS) {
      rateLimiter.assertAvailable(name);
      rateLimiter.recordEvent(name);
    }
  });
}

function releaseAddressLimits(context: ServerContext, emailHash: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const rateLimiter = await readRateLimiter(context, transaction, emailHash);
    for (const name of ADDRESS_RATE_LIMITS) rateLimiter.releaseEvent(name);
  });
}

/** Mails a new login code. It never reads the account, so it cannot reveal whether one exists. */
export async function requestCode(
  context: ServerContext,
  { sendMail, hashKey }: { sendMail: SendMail; hashKey: string },
  { email, inviteCode = null }: CallableRequest<'requestCode'>,
): Promise<void> {
  const { firestore, logger, getNowMs } = context;
  if (inviteCode !== null) {
    const inviteSnapshot = await getInviteReference(firestore, inviteCode).get();
    if (!parseRedeemableInvite(inviteSnapshot, getNowMs())) {
      throw new AppError('invite_invalid', 'inviteCode is unknown, expired or used up');
    }
  }

  const emailHash = hashValue(email);
  await consumeAddressLimits(context, emailHash);

  // Mail goes first: if it fails, the previous code stays valid and the user can retry at once.
  const code = generateLoginCode();
  try {
    await sendMail(createLoginMail(email, code));
  } catch (error) {
    logger.error('mail_failed', describeError(error));
    await releaseAddressLimits(context, emailHash);
    throw new AppError('mail_unavailable', 'The SMTP server did not accept the login mail');
  }

  const loginCode: LoginCodeDocument = {
    codeHash: hashLoginCode(hashKey, email, code),
    attemptCount: 0,
    inviteCode,
    expiresAt: getNowMs() + LOGIN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await firestore.collection(paths.loginCodes).doc(emailHash).set(toDocumentData(loginCode));
}
