import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import type { Display } from '@/services/display';

import type { BackendProfile } from './backendProfiles';
import { createBrowserAudioServices } from './browserAudio';
import { createTextScaler } from './browserTextScale';
import { createEmulatorClients } from './emulatorClients';
import { createFakeBilling } from './fakeBilling';
import { createFakeConnectivity } from './fakeConnectivity';

/** A desktop browser can neither rotate nor needs to stay awake. */
const browserDisplay: Display = {
  lockOrientation() {},
  setKeepAwake() {},
  interceptBackButton: () => () => {},
};

/** Returns the stand-ins for a browser, and the controls that captures and the console use. */
export function createBrowserServices(profile: BackendProfile) {
  const clients = createEmulatorClients(location.hostname, profile, (app) =>
    initializeAuth(app, { persistence: browserLocalPersistence }),
  );
  const backend = createFirebaseBackend(clients);
  const { controls: audioControls, ...audioServices } = createBrowserAudioServices();
  const billing = createFakeBilling();
  const connectivity = createFakeConnectivity();

  return {
    services: {
      ...audioServices,
      backend,
      billing: billing.service,
      connectivity,
      display: browserDisplay,
    },
    controls: {
      audio: audioControls,
      backend,
      billing: billing.controls,
      billingService: billing.service,
      connectivity,
      setTextScale: createTextScaler(),
    },
  };
}

declare global {
  var fretsideDev: ReturnType<typeof createBrowserServices>['controls'];
}
