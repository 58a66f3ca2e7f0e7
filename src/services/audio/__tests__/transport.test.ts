import { containsNote, findOnsets } from '../../../../test/support/audioAnalysis';
import {
  device,
  listAudiblePlayers,
  listLivePlayers,
  pauseAllPlayers,
} from '../../../../test/support/fakeExpoAudio';
import {
  advanceTime,
  ONE_SECOND_CLIP,
  setUpAudioHarness,
} from '../../../../test/support/fakeExpoAudioHarness';

const harness = setUpAudioHarness();
const getTransport = () => harness.audio.transport;

/** Single notes, none a harmonic of another, so that the audio tells which chord sounds. */
const CHORD_NOTES = [69, 71, 74, 76];
const LOAD_MS = 20;

function createMetronome(settings = {}) {
  return { kind: 'metronome', settings: { bpm: 120, timeSignature: '4/4', ...settings } } as const;
}

/** At the default tempo, the count-in and each chord last 2 s. */
function createPlayAlong({ bpm = 120, isLooping = true, notes = CHORD_NOTES } = {}) {
  const chords = notes.map((midiNote) => ({ midiNotes: [midiNote], beats: 4 }));
  const arrangement = { chords, bpm, pattern: 'D-D-D-D-', timeSignature: '4/4', feel: 'straight' };
  return { kind: 'playAlong', arrangement, isLooping } as const;
}

async function playProgram(program) {
  getTransport().play(program);
  await advanceTime(LOAD_MS);
}

function getAudiblePlayer() {
  const players = listAudiblePlayers();
  expect(players).toHaveLength(1);
  return players[0];
}

/** Moves to the next beat that the display shows, and compares its chord with the audio there. */
async function expectNextBeatToSoundAsDisplayed(notes = CHORD_NOTES) {
  const { beatIndex } = getTransport().getPosition();
  while (getTransport().getPosition().beatIndex === beatIndex) await advanceTime(20);
  const { pcm, currentTime } = getAudiblePlayer();
  const soundingNotes = notes.filter((note) => containsNote(pcm, note, currentTime + 0.02, 0.2));
  expect(soundingNotes).toEqual([notes[getTransport().getPosition().chordIndex]]);
}

describe('metronome', () => {
  test('the display waits until the first click sounds', async () => {
    device.outputLatencyMs = 200;
    await playProgram(createMetronome());
    await advanceTime(220);
    expect(getTransport().getPosition()).toBeNull();
    await advanceTime(60);
    expect(getTransport().getPosition().beatIndex).toBe(0);
  });

  test('the display changes beat within a frame of each click, past the loop boundary', async () => {
    await playProgram(createMetronome({ bpm: 97, timeSignature: '5/4' }));
    const player = getAudiblePlayer();
    const onsets = findOnsets(player.pcm.samples).map((index) => index / player.pcm.sampleRate);
    let beatCount = 0;
    for (let frameIndex = 0; frameIndex < 2200; frameIndex++) {
      await advanceTime(16);
      if (getTransport().getPosition()?.beatIndex !== beatCount % 5) continue;
      const delaySeconds = player.currentTime - onsets[beatCount++ % onsets.length];
      expect(Math.abs(delaySeconds - 0.008)).toBeLessThan(0.01);
    }
    expect(beatCount).toBeGreaterThan(onsets.length);
  });

  test('a tempo change keeps the position in the bar', async () => {
    await playProgram(createMetronome());
    await advanceTime(1060);
    getTransport().update(createMetronome({ bpm: 60 }));
    await advanceTime(200);
    expect(getTransport().getPosition().beatIndex).toBe(2);
    await advanceTime(1000);
    expect(getTransport().getPosition().beatIndex).toBe(3);
  });

  test('a tempo change keeps the audio focus, so that a call still interrupts', async () => {
    device.outputLatencyMs = 40;
    await playProgram(createMetronome());
    getTransport().update(createMetronome({ bpm: 60 }));
    await advanceTime(500);
    expect(device.hasAudioFocus).toBe(true);
  });

  test('after a change of meter, beat 1 is displayed on the accented click', async () => {
    await playProgram(createMetronome({ timeSignature: '7/4' }));
    await advanceTime(2700);
    getTransport().update(createMetronome({ timeSignature: '3/4' }));
    await advanceTime(150);
    while (getTransport().getPosition().beatIndex !== 0) await advanceTime(10);
    const { pcm, currentTime } = getAudiblePlayer();
    const onsets = findOnsets(pcm.samples);
    const clickIndex = onsets.findLastIndex((onset) => onset / pcm.sampleRate < currentTime + 0.01);
    expect(clickIndex % 3).toBe(0);
  });

  test.each([0, 30, 130])(
    '20 tempo changes %d ms apart leave one player, at the last tempo',
    async (gapMs) => {
      await playProgram(createMetronome());
      for (let bpm = 131; bpm <= 150; bpm++) {
        getTransport().update(createMetronome({ bpm }));
        await advanceTime(gapMs);
        expect(listAudiblePlayers()).toHaveLength(1);
      }
      await advanceTime(300);
      const [firstOnset, secondOnset] = findOnsets(getAudiblePlayer().pcm.samples);
      expect(secondOnset - firstOnset).toBe((24_000 * 60) / 150);
      expect(device.files.size).toBe(1);
      expect(device.maxLivePlayerCount).toBeLessThanOrEqual(2);
    },
  );

  test('an update does not start a stopped transport or replace a play-along', async () => {
    getTransport().update(createMetronome());
    expect(getTransport().getState().status).toBe('stopped');
    await playProgram(createPlayAlong());
    getTransport().update(createMetronome());
    expect(getTransport().getState().program.kind).toBe('playAlong');
  });
});

