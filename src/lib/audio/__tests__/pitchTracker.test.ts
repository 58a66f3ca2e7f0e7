import fc from 'fast-check';

import {
  createRandomGenerator,
  generateTone,
  generateWhiteNoise,
  mixSignals,
  type ToneOptions,
} from '../../../../test/support/tones';
import { computeCents } from '../pitch/cents';
import { createPitchTracker } from '../pitchTracker';

const SAMPLE_RATES = [16_000, 44_100, 48_000];
const STANDARD_STRINGS_HZ = [82.41, 110, 146.83, 196, 246.94, 329.63];
const DADGAD_STRINGS_HZ = [73.42, 110, 146.83, 196, 220, 293.66];
const RANGE_FREQUENCIES_HZ = Array.from({ length: 13 }, (_, index) => 70 * 20 ** (index / 12));
const PLUCK = { getDecayRate: (harmonic: number) => 1 + 0.5 * harmonic };
const TIMBRES: Record<string, Partial<ToneOptions>> = {
  sine: { getAmplitude: (harmonic) => Number(harmonic === 1) },
  sawtooth: {},
  'fundamental 20 dB down': { getAmplitude: (harmonic) => (harmonic === 1 ? 0.05 : 1 / harmonic) },
  'fundamental decaying first': { getDecayRate: (harmonic) => (harmonic === 1 ? 14 : 1) },
};

/** Feeds uneven chunks of 5-110 ms, and returns the readings from `startSeconds` on. */
function trackPitch(samples: Float32Array, sampleRate: number, startSeconds = 0) {
  const tracker = createPitchTracker(sampleRate);
  const getRandom = createRandomGenerator(samples.length);
  const readings: (number | null)[] = [];
  for (let start = 0; start < samples.length;) {
    const end = start + Math.round((0.005 + 0.105 * getRandom()) * sampleRate);
    const pitchHz = tracker.processSamples(samples.subarray(start, end));
    if (end >= startSeconds * sampleRate) readings.push(pitchHz);
    start = end;
  }
  return readings;
}

function expectPitch(readings: (number | null)[], frequencyHz: number, toleranceCents: number) {
  const errors = readings.map((pitchHz) => Math.abs(computeCents(pitchHz ?? 0, frequencyHz)));
  expect(readings).not.toHaveLength(0);
  expect(
    readings
      .filter((_, index) => errors[index]! > toleranceCents)
      .map((pitchHz) => ({ frequencyHz, pitchHz })),
  ).toEqual([]);
}

function expectNoPitch(readings: (number | null)[]) {
  expect(new Set(readings)).toEqual(new Set([null]));
}

describe.each(SAMPLE_RATES)('at %i Hz', (sampleRate) => {
  it.each(Object.keys(TIMBRES))('reads 70-1,400 Hz within 1 cent: %s', (timbre) => {
    for (const frequencyHz of RANGE_FREQUENCIES_HZ) {
      const tone = generateTone({ frequencyHz, sampleRate, ...TIMBRES[timbre] });
      expectPitch(trackPitch(tone, sampleRate, 0.2), frequencyHz, 1);
    }
  });

  it.each([31, 41.2, 55, 61.7, 65.4, 1500, 1600, 2000, 2800, 3500, 5000, 7000])(
    'gives no reading for %d Hz',
    (frequencyHz) => {
      expectNoPitch(trackPitch(generateTone({ frequencyHz, sampleRate }), sampleRate));
    },
  );
});

it.each([8000, 11_025, 22_050, 96_000])('reads a tone at %i Hz', (sampleRate) => {
  const tone = generateTone({ frequencyHz: 110, sampleRate });
  expectPitch(trackPitch(tone, sampleRate, 0.2), 110, 1);
});

