import { renderNoteSequence, renderStrum } from '@/lib/audio/guitarClips';

import { containsNote } from '../../../../test/support/audioAnalysis';
import {
  device,
  isOutputAudible,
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
const C_MAJOR = [48, 52, 55, 60, 64];

describe('clips', () => {
  test('the player receives the notes of the chord, in playback mode', async () => {
    harness.audio.playClip(renderStrum(C_MAJOR));
    await advanceTime(100);
    const [player] = listAudiblePlayers();
    expect(C_MAJOR.filter((midiNote) => containsNote(player.pcm, midiNote))).toEqual(C_MAJOR);
  });

  test('a clip that reaches its end finishes, and frees its player and file', async () => {
    const playback = harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(1100);
    expect(await playback.completion).toBe('finished');
    expect(listLivePlayers()).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  test('a clip finishes although its finish event arrives after the start timeout', async () => {
    device.statusDelayMs = 100;
    const playback = harness.audio.playClip({
      ...ONE_SECOND_CLIP,
      samples: new Int16Array(11_600),
    });
    await advanceTime(2000);
    expect(await playback.completion).toBe('finished');
  });

  test('a clip that is started during a call stops without a failure', async () => {
    device.playResult = 'error';
    const playback = harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    expect(await playback.completion).toBe('stopped');
  });

  test('the step index follows the sounding note', async () => {
    const steps = [57, 59, 60].map((midiNote) => ({ midiNotes: [midiNote], durationSeconds: 0.5 }));
    const playback = harness.audio.playClip(renderNoteSequence(steps));
    const stepIndexes = [playback.getStepIndex()];
    for (const durationMs of [300, 500, 500, 2000]) {
      await advanceTime(durationMs);
      stepIndexes.push(playback.getStepIndex());
    }
    expect(stepIndexes).toEqual([null, 0, 1, 2, null]);
  });

  test('a new clip stops the previous one', async () => {
    const firstPlayback = harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    expect(await firstPlayback.completion).toBe('stopped');
    expect(listAudiblePlayers()).toEqual([device.players[1]]);
  });

  test('stopping a replaced clip leaves the new one sounding', async () => {
    const firstPlayback = harness.audio.playClip(ONE_SECOND_CLIP);
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    firstPlayback.stop();
    expect(listAudiblePlayers()).toHaveLength(1);
  });

  test.each([0, 7, 50])('200 plays %d ms apart never hold more than one player', async (gapMs) => {
    for (let playCount = 0; playCount < 200; playCount++) {
      harness.audio.playClip(ONE_SECOND_CLIP);
      await advanceTime(gapMs);
    }
    await advanceTime(100);
    expect(device.maxLivePlayerCount).toBe(1);
    expect(listAudiblePlayers()).toHaveLength(1);
    expect(device.files.size).toBe(1);
  });

  test.each([
    ['the file cannot be written', { isStorageFull: true }],
    ['the player reports an error', { loadResult: 'error' }],
    ['the player never loads', { loadResult: 'never' }],
  ])('a clip fails and leaves nothing behind when %s', async (_, fault) => {
    Object.assign(device, fault);
    const playback = harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(6000);
    expect(await playback.completion).toBe('failed');
    expect(listLivePlayers()).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  test('a clip plays after an earlier one failed', async () => {
    device.isStorageFull = true;
    await harness.audio.playClip(ONE_SECOND_CLIP).completion;
    device.isStorageFull = false;
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    expect(listAudiblePlayers()).toHaveLength(1);
  });

  test('a failed render fails the clip', async () => {
    expect(await harness.audio.playClip(renderStrum([])).completion).toBe('failed');
  });

  test('the files of an earlier run are removed, and other cached files are kept', async () => {
    device.files.set('file:///cache/rendered-audio/41.wav', new Uint8Array(1));
    device.files.set('file:///cache/cover.png', new Uint8Array(1));
    harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(1100);
    expect([...device.files.keys()]).toEqual(['file:///cache/cover.png']);
  });

  test('an interruption stops the clip permanently', async () => {
    const playback = harness.audio.playClip(ONE_SECOND_CLIP);
    await advanceTime(100);
    const resumePlayers = pauseAllPlayers();
    await advanceTime(300);
    resumePlayers();
    expect(await playback.completion).toBe('stopped');
    expect(listAudiblePlayers()).toEqual([]);
  });

  test('nothing starts in the background', async () => {
    harness.setForeground(false);
    const playbacks = [harness.audio.playClip(ONE_SECOND_CLIP), harness.audio.speak('C major')];
    await advanceTime(100);
    expect(await Promise.all(playbacks.map(({ completion }) => completion))).toEqual([
      'stopped',
      'stopped',
    ]);
    expect([...device.players, ...device.utterances]).toEqual([]);
  });
});

describe('speech', () => {
  test('is audible in silent mode, and finishes when the engine does', async () => {
    const playback = harness.audio.speak('C major');
    await advanceTime(10);
    expect(isOutputAudible()).toBe(true);
    device.utterances[0].onDone();
    expect(await playback.completion).toBe('finished');
  });

  test('stays stopped although the engine reports a finish', async () => {
    const playback = harness.audio.speak('C major');
    await advanceTime(10);
    playback.stop();
    await advanceTime(100);
    expect(await playback.completion).toBe('stopped');
  });

  test('replaces earlier speech rather than queueing behind it', async () => {
    harness.audio.speak('first');
    await advanceTime(10);
    harness.audio.speak('second');
    await advanceTime(100);
    expect(device.utterances.map(({ text }) => text)).toEqual(['second']);
  });

  test('times out when the engine never calls back', async () => {
    const playback = harness.audio.speak('C major');
    await advanceTime(10_000);
    expect(await playback.completion).toBe('failed');
    expect(device.utterances).toEqual([]);
  });

  test('keeps the session when a clip ends during it', async () => {
    harness.audio.playClip(ONE_SECOND_CLIP);
    harness.audio.speak('C major');
    await advanceTime(1500);
    expect(device.session.isActive).toBe(true);
  });

  test('stops in the background', async () => {
    const playback = harness.audio.speak('C major');
    await advanceTime(10);
    harness.setForeground(false);
    await advanceTime(100);
    expect(await playback.completion).toBe('stopped');
    expect(device.utterances).toEqual([]);
  });
});
