import { WAV_HEADER_BYTE_COUNT } from '@/lib/audio/wav';

export interface Pcm {
  samples: Int16Array;
  sampleRate: number;
}

/** Decodes the 16-bit mono WAV files that the app writes. */
export function decodeWav(wavBytes: Uint8Array): Pcm {
  const view = new DataView(wavBytes.buffer, wavBytes.byteOffset, wavBytes.byteLength);
  return {
    samples: new Int16Array(wavBytes.slice(WAV_HEADER_BYTE_COUNT).buffer),
    sampleRate: view.getUint32(24, true),
  };
}

export function convertMidiToHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Returns the amplitude at `frequencyHz`, as a fraction of full scale, under a Hann window. */
export function measureAmplitude(
  { samples, sampleRate }: Pcm,
  frequencyHz: number,
  startSeconds = 0,
  durationSeconds = 1,
): number {
  const startIndex = Math.round(startSeconds * sampleRate);
  const window = samples.subarray(
    startIndex,
    startIndex + Math.round(durationSeconds * sampleRate),
  );
  // The Goertzel algorithm.
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < window.length; index++) {
    const weight = 1 - Math.cos((2 * Math.PI * index) / window.length);
    const current = window[index]! * weight + coefficient * previous - beforePrevious;
    beforePrevious = previous;
    previous = current;
  }
  const power = previous ** 2 + beforePrevious ** 2 - coefficient * previous * beforePrevious;
  return (2 * Math.sqrt(Math.max(0, power))) / window.length / 32_768;
}

/** Whether `midiNote` sounds: its frequency stands out from the quarter tones on both sides. */
export function containsNote(pcm: Pcm, midiNote: number, startSeconds = 0, durationSeconds = 1.5) {
  const [below, amplitude, above] = [-0.5, 0, 0.5].map((offset) =>
    measureAmplitude(pcm, convertMidiToHz(midiNote + offset), startSeconds, durationSeconds),
  );
  return amplitude! > 0.002 && amplitude! > 2 * Math.max(below!, above!);
}

export function measurePeak(samples: Int16Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]!));
  }
  return peak / 32_768;
}

/** Returns the index of each non-zero sample that follows silence or starts the audio. */
export function findOnsets(samples: Int16Array, minSilenceSampleCount = 40): number[] {
  const onsets: number[] = [];
  let lastSoundIndex = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] === 0) continue;
    if (index - lastSoundIndex > minSilenceSampleCount) onsets.push(index);
    lastSoundIndex = index;
  }
  return onsets;
}
