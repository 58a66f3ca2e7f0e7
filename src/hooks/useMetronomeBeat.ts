import { useIsFocused } from '@react-navigation/native';

import { isMetronomeRunning } from '@/stores/metronomeStore';

import { useTransportPosition, useTransportState } from './useTransport';

/** Returns the sounding click while this screen is in front; otherwise both indexes are null. */
export function useMetronomeBeat() {
  const isRunning = useTransportState(isMetronomeRunning);
  const isEnabled = useIsFocused() && isRunning;
  return {
    beatIndex: useTransportPosition((position) => position?.beatIndex ?? null, isEnabled),
    subdivisionIndex: useTransportPosition((position) => position?.slotIndex ?? null, isEnabled),
  };
}
