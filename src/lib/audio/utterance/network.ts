import { BAND_COUNT, FEATURES_PER_BAND } from './features';

type Layer = { rows: number[][]; biases: number[] };

/** The output of scripts/trainDetector/fit.py, whose `SpeechNetwork` is this network. */
export type NetworkWeights = Record<'band' | 'dense' | 'gruInput' | 'gruState' | 'output', Layer>;

/** The network classifies the step this many steps before the latest one, as its lookahead. */
export const LOOKAHEAD_STEP_COUNT = 4;

const BAND_PAIR_COUNT = BAND_COUNT - 1;
const BAND_PAIRS_PER_REGION = 4;

/**
 * Returns a stateful function from one step's features to a speech probability: a layer shared by
 * all pairs of adjacent bands, averaged over three frequency regions, then a dense layer and a GRU.
 */
export function createSpeechClassifier(weights: NetworkWeights) {
  const channelCount = weights.band.biases.length;
  const stateLength = weights.gruState.biases.length / 3;
  const channels = new Float64Array(channelCount);
  const regions = new Float64Array((channelCount * BAND_PAIR_COUNT) / BAND_PAIRS_PER_REGION);
  const embedding = new Float64Array(weights.dense.biases.length);
  const inputGates = new Float64Array(3 * stateLength);
  const stateGates = new Float64Array(3 * stateLength);
  const state = new Float64Array(stateLength);
  const logit = new Float64Array(1);

  return (features: Float64Array): number => {
    regions.fill(0);
    for (let pairIndex = 0; pairIndex < BAND_PAIR_COUNT; pairIndex++) {
      const offset = pairIndex * FEATURES_PER_BAND;
      applyLayer(weights.band, features.subarray(offset, offset + 2 * FEATURES_PER_BAND), channels);
      const regionOffset = Math.floor(pairIndex / BAND_PAIRS_PER_REGION) * channelCount;
      for (let index = 0; index < channelCount; index++) {
        const value = channels[index]!;
        if (value > 0) regions[regionOffset + index]! += value / BAND_PAIRS_PER_REGION;
      }
    }

    applyLayer(weights.dense, regions, embedding);
    for (let index = 0; index < embedding.length; index++) {
      if (embedding[index]! < 0) embedding[index] = 0;
    }

    // PyTorch's GRU convention: the gate order is reset, update, new.
    applyLayer(weights.gruInput, embedding, inputGates);
    applyLayer(weights.gruState, state, stateGates);
    for (let index = 0; index < stateLength; index++) {
      const updateIndex = index + stateLength;
      const newIndex = updateIndex + stateLength;
      const resetGate = computeSigmoid(inputGates[index]! + stateGates[index]!);
      const updateGate = computeSigmoid(inputGates[updateIndex]! + stateGates[updateIndex]!);
      const newState = Math.tanh(inputGates[newIndex]! + resetGate * stateGates[newIndex]!);
      state[index] = updateGate * state[index]! + (1 - updateGate) * newState;
    }

    applyLayer(weights.output, state, logit);
    return computeSigmoid(logit[0]!);
  };
}

function computeSigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

/**
 * `input.length` must be a multiple of 4. Each four inputs are loaded once for all rows, since an
 * interpreter's cost is dominated by array accesses.
 */
function applyLayer({ rows, biases }: Layer, input: Float64Array, output: Float64Array): void {
  const rowCount = rows.length;
  output.set(biases);
  for (let column0 = 0, { length } = input; column0 < length; column0 += 4) {
    const column1 = column0 + 1;
    const column2 = column0 + 2;
    const column3 = column0 + 3;
    const input0 = input[column0]!;
    const input1 = input[column1]!;
    const input2 = input[column2]!;
    const input3 = input[column3]!;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const row = rows[rowIndex]!;
      output[rowIndex]! +=
        row[column0]! * input0 +
        row[column1]! * input1 +
        row[column2]! * input2 +
        row[column3]! * input3;
    }
  }
}
