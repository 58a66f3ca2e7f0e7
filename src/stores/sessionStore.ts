import type { InviteOutcome } from '@fretside/core';
import * as z from 'zod';
import { createStore } from 'zustand';

import { readStoredValue, writeStoredValue } from '@/services/storage';

import { eraseOtherAccountCopies } from './accountCopy';
import { createAccountStore } from './accountStore';
import { createPreferencesStore } from './preferencesStore';
import { createPurchaseActions } from './purchaseActions';
import { AccountScope, type AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

/**
 * Firebase Auth contacts its server before it reports the restored user, which takes up to a minute
 * on a bad network. The last user id lets the app show that account's copy at once.
 */
const LAST_USER_ID_FORMAT = { key: 'lastUserId', version: 1, schema: z.string().nullable() };

interface SessionState {
  isRestoring: boolean;
  /** Null for a visitor. */
  account: AccountScope | null;
  /** Resolves once the account has loaded, or has failed to. */
  signIn: (
    email: string,
    code: string,
  ) => Promise<{ account: AccountScope; inviteOutcome: InviteOutcome }>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createSessionStore(app: AppScope) {
  const { backend } = app.services;

  const store = createStore<SessionState>(() => ({
    isRestoring: true,
    account: null,
    async signIn(email, code) {
      const { preferences } = app.getInstance(createPreferencesStore).getState().value;
      const response = await backend.callFunction('verifyCode', { email, code, preferences });
      const account = openAccount(await backend.signInWithToken(response.customToken));
      await account.getInstance(createAccountStore).getState().initialLoad;
      return { account, inviteOutcome: response.inviteOutcome };
    },
    signOut: () => backend.signOut(),
    async deleteAccount() {
      await backend.callFunction('deleteAccount', {});
      await backend.signOut();
    },
  }));

  function replaceAccount(account: AccountScope | null): void {
    const userId = account?.userId ?? null;
    store.getState().account?.dispose();
    store.setState({ account, isRestoring: false });
    // Both are repeated at each start, so a failure here corrects itself.
    void Promise.allSettled([
      writeStoredValue(LAST_USER_ID_FORMAT, userId),
      eraseOtherAccountCopies(userId),
    ]);
  }

  function openAccount(userId: string): AccountScope {
    const currentAccount = store.getState().account;
    if (currentAccount?.userId === userId) return currentAccount;

    const account = new AccountScope(app, userId);
    replaceAccount(account);
    // These two work in the background: one loads the account, one completes interrupted purchases.
    account.getInstance(createAccountStore);
    account.getInstance(createPurchaseActions);
    return account;
  }

  void readStoredValue(LAST_USER_ID_FORMAT).then((lastUserId) => {
    if (lastUserId && store.getState().isRestoring && !app.isDisposed) openAccount(lastUserId);
  });
  app.onDispose(
    backend.subscribeToUserId((userId) => (userId ? openAccount(userId) : replaceAccount(null))),
  );
  app.onDispose(() => store.getState().account?.dispose());

  return store;
}

export const useSessionStore = createAppStoreHook(createSessionStore);