describe('play-along', () => {
  test('counts in once, and then loops the chords', async () => {
    await playProgram(createPlayAlong());
    await advanceTime(250);
    const bars = [];
    for (let barIndex = 0; barIndex < 41; barIndex++) {
      const { isCountIn, chordIndex } = getTransport().getPosition();
      bars.push(isCountIn ? '#' : chordIndex);
      await advanceTime(2000);
    }
    expect(bars.join('')).toBe(`#${'0123'.repeat(10)}`);
  });

  test.each([0, 40, 200])(
    'the loop takes over from the count-in in step, with an output latency of %d ms',
    async (latencyMs) => {
      device.outputLatencyMs = latencyMs;
      await playProgram(createPlayAlong());
      await advanceTime(latencyMs + 2000 + 5000);
      expect(getAudiblePlayer().loop).toBe(true);
      expect(getAudiblePlayer().currentTime).toBeCloseTo(5, 2);
      expect(listLivePlayers()).toHaveLength(1);
    },
  );

  test('the displayed chord is the sounding chord after 10 minutes and after tempo changes', async () => {
    await playProgram(createPlayAlong({ bpm: 97 }));
    await advanceTime(600_000);
    for (const bpm of [97, 220, 63]) {
      getTransport().update(createPlayAlong({ bpm }));
      await advanceTime(200);
      for (let beat = 0; beat < 16; beat++) await expectNextBeatToSoundAsDisplayed();
    }
  });

  test('a tempo change during the count-in continues the count-in', async () => {
    await playProgram(createPlayAlong());
    await advanceTime(1000);
    getTransport().update(createPlayAlong({ bpm: 60 }));
    await advanceTime(1200);
    expect(getTransport().getPosition()).toMatchObject({ isCountIn: true, beatIndex: 3 });
  });

  test('20 quick switches leave one player, with the last progression from its count-in', async () => {
    for (let offset = 19; offset >= 0; offset--) {
      getTransport().play(createPlayAlong({ notes: CHORD_NOTES.map((note) => note - offset) }));
      await advanceTime(15);
    }
    await advanceTime(1800);
    expect(getTransport().getPosition().isCountIn).toBe(true);
    expect(listLivePlayers()).toHaveLength(1);
    await expectNextBeatToSoundAsDisplayed();
  });

  test('without the loop, it holds the last chord while that rings, and stops', async () => {
    await playProgram(createPlayAlong({ isLooping: false }));
    await advanceTime(10_200);
    expect(getTransport().getPosition()).toMatchObject({ chordIndex: 3, beatIndex: 3 });
    await advanceTime(300);
    expect(getTransport().getState()).toEqual({
      status: 'stopped',
      program: null,
      failedKind: null,
    });
  });

  test('turning the loop off ends it after the current pass', async () => {
    await playProgram(createPlayAlong());
    await advanceTime(13_000);
    getTransport().update(createPlayAlong({ isLooping: false }));
    await advanceTime(4900);
    expect(getTransport().getState().status).toBe('playing');
    await advanceTime(700);
    expect(getTransport().getState().status).toBe('stopped');
  });

  test('turning the loop on during the last ring continues with the first chord', async () => {
    await playProgram(createPlayAlong({ isLooping: false }));
    await advanceTime(10_350);
    getTransport().update(createPlayAlong());
    await advanceTime(500);
    expect(getTransport().getPosition()).toMatchObject({ isCountIn: false, chordIndex: 0 });
  });

  test('a clip sounds over it, and leaves its position and audio focus alone', async () => {
    await playProgram(createPlayAlong());
    await advanceTime(5000);
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(500);
    expect(listAudiblePlayers()).toHaveLength(2);
    await advanceTime(1000);
    expect(getAudiblePlayer().currentTime).toBeCloseTo(4.5, 2);
    expect(device.hasAudioFocus).toBe(true);
  });

  test('a pause resumes from the start of its bar, at a tempo set meanwhile', async () => {
    await playProgram(createPlayAlong());
    await advanceTime(7200);
    getTransport().pause();
    getTransport().update(createPlayAlong({ bpm: 60 }));
    await advanceTime(1000);
    expect(listLivePlayers()).toEqual([]);
    expect(getTransport().getPosition()).toMatchObject({ barIndex: 2, beatIndex: 0 });
    getTransport().resume();
    await advanceTime(1500);
    expect(getTransport().getPosition()).toMatchObject({ barIndex: 2, beatIndex: 1 });
  });
});

