import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getAudioCoordinator } from './audioCoordinator';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

const SAMPLE_INTERVAL_MS = 16;

/**
 * The transport's position, sampled once a frame for all components, so that they agree on the
 * beat. The timer only reads the player's clock; it keeps no time.
 */
function createTransportPositionStore(app: AppScope) {
  const { transport } = getAudioCoordinator(app);
  const store = createStore(() => ({ position: transport.getPosition() }));
  let timer: ReturnType<typeof setInterval> | undefined;

  function samplePosition(): void {
    const position = transport.getPosition();
    if (!shallow(position, store.getState().position)) store.setState({ position });
  }

  function handleStateChange(): void {
    clearInterval(timer);
    if (transport.getState().status === 'playing') {
      timer = setInterval(samplePosition, SAMPLE_INTERVAL_MS);
    }
    samplePosition();
  }

  transport.subscribe(handleStateChange);
  handleStateChange();
  return store;
}

export const useTransportPositionStore = createAppStoreHook(createTransportPositionStore);
