import { createStore } from 'zustand';

import { createAccountStoreHook } from './scopeContext';

/** Why the sheet opened: by choice, or because a typed or a spoken question costs too much. */
export type TopUpReason = 'requested' | 'text' | 'voice';

interface TopUpState {
  isOpen: boolean;
  reason: TopUpReason;
  openTopUp: (reason: TopUpReason) => void;
  closeTopUp: () => void;
}

export function createTopUpStore() {
  return createStore<TopUpState>((set) => ({
    isOpen: false,
    reason: 'requested',
    openTopUp: (reason) => set({ isOpen: true, reason }),
    closeTopUp: () => set({ isOpen: false }),
  }));
}

export const useTopUpStore = createAccountStoreHook(createTopUpStore);
