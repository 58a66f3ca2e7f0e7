import { AppError } from '@fretside/core';
import fc from 'fast-check';

import { isLoopRunning } from '@/lib/handsFree/reducer';

import {
  device,
  isOutputAudible,
  isStreaming,
  listAudiblePlayers,
  resetDevice,
} from '../../../../test/support/fakeExpoAudio';
import { advanceTime } from '../../../../test/support/fakeExpoAudioHarness';
import { CARDLESS_EXCHANGE, CHORD_EXCHANGE } from '../../../../test/support/handsFree';
import { synthesizeUtterance } from '../../../../test/support/syntheticSpeech';
import { createDiagramPlaybackStore } from '../../diagramPlaybackStore';
import { AppScope } from '../../scope';
import { createHandsFreeMachine } from '../handsFreeMachine';

const SAMPLE_RATE = 48_000;
const UTTERANCE = synthesizeUtterance({ durationSeconds: 1 });
const MINUTE_MS = 60_000;
/** Covers the output tail and the start of a stream. */
const SETTLE_MS = 500;

let runningApp;

/** Runs the machine over the real coordinator and adapters, on a silent fake device. */
async function startMachine({ permission = 'granted', showPrompt = device.showPrompt } = {}) {
  Object.assign(device, { permission, showPrompt });
  const { createExpoAudioServices } = jest.requireActual('@/services/audio/expoAudioServices');
  const listeners = new Set();
  const appLifecycle = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const app = new AppScope({ ...createExpoAudioServices(), appLifecycle });
  const pendingReplies = [];
  const sendRecording = jest.fn(() => new Promise((resolve) => pendingReplies.push(resolve)));
  const machine = createHandsFreeMachine({ app, sendRecording }, null);
  const close = machine.open();
  runningApp = { app, close };
  await advanceTime(SETTLE_MS);

  return {
    ...machine,
    close,
    sendRecording,
    getPhase: () => machine.store.getState().phase,
    setForeground: (isForeground) => [...listeners].forEach((listener) => listener(isForeground)),
    settleTurn: (result) => pendingReplies.shift()?.(result),
    pressPlay: () =>
      app.getInstance(createDiagramPlaybackStore).getState().playDiagram(CHORD_EXCHANGE.cards[1]),
  };
}

async function stopMachine() {
  runningApp.close();
  runningApp.app.dispose();
  await advanceTime(SETTLE_MS);
  resetDevice();
}

/** Emits from the newest stream even if it has stopped, as Android does with buffers in flight. */
function emitUtterance() {
  device.streams.at(-1)?.emit({ data: UTTERANCE.slice().buffer, sampleRate: SAMPLE_RATE });
}

async function completeTurn(machine, result = { outcome: 'answered', exchange: CHORD_EXCHANGE }) {
  emitUtterance();
  await advanceTime(SETTLE_MS);
  machine.settleTurn(result);
  await advanceTime(SETTLE_MS);
}

const finishSpeech = () => device.utterances.shift()?.onDone();

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await stopMachine();
  jest.useRealTimers();
});

test('the answer and the card are audible with the microphone closed, and then it reopens', async () => {
  const machine = await startMachine();
  await completeTurn(machine);
  expect(device.utterances.map(({ text }) => text)).toEqual([CHORD_EXCHANGE.speechText]);
  expect([isOutputAudible(), isStreaming()]).toEqual([true, false]);

  finishSpeech();
  await advanceTime(SETTLE_MS);
  expect([listAudiblePlayers().length, isStreaming()]).toEqual([1, false]);

  await advanceTime(5000);
  expect([listAudiblePlayers().length, isStreaming()]).toEqual([0, true]);
});

test('buffers that arrive during the answer or just after it create no turn', async () => {
  const machine = await startMachine();
  await completeTurn(machine, { outcome: 'answered', exchange: CARDLESS_EXCHANGE });

  emitUtterance();
  finishSpeech();
  await advanceTime(200);
  emitUtterance();
  await advanceTime(2000);

  expect(machine.sendRecording).toHaveBeenCalledTimes(1);
  expect(machine.getPhase()).toEqual({ type: 'listening', status: 'listening' });
});

test('the microphone is closed while a card that the user started sounds', async () => {
  const machine = await startMachine();

  machine.pressPlay();
  await advanceTime(SETTLE_MS);
  emitUtterance();
  expect([listAudiblePlayers().length, isStreaming()]).toEqual([1, false]);

  await advanceTime(5000);
  expect(isStreaming()).toBe(true);
  expect(machine.sendRecording).not.toHaveBeenCalled();
});

test('a card that the user starts stops the answer', async () => {
  const machine = await startMachine();
  await completeTurn(machine);

  machine.pressPlay();
  await advanceTime(SETTLE_MS);

  expect([device.utterances.length, listAudiblePlayers().length]).toEqual([0, 1]);
});

