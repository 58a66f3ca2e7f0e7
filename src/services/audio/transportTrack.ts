import { PLAYBACK_SAMPLE_RATE } from '@/lib/audio/clip';
import { getMeter, getSecondsPerBeat, wrapPosition } from '@/lib/audio/meter';
import { getLeadInSeconds, MIN_LOOP_SECONDS, renderMetronomeLoop } from '@/lib/audio/metronomeLoop';
import { renderStrumPattern } from '@/lib/audio/strumPattern';
import {
  BEAT_TOLERANCE,
  getPassBeatCount,
  getStrumPosition,
  type MusicalPosition,
} from '@/lib/audio/strumTimeline';
import { encodeWav } from '@/lib/audio/wav';

import type { TransportProgram } from './transportTypes';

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

/** A file with a count-in never loops: the transport moves on to one without. */
export async function renderTrack(
  program: TransportProgram,
  hasCountIn: boolean,
): Promise<{ track: Track; wavBytes: Uint8Array }> {
  const { beatsPerBar, secondsPerBeat } = getProgramTempo(program);
  const sampleRate = PLAYBACK_SAMPLE_RATE;
  const describeSamples = (
    samples: Int16Array,
    layout: Pick<Track, 'isLooping' | 'firstBeat' | 'cycleBeatCount'>,
  ) => ({
    track: { program, secondsPerBeat, durationSeconds: samples.length / sampleRate, ...layout },
    wavBytes: encodeWav(samples, sampleRate),
  });

  if (program.kind === 'metronome') {
    const leadInSeconds = getLeadInSeconds(program.settings);
    const samples = renderMetronomeLoop({ ...program.settings, sampleRate, leadInSeconds });
    const firstBeat = -leadInSeconds / secondsPerBeat;
    return describeSamples(samples, { isLooping: true, firstBeat, cycleBeatCount: beatsPerBar });
  }

  const cycleBeatCount = getPassBeatCount(program.arrangement);
  const passCount = program.isLooping
    ? Math.ceil(MIN_LOOP_SECONDS / (cycleBeatCount * secondsPerBeat))
    : 1;
  const isLooping = program.isLooping && !hasCountIn;
  const clip = await renderStrumPattern(program.arrangement, { hasCountIn, passCount, isLooping });
  const firstBeat = hasCountIn ? -beatsPerBar : 0;
  return describeSamples(clip.samples, { isLooping, firstBeat, cycleBeatCount });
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
