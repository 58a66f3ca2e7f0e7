import * as z from 'zod';

import { PRESET_TUNINGS, type Tuning, tuningSchema } from '@/lib/tuner/tunings';
import { i18n } from '@/locales/i18n';

import { createDeviceStore } from './deviceStore';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

const TUNINGS_FORMAT = {
  key: 'tunings',
  version: 1,
  schema: z.object({
    selectedId: z.string().catch('standard'),
    // A damaged entry is dropped without the others.
    customTunings: z
      .array(tuningSchema.nullable().catch(null))
      .transform((tunings) => tunings.filter((tuning) => tuning !== null)),
  }),
};

type StoredTunings = z.infer<typeof TUNINGS_FORMAT.schema>;

export const NAMED_PRESET_TUNINGS: readonly Tuning[] = PRESET_TUNINGS.map((preset) => ({
  ...preset,
  name: i18n.t(`tuner.presets.${preset.id}`),
}));

export function createTuningsStore(app: AppScope) {
  return createDeviceStore<StoredTunings>(app, TUNINGS_FORMAT, {
    selectedId: 'standard',
    customTunings: [],
  });
}

export const useTuningsStore = createAppStoreHook(createTuningsStore);

/** Returns Standard if the selected tuning no longer exists. */
export function getSelectedTuning({ selectedId, customTunings }: StoredTunings): Tuning {
  const tunings = [...NAMED_PRESET_TUNINGS, ...customTunings];
  return tunings.find(({ id }) => id === selectedId) ?? NAMED_PRESET_TUNINGS[0]!;
}

export function useSelectedTuning(): Tuning {
  return useTuningsStore((state) => getSelectedTuning(state.value));
}

export function useTuningActions() {
  const updateValue = useTuningsStore((state) => state.updateValue);
  return {
    selectTuning: (selectedId: string) => updateValue((value) => ({ ...value, selectedId })),
    /** Adds the tuning or replaces the one with its id, and selects it. */
    saveTuning: (tuning: Tuning) =>
      updateValue(({ customTunings }) => ({
        selectedId: tuning.id,
        customTunings: customTunings.some(({ id }) => id === tuning.id)
          ? customTunings.map((saved) => (saved.id === tuning.id ? tuning : saved))
          : [...customTunings, tuning],
      })),
    deleteTuning: (tuningId: string) =>
      updateValue((value) => ({
        ...value,
        customTunings: value.customTunings.filter(({ id }) => id !== tuningId),
      })),
  };
}
