import type { DocumentReference } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as z from 'zod';

import { parseOptionalDocument } from '../../../functions/src/runtime/documents';
import { paths } from '../../../functions/src/runtime/paths';
import { runTransaction, type ServerContext } from '../../../functions/src/runtime/serverContext';
import type { Transcriber } from '../../../functions/src/tutor/model/types';
import { readSampleData } from '../../../functions/src/tutor/recording';

const SAMPLE_QUESTION = 'Where else can I play C?';

/** About -50 dBFS. */
const SILENCE_AMPLITUDE = 100;

const queueSchema = z.object({ transcripts: z.array(z.string()) });

/** The queue is in Firestore because each emulated function runs in its own process. */
function getQueueReference({ firestore }: ServerContext, uid: string): DocumentReference {
  return firestore.doc(`${paths.user(uid)}/serverState/testTranscripts`);
}

function updateQueue(context: ServerContext, uid: string, update: (queue: string[]) => string[]) {
  return runTransaction(context, async (transaction) => {
    const reference = getQueueReference(context, uid);
    const snapshot = await transaction.get(reference);
    const queue = parseOptionalDocument(queueSchema, snapshot)?.transcripts ?? [];
    transaction.set(reference, { transcripts: update(queue) });
    return queue;
  });
}

function hasSignal(sampleData: Buffer): boolean {
  for (let offset = 0; offset < sampleData.length; offset += 2) {
    if (Math.abs(sampleData.readInt16LE(offset)) > SILENCE_AMPLITUDE) return true;
  }
  return false;
}

/**
 * Cannot recognize speech. It returns the user's next queued transcript; without one, a sample
 * question for a recording with any signal, and no words for silence.
 */
export function createStandInTranscriber(context: ServerContext): Transcriber {
  return {
    async transcribeRecording({ userId, wavFile }) {
      const [queuedTranscript] = await updateQueue(context, userId, (queue) => queue.slice(1));
      return queuedTranscript ?? (hasSignal(readSampleData(wavFile)) ? SAMPLE_QUESTION : '');
    },
  };
}

/** Defines `queueTestTranscripts`, which appends to the caller's queue. "" means no words. */
export function defineQueueTestTranscripts(context: ServerContext) {
  return onCall(async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'queueTestTranscripts requires an ID token');
    const request = queueSchema.safeParse(data);
    if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    await updateQueue(context, auth.uid, (queue) => [...queue, ...request.data.transcripts]);
    return {};
  });
}
