export const DEMO_PROJECT_ID = 'demo-fretside';

export interface BackendProfile {
  name: 'dev' | 'test';
  /** The address that the emulators listen on. */
  bindHost: string;
  ports: { auth: number; firestore: number; functions: number; smtp: number; inbox: number };
}

/** Listens on every interface, so that a phone on the same network reaches it. */
export const DEV_PROFILE: BackendProfile = {
  name: 'dev',
  bindHost: '0.0.0.0',
  ports: { auth: 9099, firestore: 8080, functions: 5001, smtp: 1025, inbox: 1080 },
};

/** Uses its own ports, so that tests can run beside `npm run dev` without touching its data. */
export const TEST_PROFILE: BackendProfile = {
  name: 'test',
  bindHost: '127.0.0.1',
  ports: { auth: 19099, firestore: 18080, functions: 15001, smtp: 11025, inbox: 11080 },
};

/** The variables that point the Firebase Admin SDK at a profile's emulators. */
export function getEmulatorEnvironment({ ports }: BackendProfile): Record<string, string> {
  return {
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
