import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { createSmtpSender } from '../../functions/src/auth/mail';
import { configurationSchema } from '../../functions/src/configuration';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFirebaseContext } from '../../functions/src/runtime/firebaseContext';
import { createChatCompletionsModels } from '../../functions/src/tutor/model/chatCompletions';
import type { TutorModels } from '../../functions/src/tutor/model/types';
import { createFakeBillingServices } from './fakeStore';
import { createTestDataFunctions } from './testDataFunctions';
import { standInModel } from './tutor/standInModel';
import { createStandInTranscriber, defineQueueTestTranscripts } from './tutor/standInTranscriber';
import { createDevModels } from './tutor/devModels';
import { defineQueueTestTranscripts } from './tutor/standInTranscriber';

const context = createFirebaseContext(initializeApp());

/** The real adapters if MODEL_BASE_URL is set, and otherwise the rule-based stand-ins. */
function createModels(): TutorModels {
  if (!process.env.MODEL_BASE_URL) {
    return { languageModel: standInModel, transcriber: createStandInTranscriber(context) };
  }
  const configuration = configurationSchema
    .pick({
      MODEL_BASE_URL: true,
      MODEL_API_KEY: true,
      MODEL_CHAT: true,
      MODEL_TRANSCRIPTION: true,
    })
    .parse(process.env);
  return createChatCompletionsModels({
    baseUrl: configuration.MODEL_BASE_URL,
    apiKey: configuration.MODEL_API_KEY,
    chatModel: configuration.MODEL_CHAT,
    transcriptionModel: configuration.MODEL_TRANSCRIPTION,
  });
}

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
  ...createModels(),
  ...createDevModels(context),
}));

export const { createTestAccount, createTestInvite } = createTestDataFunctions(context);
export const queueTestTranscripts = defineQueueTestTranscripts(context);
export const queueTestTranscripts = defineQueueTestTranscripts(context);
