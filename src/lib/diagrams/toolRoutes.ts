import type { DiagramSpec } from '@fretside/core';

/** Returns the name and params of the route that shows `spec`. A strum has no tool. */
export function getToolRoute(spec: DiagramSpec) {
  switch (spec.type) {
    case 'chord_voicing':
      return ['ChordDetail', spec.params] as const;
    case 'scale':
      return ['Scales', { spec }] as const;
    case 'note_map':
      return ['NoteMap', { spec }] as const;
    case 'triad':
    case 'caged':
    case 'power_chord':
      return ['Shapes', { spec }] as const;
    case 'circle_of_fifths':
      return ['Circle', { spec }] as const;
    case 'progression': {
      if ('progressionId' in spec.params) return ['PlayAlong', spec.params] as const;
      const params = { root: spec.params.root, mode: spec.params.mode };
      return ['Circle', { spec: { type: 'circle_of_fifths', params } }] as const;
    }
    case 'strum':
      return null;
  }
}
