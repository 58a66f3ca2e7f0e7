import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { createExpoAudioServices } from '@/services/audio/expoAudioServices';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { createPersistentAuth } from '@/services/backend/persistentAuth';
import { expoConnectivity } from '@/services/connectivity';
import { expoDisplay } from '@/services/display';

import type { BackendProfile } from './backendProfiles';
import { createEmulatorClients } from './emulatorClients';
import { createFakeBilling, type FakeOutcome } from './fakeBilling';

function askForOutcome(): Promise<FakeOutcome> {
  return new Promise((resolve) => {
    Alert.alert('Test store', 'Nothing is charged.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancelled') },
      { text: 'Fail', onPress: () => resolve('failed') },
      { text: 'Buy', onPress: () => resolve('purchased') },
    ]);
  });
}

/** The real device adapters, with the emulators on the computer that serves the bundle. */
export function createPhoneServices(profile: BackendProfile) {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!host) throw new Error('expoConfig.hostUri is missing; start the app with "npm run dev"');
  return {
    ...createExpoAudioServices(),
    backend: createFirebaseBackend(createEmulatorClients(host, profile, createPersistentAuth)),
    billing: createFakeBilling(askForOutcome).service,
    connectivity: expoConnectivity,
    display: expoDisplay,
  };
}
