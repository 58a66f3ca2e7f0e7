import { randomUUID } from 'node:crypto';

import {
  MAX_MEMORY_ITEM_COUNT,
  memoryTextSchema,
  toSpeechText,
  TURN_COSTS,
  type MemoryItem,
  type Message,
} from '@fretside/core';
import * as z from 'zod';

import { toDocumentData } from '../../functions/src/runtime/documents';
import { HOUR_MS, MINUTE_MS } from '../../functions/src/runtime/durations';
import { paths } from '../../functions/src/runtime/paths';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import {
  createSnippet,
  createTitle,
  type StoredConversation,
} from '../../functions/src/tutor/conversationStore';
import {
  listSampleConversations,
  SAMPLE_MEMORY_FACTS,
  type SampleTurn,
} from './sampleConversations';

const MAX_BATCH_SIZE = 500;
const CONVERSATION_INTERVAL_MS = 19 * HOUR_MS;

/**
 * "sample" is five conversations with all nine card types, and three memory items. The object form
 * generates "Question 1 of conversation 1" and so on; conversation 1 is the newest.
 */
export const conversationSeedSchema = z.union([
  z.literal('sample'),
  z.strictObject({
    conversationCount: z.int().min(0).nullish(),
    /** Per conversation; two by default. */
    messageCount: z.int().min(2).multipleOf(2).nullish(),
    memoryItems: z.array(memoryTextSchema).max(MAX_MEMORY_ITEM_COUNT).nullish(),
  }),
]);
export type ConversationSeed = z.infer<typeof conversationSeedSchema>;

function generateConversations(conversationCount: number, messageCount: number): SampleTurn[][] {
  const sampleTurns = listSampleConversations().flat();
  return Array.from({ length: conversationCount }, (_, conversationIndex) =>
    Array.from({ length: messageCount / 2 }, (__, turnIndex) => {
      const { answer, diagrams } = sampleTurns[turnIndex % sampleTurns.length]!;
      return {
        question: `Question ${turnIndex + 1} of conversation ${conversationIndex + 1}`,
        answer: `Answer ${turnIndex + 1}. ${answer}`,
        diagrams,
      };
    }),
  );
}

function createMessages(turns: SampleTurn[], endMs: number): Message[] {
  return turns.flatMap(({ question, answer, diagrams, inputMode = 'text' }, turnIndex) => {
    const createdAt = endMs - (turns.length - 1 - turnIndex) * MINUTE_MS;
    const userMessage: Message = {
      id: randomUUID(),
      sequenceNumber: turnIndex * 2,
      role: 'user',
      text: question,
      speechText: '',
      inputMode,
      diagrams: [],
      memoryItemIds: [],
      creditsCharged: 0,
      createdAt,
    };
    const assistantMessage: Message = {
      ...userMessage,
      id: randomUUID(),
      sequenceNumber: turnIndex * 2 + 1,
      role: 'assistant',
      text: answer,
      speechText: toSpeechText(answer),
      diagrams,
      creditsCharged: TURN_COSTS[inputMode],
    };
    return [userMessage, assistantMessage];
  });
}

function createConversation(messages: Message[]): StoredConversation {
  const [firstMessage, lastMessage] = [messages[0]!, messages.at(-1)!];
  return {
    id: randomUUID(),
    title: createTitle(firstMessage.text),
    snippet: createSnippet(lastMessage.text),
    createdAt: firstMessage.createdAt,
    updatedAt: lastMessage.createdAt,
    deletedAt: null,
    messageCount: messages.length,
  };
}

/** Writes history and memory items for a user. Returns the conversation ids, newest first. */
export async function seedConversations(
  { firestore, getNowMs }: Pick<ServerContext, 'firestore' | 'getNowMs'>,
  uid: string,
  seed: ConversationSeed,
): Promise<string[]> {
  const isSample = seed === 'sample';
  const turnLists = isSample
    ? listSampleConversations()
    : generateConversations(seed.conversationCount ?? 0, seed.messageCount ?? 2);
  const facts = isSample ? SAMPLE_MEMORY_FACTS : (seed.memoryItems ?? []);
  const latestMs = getNowMs() - HOUR_MS;

  const writes: { collectionPath: string; record: StoredConversation | Message | MemoryItem }[] =
    [];
  const conversationIds = turnLists.map((turns, index) => {
    const messages = createMessages(turns, latestMs - index * CONVERSATION_INTERVAL_MS);
    const conversation = createConversation(messages);
    writes.push({ collectionPath: paths.conversations(uid), record: conversation });
    for (const record of messages) {
      writes.push({ collectionPath: paths.messages(uid, conversation.id), record });
    }
    return conversation.id;
  });
  facts.forEach((text, index) => {
    const createdAt = latestMs - (facts.length - index) * MINUTE_MS;
    const record: MemoryItem = { id: randomUUID(), text, source: 'tutor', createdAt };
    writes.push({ collectionPath: paths.memoryItems(uid), record });
  });

  for (let startIndex = 0; startIndex < writes.length; startIndex += MAX_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { collectionPath, record } of writes.slice(
      startIndex,
      startIndex + MAX_BATCH_SIZE,
    )) {
      batch.set(firestore.collection(collectionPath).doc(record.id), toDocumentData(record));
    }
    await batch.commit();
  }
  return conversationIds;
}
