import { STRING_COUNT } from '@fretside/core';

import { toSampleCount } from './clip';
import { LIMITER_KNEE, limitPeak, mixInto } from './limiter';
import { createLruCache } from './lruCache';
import { createPluckedString, NOTE_SAMPLE_COUNT, type PluckedString } from './pluckedString';
import { yieldWhenSliceExpires } from './timeSlice';

/** One movement of the pick across one or more strings. */
export interface Stroke {
  /** From the lowest string to the highest. */
  midiNotes: readonly number[];
  direction: 'down' | 'up';
  /** The time between one string and the next. */
  stringIntervalSeconds: number;
}

/** A stroke that sounds from `startIndex` and has been damped to silence at `endIndex`. */
export interface StrokeEvent {
  stroke: Stroke;
  startIndex: number;
  endIndex: number;
  releaseSampleCount: number;
}

/** An upstroke is lighter and reaches only the top strings; the others ring on underneath. */
const UPSTROKE_STRING_COUNT = 4;
const RINGING_STRING_AGE_SECONDS = 0.1;
const RINGING_STRING_FADE_IN_SAMPLE_COUNT = toSampleCount(0.012);

/** Each of n notes has the stroke's gain / n^exponent, so that chords and notes are equally loud. */
const STROKE_GAINS = { down: 0.85, up: 0.64 };
const NOTE_COUNT_GAIN_EXPONENT = 0.55;
/** Mixing uses fixed-point gains: without a JIT, integer arithmetic is the faster kind. */
const GAIN_FRACTION_BITS = 10;

/** The unit of work between two checks of the time slice. */
const BLOCK_SAMPLE_COUNT = toSampleCount(0.05);

// At most 17 MB of notes and 6 MB of strokes. A progression needs up to 30 and 22 of them.
const stringCache = createLruCache<number, PluckedString>(40);
const strokeCache = createLruCache<string, StrokeBuffer>(40);

interface Voice {
  midiNote: number;
  /** Where the note starts, relative to the stroke. Negative for a string that already rings. */
  startIndex: number;
}

interface StrokeBuffer {
  voices: Voice[];
  /** With `GAIN_FRACTION_BITS` fractional bits. */
  gain: number;
  samples: Int16Array;
  renderedCount: number;
}

function listVoices({ midiNotes, direction, stringIntervalSeconds }: Stroke): Voice[] {
  const isUpstroke = direction === 'up';
  return (isUpstroke ? [...midiNotes].reverse() : midiNotes).map((midiNote, order) => ({
    midiNote,
    startIndex:
      isUpstroke && order >= UPSTROKE_STRING_COUNT
        ? -toSampleCount(RINGING_STRING_AGE_SECONDS)
        : toSampleCount(order * stringIntervalSeconds),
  }));
}

function createStrokeBuffer(stroke: Stroke): StrokeBuffer {
  const noteCount = stroke.midiNotes.length;
  if (noteCount > STRING_COUNT) {
    throw new RangeError(`midiNotes must have at most ${STRING_COUNT} notes, got ${noteCount}`);
  }
  const voices = listVoices(stroke);
  const lastStartIndex = Math.max(0, ...voices.map((voice) => voice.startIndex));
  const gain = STROKE_GAINS[stroke.direction] / Math.max(1, noteCount) ** NOTE_COUNT_GAIN_EXPONENT;
  return {
    voices,
    gain: Math.round(gain * 2 ** GAIN_FRACTION_BITS),
    samples: new Int16Array(lastStartIndex + NOTE_SAMPLE_COUNT),
    renderedCount: 0,
  };
}

