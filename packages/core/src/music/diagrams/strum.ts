import type { DiagramSpec } from '../../contracts/diagramSpec';
import { getEighthsPerBar, getStrumTiming } from '../progressions/strumTiming';
import type { ProgressionTimeSignature } from '../progressions/types';
import { listChordVoicings } from '../voicings/library';
import { resolveVoicing } from './chordShapes';
import { UnresolvableDiagramError } from './errors';
import type { ResolvedStrum } from './types';

type StrumParams = Extract<DiagramSpec, { type: 'strum' }>['params'];

/** Open G sounds all six strings. */
const DEMONSTRATION_CHORD = { root: 7, quality: 'major', slashBass: null } as const;
const SIMPLE_METER_BPM = 84;
const COMPOUND_METER_BPM = 56;

function inferTimeSignature(slotCount: number): ProgressionTimeSignature {
  if (slotCount === 4) return '2/4';
  return slotCount % 6 === 0 ? '3/4' : '4/4';
}

/** A pattern that ends inside a bar is filled up with rests. */
export function resolveStrum({
  pattern,
  timeSig = inferTimeSignature(pattern.length),
  feel = 'straight',
}: StrumParams): ResolvedStrum {
  if (!/^[DU-]+$/.test(pattern) || !/[DU]/.test(pattern)) {
    throw new UnresolvableDiagramError(
      `pattern must be D, U and - with a stroke, got "${pattern}"`,
    );
  }
  const eighthsPerBar = getEighthsPerBar(timeSig);
  const slotCount = Math.ceil(pattern.length / eighthsPerBar) * eighthsPerBar;
  const isCompound = timeSig === '6/8';
  return {
    kind: 'strum',
    type: 'strum',
    ...getStrumTiming({
      timeSig,
      tempoUnit: isCompound ? 'dotted_quarter' : 'quarter',
      feel,
      strumPattern: pattern.padEnd(slotCount, '-'),
    }),
    bpm: isCompound ? COMPOUND_METER_BPM : SIMPLE_METER_BPM,
    chord: resolveVoicing(listChordVoicings(DEMONSTRATION_CHORD)[0]!),
  };
}
