import fc from 'fast-check';

import {
  device,
  isOutputAudible,
  isStreaming,
  listAudiblePlayers,
  listLivePlayers,
} from '../../../../test/support/fakeExpoAudio';
import {
  advanceTime,
  ONE_SECOND_CLIP,
  setUpAudioHarness,
} from '../../../../test/support/fakeExpoAudioHarness';

const harness = setUpAudioHarness();
const METRONOME = { kind: 'metronome', settings: { bpm: 120, timeSignature: '4/4' } } as const;

function startListening() {
  const onChunk = jest.fn();
  const statuses = [];
  const session = harness.audio.startListening({
    onChunk,
    onStatusChange: (status) => statuses.push(status),
  });
  return { session, onChunk, statuses };
}

async function expectEnd(session, expectedOutcome) {
  await advanceTime(200);
  expect(await session.completion).toBe(expectedOutcome);
  expect(isStreaming()).toBe(false);
  expect(device.streams.filter((stream) => !stream.isReleased)).toEqual([]);
  expect(isOutputAudible()).toBe(true);
}

test('chunks carry the samples and the rate of the stream', async () => {
  const { onChunk, statuses } = startListening();
  await advanceTime(200);
  expect(statuses).toEqual(['listening']);
  expect(onChunk).toHaveBeenCalledWith({
    samples: new Float32Array(4800).fill(0.25),
    sampleRate: 48_000,
  });
});

describe('every exit closes the microphone and restores playback mode', () => {
  test.each([0, 20, 500])('a stop after %d ms', async (delayMs) => {
    const { session } = startListening();
    await advanceTime(delayMs);
    session.stop();
    await expectEnd(session, 'stopped');
  });

  test('denied permission', async () => {
    device.permission = 'denied';
    await expectEnd(startListening().session, 'permissionDenied');
  });

  test('a failed start', async () => {
    device.isStreamStartRefused = true;
    await expectEnd(startListening().session, 'failed');
  });

  test('an exception in the chunk handler', async () => {
    const { session, onChunk } = startListening();
    onChunk.mockImplementation(() => {
      throw new Error('handler failed');
    });
    await expectEnd(session, 'failed');
  });

  test('backgrounding, also after the return to the foreground', async () => {
    const { session } = startListening();
    await advanceTime(200);
    harness.setForeground(false);
    harness.setForeground(true);
    await expectEnd(session, 'backgrounded');
  });

  test('disposal', async () => {
    const { session } = startListening();
    await advanceTime(200);
    harness.audio.dispose();
    await expectEnd(session, 'stopped');
  });
});

test('a buffer that arrives after the stop is discarded', async () => {
  const { session, onChunk } = startListening();
  await advanceTime(60);
  session.stop();
  device.streams[0].emitBuffer();
  expect(onChunk).not.toHaveBeenCalled();
});

test('a new session replaces the previous one', async () => {
  const first = startListening();
  await advanceTime(60);
  const second = startListening();
  await advanceTime(500);
  expect(await first.session.completion).toBe('stopped');
  expect(first.onChunk).not.toHaveBeenCalled();
  expect(second.onChunk).toHaveBeenCalled();
});

describe("Android's permission prompt, which backgrounds the app", () => {
  beforeEach(() => {
    device.permission = 'undetermined';
    device.showPrompt = async () => {
      harness.setForeground(false);
      return true;
    };
  });

  test('opens the microphone once the app is back', async () => {
    startListening();
    await advanceTime(200);
    expect(isStreaming()).toBe(false);
    harness.setForeground(true);
    await advanceTime(200);
    expect(isStreaming()).toBe(true);
  });

  test('ends the session if the app stays in the background', async () => {
    const { session } = startListening();
    await advanceTime(1000);
    await expectEnd(session, 'backgrounded');
  });
});

