import { DEFAULT_PREFERENCES } from '@fretside/core';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { INT16_FULL_SCALE, PLAYBACK_SAMPLE_RATE } from '@/lib/audio/clip';
import { createResampler } from '@/lib/audio/resampler';
import { renderStrumPattern } from '@/lib/audio/strumPattern';
import { createAccountStore } from '@/stores/accountStore';
import { getAudioCoordinator } from '@/stores/audioCoordinator';
import { createSessionStore } from '@/stores/sessionStore';

import { pressControl } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { synthesizeRoomNoise } from '../../../../test/support/syntheticSpeech';
import {
  askQuestion,
  countChatRequests,
  interceptNextRequest,
  listStoredMessages,
  rejectRequest,
  dropNextReply,
  waitForBalance,
} from '../../../../test/support/tutor';
import {
  expectMicrophoneClosed,
  pushAudio,
  refuseNextTurn,
  sayAloud,
} from '../../../../test/support/voice';
import { LoopStatus } from '../LoopStatus';

// This spy counts renders, and runs the real component.
jest.mock('../LoopStatus', () => ({
  LoopStatus: jest.fn(jest.requireActual('../LoopStatus').LoopStatus),
}));

const SUBSCRIBER = { plan: 'active', credits: 20 };
const QUESTION = 'Where else can I play C?';

async function openHandsFree(account = SUBSCRIBER) {
  const app = await renderApp({ account });
  await pressControl('Hands-free');
  await screen.findByText('Listening');
  return app;
}

const getCard = () => within(screen.getByTestId('hands-free-card'));

async function finishSpeech({ audio: { controls } }) {
  await waitFor(() => expect(controls.isSpeaking()).toBe(true));
  expect(controls.isMicrophoneOpen()).toBe(false);
  await act(async () => controls.finishSpeech());
}

async function finishCard({ audio: { controls } }) {
  const player = await waitFor(controls.getSoundingPlayer);
  expect(controls.isMicrophoneOpen()).toBe(false);
  await act(async () => controls.finishClip());
  return player;
}

async function completeTurn(app, question) {
  await sayAloud(app, question);
  await screen.findByText(`“${question}”`);
  await finishSpeech(app);
  return finishCard(app);
}

/** Two bars of strummed G and C in a quiet room, at the microphone's rate. */
async function renderGuitar() {
  const { samples } = await renderStrumPattern({
    chords: [
      { midiNotes: [43, 47, 50, 55, 59, 67], beats: 4 },
      { midiNotes: [48, 52, 55, 60, 64], beats: 4 },
    ],
    pattern: 'D-DU-UDU',
    timeSignature: '4/4',
    bpm: 110,
    feel: 'straight',
    isClickMuted: true,
  });
  const signal = Float32Array.from(samples, (sample) => (0.2 * sample) / INT16_FULL_SCALE);
  const guitar = createResampler(PLAYBACK_SAMPLE_RATE, 48_000).processSamples(signal);
  const room = synthesizeRoomNoise({
    durationSeconds: guitar.length / 48_000 + 1.5,
    levelDbfs: -62,
  });
  return room.map((sample, index) => sample + (guitar[index] ?? 0));
}

test('three questions with guitar and a remark between them give three charges and no others', async () => {
  const questions = [QUESTION, 'How do I play B minor?', 'Show me the A blues scale'];
  const guitar = await renderGuitar();
  const app = await openHandsFree();

  await pushAudio(app, guitar);
  await completeTurn(app, questions[0]);
  await pushAudio(app, guitar);
  await sayAloud(app, 'Dinner is ready');
  await pushAudio(app, guitar);
  await completeTurn(app, questions[1]);
  expect(getCard().getByRole('heading')).toHaveTextContent('Bm');
  await pushAudio(app, guitar);
  await completeTurn(app, questions[2]);
  await pushAudio(app, guitar);

  expect(screen.getByText('Listening')).toBeOnTheScreen();
  expect(countChatRequests(app)).toBe(4);
  expect(app.audio.controls.spokenTexts).toHaveLength(3);
  const { balance } = await app.backend.readAccount(app.account.uid);
  expect(balance).toEqual({ monthly: 11, invite: 0, topup: 0 });
  const messages = (await listStoredMessages(app)).reverse();
  expect(messages.filter(({ role }) => role === 'user').map(({ text }) => text)).toEqual(questions);

  await pressControl('Close');
  await expectMicrophoneClosed(app);
  expect(await screen.findByText(questions[2])).toBeOnTheScreen();
  expect(app.display.keepAwakeTags.size).toBe(0);
});

test('spoken commands act on the typed answer that was open, and cost nothing', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  await askQuestion(QUESTION);
  await waitForBalance(19);
  await pressControl('Hands-free');

  await sayAloud(app, 'Next shape');
  const player = await finishCard(app);
  expect(getCard().getByText(/ · 2 of \d$/)).toBeOnTheScreen();

  await sayAloud(app, 'Play it slower');
  expect((await finishCard(app)).durationSeconds).toBeGreaterThan(player.durationSeconds);

  await sayAloud(app, 'Stop listening');
  await screen.findByText('Paused');
  await expectMicrophoneClosed(app);
  expect((await app.backend.readAccount(app.account.uid)).balance.monthly).toBe(19);
  expect(await listStoredMessages(app)).toHaveLength(2);
});

