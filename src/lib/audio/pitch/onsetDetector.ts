const BLOCK_SECONDS = 0.015;
/** Emphasizes the high partials, which decay first and which a pluck restores. */
const PRE_EMPHASIS = 0.9;
/** The blocks span several periods of the lowest note, so that a steady tone has no onset. */
const HISTORY_BLOCK_COUNT = 5;
/** The energy of one pluck can rise for several blocks. */
const MIN_INTERVAL_BLOCK_COUNT = 5;
const ONSET_ENERGY_RATIO = 1.6;

export type OnsetDetector = {
  /** Returns the number of samples since the latest onset that `samples` reveals, or null. */
  processSamples(samples: Float32Array): number | null;
};

/** Detects plucks as a rise in energy. */
export function createOnsetDetector(sampleRate: number): OnsetDetector {
  const blockLength = Math.round(BLOCK_SECONDS * sampleRate);
  const blockEnergies = new Float64Array(HISTORY_BLOCK_COUNT);
  let blockIndex = 0;
  let onsetBlockIndex = 0;
  let pendingLength = 0;
  let pendingEnergy = 0;
  let previousSample = 0;

  function accumulateEnergy(samples: Float32Array, start: number, end: number): void {
    let energy = 0;
    let previous = previousSample;
    for (let index = start; index < end; index++) {
      const sample = samples[index]!;
      const difference = sample - PRE_EMPHASIS * previous;
      energy += difference * difference;
      previous = sample;
    }
    previousSample = previous;
    pendingEnergy += energy;
    pendingLength += end - start;
  }

  /** Returns whether the completed block starts an onset. */
  function completeBlock(): boolean {
    const isOnset =
      blockIndex - onsetBlockIndex >= MIN_INTERVAL_BLOCK_COUNT &&
      blockEnergies.every((energy) => pendingEnergy > ONSET_ENERGY_RATIO * energy);
    if (isOnset) onsetBlockIndex = blockIndex;
    blockEnergies[blockIndex++ % HISTORY_BLOCK_COUNT] = pendingEnergy;
    pendingEnergy = 0;
    pendingLength = 0;
    return isOnset;
  }

  return {
    processSamples(samples) {
      let onsetAge: number | null = null;
      for (let start = 0; start < samples.length;) {
        const end = Math.min(samples.length, start + blockLength - pendingLength);
        accumulateEnergy(samples, start, end);
        if (pendingLength === blockLength && completeBlock()) {
          onsetAge = samples.length - end + blockLength;
        }
        start = end;
      }
      return onsetAge;
    },
  };
}