describe('a stream that goes silent', () => {
  test('is restarted each time that the route changes', async () => {
    const { statuses } = startListening();
    for (let changeCount = 0; changeCount < 5; changeCount++) {
      await advanceTime(8000);
      device.streams.at(-1).haltEngine();
    }
    await advanceTime(2000);
    expect(device.streams).toHaveLength(6);
    expect(statuses.slice(-3)).toEqual(['listening', 'recovering', 'listening']);
  });

  test.each([
    ['deliver nothing', { isInputDead: true }],
    ['are refused', { isStreamStartRefused: true }],
  ])('fails after three restarts that %s', async (_, fault) => {
    const { session } = startListening();
    await advanceTime(200);
    Object.assign(device, fault);
    device.streams[0].haltEngine();
    await advanceTime(10_000);
    await expectEnd(session, 'failed');
    expect(device.streams).toHaveLength(4);
  });
});

describe('half duplex', () => {
  test('listening stops a clip and speech', async () => {
    const playbacks = [harness.audio.playClip(ONE_SECOND_CLIP), harness.audio.speak('C major')];
    await advanceTime(100);
    startListening();
    await advanceTime(100);
    for (const playback of playbacks) expect(await playback.completion).toBe('stopped');
    expect([...listLivePlayers(), ...device.utterances]).toEqual([]);
  });

  test('a clip closes the microphone while it sounds and while its echo lasts', async () => {
    const { statuses } = startListening();
    await advanceTime(200);
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    expect(listAudiblePlayers()).toHaveLength(1);
    await advanceTime(1100);
    expect(isStreaming()).toBe(false);
    await advanceTime(300);
    expect(statuses).toEqual(['listening', 'suspended', 'listening']);
  });

  test('the end of speech does not reopen a session that was stopped meanwhile', async () => {
    const { session } = startListening();
    await advanceTime(200);
    harness.audio.speak('C major');
    await advanceTime(100);
    session.stop();
    device.utterances[0].onDone();
    await advanceTime(1000);
    await expectEnd(session, 'stopped');
  });

  test('the metronome pauses while listening, and sounds again afterwards', async () => {
    const { transport } = harness.audio;
    transport.play(METRONOME);
    await advanceTime(100);
    const { session } = startListening();
    await advanceTime(200);
    expect(transport.getState().status).toBe('suspended');
    expect(listLivePlayers()).toEqual([]);
    session.stop();
    await advanceTime(100);
    expect(transport.getState().status).toBe('playing');
    expect(listAudiblePlayers()).toHaveLength(1);
  });

  test('a metronome that was stopped while listening stays stopped', async () => {
    harness.audio.transport.play(METRONOME);
    const { session } = startListening();
    harness.audio.transport.stop();
    session.stop();
    await advanceTime(500);
    expect(listLivePlayers()).toEqual([]);
  });

  test('no sequence of requests sounds into an open microphone or leaks a resource', async () => {
    const { audio } = harness;
    let handles = [];
    const actions = {
      listen: () => handles.push(audio.startListening({ onChunk: () => undefined })),
      playClip: () => handles.push(audio.playClip(ONE_SECOND_CLIP)),
      speak: () => handles.push(audio.speak('C major')),
      stopLatest: () => handles.pop()?.stop(),
      finishSpeech: () => device.utterances.pop()?.onDone(),
      startMetronome: () => audio.transport.play(METRONOME),
      updateMetronome: () => audio.transport.update(METRONOME),
      background: () => harness.setForeground(false),
      foreground: () => harness.setForeground(true),
    };
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(actions)),
      fc.constantFrom(0, 1, 10, 30, 60, 400, 1200),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (steps) => {
        handles = [];
        harness.setForeground(true);
        for (const [actionName, delayMs] of steps) {
          actions[actionName]();
          await advanceTime(delayMs);
          const hasOutput =
            listLivePlayers().some((player) => player.playing) || device.utterances.length > 0;
          expect(hasOutput && (isStreaming() || !isOutputAudible())).toBe(false);
        }
        harness.setForeground(false);
        await advanceTime(500);
        await Promise.all(handles.map((handle) => handle.completion));
        expect(isStreaming()).toBe(false);
        expect([...listLivePlayers(), ...device.files, ...device.utterances]).toEqual([]);
        expect(device.maxLivePlayerCount).toBeLessThanOrEqual(3);
        device.players = [];
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});
