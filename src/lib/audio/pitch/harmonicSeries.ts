import { computeCents } from './cents';
import type { Peak, PeakList } from './peaks';

const MAX_HARMONIC = 16;
/** Discounts high harmonics, so that a subharmonic that matches the same peaks scores lower. */
const HARMONIC_GAINS = Float64Array.from({ length: MAX_HARMONIC + 1 }, (_, harmonic) =>
  harmonic === 0 ? 0 : harmonic ** -0.25,
);
const TOLERANCE_HZ = 1.5;
/** Allows for string stiffness, which raises high partials above their harmonic. */
const RELATIVE_TOLERANCE = 0.012;
const MAX_TOLERANCE_PER_FUNDAMENTAL = 0.15;
/** Higher partials of a stiff string are too sharp to refine the fundamental. */
const MAX_REFINEMENT_HARMONIC = 6;
/** Outlier scale of each refinement pass. The first pass is a plain weighted mean. */
const REFINEMENT_SCALES_CENTS = [Infinity, 10, 10];

export type HarmonicSeries = {
  fundamentalHz: number;
  /** Indexed by harmonic number; null where no peak matches. */
  readonly partials: (Peak | null)[];
  score: number;
  totalWeight: number;
  totalSnr: number;
};

export function createHarmonicSeries(): HarmonicSeries {
  const partials = Array.from({ length: MAX_HARMONIC + 1 }, () => null);
  return { fundamentalHz: 0, partials, score: 0, totalWeight: 0, totalSnr: 0 };
}

/** Overwrites `series` with the highest-weight peak at each harmonic of `fundamentalHz`. */
export function matchHarmonics(
  peaks: PeakList,
  fundamentalHz: number,
  series: HarmonicSeries,
): void {
  const { items, count } = peaks;
  const { partials } = series;
  const maxToleranceHz = TOLERANCE_HZ + MAX_TOLERANCE_PER_FUNDAMENTAL * fundamentalHz;
  partials.fill(null);
  for (let index = 0; index < count; index++) {
    const peak = items[index]!;
    const { frequencyHz } = peak;
    const harmonic = Math.round(frequencyHz / fundamentalHz);
    if (harmonic > MAX_HARMONIC) break;
    const deviationHz = Math.abs(frequencyHz - harmonic * fundamentalHz);
    const isMatch =
      deviationHz < maxToleranceHz && deviationHz < TOLERANCE_HZ + RELATIVE_TOLERANCE * frequencyHz;
    if (isMatch && peak.weight >= (partials[harmonic]?.weight ?? 0)) partials[harmonic] = peak;
  }

  series.fundamentalHz = fundamentalHz;
  series.score = 0;
  series.totalWeight = 0;
  series.totalSnr = 0;
  for (let harmonic = 1; harmonic <= MAX_HARMONIC; harmonic++) {
    const peak = partials[harmonic];
    if (!peak) continue;
    series.score += peak.weight * HARMONIC_GAINS[harmonic]!;
    series.totalWeight += peak.weight;
    series.totalSnr += peak.snr;
  }
}

/** Returns the weighted mean of frequency / harmonic, reweighted to suppress outliers. */
export function refineFundamental({ fundamentalHz, partials }: HarmonicSeries): number {
  let estimateHz = fundamentalHz;
  for (const scaleCents of REFINEMENT_SCALES_CENTS) {
    let weightedSum = 0;
    let totalWeight = 0;
    for (let harmonic = 1; harmonic <= MAX_REFINEMENT_HARMONIC; harmonic++) {
      const peak = partials[harmonic];
      if (!peak) continue;
      const impliedHz = peak.frequencyHz / harmonic;
      const weight =
        peak.novelAmplitude / (1 + (computeCents(impliedHz, estimateHz) / scaleCents) ** 2);
      weightedSum += weight * impliedHz;
      totalWeight += weight;
    }
    if (totalWeight > 0) estimateHz = weightedSum / totalWeight;
  }
  return estimateHz;
}
