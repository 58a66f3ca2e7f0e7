/**
 * A formant synthesizer whose output the utterance detector accepts as speech, so that tests need
 * no recordings. The syllables are random and form no words.
 */

type SpeechOptions = {
  durationSeconds?: number;
  sampleRate?: number;
  /** Selects the voice and the syllables. */
  seed?: number;
  levelDbfs?: number;
};

/** The first three formants in Hz of the vowels in "heed", "head", "had", "hod", "hawed", "hud". */
const VOWEL_FORMANTS = [
  [290, 2290, 3010],
  [530, 1840, 2480],
  [660, 1720, 2410],
  [730, 1090, 2440],
  [570, 840, 2410],
  [640, 1190, 2390],
];
const SYLLABLE_SECONDS = 0.21;
const FRICATIVE_FRACTION = 0.25;

/** Returns speech from the first sample to the last. Follow it with 1.5 s of room noise to end it. */
export function synthesizeSpeech(options: SpeechOptions = {}): Float32Array {
  const { durationSeconds = 1.5, sampleRate = 48_000, seed = 1, levelDbfs = -26 } = options;
  const getRandom = createRandomGenerator(seed);
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  const syllableCount = Math.max(1, Math.round(durationSeconds / SYLLABLE_SECONDS));
  const syllableLength = Math.ceil(samples.length / syllableCount);
  const basePitchHz = 120 + 80 * getRandom();

  for (let offset = 0; offset < samples.length; offset += syllableLength) {
    const syllable = samples.subarray(offset, offset + syllableLength);
    const vowelOffset = Math.round(FRICATIVE_FRACTION * syllable.length);
    renderFricative(syllable.subarray(0, vowelOffset), sampleRate, getRandom);
    renderVowel(syllable.subarray(vowelOffset), sampleRate, basePitchHz, getRandom);
  }
  return scaleToLevel(samples, levelDbfs);
}

/** Returns the steady noise of a quiet room. */
export function synthesizeRoomNoise(options: SpeechOptions = {}): Float32Array {
  const { durationSeconds = 1.5, sampleRate = 48_000, seed = 1, levelDbfs = -62 } = options;
  const getRandom = createRandomGenerator(seed);
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  for (let index = 0, state = 0; index < samples.length; index++) {
    state = 0.8 * state + getRandom() - 0.5;
    samples[index] = state;
  }
  return scaleToLevel(samples, levelDbfs);
}

/** Returns a whole microphone signal: 0.5 s of room noise, speech, and enough noise to end it. */
export function synthesizeUtterance(options: SpeechOptions = {}): Float32Array {
  const { durationSeconds = 1.5, sampleRate = 48_000, seed = 1, levelDbfs = -26 } = options;
  const samples = synthesizeRoomNoise({
    durationSeconds: 0.5 + durationSeconds + 1.5,
    sampleRate,
    seed,
    levelDbfs: levelDbfs - 36,
  });
  const offset = Math.round(0.5 * sampleRate);
  synthesizeSpeech(options).forEach((sample, index) => {
    samples[offset + index]! += sample;
  });
  return samples;
}

function renderFricative(output: Float32Array, sampleRate: number, getRandom: () => number): void {
  const resonate = createResonator(sampleRate, 1500);
  const frequencyHz = Math.min(3000 + 2500 * getRandom(), 0.4 * sampleRate);
  for (let index = 0; index < output.length; index++) {
    const envelope = Math.sin((Math.PI * index) / output.length);
    output[index] = envelope * resonate(getRandom() - 0.5, frequencyHz);
  }
  scaleToLevel(output, -16 - 10 * getRandom());
}

/** Filters a jittered pulse train whose pitch and formants both glide. */
function renderVowel(
  output: Float32Array,
  sampleRate: number,
  basePitchHz: number,
  getRandom: () => number,
): void {
  const startIndex = Math.floor(getRandom() * VOWEL_FORMANTS.length);
  const startFormants = VOWEL_FORMANTS[startIndex]!;
  const endFormants = VOWEL_FORMANTS[(startIndex + 2) % VOWEL_FORMANTS.length]!;
  const resonators = [90, 120, 170].map((bandwidthHz) => createResonator(sampleRate, bandwidthHz));
  const startPitchHz = basePitchHz * (0.9 + 0.3 * getRandom());
  const pitchChange = (getRandom() < 0.6 ? -1 : 1) * (0.1 + 0.15 * getRandom());
  let phase = 0;
  let jitter = 1;
  for (let index = 0; index < output.length; index++) {
    const progress = index / output.length;
    phase += (jitter * startPitchHz * (1 + pitchChange * progress)) / sampleRate;
    if (phase >= 1) {
      phase -= 1;
      jitter = 0.985 + 0.03 * getRandom();
    }
    let value = phase - 0.5 + 0.05 * (getRandom() - 0.5);
    for (let formant = 0; formant < resonators.length; formant++) {
      const startHz = startFormants[formant]!;
      value = resonators[formant]!(value, startHz + progress * (endFormants[formant]! - startHz));
    }
    output[index] = value * Math.sqrt(Math.sin(Math.PI * progress));
  }
  scaleToLevel(output, -5 * getRandom());
}

/** Returns a two-pole filter with unit gain at 0 Hz and a variable centre frequency. */
function createResonator(sampleRate: number, bandwidthHz: number) {
  const radius = Math.exp((-Math.PI * bandwidthHz) / sampleRate);
  const feedback2 = -radius * radius;
  let state1 = 0;
  let state2 = 0;
  return (input: number, frequencyHz: number): number => {
    const feedback1 = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
    const output = (1 - feedback1 - feedback2) * input + feedback1 * state1 + feedback2 * state2;
    state2 = state1;
    state1 = output;
    return output;
  };
}

function scaleToLevel(samples: Float32Array, levelDbfs: number): Float32Array {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  const gain = 10 ** (levelDbfs / 20) / Math.sqrt(energy / samples.length);
  for (let index = 0; index < samples.length; index++) samples[index]! *= gain;
  return samples;
}

function createRandomGenerator(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}
