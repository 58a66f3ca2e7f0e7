import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

const KEY_PREFIX = 'fretside:';

/** One AsyncStorage value, stored as `{ version, data }` under `fretside:<key>`. */
export interface StoredFormat<Data> {
  key: string;
  version: number;
  schema: z.ZodType<Data>;
}

/** Resolves to null if the value is missing, unreadable or not in this format. */
export async function readStoredValue<Data>(format: StoredFormat<Data>): Promise<Data | null> {
  const envelopeSchema = z.object({ version: z.literal(format.version), data: format.schema });
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + format.key);
    return json === null ? null : envelopeSchema.parse(JSON.parse(json)).data;
  } catch {
    return null;
  }
}

export function writeStoredValue<Data>(format: StoredFormat<Data>, data: Data): Promise<void> {
  const json = JSON.stringify({ version: format.version, data });
  return AsyncStorage.setItem(KEY_PREFIX + format.key, json);
}

export async function removeStoredValues(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && shouldRemove(key.slice(KEY_PREFIX.length)),
  );
  await AsyncStorage.multiRemove(keys);
}
