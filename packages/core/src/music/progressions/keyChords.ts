import { createChordDiagram } from '../diagrams/chordShapes';
import { UnresolvableDiagramError } from '../diagrams/errors';
import type { KeyChord } from '../diagrams/types';
import { listChordIntervals, type ChordQuality } from '../theory/chordQualities';
import { spellChordFromRoot } from '../theory/chords';
import { getNotePitchClass } from '../theory/notes';
import { avoidDoubleAccidentals } from '../theory/spelling';
import { getFrettedRange } from '../voicings/fingering';
import { listNamedVoicings } from '../voicings/library';
import type { Voicing } from '../voicings/types';

export interface KeyChordRequest {
  /** ASCII, spelled for the key. */
  rootName: string;
  quality: ChordQuality;
  slashBass: number | null;
  numeral: string;
}

/** How many frets of hand travel justify one step down the teaching order. */
const FRETS_PER_TEACHING_STEP = 2.5;

function getHandPosition({ frets }: Voicing): number {
  return getFrettedRange(frets).firstFret;
}

function listCandidates(request: KeyChordRequest): readonly Voicing[] {
  const voicings = listNamedVoicings({ ...request, root: getNotePitchClass(request.rootName) });
  if (voicings.length === 0) {
    throw new UnresolvableDiagramError(`no voicing for degree "${request.numeral}"`);
  }
  return voicings;
}

/**
 * Gives each chord one voicing: a preferred one, an open chord, or else the shape that is early in
 * teaching order and near the other chords.
 */
export function resolveKeyChords(
  requests: readonly KeyChordRequest[],
  preferredVoicingIds: readonly string[] = [],
): KeyChord[] {
  const candidateLists = requests.map(listCandidates);
  const meanPosition =
    candidateLists.reduce((sum, voicings) => sum + getHandPosition(voicings[0]!), 0) /
    requests.length;

  return requests.map((request, chordIndex) => {
    const voicings = candidateLists[chordIndex]!;
    const costs = voicings.map((voicing, teachingIndex) => {
      if (preferredVoicingIds.includes(voicing.id)) return -Infinity;
      const travel = voicing.tags.includes('open') ? 0 : getHandPosition(voicing) - meanPosition;
      return teachingIndex * FRETS_PER_TEACHING_STEP + Math.abs(travel);
    });
    const voicing = voicings[costs.indexOf(Math.min(...costs))]!;
    const rootName = avoidDoubleAccidentals(request.rootName, listChordIntervals(request.quality));
    const diagram = createChordDiagram(voicing, spellChordFromRoot(rootName, request));
    return { ...diagram, numeral: request.numeral };
  });
}
