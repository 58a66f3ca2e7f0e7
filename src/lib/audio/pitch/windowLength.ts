import { clamp } from '@/lib/clamp';

/** Resolves the partials of the lowest strings. It applies until there is a reading. */
const LOW_NOTE_WINDOW_SECONDS = 0.16;
/** A higher note needs only this many periods to be distinguished from the octave below it. */
const RESOLVING_PERIOD_COUNT = 28;
const HIGH_NOTE_WINDOW_SECONDS = 0.1;
/** A longer window would lag behind a turning peg. */
const MAX_WINDOW_SECONDS = 0.24;

/**
 * Returns how much of the latest audio to analyse. A pluck stretches the string, so a note starts
 * loud and sharp, and ends quiet and steady. The window therefore covers the later half of the
 * note: early on that leaves out the attack, and later it averages more of the noise.
 */
export function getWindowSeconds(secondsSinceOnset: number, previousHz: number | null): number {
  const resolvingSeconds = previousHz === null ? Infinity : RESOLVING_PERIOD_COUNT / previousHz;
  const minSeconds = clamp(resolvingSeconds, HIGH_NOTE_WINDOW_SECONDS, LOW_NOTE_WINDOW_SECONDS);
  const preferredSeconds = Math.max(minSeconds, secondsSinceOnset / 2);
  return Math.min(preferredSeconds, secondsSinceOnset, MAX_WINDOW_SECONDS);
}
