import { MAX_RECORDING_SECONDS, MIN_SPEECH_SECONDS, RECORDING_SAMPLE_RATE } from '@fretside/core';

import { computeLevelDbfs, computeMeterLevel } from './inputLevel';
import { createResampler } from './resampler';
import { STEP_LENGTH, STEP_SECONDS } from './utterance/features';
import { createSpeechAnalyzer } from './utterance/speechAnalyzer';

export type VoiceRecorder = {
  /** Appends a mono chunk of any length. Samples past MAX_RECORDING_SECONDS are dropped. */
  processSamples(samples: Float32Array): void;
  /** The latest chunk's level for a meter, 0-1. */
  getLevel(): number;
  getDurationSeconds(): number;
  /** True once the recording has reached MAX_RECORDING_SECONDS. */
  isFull(): boolean;
  /** Whether the recording may hold MIN_SPEECH_SECONDS of speech. False for steady noise. */
  hasSpeech(): boolean;
  /** The recording at RECORDING_SAMPLE_RATE, for `encodeAudioRef`. */
  getSamples(): Float32Array;
};

const MAX_SAMPLE_COUNT = MAX_RECORDING_SECONDS * RECORDING_SAMPLE_RATE;

// The user asked to be recorded, so these are lenient: transcription rejects audio without words.
const MIN_SPEECH_PROBABILITY = 0.3;
const MIN_LEVEL_ABOVE_NOISE_DB = 10;
/** Credit for the weak sounds at the edges of a phrase, which neither test detects. */
const PHRASE_EDGE_SECONDS = 0.12;
const NOISE_LEVEL_QUANTILE = 0.1;
/** A lower level is digital silence from a starting stream, and not the room's noise. */
const MIN_NOISE_DBFS = -100;

/** Creates the buffer of one recording with the microphone button. */
export function createVoiceRecorder(sampleRate: number): VoiceRecorder {
  const resampler = createResampler(sampleRate, RECORDING_SAMPLE_RATE);
  const recording = new Float32Array(MAX_SAMPLE_COUNT);
  const stepLevels: number[] = [];
  const stepProbabilities: number[] = [];
  const analyzeSamples = createSpeechAnalyzer((probability) => stepProbabilities.push(probability));
  let sampleCount = 0;
  let meterLevel = 0;

  return {
    processSamples(samples) {
      const resampled = resampler.processSamples(samples);
      const accepted = resampled.subarray(0, MAX_SAMPLE_COUNT - sampleCount);
      recording.set(accepted, sampleCount);
      sampleCount += accepted.length;
      meterLevel = computeMeterLevel(resampled);
      analyzeSamples(accepted);
      while ((stepLevels.length + 1) * STEP_LENGTH <= sampleCount) {
        const offset = stepLevels.length * STEP_LENGTH;
        stepLevels.push(computeLevelDbfs(recording.subarray(offset, offset + STEP_LENGTH)));
      }
    },
    getLevel: () => meterLevel,
    getDurationSeconds: () => sampleCount / RECORDING_SAMPLE_RATE,
    isFull: () => sampleCount === MAX_SAMPLE_COUNT,
    hasSpeech: () => estimateSpeechSeconds(stepLevels, stepProbabilities) >= MIN_SPEECH_SECONDS,
    getSamples: () => recording.subarray(0, sampleCount),
  };
}

/**
 * Counts the steps that the network accepts, which covers speech over a guitar, and those well
 * above the noise level, which covers voices unlike the training data, such as a whisper.
 */
function estimateSpeechSeconds(levels: number[], probabilities: number[]): number {
  const sortedLevels = levels
    .filter((level) => level > MIN_NOISE_DBFS)
    .sort((left, right) => left - right);
  const noiseLevel = sortedLevels[Math.floor(NOISE_LEVEL_QUANTILE * sortedLevels.length)];
  if (noiseLevel === undefined) return 0;

  const speechSteps = levels.filter(
    (level, index) =>
      level > noiseLevel + MIN_LEVEL_ABOVE_NOISE_DB ||
      (probabilities[index] ?? 0) > MIN_SPEECH_PROBABILITY,
  );
  return speechSteps.length * STEP_SECONDS + PHRASE_EDGE_SECONDS;
}
