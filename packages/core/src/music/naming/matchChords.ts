import {
  CHORD_QUALITIES,
  getChordRarity,
  listChordTones,
  listOmittedTones,
} from '../theory/chordQualities';
import type { Chord } from '../theory/chords';
import { getPitchClass } from '../theory/notes';

export interface ChordCandidate extends Chord {
  omittedDegrees: string[];
  /** Lower is a better name. */
  cost: number;
}

// A name's cost is its quality's rarity plus the following.
/** For a chord tone other than the root in the bass, by degree. */
const INVERSION_COSTS: Record<string, number> = { '3': 2.25, '♭3': 2.25, '5': 1.75 };
const OTHER_INVERSION_COST = 2.75;
const FOREIGN_BASS_COST = 3.25;
const OMITTED_TONE_COST = 0.25;
/** A sixth chord without its fifth is heard as an inverted triad: C-E-A is Am/C. */
const SIXTH_WITHOUT_FIFTH_COST = 1.5;
/** Only triads and plain sevenths are written over a bass note from outside the chord. */
const MAX_RARITY_OVER_FOREIGN_BASS = 1;

/** Returns every quality that the pitch classes spell from `root`, with the tones left out. */
function matchQualities(pitchClasses: readonly number[], root: number) {
  const semitones = pitchClasses.map((pitchClass) => getPitchClass(pitchClass - root));
  return CHORD_QUALITIES.flatMap((quality) => {
    const omittedDegrees = listOmittedTones(quality, semitones)?.map(({ degree }) => degree);
    if (!omittedDegrees) return [];
    const isSixthWithoutFifth = (quality === '6' || quality === 'm6') && omittedDegrees.length > 0;
    const omissionCost = isSixthWithoutFifth
      ? SIXTH_WITHOUT_FIFTH_COST
      : omittedDegrees.length * OMITTED_TONE_COST;
    return [{ root, quality, omittedDegrees, cost: getChordRarity(quality) + omissionCost }];
  });
}

function getBassCost({ root, quality }: Omit<Chord, 'slashBass'>, bass: number): number {
  if (bass === root) return 0;
  const semitones = getPitchClass(bass - root);
  const bassTone = listChordTones(quality).find((tone) => tone.semitones === semitones);
  if (!bassTone) return FOREIGN_BASS_COST;
  return INVERSION_COSTS[bassTone.degree] ?? OTHER_INVERSION_COST;
}

/** Returns every chord that the distinct pitch classes spell over `bass`, the best name first. */
export function matchChords(pitchClasses: readonly number[], bass: number): ChordCandidate[] {
  const upperPitchClasses = pitchClasses.filter((pitchClass) => pitchClass !== bass);
  const wholeMatches = pitchClasses.flatMap((root) => matchQualities(pitchClasses, root));
  const upperMatches =
    upperPitchClasses.length < 3
      ? []
      : upperPitchClasses
          .flatMap((root) => matchQualities(upperPitchClasses, root))
          .filter(
            ({ quality, omittedDegrees }) =>
              omittedDegrees.length === 0 &&
              getChordRarity(quality) <= MAX_RARITY_OVER_FOREIGN_BASS,
          );
  return [...wholeMatches, ...upperMatches]
    .map((match) => ({
      ...match,
      slashBass: match.root === bass ? null : bass,
      cost: match.cost + getBassCost(match, bass),
    }))
    .sort((left, right) => left.cost - right.cost);
}
