import { useSyncExternalStore } from 'react';

import type { MusicalPosition } from '@/lib/audio/strumTimeline';
import type { TransportState } from '@/services/audio/transportTypes';
import { useAudioCoordinator } from '@/stores/audioCoordinator';
import { useTransportPositionStore } from '@/stores/transportPositionStore';

/** Selectors return a primitive, so that a component renders only when its own value changes. */
type Primitive = string | number | boolean | null | undefined;

export function useTransportState<Selected extends Primitive>(
  selector: (state: TransportState) => Selected,
): Selected {
  const { transport } = useAudioCoordinator();
  return useSyncExternalStore(transport.subscribe, () => selector(transport.getState()));
}

/** Follows the sounding position. While `isEnabled` is false, `selector` receives null. */
export function useTransportPosition<Selected extends Primitive>(
  selector: (position: MusicalPosition | null) => Selected,
  isEnabled = true,
): Selected {
  return useTransportPositionStore(({ position }) => selector(isEnabled ? position : null));
}
