import type { Preferences } from '@fretside/core';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { createPreferencesSync } from '@/stores/preferencesSync';
import { useSessionStore } from '@/stores/sessionStore';

/** Returns a function that saves changes on the device, and uploads them when signed in. */
export function useChangePreferences() {
  const account = useSessionStore((state) => state.account);
  const updateValue = usePreferencesStore((state) => state.updateValue);

  return (changes: Partial<Preferences>): void => {
    updateValue((value) => ({
      preferences: { ...value.preferences, ...changes },
      unsyncedUserId: account?.userId ?? null,
    }));
    account?.getInstance(createPreferencesSync).queueUpload();
  };
}
