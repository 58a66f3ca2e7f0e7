import {
  listSoundingMidis,
  type NeckLayout,
  type NeckMarker,
  type ResolvedCircle,
  type ResolvedDiagram,
  type ResolvedProgression,
  type ResolvedStrum,
} from '@fretside/core';

import { type Clip, findStepIndex } from '../audio/clip';
import { type ClipOptions, renderNoteSequence, renderStrum } from '../audio/guitarClips';
import { getMeter } from '../audio/meter';
import { renderStrumPattern } from '../audio/strumPattern';
import { arrangeProgression, type StrumArrangement } from '../audio/strumTimeline';
import { getPositionKey } from './neckGeometry';

const NOTE_SECONDS = 0.3;
const KEY_CHORD_SECONDS = 0.8;
const SLOW_TEMPO_FACTOR = 0.65;
const STRUM_PASS_COUNT = 2;
const SLOTS_PER_TEMPO_UNIT = { quarter: 2, dotted_quarter: 3 };

function listPlayedMarkers({ markers, playback }: NeckLayout): NeckMarker[] {
  return playback.markerIndexes.map((markerIndex) => markers[markerIndex]!);
}

function createArrangement(diagram: ResolvedProgression | ResolvedStrum): StrumArrangement {
  if (diagram.kind === 'progression') return { ...arrangeProgression(diagram), isClickMuted: true };
  const { chord, slots, strumPattern, timeSig, bpm, feel } = diagram;
  const beats = slots.length / getMeter(timeSig).slotsPerBeat;
  const chords = [{ midiNotes: listSoundingMidis(chord.frets), beats }];
  return { chords, pattern: strumPattern, timeSignature: timeSig, bpm, feel };
}

/** The diatonic chords in order, then the tonic again. */
function listKeySteps({ chords }: ResolvedCircle) {
  return [...chords, ...chords.slice(0, 1)].map(({ frets }) => ({
    midiNotes: listSoundingMidis(frets),
    durationSeconds: KEY_CHORD_SECONDS,
  }));
}

export function renderDiagram(diagram: ResolvedDiagram, options: ClipOptions = {}): Promise<Clip> {
  if (diagram.kind === 'circle') return renderNoteSequence(listKeySteps(diagram), options);
  if (diagram.kind === 'neck') {
    const midis = listPlayedMarkers(diagram).map(({ midi }) => midi);
    if (diagram.playback.style === 'strum') return renderStrum(midis, options);
    const durationSeconds = diagram.playback.noteSeconds ?? NOTE_SECONDS;
    const steps = midis.map((midi) => ({ midiNotes: [midi], durationSeconds }));
    return renderNoteSequence(steps, options);
  }
  const bpm = options.isSlow ? Math.round(diagram.bpm * SLOW_TEMPO_FACTOR) : diagram.bpm;
  const passCount = diagram.kind === 'strum' ? STRUM_PASS_COUNT : 1;
  return renderStrumPattern({ ...createArrangement(diagram), bpm }, { passCount });
}

/** Identifies a diagram by what it plays, so that separately resolved copies share a playback. */
export function getPlaybackKey(diagram: ResolvedDiagram): string {
  if (diagram.kind === 'circle') return `circle:${diagram.selectedIndex}:${diagram.mode}`;
  if (diagram.kind !== 'neck') return JSON.stringify(createArrangement(diagram));
  return `${diagram.type}:${listPlayedMarkers(diagram).map(getPositionKey).join()}`;
}

/** Returns the markers that ring at a step: one note of a sequence, or a strum's struck strings. */
export function listSoundingMarkers(layout: NeckLayout, stepIndex: number | null): NeckMarker[] {
  if (stepIndex === null) return [];
  const startIndex = layout.playback.style === 'strum' ? 0 : stepIndex;
  return listPlayedMarkers(layout).slice(startIndex, stepIndex + 1);
}

/** Returns the highest fret that has sounded up to a step, or 0 before the first. */
export function getHighestPlayedFret(layout: NeckLayout, stepIndex: number | null): number {
  const playedMarkers = listPlayedMarkers(layout).slice(0, (stepIndex ?? -1) + 1);
  return Math.max(0, ...playedMarkers.map(({ fret }) => fret));
}

/** Returns the chord that sounds at a step, which is one eighth note of the progression. */
export function getSoundingChordIndex(diagram: ResolvedProgression, stepIndex: number | null) {
  if (stepIndex === null) return null;
  const slotsPerTempoUnit = SLOTS_PER_TEMPO_UNIT[diagram.tempoUnit];
  const startSlots = diagram.chords.map(({ offset }) => Math.round(offset * slotsPerTempoUnit));
  return findStepIndex(startSlots, stepIndex);
}
