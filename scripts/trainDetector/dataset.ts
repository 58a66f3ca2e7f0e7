import { closeSync, openSync, writeSync } from 'node:fs';

import { createFeatureExtractor, FEATURE_COUNT } from '../../src/lib/audio/utterance/features';
import { LOOKAHEAD_STEP_COUNT } from '../../src/lib/audio/utterance/network';
import { MIXTURE_STEP_COUNT, type MixtureRecipe, renderMixture } from './mixture';
import { createRandom } from './random';
import type { Sources } from './sources';

type DatasetRecipe = MixtureRecipe & { firstSeed: number; mixtureCount: number };

/** Features are stored as int8 multiples of 1 / FEATURE_SCALE. fit.py has the same constant. */
const FEATURE_SCALE = 20;
const ROW_LENGTH = FEATURE_COUNT + 1;

/** Writes an int8 array indexed by mixture and step. A row is the app's features, then the label. */
export function writeDataset(path: string, sources: Sources, recipe: DatasetRecipe) {
  const { firstSeed, mixtureCount } = recipe;
  const file = openSync(path, 'w');
  const rows = new Int8Array(MIXTURE_STEP_COUNT * ROW_LENGTH);
  for (let seed = firstSeed; seed < firstSeed + mixtureCount; seed++) {
    const { samples, labels } = renderMixture(sources, recipe, createRandom(seed));
    let stepIndex = 0;
    createFeatureExtractor((features) => {
      const offset = stepIndex * ROW_LENGTH;
      for (let index = 0; index < FEATURE_COUNT; index++) {
        const value = Math.round(FEATURE_SCALE * features[index]!);
        rows[offset + index] = Math.max(-127, Math.min(127, value));
      }
      rows[offset + FEATURE_COUNT] = labels[stepIndex - LOOKAHEAD_STEP_COUNT] ?? 0;
      stepIndex++;
    })(samples);
    writeSync(file, rows);
  }
  closeSync(file);
}
