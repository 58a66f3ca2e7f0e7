import { type MemoryItem, memoryItemSchema } from '@fretside/core';
import * as z from 'zod';

import { readAccountCopy, writeAccountCopy } from '../accountCopy';
import { subscribeToResume } from '../connectivityStore';
import type { AccountScope } from '../scope';
import { createSyncedList, removeItem } from './syncedList';

const COPY_FORMAT = { key: 'memoryItems', version: 1, schema: z.array(memoryItemSchema) };

/** What the tutor knows. Each edit rejects with an `AppError`, and then changes nothing. */
export function createMemoryList(account: AccountScope) {
  const { backend } = account.app.services;
  const list = createSyncedList<MemoryItem>({
    readCopy: () => readAccountCopy(account, COPY_FORMAT),
    writeCopy: (items) => writeAccountCopy(account, COPY_FORMAT, items),
    readPage: () => backend.listMemoryItems(account.userId),
  });
  const { updateItems, refresh } = list.getState();
  let isSyncing = false;

  function putItem(item: MemoryItem): void {
    updateItems((items) => [item, ...removeItem(items, item.id)]);
  }

  return {
    list,
    putItem,
    /** For the answers that show a saved fact, which would otherwise each read the list. */
    startSyncing: () => {
      if (isSyncing) return;
      isSyncing = true;
      void refresh();
      account.onDispose(subscribeToResume(account.app, () => void refresh()));
    },
    addFact: async (text: string) => {
      putItem(await backend.callFunction('addMemoryItem', { text }));
    },
    deleteItem: async (itemId: string) => {
      await backend.deleteMemoryItem(account.userId, itemId);
      updateItems((items) => removeItem(items, itemId));
    },
    clearItems: async () => {
      await backend.callFunction('clearMemory', {});
      updateItems(() => []);
    },
  };
}
