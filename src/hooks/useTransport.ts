import { useCallback, useSyncExternalStore } from 'react';

import type { MusicalPosition } from '@/lib/audio/strumTimeline';
import type { TransportState } from '@/services/audio/transportTypes';
import { useAudioCoordinator } from '@/stores/audioCoordinator';

const FRAME_MS = 16;

/** Selectors return a primitive, so that a component renders only when its own value changes. */
type Primitive = string | number | boolean | null | undefined;

export function useTransportState<Selected extends Primitive>(
  selector: (state: TransportState) => Selected,
): Selected {
  const { transport } = useAudioCoordinator();
  return useSyncExternalStore(transport.subscribe, () => selector(transport.getState()));
}

/**
 * Follows the sounding position. The timer only samples the player's clock; it keeps no time.
 * While `isEnabled` is false, `selector` receives null and nothing is sampled.
 */
export function useTransportPosition<Selected extends Primitive>(
  selector: (position: MusicalPosition | null) => Selected,
  isEnabled = true,
): Selected {
  const { transport } = useAudioCoordinator();
  const isAdvancing = useTransportState(({ status }) => isEnabled && status === 'playing');
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isAdvancing ? setInterval(onChange, FRAME_MS) : undefined;
      const unsubscribe = transport.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [transport, isAdvancing],
  );
  return useSyncExternalStore(subscribe, () =>
    selector(isEnabled ? transport.getPosition() : null),
  );
}
