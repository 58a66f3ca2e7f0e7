import { DEFAULT_PREFERENCES } from '@fretside/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../../test/support/interactions';
import { renderApp } from '../../../../../test/support/renderApp';
import { synthesizeRoomNoise, synthesizeSpeech } from '../../../../../test/support/syntheticSpeech';
import {
  askQuestion,
  countChatRequests,
  delayNextReply,
  getBalanceLabel,
  interceptNextRequest,
  waitForBalance,
} from '../../../../../test/support/tutor';
import {
  expectMicrophoneClosed,
  pushAudio,
  queueTranscripts,
  refuseNextTurn,
  sayAloud,
} from '../../../../../test/support/voice';

const SUBSCRIBER = { plan: 'active', credits: 10 };
const QUESTION = 'How do I play B minor?';
const RECORD_LABEL = 'Ask by voice';

async function startRecording(account = SUBSCRIBER) {
  const app = await renderApp({ account });
  await pressControl(RECORD_LABEL);
  return app;
}

async function pressIn() {
  const button = await screen.findByLabelText(RECORD_LABEL);
  await act(async () => fireEvent(button, 'pressIn'));
  return button;
}

async function releasePress(button) {
  await act(async () => fireEvent(button, 'pressOut'));
  await act(async () => fireEvent.press(button));
}

test('a long press sends on release, from the element that it began on', async () => {
  const app = await renderApp({ account: SUBSCRIBER });

  const button = await pressIn();
  await sayAloud(app, QUESTION);
  expect(screen.getByText('Recording. Let go to send.')).toBeOnTheScreen();
  expect(screen.getByText('0:03')).toBeOnTheScreen();
  expect(button).toBeOnTheScreen();
  await releasePress(button);

  await waitForBalance(7);
  await expectMicrophoneClosed(app);
});

test('a short press keeps recording until the next one', async () => {
  const app = await renderApp({ account: SUBSCRIBER });

  const button = await pressIn();
  await releasePress(button);
  await sayAloud(app, QUESTION);
  expect(screen.getByText('Recording. Tap the arrow to send.')).toBeOnTheScreen();
  await act(async () => fireEvent(button, 'pressIn'));
  await releasePress(button);

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('a press that the permission prompt interrupts records once it is granted', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  let answerPrompt;
  app.audio.controls.setPermission('undetermined');
  app.audio.microphone.requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));

  const button = await pressIn();
  await act(async () => fireEvent(button, 'pressOut'));
  await app.setForeground(false);
  await act(async () => answerPrompt(true));
  await app.setForeground(true);
  await sayAloud(app, QUESTION);
  await act(async () => fireEvent(button, 'pressIn'));
  await releasePress(button);

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('a recording counts down and is sent at 60 seconds', async () => {
  const app = await startRecording();
  await queueTranscripts(app, [QUESTION]);
  const speech = synthesizeSpeech({ durationSeconds: 5, sampleRate: 16_000 });

  for (let index = 0; index < 11; index++) await pushAudio(app, speech, 16_000);
  expect(screen.getByText('Sends in 5 seconds')).toBeOnTheScreen();
  expect(app.display.keepAwakeTags.size).toBe(1);
  await pushAudio(app, speech, 16_000);

  await waitForBalance(7);
  await expectMicrophoneClosed(app);
});

test.each([
  ['cancelling', () => pressControl('Cancel recording')],
  ['backgrounding', (app) => app.setForeground(false)],
  ['leaving the tab', () => pressControl('Tools').then(() => pressControl('Tutor'))],
])('%s discards the recording', async (_name, interrupt) => {
  const app = await startRecording();
  await sayAloud(app, QUESTION);

  await interrupt(app);

  await expectMicrophoneClosed(app);
  expect(await screen.findByLabelText(RECORD_LABEL)).toBeOnTheScreen();
  expect(countChatRequests(app)).toBe(0);
});

test('a recording without speech is not sent', async () => {
  const app = await startRecording();
  await pushAudio(app, synthesizeRoomNoise({ durationSeconds: 2, levelDbfs: -60 }));

  await pressControl('Send recording');

  await screen.findByText('Didn’t catch that');
  expect(countChatRequests(app)).toBe(0);
});

test('a recording without words costs nothing', async () => {
  const app = await startRecording();
  await sayAloud(app, '');

  await pressControl('Send recording');

  await screen.findByText('Didn’t catch that');
  expect((await app.backend.readAccount(app.account.uid)).balance.monthly).toBe(10);
});

test('a balance that was read during a refunded turn is read again', async () => {
  const app = await startRecording();
  await sayAloud(app, '');
  const { waitForServer, releaseReply } = delayNextReply(app);
  await pressControl('Send recording');
  await waitForServer();
  const { entitlement } = await app.backend.readAccount(app.account.uid);
  const result = { entitlement, balance: { monthly: 7, invite: 0, topup: 0 } };
  const isRefreshUrl = (url) => url.endsWith('/refreshEntitlement');
  interceptNextRequest(app, isRefreshUrl, async () => Response.json({ result }));
  await app.setForeground(true);
  await screen.findByLabelText(getBalanceLabel(7));

  releaseReply();

  expect(await waitForBalance(10)).toBeOnTheScreen();
});

test('a failed turn is retried with the same recording', async () => {
  const app = await startRecording();
  await sayAloud(app, QUESTION);
  refuseNextTurn(app, 'tutor_unavailable');
  await pressControl('Send recording');

  await pressControl('Retry');

  await waitForBalance(7);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('the button beside the composer stops a spoken answer', async () => {
  const { controls } = (await renderApp({ account: SUBSCRIBER })).audio;
  await askQuestion(QUESTION);
  await waitFor(() => expect(controls.isSpeaking()).toBe(true));

  await pressControl('Stop speaking');

  await waitFor(() => expect(controls.isSpeaking()).toBe(false));
});

test('the answer is not spoken with voice replies off', async () => {
  const preferences = { ...DEFAULT_PREFERENCES, voiceReplies: false };
  const app = await startRecording({ ...SUBSCRIBER, preferences });
  await sayAloud(app, QUESTION);

  await pressControl('Send recording');

  await screen.findAllByTestId('diagram-card');
  expect(app.audio.controls.spokenTexts).toEqual([]);
});

test.each([RECORD_LABEL, 'Hands-free'])(
  'with two credits "%s" opens the top-up sheet',
  async (label) => {
    const app = await renderApp({ account: { ...SUBSCRIBER, credits: 2 } });

    await pressControl(label);

    await screen.findByLabelText(/^Buy 100 credits/);
    expect(app.audio.controls.isMicrophoneOpen()).toBe(false);
  },
);

test('the voice controls are disabled offline', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  await waitForBalance(10);

  await app.setOnline(false);

  expect(screen.getByLabelText(RECORD_LABEL)).toBeDisabled();
  expect(screen.getByLabelText('Hands-free')).toBeDisabled();
});

test('a denied permission links to the system settings, and typing still works', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  app.audio.controls.setPermission(false);

  await pressControl(RECORD_LABEL);
  await pressControl('Open Settings');
  await pressControl('Type instead');
  await askQuestion(QUESTION);

  expect(app.audio.controls.getSettingsOpenCount()).toBe(1);
  await waitForBalance(9);
});

test('a microphone that cannot start is reported', async () => {
  const app = await renderApp({ account: SUBSCRIBER });
  app.audio.controls.setMicrophoneBroken(true);

  await pressControl(RECORD_LABEL);

  await screen.findByText(/^Couldn’t use the microphone/);
  expect(screen.getByLabelText(RECORD_LABEL)).toBeEnabled();
});
