import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * Creates a `ServerContext` on the emulators, in a project of its own, with a manual clock and a
 * logger that collects its entries. Call `dispose` in `afterAll`.
 */
export function createTestContext() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const logEntries = [];
  const createLogMethod = (severity) => (event, fields) => {
    logEntries.push({ severity, event, ...fields });
  };
  let nowMs = Date.now();

  return {
    projectId,
    firestore: getFirestore(app),
    auth: getAuth(app),
    logger: {
      info: createLogMethod('info'),
      warn: createLogMethod('warn'),
      error: createLogMethod('error'),
    },
    getNowMs: () => nowMs,
    advanceClock: (durationMs) => {
      nowMs += durationMs;
    },
    logEntries,
    dispose: () => deleteApp(app),
  };
}

/** Runs a callable in this process. It rejects with an `HttpsError`: match `details.code`. */
export function callFunction(callable, data, uid?: string) {
  return callable.run({ data, auth: uid ? { uid } : undefined, rawRequest: { headers: {} } });
}

/** Resolves to the error code of a failed call, or to "ok". Takes an `HttpsError` or an `AppError`. */
export function getOutcome(pendingCall: Promise<unknown>): Promise<string> {
  return pendingCall.then(
    () => 'ok',
    (error) => error.details?.code ?? error.code,
  );
}

/** Waits for calls that run at the same time, and counts their outcomes. */
export async function countOutcomes(pendingCalls: Promise<unknown>[]) {
  const counts = {};
  for (const outcome of await Promise.all(pendingCalls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
