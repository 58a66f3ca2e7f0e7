import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { createSmtpSender } from '../../functions/src/auth/mail';
import { configurationSchema } from '../../functions/src/configuration';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFirebaseContext } from '../../functions/src/runtime/firebaseContext';
import { createFakeBillingServices } from './fakeStore';
import { createTestDataFunctions } from './testDataFunctions';
import { createDevModels } from './tutor/devModels';
import { defineQueueTestTranscripts } from './tutor/standInTranscriber';

const context = createFirebaseContext(initializeApp());

// The scheduled jobs are left out: the emulator does not run them.
export const {
  requestCode,
  verifyCode,
  deleteAccount,
  listProducts,
  redeemPurchase,
  refreshEntitlement,
  chat,
  addMemoryItem,
  clearMemory,
  reportMessage,
} = createFunctions(context, () => ({
  sendMail: createSmtpSender(
    configurationSchema.pick({ SMTP_URL: true }).parse(process.env).SMTP_URL,
    'Fretside <hello@example.com>',
  ),
  hashKey: 'dev-hash-key',
  // Every local call comes from one address, which repeated test runs would lock out.
  getCallerAddress: () => randomUUID(),
  ...createFakeBillingServices(context),
  ...createDevModels(context),
}));

export const { createTestAccount, createTestInvite } = createTestDataFunctions(context);
export const queueTestTranscripts = defineQueueTestTranscripts(context);
