import type { TimedChord, ResolvedProgression } from '@fretside/core';

import { getMeter } from '@/lib/audio/meter';

const BARS_PER_PHRASE = 4;

interface ChartBar {
  barIndex: number;
  /** Indexes into the progression's chords. */
  chordIndexes: number[];
}

/** Groups the chords by bar. No catalogue chord crosses a bar line; a test checks that. */
export function listChartBars({ chords, timeSig }: ResolvedProgression): ChartBar[] {
  const { beatsPerBar } = getMeter(timeSig);
  const bars: ChartBar[] = [];
  let startBeat = 0;
  chords.forEach(({ beats }, chordIndex) => {
    const barIndex = Math.floor(startBeat / beatsPerBar);
    (bars[barIndex] ??= { barIndex, chordIndexes: [] }).chordIndexes.push(chordIndex);
    startBeat += beats;
  });
  return bars;
}

export function findBarIndex(bars: readonly ChartBar[], chordIndex: number): number {
  return bars.findIndex(({ chordIndexes }) => chordIndexes.includes(chordIndex));
}

/** Four bars a row, or two where four would hold more than `maxChordsPerRow` chords. */
export function listChartRows(bars: readonly ChartBar[], maxChordsPerRow: number): ChartBar[][] {
  const rows: ChartBar[][] = [];
  for (let index = 0; index < bars.length; index += BARS_PER_PHRASE) {
    const phrase = bars.slice(index, index + BARS_PER_PHRASE);
    const chordCount = phrase.flatMap(({ chordIndexes }) => chordIndexes).length;
    if (chordCount <= maxChordsPerRow) rows.push(phrase);
    else rows.push(phrase.slice(0, BARS_PER_PHRASE / 2), phrase.slice(BARS_PER_PHRASE / 2));
  }
  return rows;
}

interface ChordChange {
  /** Null where the progression ends first. */
  chord: TimedChord | null;
  /** The bars until the change, the present one included. */
  barCount: number;
}

/** Returns the next chord that differs from the one at `chordIndex`. */
export function findNextChange(
  { chords, timeSig }: ResolvedProgression,
  chordIndex: number,
  isLooping: boolean,
): ChordChange {
  const upcomingChords = [
    ...chords.slice(chordIndex),
    ...(isLooping ? chords.slice(0, chordIndex) : []),
  ];
  const { beatsPerBar } = getMeter(timeSig);
  let beatCount = 0;
  let chord: TimedChord | null = null;
  for (const upcomingChord of upcomingChords) {
    if (upcomingChord.name !== chords[chordIndex]!.name) {
      chord = upcomingChord;
      break;
    }
    beatCount += upcomingChord.beats;
  }
  return { chord, barCount: Math.ceil(beatCount / beatsPerBar) };
}
