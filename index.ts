import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { nativeAppLifecycle } from '@/services/appLifecycle';
import { createExpoAudioServices } from '@/services/audio/expoAudioServices';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { createPersistentAuth } from '@/services/backend/persistentAuth';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { expoConnectivity } from '@/services/connectivity';
import { expoDisplay } from '@/services/display';
import { parsePublicConfig } from '@/services/publicConfig';

void preventAutoHideAsync();

// Expo inlines a variable only where it is written out as `process.env.NAME`.
const { firebaseOptions, legalUrls } = parsePublicConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
});

const firebaseApp = initializeApp(firebaseOptions);
const backend = createFirebaseBackend({
  auth: createPersistentAuth(firebaseApp),
  firestore: getFirestore(firebaseApp),
  functions: getFunctions(firebaseApp),
});

const { App } = createApp({
  ...createExpoAudioServices(),
  appLifecycle: nativeAppLifecycle,
  backend,
  billing: createStoreBilling(Platform.OS === 'ios' ? 'app_store' : 'play_store', () =>
    backend.callFunction('listProducts', {}),
  ),
  connectivity: expoConnectivity,
  display: expoDisplay,
  createUuid: randomUUID,
  legalUrls,
});

registerRootComponent(App);
