import { CHAT_FUNCTION_TIMEOUT_SECONDS } from '@fretside/core';
import type { CallableOptions } from 'firebase-functions/https';

import { defineCallable } from '../runtime/callable';
import type { ServerContext } from '../runtime/serverContext';
import { handleChat, type TutorServices } from './chat';
import { addMemoryItem, clearMemory } from './memory';
import { reportMessage } from './reportMessage';

/** A spoken turn holds several copies of a recording of up to 2.6 MB while it waits for the model. */
const CHAT_OPTIONS: CallableOptions = {
  timeoutSeconds: CHAT_FUNCTION_TIMEOUT_SECONDS,
  memory: '1GiB',
  concurrency: 40,
  maxInstances: 20,
};

export function createTutorFunctions(context: ServerContext, getServices: () => TutorServices) {
  return {
    chat: defineCallable(context, 'chat', CHAT_OPTIONS, (request, uid) =>
      handleChat(context, getServices(), uid, request),
    ),
    addMemoryItem: defineCallable(context, 'addMemoryItem', {}, ({ text }, uid) =>
      addMemoryItem(context, uid, text),
    ),
    clearMemory: defineCallable(context, 'clearMemory', {}, async (_, uid) => {
      await clearMemory(context, uid);
      return {};
    }),
    reportMessage: defineCallable(context, 'reportMessage', {}, async (request, uid) => {
      await reportMessage(context, uid, request);
      return {};
    }),
  };
}
