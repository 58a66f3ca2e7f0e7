import {
  MUTED_FRET,
  type ProgressionMode,
  type ResolvedDiagram,
  type ResolvedNeckDiagram,
  type StrumSlot,
  type Voicing,
} from '@fretside/core';

import { getPositionKey, type NeckPosition } from '@/lib/diagrams/neckGeometry';

import { i18n } from './i18n';

const { t } = i18n;
const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const STRING_KEYS = ['lowE', 'a', 'd', 'g', 'b', 'highE'] as const;
const MAX_TITLE_NOTE_COUNT = 4;
/** More notes than this fit a card's footer only without separators. */
const MAX_SEPARATED_NOTE_COUNT = 5;

function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(SEPARATOR);
}

function formatFret(fret: number): string {
  return fret === 0 ? t('diagrams.openPosition') : t('diagrams.atFret', { fret });
}

export function getKeyName(tonic: string, mode: ProgressionMode): string {
  return t('diagrams.keyName', { tonic, mode: t(`diagrams.modes.${mode}`) });
}

export function getSignatureText(accidentalCount: number): string {
  if (accidentalCount === 0) return t('diagrams.noAccidentals');
  const count = Math.abs(accidentalCount);
  return t(accidentalCount > 0 ? 'diagrams.sharps' : 'diagrams.flats', { count });
}

export function getDiagramTitle(diagram: ResolvedDiagram): string {
  switch (diagram.type) {
    case 'chord_voicing':
    case 'caged':
    case 'power_chord':
      return diagram.name;
    case 'triad':
      return t('diagrams.triadTitle', { name: diagram.name });
    case 'shape':
      return diagram.name ?? t('diagrams.unnamedShape');
    case 'scale': {
      const scale = t(`diagrams.scales.${diagram.scale}`);
      return t('diagrams.scaleTitle', { root: diagram.rootName, scale });
    }
    case 'note_map':
      return diagram.noteNames.length <= MAX_TITLE_NOTE_COUNT
        ? diagram.noteNames.join(', ')
        : t('diagrams.noteCount', { count: diagram.noteNames.length });
    case 'progression':
      return diagram.progression?.title ?? diagram.chords.map(({ numeral }) => numeral).join('–');
    case 'strum':
      return t('diagrams.strumTitle');
    case 'circle_of_fifths':
      return getKeyName(diagram.tonicName, diagram.mode);
  }
}

function getVoicingForm({ tags, cagedShape, frets }: Voicing): string {
  if (tags.includes('open')) return t('diagrams.openPosition');
  const frettedFrets = frets.filter((fret) => fret > 0);
  // To a player, "E shape" means the six-string barre, which the small F avoids.
  if (cagedShape === 'E' && frettedFrets.length === 4) return t('diagrams.fourStrings');
  if (cagedShape) return t('diagrams.shape', { shape: cagedShape });
  return formatFret(Math.min(...frettedFrets));
}

function getVoicingCaption(voicing: Voicing): string {
  const isBarre = voicing.tags.includes('barre') && !voicing.tags.includes('open');
  return joinParts(
    getVoicingForm(voicing),
    isBarre ? t('diagrams.barre') : t(`diagrams.difficulties.${voicing.difficulty}`),
  );
}

export function getDiagramCaption(diagram: ResolvedDiagram): string {
  switch (diagram.type) {
    case 'chord_voicing':
      return getVoicingCaption(diagram.voicing);
    case 'caged':
      return joinParts(
        t('diagrams.shape', { shape: diagram.shape }),
        formatFret(diagram.positionFret),
      );
    case 'power_chord':
      return joinParts(
        t(`diagrams.rootStrings.${diagram.rootString}`),
        formatFret(diagram.rootFret),
      );
    case 'triad':
      return joinParts(
        t(`diagrams.inversions.${diagram.inversion}`),
        diagram.stringSet.split('').join(NO_BREAK_SPACE),
      );
    case 'shape':
      return diagram.noteNames.join(SEPARATOR);
    case 'scale':
      if (diagram.position === null) return t('diagrams.allPositions');
      return joinParts(
        t('diagrams.position', { position: diagram.position }),
        t('diagrams.frets', { ...diagram.fretRange }),
      );
    case 'note_map':
      return t('diagrams.wholeNeck');
    case 'progression':
      return joinParts(
        getKeyName(diagram.tonicName, diagram.mode),
        t('diagrams.tempo', { bpm: diagram.bpm }),
      );
    case 'strum':
      return joinParts(
        diagram.timeSig,
        t('diagrams.tempo', { bpm: diagram.bpm }),
        diagram.feel === 'swing' && t('diagrams.swing'),
      );
    case 'circle_of_fifths':
      return getSignatureText(diagram.accidentalCount);
  }
}

