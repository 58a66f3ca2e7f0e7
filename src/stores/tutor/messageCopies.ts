import { type Message, messageSchema } from '@fretside/core';
import * as z from 'zod';

import { readAccountCopy, removeAccountCopies, writeAccountCopy } from '../accountCopy';
import type { AccountScope } from '../scope';

/** At 3 bytes a character these allow 3 MB in all, which is half of Android's limit. */
export const MAX_COPIED_CONVERSATION_COUNT = 20;
const MAX_COPY_JSON_LENGTH = 50_000;

const KEY_PREFIX = 'messages:';
const messagesSchema = z.array(messageSchema);
/** The ids of the copied conversations, most recently written first. */
const INDEX_FORMAT = { key: 'messageCopyIndex', version: 1, schema: z.array(z.string()) };

function getFormat(conversationId: string) {
  return { key: KEY_PREFIX + conversationId, version: 1, schema: messagesSchema };
}

function selectNewestMessages(messages: Message[]): Message[] {
  let jsonLength = '[]'.length;
  const overflowIndex = messages.findIndex((message) => {
    jsonLength += JSON.stringify(message).length + ','.length;
    return jsonLength > MAX_COPY_JSON_LENGTH;
  });
  return overflowIndex === -1 ? messages : messages.slice(0, overflowIndex);
}

/** Keeps the newest messages of the most recently used conversations on the device. */
export function createMessageCopies(account: AccountScope) {
  let lastWrite = Promise.resolve();

  /** Writes run in order, since each one rewrites the index. A failure only loses a copy. */
  function enqueueWrite(conversationId: string, messages: Message[]): Promise<void> {
    lastWrite = lastWrite.then(() => replaceCopy(conversationId, messages)).catch(() => {});
    return lastWrite;
  }

  async function replaceCopy(conversationId: string, messages: Message[]): Promise<void> {
    const storedIds = (await readAccountCopy(account, INDEX_FORMAT)) ?? [];
    const otherIds = storedIds.filter((id) => id !== conversationId);
    const keptIds = (messages.length > 0 ? [conversationId, ...otherIds] : otherIds).slice(
      0,
      MAX_COPIED_CONVERSATION_COUNT,
    );
    await writeAccountCopy(account, INDEX_FORMAT, keptIds);
    await removeAccountCopies(
      account,
      (key) => key.startsWith(KEY_PREFIX) && !keptIds.includes(key.slice(KEY_PREFIX.length)),
    );
    if (messages.length === 0) return;
    await writeAccountCopy(account, getFormat(conversationId), selectNewestMessages(messages));
  }

  return {
    readCopy: (conversationId: string) => readAccountCopy(account, getFormat(conversationId)),
    /** `messages` are newest first. An empty list removes the copy. */
    writeCopy: enqueueWrite,
  };
}
