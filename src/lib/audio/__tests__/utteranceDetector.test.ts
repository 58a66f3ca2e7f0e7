import fc from 'fast-check';

import {
  synthesizeRoomNoise,
  synthesizeSpeech,
  synthesizeUtterance,
} from '../../../../test/support/syntheticSpeech';
import { INT16_FULL_SCALE, PLAYBACK_SAMPLE_RATE } from '../clip';
import { renderNoteSequence, renderStrum } from '../guitarClips';
import { renderMetronomeLoop } from '../metronomeLoop';
import { createUtteranceDetector } from '../utteranceDetector';

const sampleRate = 16_000;
const G_CHORD = [43, 47, 50, 55, 59, 67];

function detectUtterances(samples, rate = sampleRate, chunkLength = rate / 10) {
  const detector = createUtteranceDetector(rate);
  const utterances = [];
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    utterances.push(...detector.processSamples(samples.subarray(offset, offset + chunkLength)));
  }
  return utterances;
}

const getTimes = (utterances) => utterances.map((item) => [item.startSeconds, item.endSeconds]);

/** Mixes playback into room noise, after 0.5 s and followed by at least 1.5 s of the noise. */
function mixIntoRoom(pcm) {
  const samples = synthesizeRoomNoise({
    sampleRate: PLAYBACK_SAMPLE_RATE,
    durationSeconds: pcm.length / PLAYBACK_SAMPLE_RATE + 2,
  });
  pcm.forEach((value, index) => {
    samples[PLAYBACK_SAMPLE_RATE / 2 + index] += (0.25 * value) / INT16_FULL_SCALE;
  });
  return samples;
}

describe('speech', () => {
  it.each([16_000, 44_100, 48_000])('is one padded utterance at %d Hz', (rate) => {
    const utterances = detectUtterances(synthesizeUtterance({ sampleRate: rate }), rate);

    expect(utterances).toHaveLength(1);
    expect(utterances[0].startSeconds).toBeLessThan(0.4);
    expect(utterances[0].endSeconds).toBeGreaterThan(2.1);
    expect(utterances[0].endSeconds).toBeLessThan(2.6);
  });

  it('is detected for any synthetic voice, duration and level', () => {
    const options = fc.record({
      seed: fc.nat(1000),
      durationSeconds: fc.constantFrom(0.6, 1, 2),
      levelDbfs: fc.integer({ min: -60, max: -15 }),
    });
    fc.assert(
      fc.property(options, (speech) => {
        expect(detectUtterances(synthesizeUtterance({ ...speech, sampleRate }))).toHaveLength(1);
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  it('is detected over a ringing chord', async () => {
    const samples = mixIntoRoom((await renderStrum(G_CHORD)).samples);
    synthesizeSpeech({ sampleRate: PLAYBACK_SAMPLE_RATE }).forEach((sample, index) => {
      samples[PLAYBACK_SAMPLE_RATE + index] += sample;
    });

    expect(detectUtterances(samples, PLAYBACK_SAMPLE_RATE)).toHaveLength(1);
  });

  it('is detected after a non-finite sample', () => {
    const samples = synthesizeUtterance({ sampleRate });
    samples[100] = NaN;

    expect(detectUtterances(samples)).toHaveLength(1);
  });

  it('has the same times for any chunk length', () => {
    const samples = synthesizeUtterance({ sampleRate });
    const expectedTimes = getTimes(detectUtterances(samples));
    fc.assert(
      fc.property(fc.integer({ min: 50, max: samples.length }), (chunkLength) => {
        expect(getTimes(detectUtterances(samples, sampleRate, chunkLength))).toEqual(expectedTimes);
      }),
      { seed: 1, numRuns: 6, examples: [[137]] },
    );
  });

  it('comes with the samples between its times', () => {
    const samples = synthesizeUtterance({ sampleRate });
    const [{ startSeconds, endSeconds, samples: actual }] = detectUtterances(samples);
    const expected = samples.subarray(
      Math.round(startSeconds * sampleRate),
      Math.round(endSeconds * sampleRate),
    );

    expect(actual.join()).toBe(expected.join());
  });

  it('is split at 60 s without a gap, even within one chunk', () => {
    const samples = synthesizeUtterance({ sampleRate, durationSeconds: 63 });
    const [first, second] = detectUtterances(samples, sampleRate, samples.length);

    expect(first.samples).toHaveLength(60 * sampleRate);
    expect(second.startSeconds).toBe(first.endSeconds);
  });
});

describe('an utterance in progress', () => {
  function startUtterance() {
    const detector = createUtteranceDetector(sampleRate);
    detector.processSamples(synthesizeRoomNoise({ sampleRate, durationSeconds: 1 }));
    detector.processSamples(synthesizeSpeech({ sampleRate, durationSeconds: 1.01 }));
    return detector;
  }

  it('is reported until it ends', () => {
    const detector = startUtterance();
    expect(detector.isSpeechInProgress()).toBe(true);

    detector.processSamples(synthesizeRoomNoise({ sampleRate }));
    expect(detector.isSpeechInProgress()).toBe(false);
  });

  it('is returned by flush, up to the last sample', () => {
    expect(getTimes(startUtterance().flush())).toEqual([[expect.any(Number), 2.01]]);
  });

  it('is not returned again after a flush', () => {
    const detector = startUtterance();
    detector.flush();

    expect(detector.flush()).toEqual([]);
    expect(detector.processSamples(synthesizeRoomNoise({ sampleRate }))).toEqual([]);
  });
});

describe('no utterance is detected in', () => {
  it('digital silence', () => {
    expect(detectUtterances(new Float32Array(3 * sampleRate))).toEqual([]);
  });

  it('loud steady noise', () => {
    const samples = synthesizeRoomNoise({ sampleRate, durationSeconds: 5, levelDbfs: -20 });

    expect(detectUtterances(samples)).toEqual([]);
  });

  it.each([
    ['strumming', Array.from({ length: 12 }, () => G_CHORD)],
    ['a scale', [45, 48, 50, 52, 55, 57, 60, 62, 64, 67, 69, 72].map((midiNote) => [midiNote])],
  ])("the app's guitar: %s", async (_, chords) => {
    const clip = await renderNoteSequence(
      chords.map((midiNotes) => ({ midiNotes, durationSeconds: 0.25 })),
    );

    expect(detectUtterances(mixIntoRoom(clip.samples), PLAYBACK_SAMPLE_RATE)).toEqual([]);
  });

  it.each([
    [60, 1],
    [200, 4],
  ])("the app's metronome at %d BPM with %d clicks a beat", (bpm, subdivision) => {
    const loop = renderMetronomeLoop({
      bpm,
      subdivision,
      timeSignature: '4/4',
      sampleRate: PLAYBACK_SAMPLE_RATE,
    });
    const samples = mixIntoRoom(loop.subarray(0, 5 * PLAYBACK_SAMPLE_RATE));

    expect(detectUtterances(samples, PLAYBACK_SAMPLE_RATE)).toEqual([]);
  });
});

it.each([0, -1, NaN])('rejects a sample rate of %d', (rate) => {
  expect(() => createUtteranceDetector(rate)).toThrow(RangeError);
});
