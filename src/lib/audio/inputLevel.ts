const METER_MIN_DBFS = -70;
const METER_MAX_DBFS = -20;

/** Returns the RMS level in dBFS: -Infinity for digital silence or an empty chunk. */
export function computeLevelDbfs(samples: Float32Array): number {
  const { length } = samples;
  let energy = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index]!;
    energy += sample * sample;
  }
  return energy > 0 ? 10 * Math.log10(energy / length) : -Infinity;
}

/** Returns 0-1 for a level meter. The range is low because iOS records without automatic gain. */
export function computeMeterLevel(samples: Float32Array): number {
  const level = (computeLevelDbfs(samples) - METER_MIN_DBFS) / (METER_MAX_DBFS - METER_MIN_DBFS);
  return Math.max(0, Math.min(1, level));
}
