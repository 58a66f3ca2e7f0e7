import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
  type SpellingOptions,
} from '@fretside/core';
import * as z from 'zod';

import { createDeviceStore } from './deviceStore';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

const PREFERENCES_FORMAT = {
  key: 'preferences',
  version: 1,
  schema: z.object({
    preferences: preferencesSchema,
    /** The account whose server document lacks these values, after a change made offline. */
    unsyncedUserId: z.string().nullable(),
  }),
};

export function createPreferencesStore(app: AppScope) {
  const initialValue = { preferences: DEFAULT_PREFERENCES, unsyncedUserId: null };
  return createDeviceStore(app, PREFERENCES_FORMAT, initialValue);
}

export const usePreferencesStore = createAppStoreHook(createPreferencesStore);

export function usePreference(name: keyof Preferences): boolean {
  return usePreferencesStore((state) => state.value.preferences[name]);
}

/** Keeps the conventional names that the tutor writes (B♭m, C♯m), unless the user chose flats. */
export function getTutorSpelling(preferFlats: boolean): SpellingOptions {
  return preferFlats ? { preferFlats } : {};
}
