import { INT16_FULL_SCALE } from './clip';
import type { Accent } from './meter';

export type ClickKind = Accent | 'subdivision';

export const CLICK_SECONDS = 0.025;
const CLICK_DECAY_SECONDS = 0.0055;
/** A wood block's second mode is inharmonic, which keeps the click from reading as a pitch. */
const OVERTONE_RATIO = 2.57;
const OVERTONE_SHARE = 0.3;

/** All are above 900 Hz, where a phone's loudspeaker is efficient and a guitar masks little. */
const CLICK_VOICES: Record<ClickKind, { frequencyHz: number; amplitude: number }> = {
  strong: { frequencyHz: 1900, amplitude: 0.95 },
  medium: { frequencyHz: 1500, amplitude: 0.75 },
  weak: { frequencyHz: 1200, amplitude: 0.58 },
  subdivision: { frequencyHz: 950, amplitude: 0.3 },
};

/** Returns a wood-block click that is audible from its first sample and ends at zero. */
function synthesizeClick(kind: ClickKind, sampleRate: number, gain: number): Int16Array {
  const { frequencyHz, amplitude } = CLICK_VOICES[kind];
  const samples = new Int16Array(Math.round(CLICK_SECONDS * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    const seconds = (index + 1) / sampleRate;
    const phase = 2 * Math.PI * frequencyHz * seconds;
    const decay = Math.exp(-seconds / CLICK_DECAY_SECONDS);
    const wave =
      (1 - OVERTONE_SHARE) * Math.sin(phase) +
      OVERTONE_SHARE * decay * Math.sin(OVERTONE_RATIO * phase);
    const taper = 1 - ((index + 1) / samples.length) ** 4;
    samples[index] = INT16_FULL_SCALE * gain * amplitude * decay * taper * wave;
  }
  return samples;
}

/** Returns one click of each kind; `gain` is 0-1. */
export function synthesizeClicks(sampleRate: number, gain: number): Record<ClickKind, Int16Array> {
  return {
    strong: synthesizeClick('strong', sampleRate, gain),
    medium: synthesizeClick('medium', sampleRate, gain),
    weak: synthesizeClick('weak', sampleRate, gain),
    subdivision: synthesizeClick('subdivision', sampleRate, gain),
  };
}
