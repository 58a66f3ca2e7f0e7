import { convertMidiToFrequency } from '@fretside/core';

import { INT16_FULL_SCALE, PLAYBACK_SAMPLE_RATE, toSampleCount } from './clip';
import { getBodyStepResponse } from './guitarBody';

/**
 * A plucked string as a delay line with a loss filter and a fractional-delay allpass filter
 * (D. Jaffe and J. O. Smith, "Extensions of the Karplus-Strong Plucked-String Algorithm", 1983).
 * The body's response is part of the excitation, so it costs nothing per sample (J. O. Smith,
 * "Efficient Synthesis of Stringed Musical Instruments", 1993).
 */

export const NOTE_SAMPLE_COUNT = toSampleCount(3);
const FADE_OUT_SAMPLE_COUNT = toSampleCount(0.5);
/** Every note is scaled to this peak, as a fraction of full scale. */
const NOTE_PEAK = 0.9;

const MIN_MIDI_NOTE = 28;
const MAX_MIDI_NOTE = 100;
const LOW_E_HZ = 82.41;

/** The distance from the bridge on an open string, as a fraction of the string's length. */
const PICK_POSITION = 0.13;
/** Higher notes are fretted, so the same spot is a larger fraction of the vibrating length. */
const MAX_PICK_POSITION = 0.3;
const HIGH_E_HZ = 329.63;
/** Weakens the pulse's second edge, so that the pick position thins partials without removing any. */
const REFLECTED_EDGE_GAIN = 0.7;

/** The time in which the low E's fundamental falls by 60 dB. Higher notes die sooner. */
const LOW_E_DECAY_SECONDS = 7;
const DECAY_EXPONENT = -0.4;
/** The additional damping of the low E's partials at `TREBLE_HZ`. Plain strings ring brighter. */
const LOW_E_TREBLE_DAMPING_DB_PER_SECOND = 70;
const TREBLE_DAMPING_EXPONENT = -0.65;
const TREBLE_HZ = 3000;

export interface PluckedString {
  /** `NOTE_SAMPLE_COUNT` long, and valid as far as it has been rendered. */
  samples: Int16Array;
  /** Renders up to `sampleCount`, continuing from the previous call. */
  renderTo(sampleCount: number): void;
}

function toAngle(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / PLAYBACK_SAMPLE_RATE;
}

/** Designs the loop so that its phase delay at `frequencyHz` is exactly one period. */
function designLoop(frequencyHz: number) {
  const angle = toAngle(frequencyHz);
  const pitchRatio = frequencyHz / LOW_E_HZ;

  // The loss filter (1 - pole) / (1 - pole z^-1) has the power gain 1 / (1 + slope sin²(angle/2)).
  const trebleLossDb =
    (LOW_E_TREBLE_DAMPING_DB_PER_SECOND * pitchRatio ** TREBLE_DAMPING_EXPONENT) / frequencyHz;
  const slope = (10 ** (trebleLossDb / 10) - 1) / Math.sin(toAngle(TREBLE_HZ) / 2) ** 2;
  const pole = (Math.sqrt(1 + slope) - 1) / (Math.sqrt(1 + slope) + 1);
  const decaySeconds = LOW_E_DECAY_SECONDS * pitchRatio ** DECAY_EXPONENT;
  const lossGain = (1 - pole) * 10 ** (-3 / (decaySeconds * frequencyHz));

  const lossDelay = Math.atan2(pole * Math.sin(angle), 1 - pole * Math.cos(angle)) / angle;
  const remainingDelay = PLAYBACK_SAMPLE_RATE / frequencyHz - lossDelay;
  // An allpass delay of 0.5-1.5 samples keeps its pole far from the unit circle.
  const delaySampleCount = Math.floor(remainingDelay - 0.5);
  const fraction = remainingDelay - delaySampleCount;
  const allpassCoefficient =
    Math.sin((angle * (1 - fraction)) / 2) / Math.sin((angle * (1 + fraction)) / 2);

  return { delaySampleCount, pole, lossGain, allpassCoefficient };
}

/** Returns the body's response to the rectangular force pulse that a pluck sends to the bridge. */
function createExcitation(frequencyHz: number): Float32Array {
  const position = Math.min(
    MAX_PICK_POSITION,
    PICK_POSITION * Math.max(1, frequencyHz / HIGH_E_HZ),
  );
  const pulseWidth = Math.round((position * PLAYBACK_SAMPLE_RATE) / frequencyHz);
  const stepResponse = getBodyStepResponse();
  const excitation = new Float32Array(stepResponse.length + pulseWidth);
  excitation.set(stepResponse);
  for (let index = 0; index < stepResponse.length; index++) {
    excitation[index + pulseWidth]! -= REFLECTED_EDGE_GAIN * stepResponse[index]!;
  }
  return excitation;
}

export function createPluckedString(midiNote: number): PluckedString {
  if (!Number.isInteger(midiNote) || midiNote < MIN_MIDI_NOTE || midiNote > MAX_MIDI_NOTE) {
    throw new RangeError(`midiNote must be ${MIN_MIDI_NOTE}-${MAX_MIDI_NOTE}, got ${midiNote}`);
  }
  const frequencyHz = convertMidiToFrequency(midiNote);
  const loop = designLoop(frequencyHz);
  const excitation = createExcitation(frequencyHz);

  // The string's output is also its delay line. Each sample starts as the excitation.
  const waveform = new Float32Array(NOTE_SAMPLE_COUNT);
  waveform.set(excitation);
  const filterState = { loss: 0, allpass: 0 };

  function runLoop(startIndex: number, endIndex: number): void {
    const { delaySampleCount, pole, lossGain, allpassCoefficient } = loop;
    const output = waveform;
    let { loss, allpass } = filterState;
    for (let index = Math.max(startIndex, delaySampleCount); index < endIndex; index++) {
      const nextLoss = lossGain * output[index - delaySampleCount]! + pole * loss;
      allpass = allpassCoefficient * (nextLoss - allpass) + loss;
      loss = nextLoss;
      output[index]! += allpass;
    }
    Object.assign(filterState, { loss, allpass });
  }

  // The peak lies within the excitation, so scaling that part scales the whole note.
  runLoop(0, excitation.length);
  const attack = waveform.subarray(0, excitation.length);
  const scale = (NOTE_PEAK * INT16_FULL_SCALE) / getPeak(attack);
  for (let index = 0; index < attack.length; index++) attack[index]! *= scale;
  filterState.loss *= scale;
  filterState.allpass *= scale;

  const samples = new Int16Array(NOTE_SAMPLE_COUNT);
  samples.set(attack);
  let renderedCount = attack.length;

  return {
    samples,
    renderTo(sampleCount) {
      const endIndex = Math.min(sampleCount, NOTE_SAMPLE_COUNT);
      if (endIndex <= renderedCount) return;
      runLoop(renderedCount, endIndex);
      samples.set(waveform.subarray(renderedCount, endIndex), renderedCount);
      const fadeStartIndex = Math.max(renderedCount, NOTE_SAMPLE_COUNT - FADE_OUT_SAMPLE_COUNT);
      for (let index = fadeStartIndex; index < endIndex; index++) {
        samples[index]! *= (NOTE_SAMPLE_COUNT - index) / FADE_OUT_SAMPLE_COUNT;
      }
      renderedCount = endIndex;
    },
  };
}

function getPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]!;
    if (sample > peak || -sample > peak) peak = Math.abs(sample);
  }
  return peak;
}
