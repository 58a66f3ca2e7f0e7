import { RECORDING_SAMPLE_RATE as SAMPLE_RATE } from '@fretside/core';

import type { Random } from './random';
import {
  applyFilter,
  computeRms,
  convertToGain,
  convertToSampleCount,
  mixSamples,
  scaleSamples,
  transposeSamples,
} from './signal';

export function applyEqualizer(samples: Float32Array, maxGainDb: number, random: Random): void {
  for (let filterIndex = 0; filterIndex < 3; filterIndex++) {
    applyFilter(samples, {
      type: 'peak',
      frequencyHz: random.drawLogUniform(150, 6500),
      quality: random.drawLogUniform(0.3, 2.5),
      gainDb: random.drawUniform(-maxGainDb, maxGainDb),
    });
  }
}

/** Applies a random pedal chain and amplifier in place. */
export function applyGuitarEffects(samples: Float32Array, random: Random): void {
  if (random.drawBoolean(0.2)) applyCompressor(samples, random);
  if (random.drawBoolean(0.25)) applyDistortion(samples, random);
  if (random.drawBoolean(0.07)) applyChorus(samples, random);
  if (random.drawBoolean(0.04)) applyTremolo(samples, random);
  if (random.drawBoolean(0.06)) {
    const delayLength = convertToSampleCount(random.drawUniform(0.08, 0.45));
    applyCombFilter(samples, delayLength, random.drawUniform(0.2, 0.5));
  }
  applyEqualizer(samples, random.drawUniform(2, 14), random);
}

function applyCompressor(samples: Float32Array, random: Random): void {
  const threshold = computeRms(samples) * random.drawLogUniform(0.1, 1);
  const releaseRate = 1 / convertToSampleCount(random.drawLogUniform(0.03, 0.3));
  let envelope = 0;
  for (let index = 0; index < samples.length; index++) {
    const difference = Math.abs(samples[index]!) - envelope;
    envelope += (difference > 0 ? 0.03 : releaseRate) * difference;
    samples[index]! /= threshold + envelope;
  }
}

function applyDistortion(samples: Float32Array, random: Random): void {
  const drive = random.drawLogUniform(0.4, 20) / computeRms(samples);
  for (let index = 0; index < samples.length; index++) {
    const value = drive * samples[index]!;
    samples[index] = value / Math.sqrt(1 + value * value);
  }
  applyFilter(samples, { type: 'lowPass', frequencyHz: random.drawUniform(2500, 6500) });
}

function applyChorus(samples: Float32Array, random: Random): void {
  const angularRate = 2 * Math.PI * random.drawLogUniform(0.4, 6);
  const depth = random.drawUniform(0.05, 0.3);
  const getSemitones = (seconds: number) => depth * Math.cos(angularRate * seconds);
  const modulated = transposeSamples(samples, samples.length, getSemitones);
  mixSamples(samples, modulated, random.drawInteger(30, 400), random.drawUniform(0.4, 1));
}

function applyTremolo(samples: Float32Array, random: Random): void {
  const angleStep = (2 * Math.PI * random.drawUniform(2.5, 9)) / SAMPLE_RATE;
  const depth = random.drawUniform(0.3, 0.9);
  for (let index = 0; index < samples.length; index++) {
    samples[index]! *= 1 + depth * Math.sin(angleStep * index);
  }
}

function applyCombFilter(samples: Float32Array, delayLength: number, feedback: number): void {
  for (let index = delayLength; index < samples.length; index++) {
    samples[index]! += feedback * samples[index - delayLength]!;
  }
}

/** Adds early reflections and a Schroeder tail (parallel combs on the reflections) in place. */
export function applyReverberation(samples: Float32Array, random: Random): void {
  const decayLength = convertToSampleCount(random.drawUniform(0.15, 0.8));
  const reflections = new Float32Array(samples.length);
  for (let tapIndex = 0; tapIndex < 10; tapIndex++) {
    mixSamples(reflections, samples, random.drawInteger(30, 700), random.drawUniform(-1, 1));
  }
  const tail = new Float32Array(samples.length);
  for (let combIndex = 0; combIndex < 5; combIndex++) {
    const delayLength = random.drawInteger(350, 900);
    const comb = reflections.slice();
    applyCombFilter(comb, delayLength, convertToGain((-60 * delayLength) / decayLength));
    mixSamples(tail, comb, random.drawInteger(0, 250), combIndex % 2 === 0 ? 1 : -1);
  }
  applyFilter(tail, { type: 'lowPass', frequencyHz: random.drawUniform(3000, 7500) });
  scaleSamples(tail, computeRms(samples) / computeRms(tail));
  mixSamples(samples, tail, 0, convertToGain(random.drawUniform(-15, 1)));
}
