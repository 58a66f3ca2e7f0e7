import { STEP_LENGTH } from '../../src/lib/audio/utterance/features';
import { applyEqualizer } from './effects';
import type { Random } from './random';
import {
  applyFades,
  applyFilter,
  computeRms,
  convertToGain,
  convertToSampleCount,
  mixSamples,
  transposeSamples,
} from './signal';
import type { Sources } from './sources';

const ACTIVE_RANGE_DB = 28;
const MAX_FILLED_GAP_STEP_COUNT = 5;

/** Returns phrases at about unit RMS, and one label per step: 1 for speech, otherwise 0. */
export function renderSpeechTrack(length: number, sources: Sources, random: Random) {
  const samples = new Float32Array(length);
  const labels = new Uint8Array(length / STEP_LENGTH);
  let stepIndex = random.drawBoolean(0.1) ? 0 : random.drawInteger(0, labels.length / 2);
  while (stepIndex < labels.length) {
    const phrase = drawPhrase(sources, random);
    const phraseLabels = labelSteps(phrase);
    const activeFraction = phraseLabels.reduce((sum, label) => sum + label) / phraseLabels.length;
    const gain = convertToGain(random.drawUniform(-2, 2)) * Math.sqrt(activeFraction);
    mixSamples(samples, phrase, stepIndex * STEP_LENGTH, gain / computeRms(phrase));
    labels.set(phraseLabels.slice(0, labels.length - stepIndex), stepIndex);
    stepIndex += phraseLabels.length + random.drawInteger(12, 130);
  }
  return { samples, labels };
}

/** Returns one word, a short phrase or a sentence, in a transposed and equalized voice. */
function drawPhrase(sources: Sources, random: Random): Float32Array {
  const excerpt = random.drawBoolean(0.2)
    ? random.drawItem(sources.words)
    : drawExcerpt(random.drawItem(sources.sentences), random);
  // The range extends upwards for children's voices.
  const semitones = random.drawBoolean(0.3) ? 0 : random.drawUniform(-3, 4.5);
  const phrase = transposeSamples(excerpt, 2 * excerpt.length, () => semitones);
  applyFades(phrase, 0.015, 0.03);
  applyFilter(phrase, { type: 'highPass', frequencyHz: random.drawUniform(60, 160) });
  applyEqualizer(phrase, random.drawUniform(0, 9), random);
  return phrase;
}

/** Cuts 0.5-5 s at local energy minima, which are mostly word boundaries. */
function drawExcerpt(sentence: Float32Array, random: Random): Float32Array {
  const searchLength = 6 * STEP_LENGTH;
  const length = Math.min(
    convertToSampleCount(random.drawLogUniform(0.5, 5)),
    sentence.length - 3 * searchLength,
  );
  const findMinimum = (index: number) => {
    const levels = computeStepLevels(sentence.subarray(index, index + searchLength));
    return index + Math.round((levels.indexOf(Math.min(...levels)) + 0.5) * STEP_LENGTH);
  };
  const minRms = 0.5 * computeRms(sentence);
  // An excerpt within a pause is redrawn, since its noise would be labelled as speech.
  for (;;) {
    const index = random.drawInteger(0, sentence.length - length - searchLength);
    const excerpt = sentence.subarray(findMinimum(index), findMinimum(index + length));
    if (computeRms(excerpt) > minRms) return excerpt;
  }
}

function computeStepLevels(samples: Float32Array): number[] {
  return Array.from({ length: Math.ceil(samples.length / STEP_LENGTH) }, (_, index) =>
    computeRms(samples.subarray(index * STEP_LENGTH, (index + 1) * STEP_LENGTH)),
  );
}

/** Labels the steps near the peak level and above the noise floor, and the short gaps between. */
function labelSteps(phrase: Float32Array): number[] {
  const levels = computeStepLevels(phrase);
  const peakLevel = Math.max(...levels);
  const noiseLevel = Math.min(2 * Math.min(...levels.slice(1, -2)), 0.2 * peakLevel);
  const threshold = Math.max(peakLevel * convertToGain(-ACTIVE_RANGE_DB), noiseLevel);
  const labels = levels.map(() => 0);
  let lastActiveIndex = -Infinity;
  levels.forEach((level, index) => {
    if (level < threshold) return;
    const isShortGap = index - lastActiveIndex <= MAX_FILLED_GAP_STEP_COUNT + 1;
    labels.fill(1, isShortGap ? lastActiveIndex : index, index + 1);
    lastActiveIndex = index;
  });
  return labels;
}
