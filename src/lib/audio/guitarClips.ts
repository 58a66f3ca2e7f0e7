import { type Clip, PLAYBACK_SAMPLE_RATE, toSampleCount } from './clip';
import { type Stroke, type StrokeEvent, writeStrokes } from './stroke';

export interface ClipOptions {
  /** Stretches the timing and keeps the pitch. A slow strum is heard string by string. */
  isSlow?: boolean;
}

export interface SequenceStep {
  /** One note, a chord from its lowest string to its highest, or none for a rest. */
  midiNotes: readonly number[];
  durationSeconds: number;
}

const STRUM_STRING_INTERVAL_SECONDS = 0.035;
const SLOW_STRUM_STRING_INTERVAL_SECONDS = 0.4;
const STRUM_RING_SECONDS = 2.2;

const SEQUENCE_STRING_INTERVAL_SECONDS = 0.02;
const SLOW_SEQUENCE_FACTOR = 1.75;
/** A step overlaps the next by this time, as a legato player's notes do. */
const STEP_RELEASE_SECONDS = 0.04;
const FINAL_RELEASE_SECONDS = 0.6;

/** A player can drop its first milliseconds while the output starts, which would cut the attack. */
const LEAD_IN_SECONDS = 0.02;

/** Renders one downstroke of `midiNotes`, lowest string first. Each string is a step. */
export async function renderStrum(
  midiNotes: readonly number[],
  { isSlow = false }: ClipOptions = {},
): Promise<Clip> {
  if (midiNotes.length === 0) throw new RangeError('midiNotes must not be empty');
  const stringIntervalSeconds = isSlow
    ? SLOW_STRUM_STRING_INTERVAL_SECONDS
    : STRUM_STRING_INTERVAL_SECONDS;
  const onsetSeconds = midiNotes.map((_, order) => LEAD_IN_SECONDS + order * stringIntervalSeconds);
  const samples = new Int16Array(toSampleCount(onsetSeconds.at(-1)! + STRUM_RING_SECONDS));
  await writeStrokes(samples, [
    {
      stroke: { midiNotes, direction: 'down', stringIntervalSeconds },
      startIndex: toSampleCount(LEAD_IN_SECONDS),
      endIndex: samples.length,
      releaseSampleCount: toSampleCount(FINAL_RELEASE_SECONDS),
    },
  ]);
  return { samples, sampleRate: PLAYBACK_SAMPLE_RATE, onsetSeconds };
}

/** Renders `steps` one after another. The last one fades out after its duration. */
export async function renderNoteSequence(
  steps: readonly SequenceStep[],
  { isSlow = false }: ClipOptions = {},
): Promise<Clip> {
  if (steps.length === 0) throw new RangeError('steps must not be empty');
  const onsetSeconds: number[] = [];
  const events: StrokeEvent[] = [];
  let elapsedSeconds = LEAD_IN_SECONDS;

  steps.forEach(({ midiNotes, durationSeconds }, stepIndex) => {
    if (!(durationSeconds > 0)) {
      throw new RangeError(`durationSeconds must be positive, got ${durationSeconds}`);
    }
    const stroke: Stroke = {
      midiNotes,
      direction: 'down',
      stringIntervalSeconds: SEQUENCE_STRING_INTERVAL_SECONDS,
    };
    const startIndex = toSampleCount(elapsedSeconds);
    const releaseSampleCount = toSampleCount(
      stepIndex === steps.length - 1 ? FINAL_RELEASE_SECONDS : STEP_RELEASE_SECONDS,
    );
    onsetSeconds.push(elapsedSeconds);
    elapsedSeconds += durationSeconds * (isSlow ? SLOW_SEQUENCE_FACTOR : 1);
    const endIndex = toSampleCount(elapsedSeconds) + releaseSampleCount;
    events.push({ stroke, startIndex, endIndex, releaseSampleCount });
  });

  const samples = new Int16Array(events.at(-1)!.endIndex);
  await writeStrokes(samples, events);
  return { samples, sampleRate: PLAYBACK_SAMPLE_RATE, onsetSeconds };
}
