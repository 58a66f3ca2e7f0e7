import {
  AppError,
  type Conversation,
  conversationSchema,
  getErrorCode,
  type MemoryItem,
  memoryItemSchema,
  type Message,
  messageSchema,
} from '@fretside/core';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  type Firestore,
  getDocs,
  limit,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import type * as z from 'zod';

import { runFirebaseRequest } from './firebaseRequest';
import { parseDocument } from './parseDocument';

export const CONVERSATION_PAGE_SIZE = 30;
export const MESSAGE_PAGE_SIZE = 20;

/** Every list is newest first. `cursor` is the last item of the previous page. */
export interface HistoryRepository {
  listConversations(userId: string, cursor?: Conversation): Promise<Conversation[]>;
  renameConversation(userId: string, conversationId: string, title: string): Promise<void>;
  deleteConversation(userId: string, conversationId: string): Promise<void>;
  listMessages(userId: string, conversationId: string, cursor?: Message): Promise<Message[]>;
  listMemoryItems(userId: string): Promise<MemoryItem[]>;
  deleteMemoryItem(userId: string, itemId: string): Promise<void>;
}

function listDocuments<Data>(schema: z.ZodType<Data>, documentQuery: Query): Promise<Data[]> {
  return runFirebaseRequest(async () => {
    const { docs } = await getDocs(documentQuery);
    return docs.map((snapshot) => parseDocument(schema, snapshot));
  });
}

export function createHistoryRepository(firestore: Firestore): HistoryRepository {
  const getConversations = (userId: string) =>
    collection(firestore, 'users', userId, 'conversations');
  const getMemoryItems = (userId: string) => collection(firestore, 'users', userId, 'memoryItems');

  async function updateConversation(userId: string, conversationId: string, fields: object) {
    try {
      await runFirebaseRequest(() =>
        updateDoc(doc(getConversations(userId), conversationId), fields),
      );
    } catch (error) {
      // The rules deny the update of a conversation that another device has deleted.
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      throw new AppError('conversation_not_found', `Conversation ${conversationId} is deleted`);
    }
  }

  return {
    listConversations: (userId, cursor) =>
      listDocuments(
        conversationSchema,
        query(
          getConversations(userId),
          where('deletedAt', '==', null),
          orderBy('updatedAt', 'desc'),
          orderBy(documentId(), 'desc'),
          ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.updatedAt), cursor.id)] : []),
          limit(CONVERSATION_PAGE_SIZE),
        ),
      ),

    renameConversation: (userId, conversationId, title) =>
      updateConversation(userId, conversationId, { title }),

    deleteConversation: (userId, conversationId) =>
      updateConversation(userId, conversationId, { deletedAt: serverTimestamp() }),

    listMessages: (userId, conversationId, cursor) =>
      listDocuments(
        messageSchema,
        query(
          collection(getConversations(userId), conversationId, 'messages'),
          orderBy('sequenceNumber', 'desc'),
          ...(cursor ? [startAfter(cursor.sequenceNumber)] : []),
          limit(MESSAGE_PAGE_SIZE),
        ),
      ),

    listMemoryItems: (userId) =>
      listDocuments(memoryItemSchema, query(getMemoryItems(userId), orderBy('createdAt', 'desc'))),

    deleteMemoryItem: (userId, itemId) =>
      runFirebaseRequest(() => deleteDoc(doc(getMemoryItems(userId), itemId))),
  };
}
