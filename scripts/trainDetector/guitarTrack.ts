import { RECORDING_SAMPLE_RATE as SAMPLE_RATE } from '@fretside/core';

import { applyGuitarEffects } from './effects';
import { composeScore, composeSlide, type NoteEvent } from './guitarScore';
import type { Random } from './random';
import {
  applyFades,
  applyFilter,
  computeRms,
  convertToSampleCount,
  generateSamples,
  mixSamples,
  scaleSamples,
  transposeSamples,
} from './signal';
import type { Instrument, Sources } from './sources';

/** Returns `length` samples of recorded or sequenced playing. */
export function renderGuitarTrack(
  length: number,
  sources: Sources,
  hasSlides: boolean,
  random: Random,
): Float32Array {
  const track = new Float32Array(length);
  const startIndex = random.drawBoolean(0.5) ? random.drawInteger(0, length / 4) : 0;
  const endIndex = random.drawBoolean(0.2) ? random.drawInteger(length / 2, length) : length;
  const playing = track.subarray(startIndex, endIndex);
  // A small set of performances gets a small share, so that the network does not memorize it.
  if (random.drawBoolean(Math.min(0.45, 0.2 + sources.performances.length / 200))) {
    mixPerformances(playing, sources, random);
  } else {
    mixSequence(playing, sources, random);
  }
  applyFades(playing, 0, random.drawLogUniform(0.02, 1));
  if (hasSlides) mixSlides(track, sources, random);
  applyGuitarEffects(track, random);
  return track;
}

function mixPerformances(track: Float32Array, sources: Sources, random: Random): void {
  for (let offset = 0; offset < track.length;) {
    const performance = random.drawItem(sources.performances);
    const semitones = random.drawBoolean(0.15) ? 0 : random.drawUniform(-7, 8);
    const vibratoDepth = random.drawBoolean(0.15) ? random.drawUniform(0.05, 0.5) : 0;
    const vibratoRate = 2 * Math.PI * random.drawLogUniform(1, 7);
    const excerpt = transposeSamples(
      performance.subarray(random.drawInteger(0, performance.length - SAMPLE_RATE)),
      track.length - offset,
      (seconds) => semitones + vibratoDepth * Math.sin(vibratoRate * seconds),
    );
    applyFades(excerpt, 0.005, 0.03);
    mixSamples(track, excerpt, offset, 1 / computeRms(performance));
    offset += excerpt.length;
  }
}

function mixSequence(track: Float32Array, sources: Sources, random: Random): void {
  const instrument = drawInstrument(sources, random);
  const tuningSemitones = random.drawUniform(-2, 2);
  const noiseProbability = random.drawItem([0, 0.03, 0.1, 0.3]);
  for (const event of composeScore(track.length / SAMPLE_RATE, random)) {
    const offset = convertToSampleCount(event.startSeconds);
    const midiNote = event.midiNote + tuningSemitones + random.drawUniform(-0.08, 0.08);
    mixSamples(track, renderNote(instrument, { ...event, midiNote }, random), offset, event.gain);
    if (random.drawBoolean(noiseProbability)) {
      const noiseOffset = Math.max(0, offset - random.drawInteger(0, 2000));
      const noise = renderStringNoise(sources, random);
      mixSamples(track, noise, noiseOffset, random.drawLogUniform(0.04, 0.7));
    }
  }
}

/** Adds a slide every few seconds, which mostly interrupts the other playing. */
function mixSlides(track: Float32Array, sources: Sources, random: Random): void {
  const rms = computeRms(track);
  const instrument = random.drawItem(sources.guitars);
  for (let offset = random.drawInteger(0, 2 * SAMPLE_RATE); offset < track.length;) {
    const events = composeSlide(random);
    const slide = new Float32Array(convertToSampleCount(events[0]!.durationSeconds + 0.07));
    for (const event of events) mixSamples(slide, renderNote(instrument, event, random), 0);
    applyFilter(slide, { type: 'lowPass', frequencyHz: random.drawLogUniform(400, 6000) });
    if (random.drawBoolean(0.5)) {
      const gain = random.drawLogUniform(0.05, 1) * computeRms(slide);
      mixSamples(slide, renderStringNoise(sources, random), 0, gain);
      applyFades(slide, 0, 0.03);
    }
    if (random.drawBoolean(0.7)) {
      const pauseOffset = Math.max(0, offset - random.drawInteger(0, SAMPLE_RATE / 2));
      const interrupted = track.slice(pauseOffset, offset + slide.length);
      applyFades(interrupted, 0.03, 0.005);
      mixSamples(track, interrupted, pauseOffset, -1);
    }
    mixSamples(track, slide, offset, (random.drawLogUniform(0.3, 1.8) * rms) / computeRms(slide));
    offset += slide.length + random.drawInteger(SAMPLE_RATE / 2, 4 * SAMPLE_RATE);
  }
}

