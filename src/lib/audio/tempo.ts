import { clamp } from '@/lib/clamp';

export interface TempoRange {
  minBpm: number;
  maxBpm: number;
}

export const METRONOME_TEMPO_RANGE: TempoRange = { minBpm: 30, maxBpm: 300 };
export const PLAY_ALONG_TEMPO_RANGE: TempoRange = { minBpm: 40, maxBpm: 220 };

const TAP_RESET_MS = 2500;
const TAP_INTERVAL_COUNT = 4;

/** Rounds `bpm` to a whole number inside `range`. */
export function clampBpm(bpm: number, range: TempoRange): number {
  return clamp(Math.round(bpm), range.minBpm, range.maxBpm);
}

export function assertBpm(bpm: number, { minBpm, maxBpm }: TempoRange): void {
  if (!(bpm >= minBpm && bpm <= maxBpm)) {
    throw new RangeError(`bpm must be ${minBpm}-${maxBpm}, got ${bpm}`);
  }
}

interface TapTempo {
  /** Returns the unrounded BPM, or null for the first tap of a series. */
  addTap(timeMs: number): number | null;
}

/** Tap tempo: the median of the last four intervals. A pause of 2.5 s starts a new series. */
export function createTapTempo(): TapTempo {
  let previousTapMs = -Infinity;
  let intervalsMs: number[] = [];

  return {
    addTap(timeMs) {
      const intervalMs = timeMs - previousTapMs;
      previousTapMs = timeMs;
      if (intervalMs > TAP_RESET_MS || intervalMs <= 0) {
        intervalsMs = [];
        return null;
      }
      intervalsMs = [...intervalsMs, intervalMs].slice(-TAP_INTERVAL_COUNT);
      return 60_000 / getMedian(intervalsMs);
    },
  };
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
}

/** Each Italian marking with the tempo at which the next one starts. */
const TEMPO_MARKINGS = [
  ['grave', 40],
  ['largo', 60],
  ['larghetto', 66],
  ['adagio', 76],
  ['andante', 108],
  ['moderato', 120],
  ['allegro', 156],
  ['vivace', 176],
  ['presto', 200],
  ['prestissimo', Infinity],
] as const;

export function getTempoMarking(bpm: number) {
  return TEMPO_MARKINGS.find(([, endBpm]) => bpm < endBpm)![0];
}
