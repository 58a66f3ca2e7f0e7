import { act, waitFor } from '@testing-library/react-native';

import { queueTestTranscripts } from '../../dev/testBackendClient';
import { synthesizeUtterance } from './syntheticSpeech';
import { interceptNextRequest, isChatUrl } from './tutor';

const UTTERANCE = synthesizeUtterance();

export async function queueTranscripts(app, transcripts) {
  await queueTestTranscripts(await app.clients.auth.currentUser.getIdToken(), transcripts);
}

/** Waits for the microphone to open, and delivers PCM to it. */
export async function pushAudio({ audio: { controls } }, samples, sampleRate = 48_000) {
  await waitFor(() => expect(controls.isMicrophoneOpen()).toBe(true));
  await act(async () => controls.pushPcm(samples, sampleRate));
}

/** Delivers one utterance, which the stand-in transcriber turns into `transcript`. */
export async function sayAloud(app, transcript) {
  await queueTranscripts(app, [transcript]);
  await pushAudio(app, UTTERANCE);
}

export async function expectMicrophoneClosed({ audio: { controls } }) {
  await waitFor(() => expect(controls.isMicrophoneOpen()).toBe(false));
}

/** Answers the next turn with this error code, without reaching the server. */
export function refuseNextTurn(app, code, retryAfterSeconds) {
  const error = { status: 'UNAVAILABLE', message: code, details: { code, retryAfterSeconds } };
  interceptNextRequest(app, isChatUrl, async () => Response.json({ error }, { status: 503 }));
}
