import { createStore } from 'zustand';

import { i18n } from '@/locales/i18n';
import { readStoredValue, type StoredFormat, writeStoredValue } from '@/services/storage';

import type { AppScope } from './scope';
import { createToastStore } from './toastStore';

export interface DeviceState<Value> {
  value: Value;
  isLoaded: boolean;
  /** Applies `update` to the loaded value and saves the result. A failed save shows a toast. */
  updateValue: (update: (value: Value) => Value) => void;
}

/** Creates a store whose value is kept on the device, whoever is signed in. */
export function createDeviceStore<Value>(
  app: AppScope,
  format: StoredFormat<Value>,
  initialValue: Value,
) {
  return createStore<DeviceState<Value>>((set, get) => {
    const loading = readStoredValue(format).then((storedValue) => {
      set({ value: storedValue ?? initialValue, isLoaded: true });
    });

    function updateValue(update: (value: Value) => Value): void {
      if (!get().isLoaded) {
        void loading.then(() => updateValue(update));
        return;
      }
      const value = update(get().value);
      set({ value });
      writeStoredValue(format, value).catch(() => {
        app.getInstance(createToastStore).getState().showToast(i18n.t('common.saveFailed'));
      });
    }

    return { value: initialValue, isLoaded: false, updateValue };
  });
}
