import { randomUUID } from 'node:crypto';

import {
  AppError,
  CONTEXT_MESSAGE_COUNT,
  conversationSchema,
  MAX_TITLE_LENGTH,
  messageSchema,
  TURN_COSTS,
  type ChatResponse,
  type Conversation,
  type Message,
} from '@fretside/core';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import type { TurnRequest } from '../credits/turns';
import { parseDocument, parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import type { ServerContext } from '../runtime/serverContext';
import type { TutorAnswer } from './generateAnswer';
import { listMemoryItems, saveTutorFacts } from './memory';
import { collapseWhitespace, truncateText } from './plainText';

const MAX_SNIPPET_LENGTH = 120;

type StoredTurn = Omit<Extract<ChatResponse, { outcome: 'answered' }>, 'outcome' | 'balance'>;

/** `messageCount` is for the server only. It gives the next `sequenceNumber` without a query. */
const storedConversationSchema = conversationSchema.extend({ messageCount: z.int() });
export type StoredConversation = z.infer<typeof storedConversationSchema>;

/** What a turn document keeps in order to answer a duplicate request. */
const storedResultSchema = z.object({ assistantMessageId: z.string(), isMemoryFull: z.boolean() });

export function createTitle(question: string): string {
  return truncateText(collapseWhitespace(question), MAX_TITLE_LENGTH);
}

export function createSnippet(answer: string): string {
  return truncateText(collapseWhitespace(answer), MAX_SNIPPET_LENGTH);
}

function createNotFoundError(conversationId: string): AppError {
  return new AppError('conversation_not_found', `Conversation ${conversationId} is deleted`);
}

/** Returns null for a conversation that has not started, and throws for a deleted one. */
function parseLiveConversation(snapshot: DocumentSnapshot): StoredConversation | null {
  const conversation = parseOptionalDocument(storedConversationSchema, snapshot);
  if (conversation && conversation.deletedAt !== null) throw createNotFoundError(snapshot.id);
  return conversation;
}

export async function getLiveConversation(
  { firestore }: ServerContext,
  { uid, conversationId }: TurnRequest,
): Promise<Conversation | null> {
  const snapshot = await firestore.doc(paths.conversation(uid, conversationId)).get();
  return conversationSchema.nullable().parse(parseLiveConversation(snapshot));
}

/** Returns the model's context, oldest first. */
export async function listContextMessages(context: ServerContext, turn: TurnRequest) {
  const { docs } = await context.firestore
    .collection(paths.messages(turn.uid, turn.conversationId))
    .orderBy('sequenceNumber', 'desc')
    .limit(CONTEXT_MESSAGE_COUNT)
    .get();
  return docs.map((snapshot) => parseDocument(messageSchema, snapshot)).reverse();
}

interface AnsweredTurn extends TurnRequest {
  question: string;
  answer: TutorAnswer;
  /** As read when the turn began. */
  memoryVersion: number;
}

/** Writes the conversation, both messages and the new memory items in the settling transaction. */
export async function storeTurn(
  context: ServerContext,
  transaction: Transaction,
  turn: AnsweredTurn,
): Promise<{ value: StoredTurn; storedResult: z.infer<typeof storedResultSchema> }> {
  const { uid, conversationId, inputMode, question, answer, memoryVersion } = turn;
  const reference = context.firestore.doc(paths.conversation(uid, conversationId));
  const existingConversation = parseLiveConversation(await transaction.get(reference));
  const memory = await saveTutorFacts(context, transaction, {
    uid,
    facts: answer.facts,
    memoryVersion,
  });

  const nowMs = context.getNowMs();
  const conversation: Conversation = {
    id: conversationId,
    title: existingConversation?.title ?? createTitle(question),
    snippet: createSnippet(answer.text),
    createdAt: existingConversation?.createdAt ?? nowMs,
    updatedAt: nowMs,
    deletedAt: null,
  };
  const userMessage: Message = {
    id: turn.messageId,
    sequenceNumber: existingConversation?.messageCount ?? 0,
    role: 'user',
    text: question,
    speechText: '',
    inputMode,
    diagrams: [],
    memoryItemIds: [],
    creditsCharged: 0,
    createdAt: nowMs,
  };
  const assistantMessage: Message = {
    id: randomUUID(),
    sequenceNumber: userMessage.sequenceNumber + 1,
    role: 'assistant',
    text: answer.text,
    speechText: answer.speechText,
    inputMode,
    diagrams: answer.diagrams,
    memoryItemIds: memory.savedMemoryItems.map(({ id }) => id),
    creditsCharged: TURN_COSTS[inputMode],
    createdAt: nowMs,
  };

  const messageCount = assistantMessage.sequenceNumber + 1;
  transaction.set(reference, toDocumentData({ ...conversation, messageCount }));
  const messages = context.firestore.collection(paths.messages(uid, conversationId));
  for (const message of [userMessage, assistantMessage]) {
    transaction.create(messages.doc(message.id), toDocumentData(message));
  }
  return {
    value: { conversation, userMessage, assistantMessage, ...memory },
    storedResult: { assistantMessageId: assistantMessage.id, isMemoryFull: memory.isMemoryFull },
  };
}

/** Reads a settled turn back for a duplicate request. Memory items deleted since then stay out. */
export async function loadStoredTurn(
  context: ServerContext,
  turn: TurnRequest,
  storedResult: unknown,
): Promise<StoredTurn> {
  const { assistantMessageId, isMemoryFull } = storedResultSchema.parse(storedResult);
  const conversation = await getLiveConversation(context, turn);
  if (!conversation) throw createNotFoundError(turn.conversationId);

  const messages = context.firestore.collection(paths.messages(turn.uid, turn.conversationId));
  const getMessage = async (id: string) =>
    parseDocument(messageSchema, await messages.doc(id).get());
  const [userMessage, assistantMessage, memoryItems] = await Promise.all([
    getMessage(turn.messageId),
    getMessage(assistantMessageId),
    listMemoryItems(context, turn.uid),
  ]);
  const savedMemoryItems = memoryItems.filter(({ id }) =>
    assistantMessage.memoryItemIds.includes(id),
  );
  return { conversation, userMessage, assistantMessage, savedMemoryItems, isMemoryFull };
}
