import { GoogleAuth } from 'google-auth-library';
import * as z from 'zod';

import { getCallerAddress } from './auth/callerAddress';
import { createSmtpSender } from './auth/mail';
import { APP_STORE_URLS, createAppStoreClient } from './billing/stores/appStore';
import {
  createPlayStoreClient,
  PLAY_STORE_SCOPE,
  PLAY_STORE_URL,
} from './billing/stores/playStore';
import type { Configuration } from './configuration';
import type { Services } from './createFunctions';
import { createChatCompletionsModels } from './tutor/model/chatCompletions';

export function createProductionServices(configuration: Configuration): Services {
  // The functions' own service account, so Google Play needs no stored key.
  const googleAuth = new GoogleAuth({ scopes: PLAY_STORE_SCOPE });

  return {
    sendMail: createSmtpSender(configuration.SMTP_URL, configuration.MAIL_FROM),
    hashKey: configuration.LOGIN_HASH_KEY,
    getCallerAddress,
    reviewAccountEmails: configuration.REVIEW_ACCOUNT_EMAILS,
    stores: {
      app_store: createAppStoreClient({
        ...APP_STORE_URLS,
        bundleId: configuration.APPLICATION_ID,
        issuerId: configuration.APP_STORE_ISSUER_ID,
        keyId: configuration.APP_STORE_KEY_ID,
        privateKey: configuration.APP_STORE_PRIVATE_KEY,
      }),
      play_store: createPlayStoreClient({
        baseUrl: PLAY_STORE_URL,
        packageName: configuration.APPLICATION_ID,
        getAccessToken: async () => z.string().parse(await googleAuth.getAccessToken()),
        getNowMs: Date.now,
      }),
    },
    ...createChatCompletionsModels({
      baseUrl: configuration.MODEL_BASE_URL,
      apiKey: configuration.MODEL_API_KEY,
      chatModel: configuration.MODEL_CHAT,
      transcriptionModel: configuration.MODEL_TRANSCRIPTION,
    }),
  };
}
