import { CLICK_SECONDS, synthesizeClicks } from './click';
import { getAccent, getMeter, getSecondsPerBeat, type TimeSignature } from './meter';
import { assertBpm, METRONOME_TEMPO_RANGE } from './tempo';

/** Clicks per beat. */
export const SUBDIVISIONS = [1, 2, 3, 4] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

export interface MetronomeSettings {
  bpm: number;
  timeSignature: TimeSignature;
  /** Defaults to 1. */
  subdivision?: Subdivision;
}

interface MetronomeLoopOptions extends MetronomeSettings {
  sampleRate: number;
  /** Silence before the first click, taken from the end of the loop. Defaults to 0. */
  leadInSeconds?: number;
}

/** A long file makes any gap that a player leaves at the loop boundary rare. */
export const MIN_LOOP_SECONDS = 30;
const MAX_LEAD_IN_SECONDS = 0.06;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 192_000;

/** The beats of 6/8 are eighth notes already, so they divide only in two. */
export function listSubdivisions(timeSignature: TimeSignature): readonly Subdivision[] {
  return getMeter(timeSignature).beatsPerPulse > 1 ? [1, 2] : SUBDIVISIONS;
}

/** Returns a lead-in that puts the player's start-up and the loop boundary in silence. */
export function getLeadInSeconds({ bpm, timeSignature, subdivision = 1 }: MetronomeSettings) {
  const secondsPerClick = getSecondsPerBeat(bpm, getMeter(timeSignature)) / subdivision;
  return Math.min(MAX_LEAD_IN_SECONDS, (secondsPerClick - CLICK_SECONDS) / 2);
}

/** Renders a whole number of bars, at least `MIN_LOOP_SECONDS` long, to be played as a loop. */
export function renderMetronomeLoop({
  bpm,
  timeSignature,
  sampleRate,
  subdivision = 1,
  leadInSeconds = 0,
}: MetronomeLoopOptions): Int16Array {
  assertBpm(bpm, METRONOME_TEMPO_RANGE);
  if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throw new RangeError(
      `sampleRate must be ${MIN_SAMPLE_RATE}-${MAX_SAMPLE_RATE}, got ${sampleRate}`,
    );
  }
  if (!listSubdivisions(timeSignature).includes(subdivision)) {
    throw new RangeError(`subdivision ${subdivision} is not available in ${timeSignature}`);
  }

  const meter = getMeter(timeSignature);
  const secondsPerBeat = getSecondsPerBeat(bpm, meter);
  const barCount = Math.ceil(MIN_LOOP_SECONDS / (secondsPerBeat * meter.beatsPerBar));
  const clickCount = barCount * meter.beatsPerBar * subdivision;
  const samplesPerClick = (secondsPerBeat * sampleRate) / subdivision;
  const leadInSampleCount = Math.round(leadInSeconds * sampleRate);
  const clicks = synthesizeClicks(sampleRate, 1);

  const samples = new Int16Array(Math.round(clickCount * samplesPerClick));
  for (let clickIndex = 0; clickIndex < clickCount; clickIndex++) {
    const beatIndex = (clickIndex / subdivision) % meter.beatsPerBar;
    const kind = Number.isInteger(beatIndex) ? getAccent(beatIndex, meter) : 'subdivision';
    // Each onset is rounded on its own: adding up a rounded interval would drift.
    samples.set(clicks[kind], leadInSampleCount + Math.round(clickIndex * samplesPerClick));
  }
  return samples;
}
