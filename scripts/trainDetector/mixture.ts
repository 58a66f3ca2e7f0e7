import { RECORDING_SAMPLE_RATE as SAMPLE_RATE } from '@fretside/core';

import { STEP_LENGTH } from '../../src/lib/audio/utterance/features';
import { applyEqualizer, applyReverberation } from './effects';
import { renderGuitarTrack } from './guitarTrack';
import type { Random } from './random';
import {
  applyFades,
  applyFilter,
  computeRms,
  convertToGain,
  convertToSampleCount,
  generateSamples,
  mixSamples,
  scaleSamples,
} from './signal';
import type { Sources } from './sources';
import { renderSpeechTrack } from './speechTrack';

export type MixtureRecipe = { speechProbability: number; hasSlides: boolean };

export const MIXTURE_STEP_COUNT = 200;
const LENGTH = MIXTURE_STEP_COUNT * STEP_LENGTH;

/** Returns 8 s as a phone in a room would record it, and one speech label per step. */
export function renderMixture(sources: Sources, recipe: MixtureRecipe, random: Random) {
  const hasSpeech = random.drawBoolean(recipe.speechProbability);
  const hasGuitar = random.drawBoolean(hasSpeech ? 0.82 : 0.92);
  const { samples, labels } = hasSpeech
    ? renderSpeechTrack(LENGTH, sources, random)
    : { samples: new Float32Array(LENGTH), labels: new Uint8Array(MIXTURE_STEP_COUNT) };

  // Speech has unit RMS, so the other levels are relative to it.
  const mixAtLevel = (track: Float32Array, minDb: number, maxDb: number, offset = 0) => {
    const gain = convertToGain(random.drawUniform(minDb, maxDb)) / computeRms(track);
    mixSamples(samples, track, offset, gain);
  };
  if (hasGuitar) {
    const guitar = renderGuitarTrack(LENGTH, sources, recipe.hasSlides, random);
    applyFilter(guitar, { type: 'highPass', frequencyHz: random.drawUniform(50, 160) });
    mixAtLevel(guitar, hasSpeech ? -15 : -5, 5);
  }
  if (random.drawBoolean(0.22)) mixAtLevel(renderMetronome(random), -25, -4);
  if (random.drawBoolean(hasGuitar ? 0.06 : 0.4)) {
    const sound = random.drawItem(sources.environmentSounds).slice();
    applyFades(sound, 0.05, 0.05);
    mixAtLevel(sound, -25, -3, random.drawInteger(0, LENGTH - sound.length));
  }
  if (random.drawBoolean(0.5)) applyReverberation(samples, random);
  if (random.drawBoolean(0.96)) mixAtLevel(renderRoomNoise(random), -52, hasGuitar ? -14 : -4);
  applyMicrophoneResponse(samples, random);
  // A stream can start with digital silence.
  if (labels.indexOf(1) > 25 && random.drawBoolean(0.05)) {
    samples.fill(0, 0, random.drawInteger(0, SAMPLE_RATE));
  }
  return { samples, labels };
}

function renderMetronome(random: Random): Float32Array {
  const track = new Float32Array(LENGTH);
  const beatLength = convertToSampleCount(60 / random.drawUniform(40, 300));
  const decayLength = convertToSampleCount(random.drawLogUniform(0.003, 0.03));
  const frequencyHz = random.drawLogUniform(500, 2500);
  const noiseGain = random.drawItem([0, 0, 0.5]);
  const [accent, click] = [1.5 * frequencyHz, frequencyHz].map((clickHz) =>
    generateSamples(
      5 * decayLength,
      (index) =>
        Math.exp(-index / decayLength) *
        (Math.sin((2 * Math.PI * clickHz * index) / SAMPLE_RATE) +
          random.drawUniform(-noiseGain, noiseGain)),
    ),
  );
  const offset = random.drawInteger(0, SAMPLE_RATE);
  for (let beatIndex = 0; offset + beatIndex * beatLength < LENGTH; beatIndex++) {
    mixSamples(track, beatIndex % 4 === 0 ? accent! : click!, offset + beatIndex * beatLength);
  }
  return track;
}

/** Returns noise between white and brown, sometimes with mains hum. */
function renderRoomNoise(random: Random): Float32Array {
  const pole = 1 - random.drawLogUniform(0.02, 1);
  const whiteGain = random.drawUniform(0, 1.5);
  let state = 0;
  const noise = generateSamples(LENGTH, () => {
    const white = random.drawUniform(-1, 1);
    state = pole * state + white;
    return state + whiteGain * white;
  });
  if (random.drawBoolean(0.12)) {
    const periodLength = Math.round(SAMPLE_RATE / random.drawItem([50, 60, 100, 120]));
    const hum = generateSamples(LENGTH, (index) => (index % periodLength) / periodLength - 0.5);
    mixSamples(noise, hum, 0, random.drawLogUniform(1, 15) * computeRms(noise));
  }
  applyEqualizer(noise, 8, random);
  return noise;
}

function applyMicrophoneResponse(samples: Float32Array, random: Random): void {
  const frequencyHz = random.drawUniform(70, 280);
  for (let count = random.drawItem([0, 1, 1, 2, 2, 2]); count > 0; count--) {
    applyFilter(samples, { type: 'highPass', frequencyHz });
  }
  if (random.drawBoolean(0.15)) {
    applyFilter(samples, { type: 'lowPass', frequencyHz: random.drawUniform(3400, 7000) });
  }
  scaleSamples(samples, convertToGain(random.drawUniform(-55, -12)));
  for (let index = 0; index < LENGTH; index++) {
    samples[index] = Math.max(-1, Math.min(1, samples[index]!));
  }
}