describe.each([createMetronome(), createPlayAlong()])(
  'the status of $kind matches its audio',
  (program) => {
    test('after a call or unplugged headphones, also when the system would resume', async () => {
      await playProgram(program);
      await advanceTime(2400);
      const resumePlayers = pauseAllPlayers();
      await advanceTime(300);
      resumePlayers();
      expect(getTransport().getState().status).toBe('paused');
      expect(listLivePlayers()).toEqual([]);
    });

    test('when it is started during a call', async () => {
      device.playResult = 'error';
      await playProgram(program);
      await advanceTime(10);
      expect(getTransport().getState()).toMatchObject({ status: 'paused', failedKind: null });
    });

    test('when the player never starts', async () => {
      device.playResult = 'never';
      await playProgram(program);
      await advanceTime(1600);
      expect(getTransport().getState().status).toBe('paused');
    });

    test('when the player stalls permanently', async () => {
      await playProgram(program);
      await advanceTime(100);
      getAudiblePlayer().isBuffering = true;
      pauseAllPlayers();
      await advanceTime(1000);
      expect(getTransport().getState().status).toBe('playing');
      await advanceTime(1000);
      expect(getTransport().getState().status).toBe('paused');
    });

    test('after backgrounding', async () => {
      await playProgram(program);
      harness.setForeground(false);
      harness.setForeground(true);
      await advanceTime(500);
      expect(getTransport().getState().status).toBe('paused');
      expect([...listLivePlayers(), ...device.files]).toEqual([]);
    });

    test('when the file of an update cannot be written', async () => {
      await playProgram(program);
      device.isStorageFull = true;
      getTransport().update(program);
      await advanceTime(300);
      expect(getTransport().getState()).toMatchObject({
        status: 'stopped',
        failedKind: program.kind,
      });
      expect([...listLivePlayers(), ...device.files]).toEqual([]);
    });

    test('after a retry of a failed start', async () => {
      device.isStorageFull = true;
      await playProgram(program);
      device.isStorageFull = false;
      await playProgram(program);
      expect(getTransport().getState()).toMatchObject({ status: 'playing', failedKind: null });
    });

    test('when it is stopped while loading', async () => {
      getTransport().play(program);
      await advanceTime(5);
      getTransport().stop();
      await advanceTime(100);
      expect(getTransport().getState().status).toBe('stopped');
      expect(listLivePlayers()).toEqual([]);
    });
  },
);
