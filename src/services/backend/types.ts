import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  PlanStatus,
  Preferences,
  User,
} from '@fretside/core';

import type { HistoryRepository } from './historyRepository';

export interface Account extends PlanStatus {
  user: User;
}

/** Every method rejects with an `AppError`. */
export interface Backend extends HistoryRepository {
  /** Reports the restored user id, then each change. Returns a function that unsubscribes. */
  subscribeToUserId(listener: (userId: string | null) => void): () => void;
  signInWithToken(customToken: string): Promise<string>;
  signOut(): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
  readAccount(userId: string): Promise<Account>;
  writePreferences(userId: string, preferences: Preferences): Promise<void>;
}
