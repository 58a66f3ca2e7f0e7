import type { Message } from '@fretside/core';

import type { AccountScope } from '../scope';
import { createMessageCopies } from './messageCopies';
import { createSyncedList, type SyncedList } from './syncedList';

/**
 * Returns the messages of both lists, newest first, down to the first gap in their sequence numbers.
 * Paging refills whatever is below a gap. A loaded message keeps its identity.
 */
export function mergeMessages(loadedMessages: Message[], newMessages: Message[]): Message[] {
  const messagesByNumber = new Map(
    [...newMessages, ...loadedMessages].map((message) => [message.sequenceNumber, message]),
  );
  const messages = [...messagesByNumber.values()].sort(
    (left, right) => right.sequenceNumber - left.sequenceNumber,
  );
  const newestNumber = messages[0]?.sequenceNumber ?? 0;
  return messages.filter(({ sequenceNumber }, index) => sequenceNumber === newestNumber - index);
}

/** Holds one list of messages per conversation. */
export function createMessageLists(account: AccountScope) {
  const { backend } = account.app.services;
  const copies = createMessageCopies(account);
  const lists = new Map<string, SyncedList<Message>>();
  const removedIds = new Set<string>();
  const listeners: ((messages: Message[]) => void)[] = [];

  function createList(conversationId: string): SyncedList<Message> {
    const list = createSyncedList<Message>({
      readCopy: () => copies.readCopy(conversationId),
      // A read can finish after its conversation was deleted.
      writeCopy: (messages) =>
        copies.writeCopy(conversationId, removedIds.has(conversationId) ? [] : messages),
      readPage: (cursor) => backend.listMessages(account.userId, conversationId, cursor),
      hasNextPage: (messages) => (messages.at(-1)?.sequenceNumber ?? 0) > 0,
      mergeFirstPage: mergeMessages,
    });
    list.subscribe(({ items }) => listeners.forEach((listener) => listener(items ?? [])));
    lists.set(conversationId, list);
    return list;
  }

  function getList(conversationId: string): SyncedList<Message> {
    return lists.get(conversationId) ?? createList(conversationId);
  }

  function addMessages(conversationId: string, newMessages: Message[]): void {
    const list = getList(conversationId);
    list.getState().updateItems((messages) => mergeMessages(messages, newMessages));
    // Another device added messages in between, or the earlier ones never loaded.
    const { items, hasNextPage, refresh } = list.getState();
    if (hasNextPage && items?.length === newMessages.length) void refresh();
  }

  function removeList(conversationId: string): void {
    removedIds.add(conversationId);
    lists.delete(conversationId);
    void copies.writeCopy(conversationId, []);
  }

  return {
    getList,
    addMessages,
    removeList,
    isRemoved: (conversationId: string) => removedIds.has(conversationId),
    /** Calls `listener` with a list's messages whenever that list changes. */
    addListener: (listener: (messages: Message[]) => void) => void listeners.push(listener),
  };
}
