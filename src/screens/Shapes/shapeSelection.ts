import {
  CAGED_SHAPES,
  type CagedShape,
  type DiagramSpec,
  type KeyMode,
  POWER_CHORD_STRINGS,
  type PowerChordString,
  TRIAD_INVERSIONS,
  type TriadInversion,
  type TriadQuality,
  type TriadStringSet,
} from '@fretside/core';

export const SHAPE_FAMILIES = ['caged', 'power_chord', 'triad'] as const;

type ShapeSpec = Extract<DiagramSpec, { type: (typeof SHAPE_FAMILIES)[number] }>;

/** The choices of all three families, so that switching between them loses none. */
export interface ShapeSelection {
  family: ShapeSpec['type'];
  root: string;
  quality: TriadQuality;
  shape: CagedShape;
  rootString: PowerChordString;
  stringSet: TriadStringSet;
  inversion: TriadInversion;
}

const DEFAULT_SELECTION: ShapeSelection = {
  family: 'caged',
  root: 'C',
  quality: 'major',
  shape: 'A',
  rootString: 'fifth',
  stringSet: 'GBE',
  inversion: 'root',
};

export function createSelection(spec: ShapeSpec | undefined): ShapeSelection {
  return spec ? { ...DEFAULT_SELECTION, family: spec.type, ...spec.params } : DEFAULT_SELECTION;
}

/** CAGED has only major and minor shapes; the other triads take the one with their third. */
export function getCagedQuality(quality: TriadQuality): KeyMode {
  return quality === 'minor' || quality === 'diminished' ? 'minor' : 'major';
}

export function createShapeSpec(selection: ShapeSelection): ShapeSpec {
  const { family, root, quality, shape, rootString, stringSet, inversion } = selection;
  switch (family) {
    case 'caged':
      return { type: family, params: { root, quality: getCagedQuality(quality), shape } };
    case 'power_chord':
      return { type: family, params: { root, rootString } };
    case 'triad':
      return { type: family, params: { root, quality, stringSet, inversion } };
  }
}

/** Returns the selections that play the same chord elsewhere, `selection` included. */
export function listAlternatives(selection: ShapeSelection): ShapeSelection[] {
  switch (selection.family) {
    case 'caged':
      return CAGED_SHAPES.map((shape) => ({ ...selection, shape }));
    case 'power_chord':
      return POWER_CHORD_STRINGS.map((rootString) => ({ ...selection, rootString }));
    case 'triad':
      return TRIAD_INVERSIONS.map((inversion) => ({ ...selection, inversion }));
  }
}
