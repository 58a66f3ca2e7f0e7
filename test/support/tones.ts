export interface ToneOptions {
  frequencyHz: number;
  sampleRate?: number;
  durationSeconds?: number;
  /** The relative amplitude of each harmonic. The default is a sawtooth's. */
  getAmplitude?: (harmonic: number) => number;
  /** The exponential decay rate of each harmonic, per second. */
  getDecayRate?: (harmonic: number) => number;
  /** Selects the initial phases. */
  phaseSeed?: number;
}

const MAX_HARMONIC = 16;
const TONE_GAIN = 0.1;

/** Returns a band-limited harmonic tone. */
export function generateTone({
  frequencyHz,
  sampleRate = 48_000,
  durationSeconds = 0.5,
  getAmplitude = (harmonic) => 1 / harmonic,
  getDecayRate = () => 0,
  phaseSeed = 1,
}: ToneOptions): Float32Array {
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  const harmonicCount = Math.min(MAX_HARMONIC, sampleRate / 2 / frequencyHz);
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const phaseStep = (2 * Math.PI * harmonic * frequencyHz) / sampleRate;
    const initialPhase = phaseSeed * harmonic ** 2;
    const decayPerSample = Math.exp(-getDecayRate(harmonic) / sampleRate);
    let amplitude = TONE_GAIN * getAmplitude(harmonic);
    for (let index = 0; index < samples.length && amplitude > 0; index++) {
      samples[index]! += amplitude * Math.sin(initialPhase + phaseStep * index);
      amplitude *= decayPerSample;
    }
  }
  return samples;
}

/** Returns the sum of signals that each start at their own sample index. */
export function mixSignals(...parts: [samples: Float32Array, startIndex: number][]): Float32Array {
  const length = Math.max(...parts.map(([samples, startIndex]) => startIndex + samples.length));
  const mix = new Float32Array(length);
  for (const [samples, startIndex] of parts) {
    for (let index = 0; index < samples.length; index++)
      mix[startIndex + index]! += samples[index]!;
  }
  return mix;
}

/** Returns a seeded generator of uniform values in 0-1 (Park and Miller's minimal standard). */
export function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

export function generateWhiteNoise(length: number, amplitude: number, seed = 1): Float32Array {
  const getRandom = createRandomGenerator(seed);
  return Float32Array.from({ length }, () => amplitude * (2 * getRandom() - 1));
}
