import { PLAYBACK_SAMPLE_RATE, toSampleCount } from './clip';

/**
 * The body of a steel-string acoustic guitar as a cascade of biquad filters, with the coefficients
 * of R. Bristow-Johnson's "Audio EQ Cookbook".
 */

const RESPONSE_SECONDS = 0.08;
/** The top radiates little below the air resonance. */
const LOW_CUTOFF_HZ = 95;
/** A pick releases the string over a finite time, which removes the highest partials. */
const HIGH_CUTOFF_HZ = 6500;

/** The air mode, the top's first modes, then the uneven response of the denser ones. */
const RESONANCES = [
  { frequencyHz: 102, gainDb: 5, quality: 7 },
  { frequencyHz: 198, gainDb: 6, quality: 7 },
  { frequencyHz: 392, gainDb: 5, quality: 6 },
  { frequencyHz: 560, gainDb: 3, quality: 8 },
  { frequencyHz: 740, gainDb: -5, quality: 5 },
  { frequencyHz: 930, gainDb: 4, quality: 8 },
  { frequencyHz: 1220, gainDb: -4, quality: 6 },
  { frequencyHz: 1560, gainDb: 4, quality: 9 },
  { frequencyHz: 2050, gainDb: -4, quality: 8 },
  { frequencyHz: 2600, gainDb: 5, quality: 4 },
  { frequencyHz: 3900, gainDb: 4, quality: 5 },
];

/** `[b0, b1, b2, a0, a1, a2]` */
type Biquad = [number, number, number, number, number, number];

function getBiquadTerms(frequencyHz: number, quality: number) {
  const angle = (2 * Math.PI * frequencyHz) / PLAYBACK_SAMPLE_RATE;
  return { cosine: Math.cos(angle), alpha: Math.sin(angle) / (2 * quality) };
}

function createHighPass(frequencyHz: number): Biquad {
  const { cosine, alpha } = getBiquadTerms(frequencyHz, Math.SQRT1_2);
  return [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha];
}

function createLowPass(frequencyHz: number): Biquad {
  const { cosine, alpha } = getBiquadTerms(frequencyHz, 0.5);
  return [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha];
}

function createPeak({ frequencyHz, gainDb, quality }: (typeof RESONANCES)[number]): Biquad {
  const { cosine, alpha } = getBiquadTerms(frequencyHz, quality);
  const gain = 10 ** (gainDb / 40);
  return [
    1 + alpha * gain,
    -2 * cosine,
    1 - alpha * gain,
    1 + alpha / gain,
    -2 * cosine,
    1 - alpha / gain,
  ];
}

function applyBiquad(samples: Float32Array, [b0, b1, b2, a0, a1, a2]: Biquad): void {
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index]!;
    const output = (b0 * input + firstState) / a0;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    samples[index] = output;
  }
}

let cachedStepResponse: Float32Array | undefined;

/** Returns the sound that a unit step in the force on the bridge radiates. It ends at zero. */
export function getBodyStepResponse(): Float32Array {
  if (cachedStepResponse) return cachedStepResponse;
  const response = new Float32Array(toSampleCount(RESPONSE_SECONDS)).fill(1);
  const filters = [
    createHighPass(LOW_CUTOFF_HZ),
    createLowPass(HIGH_CUTOFF_HZ),
    ...RESONANCES.map(createPeak),
  ];
  for (const filter of filters) applyBiquad(response, filter);
  cachedStepResponse = response.map(
    (sample, index) => sample * (1 - (index / response.length) ** 4),
  );
  return cachedStepResponse;
}
