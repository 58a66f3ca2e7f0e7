import catalog from '../data/progressions.json';
import type { Progression } from './types';

// JSON imports widen literals to string; a test checks every entry against the unions.
const PROGRESSIONS = catalog as readonly Progression[];

export function listProgressions(): readonly Progression[] {
  return PROGRESSIONS;
}

export function getProgression(progressionId: string): Progression | null {
  return PROGRESSIONS.find(({ id }) => id === progressionId) ?? null;
}
