import { createStore, type StoreApi } from 'zustand';

import {
  createInitialState,
  IDLE_TIMEOUT_MINUTES,
  isSessionActive,
  reduceHandsFree,
} from '@/lib/handsFree/reducer';
import type { Exchange, HandsFreeEvent, HandsFreeState } from '@/lib/handsFree/types';

import { createDiagramPlaybackStore } from '../diagramPlaybackStore';
import { type EffectContext, startPhaseEffect } from './phaseEffects';

const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;

export interface HandsFreeMachine {
  store: StoreApi<HandsFreeState>;
  dispatch: (event: HandsFreeEvent) => void;
  /** Starts listening. Returns a function that stops every effect and subscription. */
  open: () => () => void;
}

/** Runs the reducer, and keeps exactly the current phase's effect running. */
export function createHandsFreeMachine(
  context: Omit<EffectContext, 'emit'>,
  initialExchange: Exchange | null,
): HandsFreeMachine {
  const { app } = context;
  const store = createStore(() => createInitialState(initialExchange));
  const eventQueue: HandsFreeEvent[] = [];
  let isDispatching = false;
  let cancelEffect: (() => void) | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function processEvent(event: HandsFreeEvent): void {
    const previousState = store.getState();
    const state = reduceHandsFree(previousState, event);
    store.setState(state, true);

    const isActive = isSessionActive(state.phase);
    const hasInteracted = state.interactionCount !== previousState.interactionCount;
    if (hasInteracted || !isActive) clearTimeout(idleTimer);
    if (hasInteracted && isActive) {
      idleTimer = setTimeout(() => dispatch({ type: 'idleTimedOut' }), IDLE_TIMEOUT_MS);
    }

    const { phaseId } = state;
    if (phaseId === previousState.phaseId) return;
    cancelEffect?.();
    const emit: EffectContext['emit'] = (phaseEvent) => dispatch({ ...phaseEvent, phaseId });
    cancelEffect = startPhaseEffect({ ...context, emit }, state);
  }

  /** An effect may dispatch as it starts or stops. That event waits for the current transition. */
  function dispatch(event: HandsFreeEvent): void {
    eventQueue.push(event);
    if (isDispatching) return;
    isDispatching = true;
    try {
      while (eventQueue.length > 0) processEvent(eventQueue.shift()!);
    } finally {
      isDispatching = false;
    }
  }

  function open(): () => void {
    const playbackStore = app.getInstance(createDiagramPlaybackStore);
    playbackStore.getState().stopDiagram();
    const unsubscribeFromPlayback = playbackStore.subscribe(({ playbackKey }, previous) => {
      if (playbackKey === previous.playbackKey) return;
      dispatch({ type: 'cardSoundChanged', isCardSounding: playbackKey !== null });
    });
    const unsubscribeFromLifecycle = app.services.appLifecycle.subscribe((isForeground) => {
      if (!isForeground) dispatch({ type: 'backgrounded' });
    });
    dispatch({ type: 'opened' });

    return () => {
      dispatch({ type: 'closed' });
      unsubscribeFromPlayback();
      unsubscribeFromLifecycle();
    };
  }

  return { store, dispatch, open };
}