function joinNames(names: readonly string[]): string {
  return names.join(names.length > MAX_SEPARATED_NOTE_COUNT ? ' ' : SEPARATOR);
}

/** Returns the line below a card's drawing: its notes, chords, strokes or relative key. */
export function getDiagramSummary(diagram: ResolvedDiagram): string {
  switch (diagram.kind) {
    case 'neck':
      // A short note map has its notes in the title.
      if (diagram.type === 'note_map' && diagram.noteNames.length <= MAX_TITLE_NOTE_COUNT) {
        return t('diagrams.positionCount', { count: diagram.markers.length });
      }
      return joinNames(diagram.noteNames);
    case 'progression':
      return joinNames([...new Set(diagram.chords.map(({ name }) => name))]);
    case 'strum':
      return diagram.strumPattern.replaceAll('-', '–').split('').join(' ');
    case 'circle': {
      const { tonicName, mode } = diagram.relativeKey;
      return t('diagrams.relativeKey', { key: getKeyName(tonicName, mode) });
    }
  }
}

/** An interpolation takes about 35 µs without a JIT, and one neck needs up to 300. */
const positionDescriptions = new Map<string, string>();

function translatePosition({ stringIndex, fret }: NeckPosition): string {
  const string = t(`diagrams.spoken.strings.${STRING_KEYS[stringIndex]!}`);
  if (fret === MUTED_FRET) return t('diagrams.spoken.muted', { string });
  return t(fret === 0 ? 'diagrams.spoken.open' : 'diagrams.spoken.fretted', { string, fret });
}

/** Names a string and fret for a screen reader; `fret` may be `MUTED_FRET`. */
export function describePosition(position: NeckPosition): string {
  const key = getPositionKey(position);
  const description = positionDescriptions.get(key) ?? translatePosition(position);
  positionDescriptions.set(key, description);
  return description;
}

export function describeStrum(slots: readonly StrumSlot[]): string {
  const strokes = slots.map(({ stroke }) => t(`diagrams.strokes.${stroke ?? 'rest'}`));
  return t('diagrams.spoken.strum', { strokes: strokes.join(', ') });
}

function listNeckSentences(diagram: ResolvedNeckDiagram): string[] {
  if (!('frets' in diagram)) {
    const notesText = t('diagrams.spoken.notes', { notes: diagram.noteNames.join(', ') });
    if (diagram.type === 'note_map') return [notesText];
    return [notesText, t('diagrams.spoken.root', { root: diagram.rootName })];
  }
  if (diagram.playback.style === 'sequence') return diagram.markers.map(describePosition);
  return diagram.frets.map((fret, stringIndex) => {
    const position = describePosition({ stringIndex, fret });
    const finger = diagram.markers.find((marker) => marker.stringIndex === stringIndex)?.finger;
    return finger ? t('diagrams.spoken.finger', { position, finger }) : position;
  });
}

/** Returns what a screen reader says for a neck or the circle. */
export function describeDiagram(diagram: Extract<ResolvedDiagram, { kind: 'neck' | 'circle' }>) {
  const sentences =
    diagram.kind === 'neck'
      ? listNeckSentences(diagram)
      : [
          t('diagrams.spoken.circle'),
          t('diagrams.spoken.chords', {
            chords: diagram.chords.map(({ name }) => name).join(', '),
          }),
        ];
  const caption = getDiagramCaption(diagram).replaceAll(SEPARATOR, ', ');
  return [getDiagramTitle(diagram), caption, ...sentences].join('. ');
}
