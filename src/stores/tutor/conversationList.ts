import { type Conversation, conversationSchema } from '@fretside/core';
import * as z from 'zod';

import { CONVERSATION_PAGE_SIZE } from '@/services/backend/historyRepository';

import { readAccountCopy, writeAccountCopy } from '../accountCopy';
import type { AccountScope } from '../scope';
import { createSyncedList, removeItem } from './syncedList';

const MAX_COPIED_ITEM_COUNT = 100;
const COPY_FORMAT = { key: 'conversations', version: 1, schema: z.array(conversationSchema) };

export function createConversationList(account: AccountScope) {
  const { backend } = account.app.services;
  const list = createSyncedList<Conversation>({
    readCopy: () => readAccountCopy(account, COPY_FORMAT),
    writeCopy: (items) =>
      writeAccountCopy(account, COPY_FORMAT, items.slice(0, MAX_COPIED_ITEM_COUNT)),
    readPage: (cursor) => backend.listConversations(account.userId, cursor),
    hasNextPage: (_items, pageLength) => pageLength === CONVERSATION_PAGE_SIZE,
  });
  const { updateItems } = list.getState();

  return {
    list,
    putConversation: (conversation: Conversation) => {
      updateItems((items) =>
        [conversation, ...removeItem(items, conversation.id)].sort(
          (left, right) => right.updatedAt - left.updatedAt,
        ),
      );
    },
    removeConversation: (conversationId: string) => {
      updateItems((items) => removeItem(items, conversationId));
    },
    renameConversation: async (conversationId: string, title: string) => {
      await backend.renameConversation(account.userId, conversationId, title);
      updateItems((items) =>
        items.map((item) => (item.id === conversationId ? { ...item, title } : item)),
      );
    },
  };
}