test('with voice replies off the answer is shown as text, and the card still plays', async () => {
  const preferences = { ...DEFAULT_PREFERENCES, voiceReplies: false };
  const app = await openHandsFree({ ...SUBSCRIBER, preferences });

  await sayAloud(app, QUESTION);
  await finishCard(app);

  const [answer] = await listStoredMessages(app);
  expect(screen.getByText(answer.text)).toBeOnTheScreen();
  expect(app.audio.controls.spokenTexts).toEqual([]);
});

test('a failed turn says so, and the next question is answered', async () => {
  const app = await openHandsFree();
  refuseNextTurn(app, 'tutor_unavailable');

  await sayAloud(app, QUESTION);
  await screen.findByText('That didn’t go through. Ask again.');
  await finishSpeech(app);

  await completeTurn(app, QUESTION);
  expect(await waitForBalance(17)).toBeOnTheScreen();
});

test('a lost reply is fetched again without a second charge', async () => {
  const app = await openHandsFree();
  dropNextReply(app);

  await completeTurn(app, QUESTION);

  expect(await waitForBalance(17)).toBeOnTheScreen();
});

test('a rate limit ends the session and says how long to wait', async () => {
  const app = await openHandsFree();
  refuseNextTurn(app, 'rate_limited', 720);

  await sayAloud(app, QUESTION);

  expect(await screen.findByText(/Try again in 12 minutes\. You can still type/)).toBeOnTheScreen();
  await expectMicrophoneClosed(app);
});

test('a refusal for the plan stays on screen while the account cannot be read', async () => {
  const app = await openHandsFree();
  const { account } = app.scope.getInstance(createSessionStore).getState();
  const accountStore = account.getInstance(createAccountStore);
  refuseNextTurn(app, 'plan_required');
  interceptNextRequest(app, (url) => url.includes(':batchGet'), rejectRequest);

  await sayAloud(app, QUESTION);
  await waitFor(() => expect(accountStore.getState().loadError).not.toBeNull());

  expect(await screen.findByText('Your plan has ended')).toBeOnTheScreen();
});

test('the last credits get their whole answer, and a top-up allows listening again', async () => {
  const app = await openHandsFree({ ...SUBSCRIBER, credits: 4 });

  await completeTurn(app, QUESTION);
  await screen.findByText('Not enough credits');
  await expectMicrophoneClosed(app);

  await pressControl('Top up');
  await pressControl(/^Buy 100 credits/);
  await pressControl('Start listening');
  expect(await screen.findByText('Listening')).toBeOnTheScreen();
});

test.each([
  ['setForeground', 'Welcome back'],
  ['setOnline', 'You’re offline'],
])('%s(false) ends the session, which restarts only on a tap', async (setter, title) => {
  const app = await openHandsFree();
  expect(app.display.keepAwakeTags.size).toBe(1);

  await app[setter](false);
  await screen.findByText(title);
  await app[setter](true);
  await expectMicrophoneClosed(app);
  expect(app.display.keepAwakeTags.size).toBe(0);

  await pressControl('Start listening');
  await waitFor(() => expect(app.audio.controls.isMicrophoneOpen()).toBe(true));
});

test('a denied permission is explained, and listening starts once it is granted', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  app.audio.controls.setPermission(false);
  await pressControl('Hands-free');
  await pressControl('Open Settings');

  await app.setForeground(false);
  app.audio.controls.setPermission(true);
  await app.setForeground(true);

  expect(await screen.findByText('Listening')).toBeOnTheScreen();
});

describe('fullscreen', () => {
  async function openFullscreen() {
    const app = await openHandsFree();
    await completeTurn(app, QUESTION);
    await pressControl('Show C fullscreen');
    return app;
  }

  test('shows the state of the loop', async () => {
    const app = await openFullscreen();
    const fullscreen = within(screen.getByTestId('fullscreen-diagram'));
    await fullscreen.findByText('Listening');

    await sayAloud(app, 'Stop listening');

    expect(await fullscreen.findByText('Paused')).toBeOnTheScreen();
  });

  test('closes for an answer without a card', async () => {
    const app = await openFullscreen();

    await sayAloud(app, 'My wrist hurts when I play barre chords');

    await waitFor(() => expect(screen.queryByTestId('fullscreen-diagram')).not.toBeOnTheScreen());
    expect(app.display.orientation).toBe('portrait');
  });
});

test('opening stops the metronome', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  const { transport } = getAudioCoordinator(app.scope);
  const settings = { bpm: 90, timeSignature: '4/4', subdivision: 1 };
  await act(async () => transport.play({ kind: 'metronome', settings }));

  await pressControl('Hands-free');

  await screen.findByText('Metronome stopped so your tutor can hear you');
  expect(transport.getState().status).toBe('stopped');
});

test('a changing level renders nothing', async () => {
  const guitar = await renderGuitar();
  const app = await openHandsFree();
  LoopStatus.mockClear();

  await pushAudio(app, guitar);

  expect(LoopStatus).not.toHaveBeenCalled();
});