/** Returns the samples of `voice` in the block that starts at `blockStartIndex`. */
function readVoiceBlock(voice: Voice | undefined, blockStartIndex: number): Int16Array {
  const block = new Int16Array(BLOCK_SAMPLE_COUNT);
  if (!voice) return block;
  const noteOffset = blockStartIndex - voice.startIndex;
  const noteEndIndex = noteOffset + BLOCK_SAMPLE_COUNT;
  if (noteEndIndex <= 0) return block;

  const string = stringCache.getOrCreate(voice.midiNote, () => createPluckedString(voice.midiNote));
  string.renderTo(noteEndIndex);
  block.set(
    string.samples.subarray(Math.max(0, noteOffset), noteEndIndex),
    Math.max(0, -noteOffset),
  );
  if (blockStartIndex === 0 && voice.startIndex < 0) {
    for (let index = 0; index < RINGING_STRING_FADE_IN_SAMPLE_COUNT; index++) {
      block[index]! *= index / RINGING_STRING_FADE_IN_SAMPLE_COUNT;
    }
  }
  return block;
}

/** Sums the six strings in one loop, which without a JIT is twice as fast as a loop for each. */
function renderNextBlock(buffer: StrokeBuffer): void {
  const { voices, gain, renderedCount: startIndex } = buffer;
  const first = readVoiceBlock(voices[0], startIndex);
  const second = readVoiceBlock(voices[1], startIndex);
  const third = readVoiceBlock(voices[2], startIndex);
  const fourth = readVoiceBlock(voices[3], startIndex);
  const fifth = readVoiceBlock(voices[4], startIndex);
  const sixth = readVoiceBlock(voices[5], startIndex);

  const target = buffer.samples.subarray(startIndex, startIndex + BLOCK_SAMPLE_COUNT);
  const sampleCount = target.length;
  const knee = LIMITER_KNEE;
  const shift = GAIN_FRACTION_BITS;
  for (let index = 0; index < sampleCount; index++) {
    const sum =
      first[index]! +
      second[index]! +
      third[index]! +
      fourth[index]! +
      fifth[index]! +
      sixth[index]!;
    const sample = (sum * gain) >> shift;
    target[index] = sample > knee || sample < -knee ? limitPeak(sample) : sample;
  }
  buffer.renderedCount += sampleCount;
}

/**
 * Returns the first `sampleCount` samples of `stroke`, or fewer if it has died away by then.
 * Only what no earlier call rendered is synthesized. The result is a view of the cache.
 */
export async function renderStroke(stroke: Stroke, sampleCount: number): Promise<Int16Array> {
  const key = `${stroke.direction} ${stroke.stringIntervalSeconds} ${stroke.midiNotes.join()}`;
  const buffer = strokeCache.getOrCreate(key, () => createStrokeBuffer(stroke));
  const samples = buffer.samples.subarray(0, sampleCount);
  while (buffer.renderedCount < samples.length) {
    renderNextBlock(buffer);
    await yieldWhenSliceExpires();
  }
  return samples;
}

/**
 * Writes `events`, which are in time order and overlap only during their releases, to a silent
 * `output`. A release that passes the end of `output` continues at its start.
 */
export async function writeStrokes(output: Int16Array, events: readonly StrokeEvent[]) {
  const releases: { samples: Int16Array; startIndex: number }[] = [];
  for (const { stroke, startIndex, endIndex, releaseSampleCount } of events) {
    const samples = await renderStroke(stroke, endIndex - startIndex);
    const sustainCount = Math.max(0, endIndex - startIndex - releaseSampleCount);
    output.set(samples.subarray(0, sustainCount), startIndex);
    releases.push({
      samples: samples.subarray(sustainCount),
      startIndex: (startIndex + sustainCount) % output.length,
    });
  }
  for (const { samples, startIndex } of releases) {
    mixInto(output, fadeOut(samples), startIndex);
    await yieldWhenSliceExpires();
  }
}

function fadeOut(samples: Int16Array): Int16Array {
  const sampleCount = samples.length;
  const faded = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    faded[index] = (samples[index]! * (sampleCount - 1 - index)) / sampleCount;
  }
  return faded;
}