test.each([
  ['closing', (machine) => machine.close()],
  ['pausing', (machine) => machine.dispatch({ type: 'pausePressed' })],
  ['backgrounding', (machine) => machine.setForeground(false)],
])('onDone after %s plays no card and does not reopen the microphone', async (_name, cancel) => {
  const machine = await startMachine();
  await completeTurn(machine);
  const [{ onDone }] = device.utterances;

  cancel(machine);
  onDone();
  await advanceTime(5000);

  expect([device.streams.length, isStreaming(), device.players.length]).toEqual([1, false, 0]);
});

test('speech without any callback times out, and listening continues', async () => {
  const machine = await startMachine();
  await completeTurn(machine);

  await advanceTime(20_000);

  expect(machine.store.getState().notice).toBe('speechFailed');
  expect(isStreaming()).toBe(true);
});

test('an utterance that is still being encoded at the exit is not sent', async () => {
  const machine = await startMachine();

  emitUtterance();
  machine.close();
  await advanceTime(SETTLE_MS);

  expect(machine.sendRecording).not.toHaveBeenCalled();
});

test('the session survives the background that the Android permission prompt reports', async () => {
  let answerPrompt;
  const answer = new Promise((resolve) => (answerPrompt = resolve));
  const machine = await startMachine({ permission: 'undetermined', showPrompt: () => answer });

  machine.setForeground(false);
  answerPrompt(true);
  await advanceTime(100);
  machine.setForeground(true);
  await advanceTime(SETTLE_MS);

  expect(isStreaming()).toBe(true);
});

test('the session ends aloud five minutes after the last answer', async () => {
  const machine = await startMachine();
  machine.dispatch({ type: 'pausePressed' });
  await advanceTime(4 * MINUTE_MS);
  machine.dispatch({ type: 'resumePressed' });
  await advanceTime(SETTLE_MS);
  await completeTurn(machine, { outcome: 'answered', exchange: CARDLESS_EXCHANGE });
  finishSpeech();
  await advanceTime(SETTLE_MS);
  // Empty buffers keep the stream alive without five minutes of detection.
  device.streams.at(-1).emitBuffer = function emitEmptyBuffer() {
    this.emit({ data: new ArrayBuffer(0), sampleRate: SAMPLE_RATE });
  };

  await advanceTime(5 * MINUTE_MS - 2000);
  expect(isStreaming()).toBe(true);
  await advanceTime(2000);

  expect(machine.getPhase()).toMatchObject({ type: 'ended', reason: 'idle' });
  expect(isStreaming()).toBe(false);
  expect(device.utterances[0].text).toMatch(/^Hands-free has stopped/);
});

test('no sequence of events leaves the microphone open after an end, or beside a sound', async () => {
  const createDispatch = (event) => (machine) => machine.dispatch(event);
  const createTurn = (result) => async (machine) => {
    const { phaseId } = machine.store.getState();
    machine.dispatch({ type: 'utteranceDetected', samples: new Float32Array(160), phaseId });
    await advanceTime(20);
    machine.settleTurn(result);
  };
  const actions = {
    answer: createTurn({ outcome: 'answered', exchange: CHORD_EXCHANGE }),
    remark: createTurn({ outcome: 'not_a_question' }),
    fail: createTurn({ outcome: 'failed', error: new AppError('internal', 'internal') }),
    resume: createDispatch({ type: 'resumePressed' }),
    pause: createDispatch({ type: 'pausePressed' }),
    skip: createDispatch({ type: 'skipPressed' }),
    nextShape: createDispatch({ type: 'commandPressed', command: 'next_shape' }),
    disconnect: createDispatch({ type: 'blockerChanged', blocker: 'offline' }),
    reconnect: createDispatch({ type: 'blockerChanged', blocker: null }),
    timeOut: createDispatch({ type: 'idleTimedOut' }),
    background: (machine) => machine.setForeground(false),
    foreground: (machine) => machine.setForeground(true),
    pressPlay: (machine) => machine.pressPlay(),
    toggleRefusal: () => (device.isStreamStartRefused = !device.isStreamStartRefused),
    finishSpeech,
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.constantFrom(0, 30, 400));

  await startMachine();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
      await stopMachine();
      const machine = await startMachine();
      for (const [name, delayMs] of steps) {
        await actions[name](machine);
        await advanceTime(delayMs);
        const isSounding = device.utterances.length + listAudiblePlayers().length > 0;
        const mustBeClosed = isSounding || (delayMs === 400 && !isLoopRunning(machine.getPhase()));
        expect(mustBeClosed && isStreaming()).toBe(false);
      }

      machine.close();
      await advanceTime(SETTLE_MS);
      expect([isStreaming(), device.utterances.length, listAudiblePlayers().length]).toEqual([
        false,
        0,
        0,
      ]);
      expect(jest.getTimerCount()).toBe(0);
    }),
    { seed: 6, numRuns: 120 },
  );
});
