import {
  CHAT_CLIENT_TIMEOUT_SECONDS,
  type ChatRequest,
  type ChatResponse,
  getErrorCode,
} from '@fretside/core';

import type { AccountScope } from '../scope';

const POLL_INTERVAL_SECONDS = 2;
/** The server releases a turn sooner than the client's timeout. */
const MAX_POLL_COUNT = CHAT_CLIENT_TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS;

/**
 * Calls `chat`. While an earlier attempt with this `messageId` is running, waits for its answer.
 * Hands-free has no Retry button, so its request is repeated once: a lost reply was paid for.
 */
export async function requestAnswer(
  account: AccountScope,
  request: ChatRequest,
): Promise<ChatResponse> {
  const isHandsFree = 'audioRef' in request && request.isHandsFree;
  for (let pollCount = 0; ; pollCount++) {
    try {
      return await account.app.services.backend.callFunction('chat', request);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isRepeated =
        (errorCode === 'turn_in_progress' && pollCount < MAX_POLL_COUNT) ||
        (errorCode === 'network_unavailable' && isHandsFree && pollCount === 0);
      if (!isRepeated) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_SECONDS * 1000));
      // The next request would be sent as whoever has signed in since.
      if (account.isDisposed) throw error;
    }
  }
}
