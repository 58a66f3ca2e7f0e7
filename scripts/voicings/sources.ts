import chordsDatabase from '@tombatossals/chords-db/lib/guitar.json';

import { parseChordQuery } from '../../packages/core/src/music/search/chordQuery';
import type { Chord } from '../../packages/core/src/music/theory/chords';
import { MUTED_FRET } from '../../packages/core/src/music/theory/fretboard';
import { getPitchClass } from '../../packages/core/src/music/theory/notes';
import { getFrettedRange } from '../../packages/core/src/music/voicings/fingering';
import type { Fingering } from './audit';
import {
  FIRST_SHAPES,
  OTHER_MOVABLE_SHAPES,
  SMALL_MOVABLE_SHAPES,
  STANDARD_MOVABLE_SHAPES,
} from './shapes';

export interface SourceVoicing extends Chord, Fingering {
  source: 'first' | 'standard' | 'small' | 'other' | 'database';
}

/** The database's suffixes that are not chord symbols. */
const DATABASE_SUFFIXES: Record<string, string> = { alt: '(b5)', '7sg': '7/G' };

function parseChord(symbol: string): Chord {
  const chord = parseChordQuery(symbol);
  if (!chord?.quality) throw new RangeError(`symbol must name a known quality, got "${symbol}"`);
  return { root: chord.rootPitchClass, quality: chord.quality, slashBass: chord.bassPitchClass };
}

export function listDatabaseVoicings(): SourceVoicing[] {
  return Object.values(chordsDatabase.chords)
    .flat()
    .flatMap(({ key, suffix, positions }) =>
      positions.map(({ frets, fingers, baseFret }) => ({
        ...parseChord(key + (DATABASE_SUFFIXES[suffix] ?? suffix)),
        frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
        fingers,
        source: 'database',
      })),
    );
}

function parseShapes(text: string, source: SourceVoicing['source']): SourceVoicing[] {
  return text.split(',').map((entry) => {
    const [symbol = '', frets = '', fingers = ''] = entry.trim().split(' ');
    return {
      ...parseChord(symbol),
      frets: frets.split('').map((fret) => (fret === 'x' ? MUTED_FRET : parseInt(fret, 36))),
      fingers: fingers.split('').map(Number),
      source,
    };
  });
}

/** Returns the shape with its lowest fret at each of 1-12. */
function listTranspositions(voicing: SourceVoicing): SourceVoicing[] {
  const { firstFret } = getFrettedRange(voicing.frets);
  return Array.from({ length: 12 }, (_, index) => {
    const offset = index + 1 - firstFret;
    return {
      ...voicing,
      root: getPitchClass(voicing.root + offset),
      slashBass: voicing.slashBass === null ? null : getPitchClass(voicing.slashBass + offset),
      frets: voicing.frets.map((fret) => (fret === MUTED_FRET ? fret : fret + offset)),
    };
  });
}

export function listAddedVoicings(): SourceVoicing[] {
  return [
    ...parseShapes(FIRST_SHAPES, 'first'),
    ...parseShapes(STANDARD_MOVABLE_SHAPES, 'standard').flatMap(listTranspositions),
    ...parseShapes(SMALL_MOVABLE_SHAPES, 'small').flatMap(listTranspositions),
    ...parseShapes(OTHER_MOVABLE_SHAPES, 'other').flatMap(listTranspositions),
  ];
}
