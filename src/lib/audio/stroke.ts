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
const UPSTROKE_GAIN = 0.72;
const RINGING_STRING_AGE_SECONDS = 0.35;
const RINGING_STRING_FADE_IN_SAMPLE_COUNT = toSampleCount(0.012);

/** Each of n notes has the gain SINGLE_NOTE_GAIN / n^exponent, so chords and notes are as loud. */
const SINGLE_NOTE_GAIN = 0.8;
const NOTE_COUNT_GAIN_EXPONENT = 0.55;
/** Mixing uses fixed-point gains: without a JIT, integer arithmetic is the faster kind. */
const GAIN_FRACTION_BITS = 10;

/** The unit of work between two checks of the time slice. */
const BLOCK_SAMPLE_COUNT = toSampleCount(0.1);

// At most 17 MB of notes and 6 MB of strokes. A progression needs up to 30 and 22 of them.
const stringCache = createLruCache<number, PluckedString>(40);
const strokeCache = createLruCache<string, StrokeBuffer>(40);

interface Voice {
  midiNote: number;
  /** Where the note starts, relative to the stroke. Negative for a string that already rings. */
  startIndex: number;
  gain: number;
}

interface StrokeBuffer {
  voices: Voice[];
  samples: Int16Array;
  renderedCount: number;
}

function listVoices({ midiNotes, direction, stringIntervalSeconds }: Stroke): Voice[] {
  const gain = SINGLE_NOTE_GAIN / midiNotes.length ** NOTE_COUNT_GAIN_EXPONENT;
  const getStartIndex = (order: number) => toSampleCount(order * stringIntervalSeconds);
  if (direction === 'down') {
    return midiNotes.map((midiNote, order) => ({
      midiNote,
      startIndex: getStartIndex(order),
      gain,
    }));
  }
  return [...midiNotes]
    .reverse()
    .map((midiNote, order) =>
      order < UPSTROKE_STRING_COUNT
        ? { midiNote, startIndex: getStartIndex(order), gain: gain * UPSTROKE_GAIN }
        : { midiNote, startIndex: -toSampleCount(RINGING_STRING_AGE_SECONDS), gain },
    );
}

function createStrokeBuffer(stroke: Stroke): StrokeBuffer {
  const voices = listVoices(stroke);
  const lastStartIndex = Math.max(0, ...voices.map((voice) => voice.startIndex));
  return { voices, samples: new Int16Array(lastStartIndex + NOTE_SAMPLE_COUNT), renderedCount: 0 };
}

/** Adds the part of `voice` that falls in `block`, which starts at `blockStartIndex`. */
function addVoice(block: Int32Array, blockStartIndex: number, voice: Voice): void {
  const string = stringCache.getOrCreate(voice.midiNote, () => createPluckedString(voice.midiNote));
  const noteOffset = blockStartIndex - voice.startIndex;
  const noteEndIndex = noteOffset + block.length;
  if (noteEndIndex <= 0) return;
  string.renderTo(noteEndIndex);

  const source = string.samples.subarray(Math.max(0, noteOffset), noteEndIndex);
  const target = block.subarray(Math.max(0, -noteOffset));
  const gain = Math.round(voice.gain * 2 ** GAIN_FRACTION_BITS);
  const sampleCount = source.length;
  const fadeInCount =
    blockStartIndex === 0 && voice.startIndex < 0 ? RINGING_STRING_FADE_IN_SAMPLE_COUNT : 0;
  for (let index = 0; index < fadeInCount; index++) {
    target[index]! += (source[index]! * gain * index) / fadeInCount;
  }
  for (let index = fadeInCount; index < sampleCount; index++) {
    target[index]! += source[index]! * gain;
  }
}

function renderNextBlock(buffer: StrokeBuffer): void {
  const startIndex = buffer.renderedCount;
  const target = buffer.samples.subarray(startIndex, startIndex + BLOCK_SAMPLE_COUNT);
  const sampleCount = target.length;
  const block = new Int32Array(sampleCount);
  for (const voice of buffer.voices) addVoice(block, startIndex, voice);

  const knee = LIMITER_KNEE;
  const shift = GAIN_FRACTION_BITS;
  for (let index = 0; index < sampleCount; index++) {
    const sample = block[index]! >> shift;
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
