import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import * as z from 'zod';

import { createSmtpSender } from '../../functions/src/auth/mail';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFirebaseContext } from '../../functions/src/runtime/firebaseContext';
import { createFakeBillingServices } from './fakeStore';
import { createTestDataFunctions } from './testDataFunctions';

const context = createFirebaseContext(initializeApp());

// The scheduled jobs are left out: the emulator does not run them.
export const {
  requestCode,
  verifyCode,
  deleteAccount,
  listProducts,
  redeemPurchase,
  refreshEntitlement,
} = createFunctions(context, () => ({
  sendMail: createSmtpSender(
    z.object({ SMTP_URL: z.url() }).parse(process.env).SMTP_URL,
    'Fretside <hello@example.com>',
  ),
  hashKey: 'dev-hash-key',
  // Every local call comes from one address, which repeated test runs would lock out.
  getCallerAddress: () => randomUUID(),
  ...createFakeBillingServices(context),
}));

export const { createTestAccount, createTestInvite } = createTestDataFunctions(context);
