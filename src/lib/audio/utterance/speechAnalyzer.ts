import shippedWeights from './data/weights.json';
import { createFeatureExtractor } from './features';
import { createSpeechClassifier, LOOKAHEAD_STEP_COUNT, type NetworkWeights } from './network';

/**
 * Returns a function that takes 16 kHz chunks and calls `onProbability` with the speech probability
 * of each step in turn, LOOKAHEAD_STEP_COUNT steps after that step's samples.
 */
export function createSpeechAnalyzer(
  onProbability: (probability: number) => void,
  weights: NetworkWeights = shippedWeights,
) {
  const classifyStep = createSpeechClassifier(weights);
  let stepCount = 0;
  return createFeatureExtractor((features) => {
    const probability = classifyStep(features);
    if (++stepCount > LOOKAHEAD_STEP_COUNT) onProbability(probability);
  });
}
