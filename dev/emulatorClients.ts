import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '@/services/backend/firebaseBackend';

import { type BackendProfile, DEMO_PROJECT_ID } from './backendProfiles';

export function createEmulatorClients(
  host: string,
  { ports }: BackendProfile,
  createAuth: (app: FirebaseApp) => Auth,
): FirebaseClients {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo-key' });
  const auth = createAuth(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
