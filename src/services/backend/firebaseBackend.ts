import {
  type CallableName,
  type CallableResponse,
  CALLABLES,
  CHAT_CLIENT_TIMEOUT_SECONDS,
  creditBalanceSchema,
  entitlementSchema,
  userSchema,
} from '@fretside/core';
import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, type Firestore, getDoc, updateDoc } from 'firebase/firestore/lite';
import { type Functions, httpsCallable } from 'firebase/functions';

import { runFirebaseRequest } from './firebaseRequest';
import { createHistoryRepository } from './historyRepository';
import { parseDocument } from './parseDocument';
import type { Backend } from './types';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  return {
    ...createHistoryRepository(firestore),

    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    signInWithToken: (customToken) =>
      runFirebaseRequest(async () => (await signInWithCustomToken(auth, customToken)).user.uid),

    signOut: () => runFirebaseRequest(() => signOut(auth)),

    callFunction: <Name extends CallableName>(name: Name, request: unknown) =>
      runFirebaseRequest(
        async () => {
          const { data } = await httpsCallable(functions, name)(request);
          return CALLABLES[name].response.parse(data) as CallableResponse<Name>;
        },
        name === 'chat' ? CHAT_CLIENT_TIMEOUT_SECONDS : undefined,
      ),

    readAccount: (userId) =>
      runFirebaseRequest(async () => {
        const [user, entitlement, balance] = await Promise.all([
          getDoc(doc(firestore, 'users', userId)),
          getDoc(doc(firestore, 'entitlements', userId)),
          getDoc(doc(firestore, 'creditBalances', userId)),
        ]);
        return {
          user: parseDocument(userSchema, user),
          entitlement: parseDocument(entitlementSchema, entitlement),
          balance: parseDocument(creditBalanceSchema, balance),
        };
      }),

    writePreferences: (userId, preferences) =>
      runFirebaseRequest(() => updateDoc(doc(firestore, 'users', userId), preferences)),
  };
}
