import {
  CHORD_QUALITIES,
  getChordSuffix,
} from '../../packages/core/src/music/theory/chordQualities';
import { getChordName, type Chord } from '../../packages/core/src/music/theory/chords';
import { MUTED_FRET } from '../../packages/core/src/music/theory/fretboard';
import { getPitchClass } from '../../packages/core/src/music/theory/notes';
import { getDefaultRootName } from '../../packages/core/src/music/theory/spelling';
import { encodeShape, type ChordRecord } from '../../packages/core/src/music/voicings/encoding';
import { listFingeringFaults, listNoteFaults } from './audit';
import { getCagedShape, getDifficulty, getTeachingCost, isInversion } from './classification';
import { listAddedVoicings, listDatabaseVoicings, type SourceVoicing } from './sources';

function listFaults(voicing: SourceVoicing): string[] {
  return [...listNoteFaults(voicing), ...listFingeringFaults(voicing)];
}

function getSymbol({ root, quality, slashBass }: Chord): string {
  const bassText = slashBass === null ? '' : `/${getDefaultRootName(slashBass)}`;
  return getDefaultRootName(root) + getChordSuffix(quality) + bassText;
}

/** Starts a barre at its root where the database runs it on to lower strings: 335553 is x35553. */
function muteStringsBelowRoot(voicing: SourceVoicing): SourceVoicing {
  if (!isInversion(voicing)) return voicing;
  for (const rootStringIndex of [1, 2]) {
    const isUnderBarre = voicing.fingers
      .slice(0, rootStringIndex + 1)
      .every((finger, stringIndex) => finger === 1 || voicing.frets[stringIndex] === MUTED_FRET);
    const mutedVoicing = {
      ...voicing,
      frets: voicing.frets.map((fret, index) => (index < rootStringIndex ? MUTED_FRET : fret)),
      fingers: voicing.fingers.map((finger, index) => (index < rootStringIndex ? 0 : finger)),
    };
    if (isUnderBarre && !isInversion(mutedVoicing) && listFaults(mutedVoicing).length === 0) {
      return mutedVoicing;
    }
  }
  return voicing;
}

function compareChords(left: Chord, right: Chord): number {
  const getBassOrder = ({ root, slashBass }: Chord) => getPitchClass((slashBass ?? root) - root);
  return (
    left.root - right.root ||
    Number(left.slashBass !== null) - Number(right.slashBass !== null) ||
    CHORD_QUALITIES.indexOf(left.quality) - CHORD_QUALITIES.indexOf(right.quality) ||
    getBassOrder(left) - getBassOrder(right)
  );
}

function createRecord(symbol: string, voicings: SourceVoicing[]): ChordRecord {
  const { root, quality, slashBass } = voicings[0]!;
  const shapes = voicings
    .sort((left, right) => getTeachingCost(left) - getTeachingCost(right))
    .map((voicing) =>
      encodeShape({
        ...voicing,
        difficulty: getDifficulty(voicing),
        cagedShape: getCagedShape(voicing),
      }),
    );
  const chord = { root, quality, slashBass };
  return { symbol, name: getChordName(chord), ...chord, shapes: shapes.join(',') };
}

/** Returns the content of data/voicings.json. A fault in an added shape is an error. */
export function buildChordRecords(): ChordRecord[] {
  const addedVoicings = listAddedVoicings();
  for (const voicing of addedVoicings) {
    const faults = listFaults(voicing);
    if (faults.length > 0) {
      throw new Error(`${getSymbol(voicing)} [${voicing.frets.join()}] has ${faults.join(', ')}`);
    }
  }
  const databaseVoicings = listDatabaseVoicings()
    .filter((voicing) => listFaults(voicing).length === 0)
    .map(muteStringsBelowRoot);

  const voicingsBySymbol = new Map<string, SourceVoicing[]>();
  for (const voicing of [...addedVoicings, ...databaseVoicings]) {
    const voicings = voicingsBySymbol.get(getSymbol(voicing)) ?? [];
    if (!voicings.some(({ frets }) => frets.join() === voicing.frets.join()))
      voicings.push(voicing);
    voicingsBySymbol.set(getSymbol(voicing), voicings);
  }
  return [...voicingsBySymbol]
    .map(([symbol, voicings]) => createRecord(symbol, voicings))
    .sort(compareChords);
}
