import { type ClickKind, synthesizeClicks } from './click';
import { type Clip, PLAYBACK_SAMPLE_RATE, toSampleCount } from './clip';
import { mixInto } from './limiter';
import { getAccent, getMeter, getSecondsPerBeat, wrapPosition } from './meter';
import { renderStroke, type Stroke, type StrokeEvent, writeStrokes } from './stroke';
import {
  findChordIndex,
  getPassBeatCount,
  getSlotBeat,
  type StrumArrangement,
} from './strumTimeline';
import { assertBpm, METRONOME_TEMPO_RANGE, PLAY_ALONG_TEMPO_RANGE } from './tempo';
import { yieldWhenSliceExpires } from './timeSlice';

interface StrumPatternOptions {
  /** One bar of clicks before the first chord. */
  hasCountIn?: boolean;
  /** Defaults to 1. */
  passCount?: number;
}

const STROKE_DIRECTIONS: Record<string, Stroke['direction']> = { D: 'down', U: 'up' };
const STRING_INTERVAL_SECONDS = { down: 0.007, up: 0.005 };
/** The previous stroke fades while the pick crosses the strings. */
const RESTRIKE_RELEASE_SECONDS = 0.018;
/** Where the chord changes without a stroke, the fretting hand lifts just before the change. */
const CHORD_CHANGE_RELEASE_SECONDS = 0.04;
const FINAL_RELEASE_SECONDS = 0.4;
const CLICK_GAIN = 0.45;

let cachedClicks: Record<ClickKind, Int16Array> | undefined;

function assertArrangement({ chords, pattern, bpm }: StrumArrangement): void {
  assertBpm(bpm, METRONOME_TEMPO_RANGE);
  if (!/^[DU-]+$/.test(pattern)) {
    throw new RangeError(`pattern must consist of D, U and -, got "${pattern}"`);
  }
  if (chords.length === 0 || !chords.every((chord) => chord.beats > 0)) {
    throw new RangeError('chords must not be empty, and every chord must have positive beats');
  }
}

/** The grid of a rendered file. Each time is rounded to a sample on its own, so nothing drifts. */
function createGrid(arrangement: StrumArrangement, options: StrumPatternOptions) {
  assertArrangement(arrangement);
  const meter = getMeter(arrangement.timeSignature);
  const secondsPerBeat = getSecondsPerBeat(arrangement.bpm, meter);
  const firstBeat = options.hasCountIn ? -meter.beatsPerBar : 0;
  const passBeatCount = getPassBeatCount(arrangement);
  const endBeat = passBeatCount * (options.passCount ?? 1);
  const getSampleIndex = (beat: number) => toSampleCount((beat - firstBeat) * secondsPerBeat);

  const passSlotCount = passBeatCount * meter.slotsPerBeat;
  const slots = Array.from({ length: endBeat * meter.slotsPerBeat }, (_, slotIndex) => {
    const passSlot = slotIndex % passSlotCount;
    const chordIndex = findChordIndex(arrangement, passSlot / meter.slotsPerBeat);
    return {
      startIndex: getSampleIndex(getSlotBeat(arrangement, slotIndex)),
      midiNotes: arrangement.chords[chordIndex]!.midiNotes,
      direction: STROKE_DIRECTIONS[arrangement.pattern[passSlot % arrangement.pattern.length]!],
    };
  });
  return { meter, firstBeat, endBeat, slots, getSampleIndex };
}

type Grid = ReturnType<typeof createGrid>;

