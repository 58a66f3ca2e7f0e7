import * as z from 'zod';
import { useStore } from 'zustand';

import { TIME_SIGNATURES, type TimeSignature } from '@/lib/audio/meter';
import { listSubdivisions, SUBDIVISIONS, type Subdivision } from '@/lib/audio/metronomeLoop';
import { clampBpm, METRONOME_TEMPO_RANGE } from '@/lib/audio/tempo';
import { i18n } from '@/locales/i18n';
import { isTransportRunning, type TransportState } from '@/services/audio/transportTypes';

import { getAudioCoordinator } from './audioCoordinator';
import { createDeviceStore } from './deviceStore';
import type { AppScope } from './scope';
import { useAppScope } from './scopeContext';
import { createToastStore } from './toastStore';

const settingsSchema = z
  .object({
    bpm: z.int().min(METRONOME_TEMPO_RANGE.minBpm).max(METRONOME_TEMPO_RANGE.maxBpm),
    timeSignature: z.enum(TIME_SIGNATURES),
    subdivision: z.literal(SUBDIVISIONS),
  })
  .refine(({ timeSignature, subdivision }) =>
    listSubdivisions(timeSignature).includes(subdivision),
  );
type Settings = z.infer<typeof settingsSchema>;

const STORED_FORMAT = { key: 'metronome', version: 1, schema: settingsSchema };
const DEFAULT_SETTINGS: Settings = { bpm: 90, timeSignature: '4/4', subdivision: 1 };

export function isMetronomeRunning(state: TransportState): boolean {
  return state.program?.kind === 'metronome' && isTransportRunning(state);
}

/** The remembered settings, which a running metronome follows. The transport holds its status. */
function createMetronome(app: AppScope) {
  const { transport } = getAudioCoordinator(app);
  const settingsStore = createDeviceStore(app, STORED_FORMAT, DEFAULT_SETTINGS);
  const { updateValue } = settingsStore.getState();

  settingsStore.subscribe(({ value }) => transport.update({ kind: 'metronome', settings: value }));
  transport.subscribe(() => {
    if (transport.getState().failedKind !== 'metronome') return;
    app.getInstance(createToastStore).getState().showToast(i18n.t('metronome.playbackFailed'));
  });

  const actions = {
    start: () => transport.play({ kind: 'metronome', settings: settingsStore.getState().value }),
    stop: () => transport.stop(),
    setBpm: (bpm: number) =>
      updateValue((settings) => ({ ...settings, bpm: clampBpm(bpm, METRONOME_TEMPO_RANGE) })),
    setTimeSignature: (timeSignature: TimeSignature) =>
      updateValue(({ bpm, subdivision }) => ({
        bpm,
        timeSignature,
        subdivision: listSubdivisions(timeSignature).includes(subdivision) ? subdivision : 1,
      })),
    setSubdivision: (subdivision: Subdivision) =>
      updateValue((settings) => ({ ...settings, subdivision })),
  };
  return { settingsStore, actions };
}

export function useMetronomeSettings(): Settings {
  const { settingsStore } = useAppScope().getInstance(createMetronome);
  return useStore(settingsStore, (state) => state.value);
}

export function useMetronomeActions() {
  return useAppScope().getInstance(createMetronome).actions;
}
