import { randomUUID } from 'node:crypto';

import { AUDIO_REF_PREFIX, RECORDING_SAMPLE_RATE, sumCredits } from '@fretside/core';

import { standInModel } from '../../dev/functions/tutor/standInModel';
import { paths } from '../../functions/src/runtime/paths';
import { createTutorFunctions } from '../../functions/src/tutor/tutorFunctions';
import { encodeWav } from '../../src/lib/audio/wav';
import { createTestUser, expectConsistentLedger, getBalance } from './serverAccounts';
import { callFunction } from './serverContext';

export function createWavFile(durationSeconds = 1, sampleRate = RECORDING_SAMPLE_RATE) {
  return Buffer.from(
    encodeWav(new Int16Array(durationSeconds * sampleRate).fill(1000), sampleRate),
  );
}

export function toAudioRef(wavFile) {
  return AUDIO_REF_PREFIX + wavFile.toString('base64');
}

/** The tutor's functions for a new user with 10 credits. A test can replace any of `services`. */
export async function createTutorHarness(context, serviceOverrides = {}, userOptions = {}) {
  const uid = await createTestUser(context, userOptions);
  const conversationId = randomUUID();
  const transcribeRecording = jest.fn();
  const services = {
    languageModel: standInModel,
    transcriber: { transcribeRecording },
    ...serviceOverrides,
  };
  const functions = createTutorFunctions(context, () => services);
  const call = (name, data = {}) => callFunction(functions[name], data, uid);
  const sendTurn = (fields) => call('chat', { conversationId, messageId: randomUUID(), ...fields });
  const listDocuments = async (path) =>
    (await context.firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
  const listMessages = () => listDocuments(paths.messages(uid, conversationId));
  const getCredits = async () => sumCredits(await getBalance(context, uid));

  return {
    uid,
    conversationId,
    services,
    functions,
    transcribeRecording,
    call,
    sendTurn,
    sendText: (text, fields = {}) => sendTurn({ text, ...fields }),
    sendSpeech(transcript, fields = {}) {
      transcribeRecording.mockResolvedValueOnce(transcript);
      return sendTurn({ audioRef: toAudioRef(createWavFile()), ...fields });
    },
    listDocuments,
    listMessages,
    getCredits,
    listFacts: async () => (await listDocuments(paths.memoryItems(uid))).map(({ text }) => text),
    async expectNothingChargedOrStored() {
      expect(await getCredits()).toBe(10);
      expect(await listMessages()).toEqual([]);
      await expectConsistentLedger(context, uid);
    },
  };
}
