import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { parseConfiguration, REQUIRED_SETTING_NAMES, SECRET_NAMES } from './configuration';
import { createFunctions } from './createFunctions';
import { createProductionServices } from './productionServices';
import { createFirebaseContext } from './runtime/firebaseContext';

// Declaring the variables makes `firebase deploy` stop at a missing one.
for (const name of REQUIRED_SETTING_NAMES) defineString(name);
setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

onInit(() => parseConfiguration(process.env));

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
  syncPurchases,
  syncRefunds,
  refundTurns,
  purgeData,
} = createFunctions(createFirebaseContext(initializeApp()), () =>
  createProductionServices(parseConfiguration(process.env)),
);
