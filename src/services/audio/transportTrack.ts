import { PLAYBACK_SAMPLE_RATE } from '@/lib/audio/clip';
import { getMeter, getSecondsPerBeat, wrapPosition } from '@/lib/audio/meter';
import { getLeadInSeconds, MIN_LOOP_SECONDS, renderMetronomeLoop } from '@/lib/audio/metronomeLoop';
import { renderStrumLoop, renderStrumPattern } from '@/lib/audio/strumPattern';
import {
  BEAT_TOLERANCE,
  getPassBeatCount,
  getStrumPosition,
  type MusicalPosition,
} from '@/lib/audio/strumTimeline';
import { encodeWav } from '@/lib/audio/wav';

import type { MetronomeProgram, PlayAlongProgram, TransportProgram } from './transportTypes';

/** The music after a count-in lasts at least this long, for the looping file to load and align. */
const MIN_HANDOVER_SECONDS = 10;

/** How the time in a rendered file maps to beats. Beat 0 is the first beat after any count-in. */
export interface Track {
  program: TransportProgram;
  isLooping: boolean;
  durationSeconds: number;
  secondsPerBeat: number;
  /** The beat at the start of the file: negative with a count-in or a lead-in. */
  firstBeat: number;
  /** The beats after which the music repeats: a bar of the metronome, or a pass. */
  cycleBeatCount: number;
}

export function getProgramTempo(program: TransportProgram) {
  const { bpm, timeSignature } =
    program.kind === 'metronome' ? program.settings : program.arrangement;
  const meter = getMeter(timeSignature);
  return { beatsPerBar: meter.beatsPerBar, secondsPerBeat: getSecondsPerBeat(bpm, meter) };
}

type Rendering = Pick<Track, 'isLooping' | 'firstBeat' | 'cycleBeatCount'> & {
  samples: Int16Array;
};

function renderMetronome(program: MetronomeProgram): Rendering {
  const { beatsPerBar, secondsPerBeat } = getProgramTempo(program);
  const leadInSeconds = getLeadInSeconds(program.settings);
  const sampleRate = PLAYBACK_SAMPLE_RATE;
  return {
    samples: renderMetronomeLoop({ ...program.settings, sampleRate, leadInSeconds }),
    isLooping: true,
    firstBeat: -leadInSeconds / secondsPerBeat,
    cycleBeatCount: beatsPerBar,
  };
}

async function renderPlayAlong(program: PlayAlongProgram, hasCountIn: boolean): Promise<Rendering> {
  const { arrangement } = program;
  const { beatsPerBar, secondsPerBeat } = getProgramTempo(program);
  const cycleBeatCount = getPassBeatCount(arrangement);
  const countPasses = (seconds: number) => Math.ceil(seconds / (cycleBeatCount * secondsPerBeat));

  if (program.isLooping && !hasCountIn) {
    const { samples } = await renderStrumLoop(arrangement, countPasses(MIN_LOOP_SECONDS));
    return { samples, isLooping: true, firstBeat: 0, cycleBeatCount };
  }
  const passCount = program.isLooping ? countPasses(MIN_HANDOVER_SECONDS) : 1;
  const { samples } = await renderStrumPattern(arrangement, { hasCountIn, passCount });
  return { samples, isLooping: false, firstBeat: hasCountIn ? -beatsPerBar : 0, cycleBeatCount };
}

/** A file with a count-in never loops: the transport moves on to one without. */
export async function renderTrack(
  program: TransportProgram,
  hasCountIn: boolean,
): Promise<{ track: Track; wavBytes: Uint8Array }> {
  const { samples, ...layout } =
    program.kind === 'metronome'
      ? renderMetronome(program)
      : await renderPlayAlong(program, hasCountIn);
  const { secondsPerBeat } = getProgramTempo(program);
  const durationSeconds = samples.length / PLAYBACK_SAMPLE_RATE;
  return {
    track: { program, secondsPerBeat, durationSeconds, ...layout },
    wavBytes: encodeWav(samples, PLAYBACK_SAMPLE_RATE),
  };
}

/** Returns the beat within the cycle, or a negative one during the count-in. */
export function convertSecondsToBeat(track: Track, positionSeconds: number): number {
  const { program, firstBeat, secondsPerBeat, cycleBeatCount } = track;
  const beat = firstBeat + positionSeconds / secondsPerBeat;
  if (program.kind === 'playAlong') {
    if (beat < 0) return beat;
    // The last chord of a single pass rings past the bar line.
    if (!program.isLooping) return Math.min(beat, cycleBeatCount - 2 * BEAT_TOLERANCE);
  }
  return wrapPosition(beat, cycleBeatCount);
}

export function convertBeatToSeconds(track: Track, beat: number): number {
  const cycleBeat = beat < 0 ? Math.max(beat, track.firstBeat) : beat % track.cycleBeatCount;
  return ((cycleBeat - track.firstBeat) * track.secondsPerBeat) % track.durationSeconds;
}

export function getProgramPosition(program: TransportProgram, beat: number): MusicalPosition {
  if (program.kind === 'playAlong') return getStrumPosition(program.arrangement, beat);
  const barBeat = wrapPosition(beat + BEAT_TOLERANCE, getProgramTempo(program).beatsPerBar);
  return {
    isCountIn: false,
    barIndex: 0,
    beatIndex: Math.floor(barBeat),
    slotIndex: Math.floor((barBeat % 1) * (program.settings.subdivision ?? 1)),
    chordIndex: 0,
  };
}
