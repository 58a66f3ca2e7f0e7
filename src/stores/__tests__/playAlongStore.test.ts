import { listProgressions } from '@fretside/core';

import { renderStrumPattern } from '@/lib/audio/strumPattern';
import { arrangeProgression } from '@/lib/audio/strumTimeline';
import { createAudioCoordinator } from '@/services/audio/audioCoordinator';

import { createFakeAudioServices } from '../../../test/support/fakeAudioServices';
import { createPlayAlongStore, selectBpm } from '../playAlongStore';

const STEP_MS = 100;
const METRONOME = { kind: 'metronome', settings: { bpm: 90, timeSignature: '4/4' } };

let audio;
let sound;

beforeEach(() => {
  jest.useFakeTimers();
  const services = createFakeAudioServices();
  audio = createAudioCoordinator(services, { subscribe: () => () => undefined });
  sound = services.controls;
});

afterEach(() => {
  audio.dispose();
  jest.useRealTimers();
});

function createSession(progressionId = 'rooftop-laundry-day', root) {
  const { getState } = createPlayAlongStore(audio.transport, progressionId, root);
  return { ...getState(), getState };
}

/** Lets timers and renders finish while the players stand still. */
const flushLoads = () => jest.advanceTimersByTimeAsync(1000);

function advancePlayback(durationMs) {
  sound.advancePlayback(durationMs / 1000);
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function advanceUntilLooping() {
  await flushLoads();
  while (!sound.getSoundingPlayer().isLooping) await advancePlayback(STEP_MS);
}

/** Compares the display, for one pass, with the core's schedule at the player's position. */
async function expectDisplayToFollowPlayer({ chords, totalDuration }, bpm) {
  const player = sound.getSoundingPlayer();
  const passCount = (player.durationSeconds * bpm) / 60 / totalDuration;
  expect(passCount).toBeCloseTo(Math.round(passCount), 3);

  for (let stepIndex = 0; stepIndex * STEP_MS < (60_000 * totalDuration) / bpm; stepIndex++) {
    await advancePlayback(STEP_MS);
    const offset = ((player.getPositionSeconds() * bpm) / 60 + 0.001) % totalDuration;
    const expectedIndex = chords.findLastIndex((chord) => chord.offset <= offset);
    expect(audio.transport.getPosition().chordIndex).toBe(expectedIndex);
  }
}

test.each(listProgressions())(
  '$title shows the chord at the position of the player after 10 minutes and a tempo change',
  async ({ id }) => {
    const session = createSession(id);
    session.changeSettings({ userBpm: 187 });
    session.play();
    await advanceUntilLooping();
    await advancePlayback(600_000);
    await expectDisplayToFollowPlayer(session.resolved, 187);

    session.changeSettings({ userBpm: 220 });
    await flushLoads();
    await expectDisplayToFollowPlayer(session.resolved, 220);
  },
);

test.each([0, 30, 130])(
  '20 changes %i ms apart leave one player, with the audio of the last choice',
  async (intervalMs) => {
    const session = createSession();
    session.play();
    for (let changeIndex = 0; changeIndex < 20; changeIndex++) {
      if (changeIndex % 2 === 0) session.selectProgression(listProgressions()[changeIndex / 2].id);
      else session.changeSettings({ userBpm: 180 + changeIndex });
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
    await flushLoads();

    const { progression, resolved } = session.getState();
    const arrangement = { ...arrangeProgression(resolved), bpm: 199 };
    const expectedClip = renderStrumPattern(arrangement, { hasCountIn: true });
    await flushLoads();
    const { samples, sampleRate } = sound.getSoundingPlayer();
    const expectedSamples = (await expectedClip).samples;
    const passLength = Math.floor((sampleRate * 60 * resolved.totalDuration) / 199);
    expect(progression).toBe(listProgressions()[9]);
    expect(samples.subarray(0, passLength).join()).toBe(
      expectedSamples.subarray(0, passLength).join(),
    );
    expect(sound.players.filter(({ isReleased }) => !isReleased)).toHaveLength(1);
  },
);

test('each progression has its own tempo until the user sets one', () => {
  const session = createSession();
  session.selectProgression('night-bus-confetti');
  expect(selectBpm(session.getState())).toBe(104);
  session.changeSettings({ userBpm: 70 });
  session.selectProgression('garage-door-half-open');
  expect(selectBpm(session.getState())).toBe(70);
});

test('a switch returns to the progression’s own key', () => {
  const session = createSession('rooftop-laundry-day', 'Gb');
  expect(session.resolved.tonicName).toBe('G♭');
  session.selectProgression('night-bus-confetti');
  expect(session.getState().resolved.tonicName).toBe('A');
});

test('a switch while paused stays silent, and the next play counts in', async () => {
  const session = createSession();
  session.play();
  await advanceUntilLooping();
  session.pause();
  session.selectProgression('night-bus-confetti');
  await flushLoads();
  expect(sound.listSoundingPlayers()).toEqual([]);

  session.play();
  await flushLoads();
  expect(audio.transport.getState().program.arrangement.bpm).toBe(104);
  expect(audio.transport.getPosition().isCountIn).toBe(true);
});

test('only play takes the transport from a running metronome', async () => {
  const session = createSession();
  audio.transport.play(METRONOME);
  session.changeSettings({ userBpm: 100 });
  session.selectProgression('night-bus-confetti');
  session.previewChord(2);
  session.stop();
  await flushLoads();
  expect(audio.transport.getState()).toMatchObject({ status: 'playing', program: METRONOME });

  session.play();
  await flushLoads();
  expect(audio.transport.getState().program.kind).toBe('playAlong');
  expect(sound.listSoundingPlayers()).toHaveLength(1);
});
