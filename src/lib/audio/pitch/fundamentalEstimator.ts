import { isSameNote } from './cents';
import { createHarmonicSeries, matchHarmonics, refineFundamental } from './harmonicSeries';
import type { PeakList } from './peaks';

/** The tuner's range of 70-1,400 Hz, with a quarter tone of margin. */
const MIN_PITCH_HZ = 68;
const MAX_PITCH_HZ = 1440;
/** Candidates outside the range compete too, so that such a tone is not read an octave off. */
const MIN_CANDIDATE_HZ = 25;
/** A dense series below the range matches unrelated peaks by chance. */
const BELOW_RANGE_PENALTY = 0.9;
const MAINS_FREQUENCIES_HZ = [50, 60];
const CANDIDATE_PEAK_COUNT = 5;
const MAX_CANDIDATE_DIVISOR = 6;

const CONTINUITY_BONUS = 1.15;
/** Below this total SNR, the weaker partials of the tracked note may be under the noise floor. */
const LOW_SNR = 3000;
const LOW_SNR_CONTINUITY_BONUS = 1.5;
/** Attack noise can mask a low string's odd partials, so an early estimate may be an octave high. */
const ATTACK_SECONDS = 0.3;

/** A shorter signal does not resolve the partials of the octave below the candidate. */
const MIN_PERIOD_COUNT = 6;
const MIN_MATCHED_WEIGHT_FRACTION = 0.4;
const MIN_ACQUISITION_SNR = 150;
const MIN_TRACKING_SNR = 40;

export type FundamentalEstimator = {
  /** Forgets the tracked pitch. Call it at each onset. */
  reset(): void;
  /** Returns the fundamental in Hz that best explains `peaks`, or null. */
  estimateFundamental(peaks: PeakList, secondsSinceOnset: number): number | null;
};

export function createFundamentalEstimator(): FundamentalEstimator {
  const series = createHarmonicSeries();
  let trackedHz: number | null = null;

  function scoreCandidate(peaks: PeakList, candidateHz: number, isAttack: boolean): number {
    // The second partial of a high note remains after its fundamental has decayed.
    if (candidateHz > MAX_PITCH_HZ && isSameNote(candidateHz / 2, trackedHz)) return 0;
    matchHarmonics(peaks, candidateHz, series);
    const score = candidateHz < MIN_PITCH_HZ ? BELOW_RANGE_PENALTY * series.score : series.score;
    const isContinuous =
      isSameNote(candidateHz, trackedHz) || (isAttack && isSameNote(2 * candidateHz, trackedHz));
    if (!isContinuous) return score;
    return score * (series.totalSnr < LOW_SNR ? LOW_SNR_CONTINUITY_BONUS : CONTINUITY_BONUS);
  }

  /** Scores the subharmonics of the strongest peaks. Returns null if mains hum scores as high. */
  function selectCandidate(peaks: PeakList, isAttack: boolean): number | null {
    let bestHz: number | null = null;
    let bestScore = 0;
    for (let index = 0; index < peaks.count; index++) {
      const peak = peaks.items[index]!;
      if (countPeaksAboveWeight(peaks, peak.weight) >= CANDIDATE_PEAK_COUNT) continue;
      const maxDivisor = Math.min(MAX_CANDIDATE_DIVISOR, peak.frequencyHz / MIN_CANDIDATE_HZ);
      for (let divisor = 1; divisor <= maxDivisor; divisor++) {
        const score = scoreCandidate(peaks, peak.frequencyHz / divisor, isAttack);
        if (score <= bestScore) continue;
        bestScore = score;
        bestHz = peak.frequencyHz / divisor;
      }
    }
    for (const mainsHz of MAINS_FREQUENCIES_HZ) {
      matchHarmonics(peaks, mainsHz, series);
      if (series.score >= bestScore) return null;
    }
    return bestHz;
  }

  return {
    reset() {
      trackedHz = null;
    },
    estimateFundamental(peaks, secondsSinceOnset) {
      const candidateHz = selectCandidate(peaks, secondsSinceOnset < ATTACK_SECONDS);
      if (candidateHz === null || candidateHz * secondsSinceOnset < MIN_PERIOD_COUNT) return null;
      matchHarmonics(peaks, candidateHz, series);
      if (series.totalWeight < MIN_MATCHED_WEIGHT_FRACTION * sumWeights(peaks)) return null;
      const frequencyHz = refineFundamental(series);
      const minSnr = isSameNote(frequencyHz, trackedHz) ? MIN_TRACKING_SNR : MIN_ACQUISITION_SNR;
      if (series.totalSnr < minSnr) return null;
      trackedHz = frequencyHz;
      return frequencyHz >= MIN_PITCH_HZ && frequencyHz <= MAX_PITCH_HZ ? frequencyHz : null;
    },
  };
}

function countPeaksAboveWeight({ items, count }: PeakList, weight: number): number {
  let peakCount = 0;
  for (let index = 0; index < count; index++) {
    if (items[index]!.weight > weight) peakCount++;
  }
  return peakCount;
}

function sumWeights({ items, count }: PeakList): number {
  let totalWeight = 0;
  for (let index = 0; index < count; index++) totalWeight += items[index]!.weight;
  return totalWeight;
}
