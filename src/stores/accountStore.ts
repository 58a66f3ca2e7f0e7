import {
  type CreditBalance,
  getErrorCode,
  hasTutorAccess,
  type PlanStatus,
  planStatusSchema,
} from '@fretside/core';
import * as z from 'zod';
import { createStore } from 'zustand';

import { coalesceCalls } from '@/lib/coalesceCalls';

import { readAccountCopy, writeAccountCopy } from './accountCopy';
import { subscribeToResume } from './connectivityStore';
import { createPreferencesSync } from './preferencesSync';
import type { AccountScope } from './scope';
import { createAccountStoreHook } from './scopeContext';

const profileSchema = planStatusSchema.extend({ email: z.string() });
const PROFILE_FORMAT = { key: 'profile', version: 1, schema: profileSchema };

export type Profile = z.infer<typeof profileSchema>;

interface AccountState {
  /** Null until the device's copy or the server's data has loaded. */
  profile: Profile | null;
  /** Why the last refresh failed, or null. */
  loadError: unknown;
  /** Resolves when the first refresh has finished or failed. */
  initialLoad: Promise<void>;
  /** Reads the account as it is after this call. Never rejects. */
  refreshAccount: () => Promise<void>;
  /** Refreshes if a read has run since `epochMs`. It may have seen credits that were only reserved. */
  refreshIfReadSince: (epochMs: number) => void;
  setPlanStatus: (planStatus: PlanStatus) => void;
  setBalance: (balance: CreditBalance) => void;
}

export function createAccountStore(account: AccountScope) {
  const { backend } = account.app.services;
  /** Counts purchases and turns, whose results are newer than a read that was already under way. */
  let localUpdateCount = 0;
  /** Infinity while a read is running. */
  let lastReadEndMs = 0;

  const refreshAccount = coalesceCalls(async () => {
    lastReadEndMs = Infinity;
    await loadAccount().catch(handleLoadError);
    lastReadEndMs = Date.now();
  });

  const store = createStore<AccountState>(() => ({
    profile: null,
    loadError: null,
    initialLoad: refreshAccount(),
    refreshAccount,
    refreshIfReadSince(epochMs) {
      if (lastReadEndMs >= epochMs) void refreshAccount();
    },
    setPlanStatus: updateProfile,
    setBalance: (balance) => updateProfile({ balance }),
  }));

  function saveProfile(profile: Profile): void {
    store.setState({ profile, loadError: null });
    void writeAccountCopy(account, PROFILE_FORMAT, profile);
  }

  function updateProfile(changes: Partial<PlanStatus>): void {
    const { profile } = store.getState();
    if (!profile) return;
    localUpdateCount += 1;
    saveProfile({ ...profile, ...changes });
  }

  async function loadAccount(): Promise<void> {
    if (account.isDisposed) return;
    store.setState({ loadError: null });
    const updateCountBeforeRead = localUpdateCount;
    const isCurrent = () => localUpdateCount === updateCountBeforeRead;
    const applyPreferences = account.getInstance(createPreferencesSync).beginDownload();

    const { user, ...planStatus } = await backend.readAccount(account.userId);
    if (account.isDisposed) return;
    applyPreferences(user);
    if (isCurrent()) saveProfile({ email: user.email, ...planStatus });

    // The store may have renewed, cancelled or refunded the plan since the server last asked it.
    if (planStatus.entitlement.status === 'none') return;
    const refreshedPlanStatus = await backend.callFunction('refreshEntitlement', {});
    if (isCurrent()) saveProfile({ email: user.email, ...refreshedPlanStatus });
  }

  async function handleLoadError(error: unknown): Promise<void> {
    if (account.isDisposed) return;
    store.setState({ loadError: error });
    // The account was deleted on another device. A failed sign-out is repeated at the next refresh.
    if (getErrorCode(error) === 'unauthenticated') await backend.signOut().catch(() => {});
  }

  void readAccountCopy(account, PROFILE_FORMAT).then((storedProfile) => {
    store.setState(({ profile }) => ({ profile: profile ?? storedProfile }));
  });
  account.onDispose(subscribeToResume(account.app, () => void refreshAccount()));

  return store;
}

export const useAccountStore = createAccountStoreHook(createAccountStore);

/** True if the account has loaded and has no plan that includes the tutor. */
export function needsPlan(account: AccountScope): boolean {
  const { profile } = account.getInstance(createAccountStore).getState();
  return profile !== null && !hasTutorAccess(profile.entitlement);
}
