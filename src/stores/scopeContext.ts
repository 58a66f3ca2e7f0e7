import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AccountScope, AppScope } from './scope';

export const AppScopeContext = createContext<AppScope | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAppScope(): AppScope {
  const app = use(AppScopeContext);
  if (!app) throw new Error('useAppScope must be called inside AppScopeContext');
  return app;
}

export function useAccountScope(): AccountScope {
  const account = use(AccountScopeContext);
  if (!account) throw new Error('useAccountScope must be called inside AccountGate');
  return account;
}

/** Returns a selector hook for the app's instance of a store. */
export function createAppStoreHook<State>(createStore: (app: AppScope) => StoreApi<State>) {
  return function useAppStore<Selected>(selector: (state: State) => Selected): Selected {
    return useStore(useAppScope().getInstance(createStore), selector);
  };
}

/** Returns a selector hook for the signed-in account's instance of a store. */
export function createAccountStoreHook<State>(
  createStore: (account: AccountScope) => StoreApi<State>,
) {
  return function useAccountStore<Selected>(selector: (state: State) => Selected): Selected {
    return useStore(useAccountScope().getInstance(createStore), selector);
  };
}
