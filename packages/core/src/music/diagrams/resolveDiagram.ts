import type { DiagramSpec } from '../../contracts/diagramSpec';
import { getProgression } from '../progressions/catalog';
import { resolveDegrees, resolveProgression } from '../progressions/resolveProgression';
import { getNotePitchClass, parseNoteName, type SpellingOptions } from '../theory/notes';
import { getVoicing } from '../voicings/library';
import { resolveCaged, resolvePowerChord, resolveTriad, resolveVoicing } from './chordShapes';
import { resolveCircle } from './circle';
import { UnresolvableDiagramError } from './errors';
import { resolveStrum } from './strum';
import type { ResolvedDiagram, ResolvedDiagramOf } from './types';
import { resolveNoteMap, resolveScale } from './wholeNeck';

function assertNoteNames({ params }: DiagramSpec): void {
  const rootNames = 'root' in params && params.root !== undefined ? [params.root] : [];
  const noteNames = 'notes' in params ? params.notes : rootNames;
  const invalidName = noteNames.find((noteName) => parseNoteName(noteName) !== noteName);
  if (invalidName !== undefined) {
    throw new UnresolvableDiagramError(`expected an ASCII note name, got "${invalidName}"`);
  }
}

function resolveSpec({ type, params }: DiagramSpec, options: SpellingOptions): ResolvedDiagram {
  switch (type) {
    case 'chord_voicing': {
      const voicing = getVoicing(params.voicingId);
      if (!voicing) throw new UnresolvableDiagramError(`unknown voicingId "${params.voicingId}"`);
      return resolveVoicing(voicing, options);
    }
    case 'scale':
      return resolveScale(params.root, params.scale, params.position ?? null);
    case 'note_map':
      return resolveNoteMap(params.notes, options);
    case 'triad':
      return resolveTriad(params.root, params.quality, params.stringSet, params.inversion);
    case 'caged':
      return resolveCaged(params.root, params.quality, params.shape);
    case 'power_chord':
      return resolvePowerChord(params.root, params.rootString);
    case 'progression': {
      if ('degrees' in params) return resolveDegrees(params.root, params.mode, params.degrees);
      const progression = getProgression(params.progressionId);
      if (!progression) {
        throw new UnresolvableDiagramError(`unknown progressionId "${params.progressionId}"`);
      }
      if (params.root === undefined) return resolveProgression(progression, options);
      return resolveProgression(progression, {
        tonicPitchClass: getNotePitchClass(params.root),
        preferFlats: params.root.endsWith('b'),
      });
    }
    case 'strum':
      return resolveStrum(params);
    case 'circle_of_fifths':
      return resolveCircle(params.root, params.mode, options);
  }
}

/**
 * Resolves a spec into what to draw and play.
 * @throws UnresolvableDiagramError for an unknown id, note or degree, or a pattern without a stroke.
 */
export function resolveDiagram<Spec extends DiagramSpec>(
  spec: Spec,
  options: SpellingOptions = {},
): ResolvedDiagramOf<Spec['type']> {
  assertNoteNames(spec);
  // Each case of resolveSpec returns the type that it matched, which a switch cannot express.
  return resolveSpec(spec, options) as ResolvedDiagramOf<Spec['type']>;
}

/** Like `resolveDiagram`, with null for a spec that does not resolve. */
export function tryResolveDiagram<Spec extends DiagramSpec>(
  spec: Spec,
  options: SpellingOptions = {},
): ResolvedDiagramOf<Spec['type']> | null {
  try {
    return resolveDiagram(spec, options);
  } catch (error) {
    if (error instanceof UnresolvableDiagramError) return null;
    throw error;
  }
}