describe('a second pluck', () => {
  const sampleRate = 16_000;
  const pluckSeconds = 0.6;

  function trackSecondPluck(
    firstHz: number,
    secondHz: number,
    isFirstRinging: boolean,
    phaseSeed = 2,
  ) {
    const durationSeconds = isFirstRinging ? 2 * pluckSeconds : pluckSeconds;
    const first = generateTone({ frequencyHz: firstHz, sampleRate, durationSeconds, ...PLUCK });
    const second = generateTone({ frequencyHz: secondHz, sampleRate, phaseSeed, ...PLUCK });
    const mix = mixSignals([first, 0], [second, pluckSeconds * sampleRate]);
    return trackPitch(
      mix.subarray(0, pluckSeconds * sampleRate + second.length),
      sampleRate,
      pluckSeconds + 0.25,
    );
  }

  it('of the same string reads its new pitch within 250 ms', () => {
    const pluck = fc.record({
      firstHz: fc.constantFrom(...STANDARD_STRINGS_HZ, ...DADGAD_STRINGS_HZ),
      cents: fc.integer({ min: -30, max: 30 }),
      phaseSeed: fc.integer({ min: 1, max: 100 }),
    });
    fc.assert(
      fc.property(pluck, ({ firstHz, cents, phaseSeed }) => {
        const secondHz = firstHz * 2 ** (cents / 1200);
        expectPitch(trackSecondPluck(firstHz, secondHz, false, phaseSeed), secondHz, 1);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([false, true])(
    'of another string reads within 250 ms (first ringing: %s)',
    (isRinging) => {
      for (const stringsHz of [STANDARD_STRINGS_HZ, DADGAD_STRINGS_HZ]) {
        for (const firstHz of stringsHz) {
          for (const secondHz of stringsHz.filter((frequencyHz) => frequencyHz !== firstHz)) {
            expectPitch(trackSecondPluck(firstHz, secondHz, isRinging), secondHz, 5);
          }
        }
      }
    },
  );
});

describe('interference', () => {
  const sampleRate = 48_000;
  const noise = generateWhiteNoise(3 * sampleRate, 0.03);

  it('gives no reading for noise', () => {
    expectNoPitch(trackPitch(noise, sampleRate));
  });

  it.each([49.9, 60.1])('gives no reading for %d Hz hum', (frequencyHz) => {
    const hum = generateTone({ frequencyHz, durationSeconds: 2 });
    expectNoPitch(trackPitch(mixSignals([noise, 0], [hum, sampleRate]), sampleRate));
  });

  it.each([49.8, 60.2])(
    'gives no reading as a stream starts with high-passed %d Hz hum',
    (frequencyHz) => {
      const getAmplitude = (harmonic: number) =>
        harmonic >= 3 && harmonic <= 8 ? 1 / harmonic : 0;
      for (let phaseSeed = 1; phaseSeed <= 20; phaseSeed++) {
        const hum = generateTone({ frequencyHz, durationSeconds: 0.1, getAmplitude, phaseSeed });
        const tracker = createPitchTracker(sampleRate);
        expectNoPitch(
          [hum.subarray(0, 2400), hum.subarray(2400)].map((chunk) => tracker.processSamples(chunk)),
        );
      }
    },
  );

  it('reads a low string without its fundamental, over noise and hum', () => {
    const hum = generateTone({
      frequencyHz: 50,
      durationSeconds: 1,
      getAmplitude: (harmonic) => 0.1 / harmonic,
    });
    const tone = generateTone({
      frequencyHz: 82.41,
      getAmplitude: (harmonic) => (harmonic === 1 ? 0 : 1 / harmonic),
    });
    const mix = mixSignals([noise.subarray(0, sampleRate), 0], [hum, 0], [tone, sampleRate / 2]);
    expectPitch(trackPitch(mix, sampleRate, 0.7), 82.41, 3);
  });

  it('reads a clipped tone with a DC offset', () => {
    const tone = generateTone({ frequencyHz: 196 }).map((sample) => Math.min(1, 0.3 + 8 * sample));
    expectPitch(trackPitch(tone, sampleRate, 0.2), 196, 1);
  });

  it('stops reading once the string is muted', () => {
    const mix = mixSignals(
      [generateTone({ frequencyHz: 110 }), 0],
      [new Float32Array(sampleRate), 0],
    );
    expectNoPitch(trackPitch(mix, sampleRate, 0.75));
  });
});

describe('input', () => {
  it.each([0, 0.5, NaN, Infinity])(
    'of constant %d gives no reading, and the tracker recovers',
    (value) => {
      const tracker = createPitchTracker(48_000);
      expect(tracker.processSamples(new Float32Array(4800).fill(value))).toBeNull();
      expect(tracker.processSamples(new Float32Array(0))).toBeNull();
      tracker.processSamples(new Float32Array(480));
      expectPitch([tracker.processSamples(generateTone({ frequencyHz: 110 }))], 110, 1);
    },
  );

  it.each([1, 128, 96_000])('in chunks of %i samples gives the same reading', (chunkLength) => {
    const tone = generateTone({
      frequencyHz: 110,
      durationSeconds: Math.max(0.3, chunkLength / 48_000),
    });
    const tracker = createPitchTracker(48_000);
    let pitchHz = null;
    for (let start = 0; start < tone.length; start += chunkLength) {
      pitchHz = tracker.processSamples(tone.subarray(start, start + chunkLength));
    }
    expectPitch([pitchHz], 110, 1);
  });

  it.each([0, 4000, NaN])('at a sample rate of %d is rejected', (sampleRate) => {
    expect(() => createPitchTracker(sampleRate)).toThrow('sampleRate must be at least 8000 Hz');
  });
});
