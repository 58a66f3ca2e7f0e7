import { type ErrorCode, RECORDING_SAMPLE_RATE } from '@fretside/core';
import type { Page, Route } from 'playwright-core';

import { queueTestTranscripts } from '../../../dev/testBackendClient';
import { synthesizeSpeech } from '../../../test/support/syntheticSpeech';
import { interceptNextTurn } from '../interceptNextTurn';
import type { Scene, SceneContext } from '../scene';

const SUBSCRIBER = { plan: 'active', credits: 42 } as const;
/** Outlasts one capture on a busy machine. */
const LONG_SPEECH_SECONDS = 40;

async function playSpeech(page: Page, durationSeconds: number): Promise<void> {
  const sampleRate = RECORDING_SAMPLE_RATE;
  const samples = Array.from(synthesizeSpeech({ durationSeconds, sampleRate }));
  await page.evaluate(
    (speech) => fretsideDev.audio.playSamples(speech.samples, speech.sampleRate),
    { samples, sampleRate },
  );
}

const stopInput = (page: Page) => page.evaluate(() => fretsideDev.audio.playSamples([], 1));
const finishSpeech = (page: Page) => page.evaluate(() => fretsideDev.audio.finishSpeech());

async function continueTurn(route: Route, transcript: string): Promise<void> {
  const idToken = route.request().headers().authorization!.replace('Bearer ', '');
  await queueTestTranscripts(idToken, [transcript]);
  await route.continue();
}

function refuseTurn(route: Route, code: ErrorCode, retryAfterSeconds?: number): Promise<void> {
  const error = { status: 'UNAVAILABLE', message: code, details: { code, retryAfterSeconds } };
  return route.fulfill({ status: 503, json: { error } });
}

async function startTurn({ page, waitForText }: SceneContext): Promise<Route> {
  await waitForText(/^Listening$/);
  const request = interceptNextTurn(page);
  await playSpeech(page, 1.5);
  return request;
}

async function askHandsFree(context: SceneContext, transcript: string): Promise<void> {
  await continueTurn(await startTurn(context), transcript);
  await context.waitForText(`“${transcript}”`);
}

async function openHandsFree({ page, press }: SceneContext): Promise<void> {
  await page.evaluate(() => fretsideDev.audio.setPermission(true));
  await press('Hands-free');
}

