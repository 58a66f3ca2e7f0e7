import { createStore } from 'zustand';

import { createAppStoreHook } from '../scopeContext';

export interface HandsFreeStatus {
  title: string;
  isListening: boolean;
}

interface HandsFreeStatusState {
  /** Null while the hands-free screen is closed. */
  status: HandsFreeStatus | null;
  setStatus: (status: HandsFreeStatus | null) => void;
}

/** The state of hands-free, for a fullscreen diagram that covers its screen. */
function createHandsFreeStatusStore() {
  return createStore<HandsFreeStatusState>((set) => ({
    status: null,
    setStatus: (status) => set({ status }),
  }));
}

export const useHandsFreeStatusStore = createAppStoreHook(createHandsFreeStatusStore);
