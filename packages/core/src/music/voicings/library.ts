import voicingData from '../data/voicings.json';
import { getChordSemitones, type ChordQuality } from '../theory/chordQualities';
import type { Chord } from '../theory/chords';
import { getPitchClass } from '../theory/notes';
import { decodeVoicing, type ChordRecord } from './encoding';
import type { Voicing } from './types';

// JSON imports widen literals to string; a test audits every record.
const CHORD_RECORDS = voicingData as readonly ChordRecord[];

// Records are decoded on first use, which keeps start-up short.
const voicingsByRecord = new Map<ChordRecord, readonly Voicing[]>();
let allVoicings: readonly Voicing[] | undefined;

function listRecordVoicings(record: ChordRecord): readonly Voicing[] {
  let voicings = voicingsByRecord.get(record);
  if (!voicings) {
    voicings = record.shapes.split(',').map((shape) => decodeVoicing(record, shape));
    voicingsByRecord.set(record, voicings);
  }
  return voicings;
}

/** Returns every voicing in display order: by root from C, by quality, then in teaching order. */
export function listVoicings(): readonly Voicing[] {
  allVoicings ??= CHORD_RECORDS.flatMap(listRecordVoicings);
  return allVoicings;
}

/** Returns the voicings of a root and a quality, slash chords included; null matches all. */
export function filterVoicings(
  root: number | null,
  quality: ChordQuality | null,
): readonly Voicing[] {
  if (root === null && quality === null) return listVoicings();
  return CHORD_RECORDS.filter(
    (record) =>
      (root === null || record.root === root) && (quality === null || record.quality === quality),
  ).flatMap(listRecordVoicings);
}

/** Returns the voicings under exactly this name, in teaching order. */
export function listNamedVoicings({ root, quality, slashBass }: Chord): readonly Voicing[] {
  const record = CHORD_RECORDS.find(
    (candidate) =>
      candidate.root === root && candidate.quality === quality && candidate.slashBass === slashBass,
  );
  return record ? listRecordVoicings(record) : [];
}

function getNoteSetKey({ root, quality, slashBass }: Chord): string {
  const bassSemitones = getPitchClass((slashBass ?? root) - root);
  return [...new Set([...getChordSemitones(quality), bassSemitones])]
    .sort((left, right) => left - right)
    .join();
}

/**
 * Returns a chord's voicings in teaching order. A slash chord ends with the same notes over the
 * same bass under another name: inversions of Am7 and shapes of Am/G both serve as Am7/G.
 */
export function listChordVoicings(chord: Chord): readonly Voicing[] {
  const namedVoicings = listNamedVoicings(chord);
  if (chord.slashBass === null) return namedVoicings;
  const noteSetKey = getNoteSetKey(chord);
  const equivalentVoicings = CHORD_RECORDS.filter(
    (record) => record.root === chord.root && getNoteSetKey(record) === noteSetKey,
  )
    .flatMap(listRecordVoicings)
    .filter(({ bass }) => bass === chord.slashBass);
  const voicings = [...namedVoicings, ...equivalentVoicings];
  const shapes = voicings.map(({ frets }) => frets.join());
  return voicings.filter((_, index) => shapes.indexOf(shapes[index]!) === index);
}

export function getVoicing(voicingId: string): Voicing | null {
  const [symbol] = voicingId.split('_', 1);
  const record = CHORD_RECORDS.find((candidate) => candidate.symbol === symbol);
  if (!record) return null;
  return listRecordVoicings(record).find(({ id }) => id === voicingId) ?? null;
}
