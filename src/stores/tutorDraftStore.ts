import { createStore } from 'zustand';

import { createAppStoreHook } from './scopeContext';

/** A question that a tool has prepared. It waits through sign-in until the composer takes it. */
export function createTutorDraftStore() {
  return createStore<{ question: string | null; setQuestion: (question: string | null) => void }>(
    (set) => ({ question: null, setQuestion: (question) => set({ question }) }),
  );
}

export const useTutorDraftStore = createAppStoreHook(createTutorDraftStore);
