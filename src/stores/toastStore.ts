import { createStore } from 'zustand';

import { createAppStoreHook } from './scopeContext';

interface ToastState {
  /** A new object for each toast, so that repeating a text restarts its timeout. */
  toast: { text: string } | null;
  showToast: (text: string) => void;
  hideToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (text) => set({ toast: { text } }),
    hideToast: () => set({ toast: null }),
  }));
}

export const useToastStore = createAppStoreHook(createToastStore);
