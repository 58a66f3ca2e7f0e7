/** Creates a ring buffer of the latest `capacity` samples, indexed from the start of the stream. */
export function createSampleHistory(capacity: number) {
  const buffer = new Float32Array(capacity);
  let sampleCount = 0;

  return {
    getSampleCount: () => sampleCount,

    appendSamples(samples: Float32Array): void {
      for (let offset = 0; offset < samples.length;) {
        const writeIndex = sampleCount % capacity;
        const part = samples.subarray(offset, offset + capacity - writeIndex);
        buffer.set(part, writeIndex);
        offset += part.length;
        sampleCount += part.length;
      }
    },

    /** Returns a copy of the samples from `startIndex` up to, not including, `endIndex`. */
    copySamples(startIndex: number, endIndex: number): Float32Array {
      const oldestIndex = Math.max(0, sampleCount - capacity);
      if (startIndex < oldestIndex || endIndex > sampleCount) {
        throw new RangeError(
          `range must be within ${oldestIndex}-${sampleCount}, got ${startIndex}-${endIndex}`,
        );
      }
      const samples = new Float32Array(endIndex - startIndex);
      const readIndex = startIndex % capacity;
      const head = buffer.subarray(readIndex, readIndex + samples.length);
      samples.set(head);
      samples.set(buffer.subarray(0, samples.length - head.length), head.length);
      return samples;
    },
  };
}
