import type { Firestore } from 'firebase/firestore/lite';

export interface HistoryRepository {}

export function createHistoryRepository(_firestore: Firestore): HistoryRepository {
  return {};
}
