import { createDecimator } from './pitch/decimator';
import { createFundamentalEstimator } from './pitch/fundamentalEstimator';
import { createNoveltyMeter, MAX_NOVELTY_WINDOW_LENGTH } from './pitch/novelty';
import { createOnsetDetector } from './pitch/onsetDetector';
import { createPeakFinder } from './pitch/peaks';
import { computeAmplitudes, createSpectrumAnalyzer, FFT_LENGTH } from './pitch/spectrum';
import { getWindowSeconds } from './pitch/windowLength';

const MIN_SAMPLE_RATE = 8000;
const MIN_WINDOW_SECONDS = 0.045;
/** A stream can start with mains hum, whose partials a shorter window does not resolve. */
const MIN_INITIAL_WINDOW_SECONDS = 0.09;
const NOVELTY_WINDOW_SECONDS = 0.12;
const MIN_HOP_SECONDS = 0.04;
/** Chunks are appended in segments, so that the three novelty windows are still in the history. */
const MAX_SEGMENT_LENGTH = FFT_LENGTH / 2;
/** -120 dBFS, below the quantization noise of 16-bit audio. */
const MIN_PEAK_AMPLITUDE = 1e-6;
/** Upper bound on the amplitude of a decimation alias, relative to `estimateTrebleLevel`. */
const MAX_ALIAS_RATIO = 0.01;
const TREBLE_LEVEL_STRIDE = 37;

export type PitchTracker = {
  /** Returns the pitch in Hz at the end of `samples`, or null when no note in range is sounding. */
  processSamples(samples: Float32Array): number | null;
};

/**
 * Creates a streaming pitch tracker for one guitar string at 70-1,400 Hz. It matches spectral peaks
 * to a harmonic series, in a window that follows the latest pluck. See docs/pitch-tracker.md.
 */
export function createPitchTracker(sampleRate: number): PitchTracker {
  if (!Number.isFinite(sampleRate) || sampleRate < MIN_SAMPLE_RATE) {
    throw new RangeError(`sampleRate must be at least ${MIN_SAMPLE_RATE} Hz, got ${sampleRate}`);
  }
  const decimator = createDecimator(sampleRate);
  const analysisRate = decimator.outputRate;
  const noveltyLength = Math.min(
    MAX_NOVELTY_WINDOW_LENGTH,
    Math.round(NOVELTY_WINDOW_SECONDS * analysisRate),
  );

  const onsetDetector = createOnsetDetector(analysisRate);
  const analyzer = createSpectrumAnalyzer(FFT_LENGTH);
  const peakFinder = createPeakFinder(analysisRate);
  const estimator = createFundamentalEstimator();
  const history = new Float32Array(3 * noveltyLength + MAX_SEGMENT_LENGTH);
  const spectrum = new Float64Array(peakFinder.binCount);
  const noveltyMeter = createNoveltyMeter();
  let minWindowSeconds = MIN_INITIAL_WINDOW_SECONDS;
  let samplesSinceOnset = 0;
  let samplesSinceAnalysis = 0;
  let isNoveltyFinal = true;
  let pitchHz: number | null = null;

  function appendSegment(segment: Float32Array): void {
    history.copyWithin(0, segment.length);
    history.set(segment, history.length - segment.length);
    samplesSinceOnset += segment.length;
    samplesSinceAnalysis += segment.length;

    const onsetAge = onsetDetector.processSamples(segment);
    if (onsetAge !== null) {
      samplesSinceOnset = onsetAge;
      minWindowSeconds = MIN_WINDOW_SECONDS;
      isNoveltyFinal = false;
      pitchHz = null;
      estimator.reset();
    }
    if (samplesSinceOnset >= noveltyLength) updateNovelty();
  }

  /** The measurement is repeated with longer windows until they reach `noveltyLength`. */
  function updateNovelty(): void {
    if (isNoveltyFinal) return;
    const windowLength = Math.min(noveltyLength, samplesSinceOnset);
    noveltyMeter.measureOnset(history, history.length - samplesSinceOnset, windowLength);
    isNoveltyFinal = windowLength === noveltyLength;
  }

  function estimatePitch(minAmplitude: number): number | null {
    const secondsSinceOnset = samplesSinceOnset / analysisRate;
    if (secondsSinceOnset < minWindowSeconds) return null;
    const windowSeconds = getWindowSeconds(secondsSinceOnset, pitchHz);
    const windowLength = Math.min(FFT_LENGTH, Math.round(windowSeconds * analysisRate));
    updateNovelty();
    computeAmplitudes(analyzer.computeSpectrum(history.subarray(-windowLength)), spectrum);
    const peaks = peakFinder.findPeaks(spectrum, noveltyMeter, windowLength, minAmplitude);
    return estimator.estimateFundamental(peaks, secondsSinceOnset);
  }

  return {
    processSamples(samples) {
      const decimated = decimator.processSamples(samples);
      for (let start = 0; start < decimated.length; start += MAX_SEGMENT_LENGTH) {
        appendSegment(decimated.subarray(start, start + MAX_SEGMENT_LENGTH));
      }
      if (samplesSinceAnalysis >= MIN_HOP_SECONDS * analysisRate) {
        samplesSinceAnalysis = 0;
        pitchHz = estimatePitch(
          MIN_PEAK_AMPLITUDE + MAX_ALIAS_RATIO * estimateTrebleLevel(samples),
        );
      }
      return pitchHz;
    },
  };
}

/** Returns the mean absolute first difference of a sparse subset of `samples`. */
function estimateTrebleLevel(samples: Float32Array): number {
  let sum = 0;
  for (let index = 1; index < samples.length; index += TREBLE_LEVEL_STRIDE) {
    sum += Math.abs(samples[index]! - samples[index - 1]!);
  }
  return sum / Math.ceil(samples.length / TREBLE_LEVEL_STRIDE);
}
