import { createStore } from 'zustand';

/** The microphone's level, 0-1. It changes with every chunk, so subscribe outside rendering. */
export function createInputLevelStore() {
  return createStore(() => ({ level: 0 }));
}