function drawInstrument(sources: Sources, random: Random): Instrument {
  if (random.drawBoolean(0.6)) return random.drawItem(sources.guitars);
  if (random.drawBoolean(0.4)) return random.drawItem(sources.otherInstruments);
  return synthesizeInstrument(random);
}

/** Returns Karplus-Strong notes with one random brightness, decay and pluck position. */
function synthesizeInstrument(random: Random): Instrument {
  const frequencyHz = random.drawLogUniform(700, 7500);
  const damping = random.drawLogUniform(0.03, 0.5);
  const decayLength = convertToSampleCount(random.drawLogUniform(0.4, 4));
  const pluckPosition = random.drawUniform(0.07, 0.4);
  return [180, 128, 90, 64, 45, 32, 22].map((periodLength) => {
    const excitation = generateSamples(periodLength, () => random.drawUniform(-1, 1));
    applyFilter(excitation, { type: 'lowPass', frequencyHz });
    const pluckOffset = Math.ceil(pluckPosition * periodLength);
    const samples = new Float32Array(convertToSampleCount(4));
    mixSamples(samples, excitation, 1);
    mixSamples(samples, excitation, 1 + pluckOffset, -1);
    const feedback = Math.exp(-periodLength / decayLength);
    for (let index = periodLength + 1; index < samples.length; index++) {
      const delayed = samples[index - periodLength]!;
      const older = samples[index - periodLength - 1]!;
      samples[index]! += feedback * (delayed + damping * (older - delayed));
    }
    scaleSamples(samples, 1 / computeRms(samples.subarray(0, convertToSampleCount(0.3))));
    return { midiNote: 69 + 12 * Math.log2(SAMPLE_RATE / (periodLength + damping) / 440), samples };
  });
}

function renderNote(instrument: Instrument, event: NoteEvent, random: Random): Float32Array {
  const getDistance = (note: Instrument[number]) => Math.abs(note.midiNote - event.midiNote);
  const minDistance = Math.min(...instrument.map(getDistance));
  const note = random.drawItem(instrument.filter((item) => getDistance(item) <= minDistance + 2));
  const releaseSeconds = random.drawLogUniform(0.01, 0.07);
  const samples = transposeSamples(
    // A hammer-on or a volume swell has no pick transient.
    note.samples.subarray(event.attackSeconds ? random.drawInteger(200, 1600) : 0),
    convertToSampleCount(event.durationSeconds + releaseSeconds),
    (seconds) => event.midiNote - note.midiNote + event.getBend(seconds),
  );
  if (event.mutingSeconds) {
    const decay = Math.exp(-1 / convertToSampleCount(event.mutingSeconds));
    for (let index = 0, gain = 1.5; index < samples.length; index++, gain *= decay) {
      samples[index]! *= gain + 1e-6;
    }
  }
  applyFades(samples, event.attackSeconds ?? 0, releaseSeconds);
  return samples;
}

/** Returns a recorded release, rake or tap, or a synthetic finger squeak on a wound string. */
function renderStringNoise(sources: Sources, random: Random): Float32Array {
  const semitones = random.drawUniform(-5, 5);
  if (random.drawBoolean(0.65)) {
    const noise = transposeSamples(random.drawItem(sources.stringNoises), 6000, () => semitones);
    applyFades(noise, 0, 0.03);
    return noise;
  }
  const length = convertToSampleCount(random.drawLogUniform(0.05, 0.35));
  const peakAngleStep = (2 * Math.PI * random.drawLogUniform(400, 2500)) / SAMPLE_RATE;
  const jitter = random.drawUniform(0.05, 0.6);
  let angle = 0;
  return generateSamples(length, (index) => {
    const envelope = Math.sin((Math.PI * index) / length);
    angle += peakAngleStep * (0.4 + 0.6 * envelope + random.drawUniform(-jitter, jitter));
    return envelope * (Math.sin(angle) + 0.5 * Math.sin(2 * angle) + 0.3 * Math.sin(3 * angle));
  });
}