/** Each stroke rings until the next stroke, a change of chord, or the end. */
function listStrokeEvents({ slots, endBeat, getSampleIndex }: Grid, isLooping: boolean) {
  const events: StrokeEvent[] = [];
  let ringingEvent: StrokeEvent | null = null;

  function releaseAt(sampleIndex: number, releaseSeconds: number): void {
    if (!ringingEvent) return;
    ringingEvent.releaseSampleCount = toSampleCount(releaseSeconds);
    ringingEvent.endIndex = sampleIndex + ringingEvent.releaseSampleCount;
    ringingEvent = null;
  }

  for (const { startIndex, midiNotes, direction } of slots) {
    if (direction) {
      releaseAt(startIndex, RESTRIKE_RELEASE_SECONDS);
      const stringIntervalSeconds = STRING_INTERVAL_SECONDS[direction];
      const stroke = { midiNotes, direction, stringIntervalSeconds };
      ringingEvent = { stroke, startIndex, endIndex: startIndex, releaseSampleCount: 0 };
      events.push(ringingEvent);
    } else if (ringingEvent && ringingEvent.stroke.midiNotes.join() !== midiNotes.join()) {
      const liftIndex = startIndex - toSampleCount(CHORD_CHANGE_RELEASE_SECONDS);
      releaseAt(liftIndex, CHORD_CHANGE_RELEASE_SECONDS);
    }
  }
  releaseAt(getSampleIndex(endBeat), isLooping ? RESTRIKE_RELEASE_SECONDS : FINAL_RELEASE_SECONDS);
  return events;
}

async function mixClicks(output: Int16Array, grid: Grid, endBeat: number): Promise<void> {
  cachedClicks ??= synthesizeClicks(PLAYBACK_SAMPLE_RATE, CLICK_GAIN);
  for (let beat = grid.firstBeat; beat < endBeat; beat++) {
    const accent = getAccent(wrapPosition(beat, grid.meter.beatsPerBar), grid.meter);
    mixInto(output, cachedClicks[accent], grid.getSampleIndex(beat));
    await yieldWhenSliceExpires();
  }
}

/** A loop ends exactly on the bar line, and its last stroke rings into its start. */
async function renderGrid(arrangement: StrumArrangement, grid: Grid, isLooping: boolean) {
  const tailSampleCount = isLooping ? 0 : toSampleCount(FINAL_RELEASE_SECONDS);
  const samples = new Int16Array(grid.getSampleIndex(grid.endBeat) + tailSampleCount);
  if (!arrangement.isGuitarMuted) await writeStrokes(samples, listStrokeEvents(grid, isLooping));
  await mixClicks(samples, grid, arrangement.isClickMuted ? 0 : grid.endBeat);
  return samples;
}

/** Renders `arrangement` with a click on each beat. Every slot, sounded or not, is a step. */
export async function renderStrumPattern(
  arrangement: StrumArrangement,
  options: StrumPatternOptions = {},
): Promise<Clip> {
  const grid = createGrid(arrangement, options);
  return {
    samples: await renderGrid(arrangement, grid, false),
    sampleRate: PLAYBACK_SAMPLE_RATE,
    onsetSeconds: grid.slots.map((slot) => slot.startIndex / PLAYBACK_SAMPLE_RATE),
  };
}

/** Renders one pass of `arrangement` and repeats it `passCount` times, to be played as a loop. */
export async function renderStrumLoop(arrangement: StrumArrangement, passCount: number) {
  const grid = createGrid(arrangement, {});
  const pass = await renderGrid(arrangement, grid, true);
  if (passCount === 1) return { samples: pass, sampleRate: PLAYBACK_SAMPLE_RATE };

  const getPassStartIndex = (passIndex: number) => grid.getSampleIndex(passIndex * grid.endBeat);
  const samples = new Int16Array(getPassStartIndex(passCount));
  for (let passIndex = 0; passIndex < passCount; passIndex++) {
    // Each start is rounded on its own, so `target` can differ from `pass` by one sample.
    const target = samples.subarray(getPassStartIndex(passIndex), getPassStartIndex(passIndex + 1));
    target.set(pass.subarray(0, target.length));
    target.fill(pass.at(-1)!, pass.length);
  }
  return { samples, sampleRate: PLAYBACK_SAMPLE_RATE };
}

/** Caches every stroke at the length that the slowest tempo needs, so tempo changes only copy. */
export async function prefetchStrokes(arrangement: StrumArrangement, signal?: AbortSignal) {
  const grid = createGrid({ ...arrangement, bpm: PLAY_ALONG_TEMPO_RANGE.minBpm }, {});
  for (const { stroke, startIndex, endIndex } of listStrokeEvents(grid, false)) {
    if (signal?.aborted) return;
    await renderStroke(stroke, endIndex - startIndex);
  }
}
