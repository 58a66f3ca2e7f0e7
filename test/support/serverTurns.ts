import { randomUUID } from 'node:crypto';

import { reserveTurn, settleTurn } from '../../functions/src/credits/turns';

export function createTurnRequest(uid, inputMode = 'text') {
  return { uid, conversationId: randomUUID(), messageId: randomUUID(), inputMode };
}

export async function startTurn(context, uid, inputMode = 'text') {
  return (await reserveTurn(context, createTurnRequest(uid, inputMode))).reservation;
}

export function finishTurn(context, reservation, storedResult = {}) {
  return settleTurn(context, reservation, async () => ({ value: null, storedResult }));
}

export async function runTurn(context, uid, inputMode = 'text') {
  return finishTurn(context, await startTurn(context, uid, inputMode));
}
