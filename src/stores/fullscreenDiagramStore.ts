import type { MarkerLabelMode, ResolvedDiagram } from '@fretside/core';
import { createStore } from 'zustand';

import { createAppStoreHook } from './scopeContext';

export interface FullscreenRequest {
  diagram: ResolvedDiagram;
  labelMode?: MarkerLabelMode;
  /** Identifies the button that opened the overlay. */
  ownerId: string;
}

interface FullscreenDiagramState {
  request: FullscreenRequest | null;
  openFullscreen: (request: FullscreenRequest) => void;
  /** Replaces the diagram if `ownerId` opened the overlay. */
  updateFullscreen: (ownerId: string, diagram: ResolvedDiagram) => void;
  closeFullscreen: () => void;
}

function createFullscreenDiagramStore() {
  return createStore<FullscreenDiagramState>((set, get) => ({
    request: null,
    openFullscreen: (request) => set({ request }),
    updateFullscreen(ownerId, diagram) {
      const { request } = get();
      if (request?.ownerId === ownerId) set({ request: { ...request, diagram } });
    },
    closeFullscreen: () => set({ request: null }),
  }));
}

export const useFullscreenDiagramStore = createAppStoreHook(createFullscreenDiagramStore);
