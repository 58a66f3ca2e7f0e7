import { randomUUID } from 'node:crypto';

import { AppError, MAX_MEMORY_ITEM_COUNT, memoryItemSchema, type MemoryItem } from '@fretside/core';
import {
  FieldValue,
  type DocumentSnapshot,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as z from 'zod';

import { assertAccountExists } from '../account/accountStatus';
import { parseDocument, parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';
import { readRateLimiter } from '../runtime/rateLimiter';
import { runTransaction, type ServerContext } from '../runtime/serverContext';
import { collapseWhitespace, normalizeWords } from './plainText';

/** `users/{uid}/serverState/memory`. "Clear all" increments `version`. */
const memoryStateSchema = z.object({ version: z.int() });

function isSameFact(left: string, right: string): boolean {
  const getKey = (text: string) => normalizeWords(text).replace(/^(?:i have|has|i am|im|is) /, '');
  return (getKey(left) || left) === (getKey(right) || right);
}

export function getMemoryAdmission(knownFacts: readonly string[], fact: string) {
  if (knownFacts.some((knownFact) => isSameFact(knownFact, fact))) return 'duplicate';
  return knownFacts.length >= MAX_MEMORY_ITEM_COUNT ? 'full' : 'accepted';
}

function createItemQuery({ firestore }: ServerContext, uid: string) {
  return firestore.collection(paths.memoryItems(uid)).orderBy('createdAt');
}

function parseItems({ docs }: QuerySnapshot): MemoryItem[] {
  return docs.map((snapshot) => parseDocument(memoryItemSchema, snapshot));
}

function parseVersion(snapshot: DocumentSnapshot): number {
  return parseOptionalDocument(memoryStateSchema, snapshot)?.version ?? 0;
}

export async function listMemoryItems(context: ServerContext, uid: string): Promise<MemoryItem[]> {
  return parseItems(await createItemQuery(context, uid).get());
}

export async function getMemoryVersion({ firestore }: ServerContext, uid: string): Promise<number> {
  return parseVersion(await firestore.doc(paths.memoryState(uid)).get());
}

function writeItem(
  { firestore, getNowMs }: ServerContext,
  transaction: Transaction,
  uid: string,
  fields: Pick<MemoryItem, 'text' | 'source'>,
): MemoryItem {
  const item = { ...fields, id: randomUUID(), createdAt: getNowMs() };
  transaction.create(
    firestore.collection(paths.memoryItems(uid)).doc(item.id),
    toDocumentData(item),
  );
  return item;
}

/**
 * Saves a turn's new facts, unless the memory was cleared since `memoryVersion` was read. It reads
 * and then writes, so call it after the transaction's other reads.
 */
export async function saveTutorFacts(
  context: ServerContext,
  transaction: Transaction,
  { uid, facts, memoryVersion }: { uid: string; facts: readonly string[]; memoryVersion: number },
): Promise<{ savedMemoryItems: MemoryItem[]; isMemoryFull: boolean }> {
  const result = { savedMemoryItems: [] as MemoryItem[], isMemoryFull: false };
  if (facts.length === 0) return result;
  const [stateSnapshot, itemSnapshots] = await Promise.all([
    transaction.get(context.firestore.doc(paths.memoryState(uid))),
    transaction.get(createItemQuery(context, uid)),
  ]);
  if (parseVersion(stateSnapshot) !== memoryVersion) return result;

  const knownFacts = parseItems(itemSnapshots).map(({ text }) => text);
  for (const text of facts) {
    const admission = getMemoryAdmission(knownFacts, text);
    if (admission === 'full') result.isMemoryFull = true;
    if (admission !== 'accepted') continue;
    knownFacts.push(text);
    result.savedMemoryItems.push(writeItem(context, transaction, uid, { text, source: 'tutor' }));
  }
  return result;
}

/** Runs a rate-limited edit of a live account's memory. */
function editMemory<Result>(
  context: ServerContext,
  uid: string,
  applyEdit: (transaction: Transaction, itemSnapshots: QuerySnapshot) => Result,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    assertAccountExists(await transaction.get(context.firestore.doc(paths.user(uid))));
    const rateLimiter = await readRateLimiter(context, transaction, uid);
    rateLimiter.assertAvailable('memoryEdit');
    const result = applyEdit(transaction, await transaction.get(createItemQuery(context, uid)));
    rateLimiter.recordEvent('memoryEdit');
    return result;
  });
}

/** Returns the existing item for a known fact, so that a retry adds nothing. */
export function addMemoryItem(context: ServerContext, uid: string, typedText: string) {
  const text = collapseWhitespace(typedText);
  return editMemory(context, uid, (transaction, itemSnapshots) => {
    const items = parseItems(itemSnapshots);
    const existingItem = items.find((item) => isSameFact(item.text, text));
    if (existingItem) return existingItem;
    if (items.length >= MAX_MEMORY_ITEM_COUNT) {
      throw new AppError('memory_full', `Memory holds ${MAX_MEMORY_ITEM_COUNT} items`);
    }
    return writeItem(context, transaction, uid, { text, source: 'user' });
  });
}

export function clearMemory(context: ServerContext, uid: string): Promise<void> {
  return editMemory(context, uid, (transaction, { docs }) => {
    for (const { ref } of docs) transaction.delete(ref);
    const stateReference = context.firestore.doc(paths.memoryState(uid));
    transaction.set(stateReference, { version: FieldValue.increment(1) }, { merge: true });
  });
}
