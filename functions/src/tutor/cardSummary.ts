import type { KeyChord, ResolvedDiagram } from '@fretside/core';

/** Returns the fret at which a shape or scale box begins, or null if open or not a position. */
export function getStartingFret(diagram: ResolvedDiagram): number | null {
  if (diagram.kind !== 'neck' || diagram.type === 'note_map') return null;
  if (diagram.type === 'scale' && diagram.position === null) return null;
  return diagram.fretRange.firstFret > 0 ? diagram.fretRange.firstFret : null;
}

function listChords(chords: readonly KeyChord[]): string {
  return [...new Set(chords.map(({ name, numeral }) => `${name} (${numeral})`))].join(' ');
}

function listDetails(diagram: ResolvedDiagram): (string | null)[] {
  switch (diagram.type) {
    case 'chord_voicing': {
      const { cagedShape, tags, difficulty } = diagram.voicing;
      return [diagram.name, cagedShape && `${cagedShape} shape`, ...tags, difficulty];
    }
    case 'scale': {
      const extent = diagram.position === null ? 'whole neck' : `position ${diagram.position}`;
      return [`${diagram.rootName} ${diagram.scale}`, extent];
    }
    case 'triad':
      return [diagram.name, `strings ${diagram.stringSet}`, `${diagram.inversion} inversion`];
    case 'caged':
      return [diagram.name, `${diagram.shape} shape`];
    case 'power_chord':
      return [diagram.name, `root on ${diagram.rootString} string`];
    case 'note_map':
    case 'shape':
      return ['whole neck'];
    case 'progression':
      return [
        `${diagram.tonicName} ${diagram.mode}`,
        diagram.progression && `"${diagram.progression.title}"`,
        `chords ${listChords(diagram.chords)}`,
        `${diagram.timeSig} at ${diagram.bpm} BPM`,
      ];
    case 'strum':
      return [diagram.strumPattern, diagram.timeSig];
    case 'circle_of_fifths':
      return [
        `${diagram.tonicName} ${diagram.mode}`,
        `signature ${diagram.signature.join(' ') || 'empty'}`,
        `relative key ${diagram.relativeKey.tonicName} ${diagram.relativeKey.mode}`,
        `chords ${listChords(diagram.chords)}`,
      ];
  }
}

/** Describes a card to the model in one line. It holds no fingering for the model to repeat. */
export function summarizeCard(diagram: ResolvedDiagram): string {
  const notes = diagram.kind === 'neck' ? `notes ${diagram.noteNames.join(' ')}` : null;
  const startingFret = getStartingFret(diagram);
  const position = startingFret === null ? null : `startingFret ${startingFret}`;
  return `${diagram.type}: ${[...listDetails(diagram), notes, position].filter(Boolean).join(', ')}`;
}
