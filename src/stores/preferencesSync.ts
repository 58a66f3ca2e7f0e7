import { type Preferences, preferencesSchema } from '@fretside/core';

import { createPreferencesStore } from './preferencesStore';
import type { AccountScope } from './scope';

/** Keeps the device's preferences and the account's equal. A change made offline is sent later. */
export function createPreferencesSync(account: AccountScope) {
  const { app, userId } = account;
  const store = app.getInstance(createPreferencesStore);
  const { updateValue } = store.getState();
  let lastUpload = Promise.resolve();

  async function uploadUnsyncedPreferences(): Promise<void> {
    const { preferences, unsyncedUserId } = store.getState().value;
    if (unsyncedUserId !== userId || account.isDisposed) return;
    await app.services.backend.writePreferences(userId, preferences);
    updateValue((value) =>
      value.preferences === preferences ? { preferences, unsyncedUserId: null } : value,
    );
  }

  /** Uploads run in order, so the last change wins. A failed one is repeated at the next refresh. */
  function queueUpload(): void {
    lastUpload = lastUpload.then(uploadUnsyncedPreferences).catch(() => {});
  }

  return {
    queueUpload,

    /** Call before reading the account, and pass the server's values to the returned function. */
    beginDownload(): (serverPreferences: Preferences) => void {
      const stateBeforeRead = store.getState();
      return (serverPreferences) => {
        updateValue((value) => {
          const hasChangedDuringRead = stateBeforeRead.isLoaded && stateBeforeRead.value !== value;
          if (value.unsyncedUserId === userId || hasChangedDuringRead) return value;
          return { preferences: preferencesSchema.parse(serverPreferences), unsyncedUserId: null };
        });
        queueUpload();
      };
    },
  };
}
