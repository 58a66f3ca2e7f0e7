import {
  readStoredValue,
  removeStoredValues,
  type StoredFormat,
  writeStoredValue,
} from '@/services/storage';

import type { AccountScope } from './scope';

const ACCOUNT_KEY_PREFIX = 'account:';

function getKeyPrefix(userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:`;
}

function scopeFormat<Data>(account: AccountScope, format: StoredFormat<Data>): StoredFormat<Data> {
  return { ...format, key: getKeyPrefix(account.userId) + format.key };
}

/** Reads the device's copy of server data. Resolves to null if it is missing or damaged. */
export function readAccountCopy<Data>(
  account: AccountScope,
  format: StoredFormat<Data>,
): Promise<Data | null> {
  return readStoredValue(scopeFormat(account, format));
}

/** Does nothing after sign-out. A failed write is harmless, because the server has the data. */
export async function writeAccountCopy<Data>(
  account: AccountScope,
  format: StoredFormat<Data>,
  data: Data,
): Promise<void> {
  if (account.isDisposed) return;
  await writeStoredValue(scopeFormat(account, format), data).catch(() => {});
}

/** `shouldRemove` gets each of the account's keys as it was passed in a `StoredFormat`. */
export function removeAccountCopies(
  account: AccountScope,
  shouldRemove: (key: string) => boolean,
): Promise<void> {
  const prefix = getKeyPrefix(account.userId);
  return removeStoredValues(
    (key) => key.startsWith(prefix) && shouldRemove(key.slice(prefix.length)),
  );
}

/** Erases the copies of every account except `keptUserId`. */
export function eraseOtherAccountCopies(keptUserId: string | null): Promise<void> {
  return removeStoredValues(
    (key) =>
      key.startsWith(ACCOUNT_KEY_PREFIX) &&
      (keptUserId === null || !key.startsWith(getKeyPrefix(keptUserId))),
  );
}
