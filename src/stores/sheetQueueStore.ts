import { createStore } from 'zustand';

import { createAppStoreHook } from './scopeContext';

interface SheetQueueState {
  /** The sheet on screen, then those that wait for it. */
  sheetIds: string[];
  enqueueSheet: (sheetId: string) => void;
  removeSheet: (sheetId: string) => void;
}

function createSheetQueueStore() {
  return createStore<SheetQueueState>((set, get) => ({
    sheetIds: [],
    enqueueSheet: (sheetId) => set({ sheetIds: [...get().sheetIds, sheetId] }),
    removeSheet: (sheetId) => set({ sheetIds: get().sheetIds.filter((id) => id !== sheetId) }),
  }));
}

export const useSheetQueueStore = createAppStoreHook(createSheetQueueStore);
