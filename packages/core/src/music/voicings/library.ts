import voicingData from '../data/voicings.json';
import type { ChordQuality } from '../theory/chordQualities';
import type { Chord } from '../theory/chords';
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

function findNamedVoicings({ root, quality, slashBass }: Chord): readonly Voicing[] {
  const record = CHORD_RECORDS.find(
    (candidate) =>
      candidate.root === root && candidate.quality === quality && candidate.slashBass === slashBass,
  );
  return record ? listRecordVoicings(record) : [];
}

/** Returns a chord's voicings in teaching order. A slash chord ends with matching inversions. */
export function listChordVoicings(chord: Chord): readonly Voicing[] {
  const voicings = findNamedVoicings(chord);
  if (chord.slashBass === null) return voicings;
  const inversions = findNamedVoicings({ ...chord, slashBass: null }).filter(
    ({ bass, frets }) =>
      bass === chord.slashBass &&
      !voicings.some((voicing) => voicing.frets.join() === frets.join()),
  );
  return [...voicings, ...inversions];
}

export function getVoicing(voicingId: string): Voicing | null {
  const [symbol] = voicingId.split('_', 1);
  const record = CHORD_RECORDS.find((candidate) => candidate.symbol === symbol);
  if (!record) return null;
  return listRecordVoicings(record).find(({ id }) => id === voicingId) ?? null;
}