function setPageVisibility(page: Page, value: DocumentVisibilityState): Promise<void> {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

export const scenes: Scene[] = [
  {
    name: 'voice-button',
    account: SUBSCRIBER,
    async run({ page, press, waitForText, capture }) {
      await page.evaluate(() => fretsideDev.audio.setPermission(false));
      await press('Ask by voice');
      await waitForText('Microphone is off');
      await capture('voice-button-denied', { isMainScreen: true });
      await press('Type instead');

      await page.evaluate(() => fretsideDev.audio.setPermission(true));
      await playSpeech(page, LONG_SPEECH_SECONDS);
      await press('Ask by voice');
      await waitForText(/^0:0[2-9]$/);
      await capture('voice-button-recording', { isMainScreen: true });
      await press('Send recording');
      await page.getByLabel('Stop speaking').waitFor();
      await capture('voice-button-answer', { isMainScreen: true });

      await page.getByLabel('Ask by voice').hover();
      await page.mouse.down();
      await stopInput(page);
      await waitForText(/^0:0[1-9]$/);
      await capture('voice-button-held');
      await page.mouse.up();
      await waitForText('Didn’t catch that');
    },
  },
  {
    name: 'voice-loop',
    account: SUBSCRIBER,
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await openHandsFree(context);
      await waitForText(/^Listening$/);
      await capture('voice-loop-empty', { isMainScreen: true });

      await askHandsFree(context, 'Where else can I play F?');
      await capture('voice-loop-speaking');
      await finishSpeech(page);
      await waitForText(/^Listening$/);
      await page.evaluate(() => fretsideDev.audio.setTone(196));
      await capture('voice-loop-listening', { isMainScreen: true });
      await press('Show F fullscreen');
      await capture('voice-loop-fullscreen', { isMainScreen: true, isLandscape: true });
      await press('Close fullscreen');
      await page.evaluate(() => fretsideDev.audio.setTone(null));

      const request = interceptNextTurn(page);
      await playSpeech(page, LONG_SPEECH_SECONDS);
      await waitForText('Hearing you');
      await capture('voice-loop-hearing');
      await stopInput(page);
      await waitForText(/^Thinking$/);
      await capture('voice-loop-thinking');

      await continueTurn(await request, 'Give me a blues progression in A');
      await waitForText(/^Speaking$/);
      await finishSpeech(page);
      await waitForText(/^Playing$/);
      await capture('voice-loop-playing', { isMainScreen: true });
    },
  },
  {
    name: 'voice-cards',
    account: { ...SUBSCRIBER, credits: 12 },
    isLeftHanded: true,
    async run(context) {
      const { press, waitForText, capture } = context;
      await openHandsFree(context);
      await press('Turn voice replies off');
      await askHandsFree(
        context,
        'I keep getting lost when I try to improvise, so could you show me the F sharp harmonic minor scale, just the first position for now?',
      );
      await capture('voice-cards-long-left-handed', { isMainScreen: true });

      await askHandsFree(context, 'My wrist hurts when I play barre chords');
      await capture('voice-cards-none');

      await askHandsFree(context, 'Show me the circle of fifths');
      await capture('voice-cards-circle');

      await askHandsFree(context, 'Teach me a strum pattern');
      await waitForText('Not enough credits');
      await capture('voice-cards-out-of-credits', { isMainScreen: true });
      await press('Top up');
    },
  },
  {
    name: 'voice-stopped',
    account: SUBSCRIBER,
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await openHandsFree(context);
      await askHandsFree(context, 'How do I play B minor?');
      await press('Skip');

      await refuseTurn(await startTurn(context), 'tutor_unavailable');
      await waitForText(/^That didn’t go through/);
      await finishSpeech(page);
      await capture('voice-stopped-failed-turn');

      for (const remark of ['Dinner is ready', 'La la la', 'And now the weather']) {
        await continueTurn(await startTurn(context), remark);
      }
      await waitForText('Paused');
      await capture('voice-stopped-paused', { isMainScreen: true });

      await press('Start listening');
      await refuseTurn(await startTurn(context), 'rate_limited', 720);
      await waitForText('Time for a break');
      await capture('voice-stopped-rate-limited');

      await page.evaluate(() => fretsideDev.connectivity.setOnline(false));
      await capture('voice-stopped-offline');
      await page.evaluate(() => fretsideDev.connectivity.setOnline(true));

      await capture('voice-stopped-unblocked');
      await page.evaluate(() => fretsideDev.audio.setStalled(true));
      await press('Start listening');
      await waitForText('Can’t hear you');
      await capture('voice-stopped-microphone-failed');

      await page.evaluate(() => fretsideDev.audio.setPermission(false));
      await press('Start listening');
      await waitForText('Microphone is off');
      await capture('voice-stopped-denied');
    },
  },
  {
    name: 'voice-ended',
    account: SUBSCRIBER,
    async run(context) {
      const { page, press, waitForText, capture } = context;
      await openHandsFree(context);
      await press('Turn voice replies off');
      await waitForText(/^Listening$/);
      await setPageVisibility(page, 'hidden');
      await setPageVisibility(page, 'visible');
      await waitForText('Welcome back');
      await capture('voice-ended-backgrounded');

      await press('Start listening');
      for (let index = 0; index < 3; index++) {
        await refuseTurn(await startTurn(context), 'tutor_unavailable');
      }
      await waitForText('Can’t reach your tutor');
      await capture('voice-ended-failures');

      await page.clock.install();
      await press('Start listening');
      await press('Pause listening');
      await capture('voice-ended-paused');
      await page.clock.fastForward('06:00');
      await waitForText('Still there?');
      await capture('voice-ended-idle');

      // A successful refresh would find the plan still active.
      await page.route(/\/documents/, (route) => route.fulfill({ status: 503, json: {} }));
      await press('Start listening');
      await refuseTurn(await startTurn(context), 'plan_required');
      await waitForText('Your plan has ended');
      await capture('voice-ended-plan');
    },
  },
];
