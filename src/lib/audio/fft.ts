export type RealFft = {
  /** Real parts of bins 0 to length / 2. Each `transform` call overwrites them. */
  readonly real: Float64Array;
  /** Imaginary parts of the same bins. */
  readonly imaginary: Float64Array;
  /** Computes the unnormalized DFT of `length` samples, without allocating or modifying them. */
  transform(samples: Float32Array | Float64Array): void;
};

const MIN_LENGTH = 8;

/**
 * Creates a forward FFT for real input. Even and odd samples are packed into one complex signal of
 * half the length, whose transform is then separated (Sorensen et al., "Real-valued fast Fourier
 * transform algorithms", 1987). The passes are radix-4 because an interpreter's cost is dominated
 * by array accesses, and radix-4 needs half as many as radix-2.
 */
export function createRealFft(length: number): RealFft {
  if (!Number.isInteger(Math.log2(length)) || length < MIN_LENGTH) {
    throw new RangeError(`length must be a power of two of at least ${MIN_LENGTH}, got ${length}`);
  }
  const size = length / 2;
  const real = new Float64Array(size + 1);
  const imaginary = new Float64Array(size + 1);
  const angleStep = (-2 * Math.PI) / length;
  const cosines = Float64Array.from({ length }, (_, index) => Math.cos(angleStep * index));
  const sines = Float64Array.from({ length }, (_, index) => Math.sin(angleStep * index));
  const bitReversal = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    bitReversal[index] = (bitReversal[index >> 1]! >> 1) | (index & 1 ? size / 2 : 0);
  }
  // The first pass is radix-2 when log2(size) is odd, so that radix-4 passes complete the rest.
  const firstRadix = Math.log2(size) % 2 === 0 ? 4 : 2;
  const runFirstPass = firstRadix === 4 ? runFirstRadix4Pass : runFirstRadix2Pass;

  return {
    real,
    imaginary,
    transform(samples) {
      if (samples.length !== length) {
        throw new RangeError(`samples.length must be ${length}, got ${samples.length}`);
      }
      runFirstPass(samples, bitReversal, real, imaginary);
      for (let span = firstRadix; span < size; span *= 4) {
        runRadix4Pass(real, imaginary, span, cosines, sines);
      }
      separateSpectrum(real, imaginary, cosines, sines);
    },
  };
}

/** Loads sample pairs in bit-reversed order and computes the 2-point transforms. */
function runFirstRadix2Pass(
  samples: Float32Array | Float64Array,
  bitReversal: Uint32Array,
  real: Float64Array,
  imaginary: Float64Array,
): void {
  const size = bitReversal.length;
  for (let target = 0; target < size; target += 2) {
    const source = 2 * bitReversal[target]!;
    const realA = samples[source]!;
    const imaginaryA = samples[source + 1]!;
    const realB = samples[source + size]!;
    const imaginaryB = samples[source + size + 1]!;
    real[target] = realA + realB;
    imaginary[target] = imaginaryA + imaginaryB;
    real[target + 1] = realA - realB;
    imaginary[target + 1] = imaginaryA - imaginaryB;
  }
}

/** Loads sample pairs in bit-reversed order and computes the 4-point transforms. */
function runFirstRadix4Pass(
  samples: Float32Array | Float64Array,
  bitReversal: Uint32Array,
  real: Float64Array,
  imaginary: Float64Array,
): void {
  const size = bitReversal.length;
  const halfSize = size / 2;
  for (let target = 0; target < size; target += 4) {
    const sourceA = 2 * bitReversal[target]!;
    const sourceB = sourceA + size;
    const sourceC = sourceA + halfSize;
    const sourceD = sourceC + size;
    const realA = samples[sourceA]!;
    const imaginaryA = samples[sourceA + 1]!;
    const realB = samples[sourceB]!;
    const imaginaryB = samples[sourceB + 1]!;
    const realC = samples[sourceC]!;
    const imaginaryC = samples[sourceC + 1]!;
    const realD = samples[sourceD]!;
    const imaginaryD = samples[sourceD + 1]!;
    const sumRealAB = realA + realB;
    const sumImaginaryAB = imaginaryA + imaginaryB;
    const sumRealCD = realC + realD;
    const sumImaginaryCD = imaginaryC + imaginaryD;
    const differenceRealAB = realA - realB;
    const differenceImaginaryAB = imaginaryA - imaginaryB;
    const differenceRealCD = realC - realD;
    const differenceImaginaryCD = imaginaryC - imaginaryD;
    real[target] = sumRealAB + sumRealCD;
    imaginary[target] = sumImaginaryAB + sumImaginaryCD;
    real[target + 1] = differenceRealAB + differenceImaginaryCD;
    imaginary[target + 1] = differenceImaginaryAB - differenceRealCD;
    real[target + 2] = sumRealAB - sumRealCD;
    imaginary[target + 2] = sumImaginaryAB - sumImaginaryCD;
    real[target + 3] = differenceRealAB - differenceImaginaryCD;
    imaginary[target + 3] = differenceImaginaryAB + differenceRealCD;
  }
}

/** Combines each four adjacent transforms of `span` points into one of 4 * `span` points. */
function runRadix4Pass(
  real: Float64Array,
  imaginary: Float64Array,
  span: number,
  cosines: Float64Array,
  sines: Float64Array,
): void {
  const size = real.length - 1;
  const groupSize = 4 * span;
  const twiddleStride = cosines.length / groupSize;
  for (let offset = 0; offset < span; offset++) {
    // In bit-reversed order, the quarters B, C and D take the twiddle to the power 2, 1 and 3.
    const twiddleIndex = offset * twiddleStride;
    const cosineB = cosines[2 * twiddleIndex]!;
    const sineB = sines[2 * twiddleIndex]!;
    const cosineC = cosines[twiddleIndex]!;
    const sineC = sines[twiddleIndex]!;
    const cosineD = cosines[3 * twiddleIndex]!;
    const sineD = sines[3 * twiddleIndex]!;
    for (let indexA = offset; indexA < size; indexA += groupSize) {
      const indexB = indexA + span;
      const indexC = indexB + span;
      const indexD = indexC + span;
      const realA = real[indexA]!;
      const imaginaryA = imaginary[indexA]!;
      let inputReal = real[indexB]!;
      let inputImaginary = imaginary[indexB]!;
      const realB = inputReal * cosineB - inputImaginary * sineB;
      const imaginaryB = inputReal * sineB + inputImaginary * cosineB;
      inputReal = real[indexC]!;
      inputImaginary = imaginary[indexC]!;
      const realC = inputReal * cosineC - inputImaginary * sineC;
      const imaginaryC = inputReal * sineC + inputImaginary * cosineC;
      inputReal = real[indexD]!;
      inputImaginary = imaginary[indexD]!;
      const realD = inputReal * cosineD - inputImaginary * sineD;
      const imaginaryD = inputReal * sineD + inputImaginary * cosineD;
      const sumRealAB = realA + realB;
      const sumImaginaryAB = imaginaryA + imaginaryB;
      const sumRealCD = realC + realD;
      const sumImaginaryCD = imaginaryC + imaginaryD;
      const differenceRealAB = realA - realB;
      const differenceImaginaryAB = imaginaryA - imaginaryB;
      const differenceRealCD = realC - realD;
      const differenceImaginaryCD = imaginaryC - imaginaryD;
      real[indexA] = sumRealAB + sumRealCD;
      imaginary[indexA] = sumImaginaryAB + sumImaginaryCD;
      real[indexB] = differenceRealAB + differenceImaginaryCD;
      imaginary[indexB] = differenceImaginaryAB - differenceRealCD;
      real[indexC] = sumRealAB - sumRealCD;
      imaginary[indexC] = sumImaginaryAB - sumImaginaryCD;
      real[indexD] = differenceRealAB - differenceImaginaryCD;
      imaginary[indexD] = differenceImaginaryAB + differenceRealCD;
    }
  }
}

/** Converts the transform of the packed signal into that of the real signal, in place. */
function separateSpectrum(
  real: Float64Array,
  imaginary: Float64Array,
  cosines: Float64Array,
  sines: Float64Array,
): void {
  const size = real.length - 1;
  real[size] = real[0]!;
  imaginary[size] = imaginary[0]!;
  for (let bin = 0, mirror = size; bin <= mirror; bin++, mirror--) {
    const binReal = real[bin]!;
    const binImaginary = imaginary[bin]!;
    const mirrorReal = real[mirror]!;
    const mirrorImaginary = imaginary[mirror]!;
    const evenReal = 0.5 * (binReal + mirrorReal);
    const evenImaginary = 0.5 * (binImaginary - mirrorImaginary);
    const oddReal = binImaginary - evenImaginary;
    const oddImaginary = evenReal - binReal;
    const cosine = cosines[bin]!;
    const sine = sines[bin]!;
    const rotatedReal = oddReal * cosine - oddImaginary * sine;
    const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
    real[bin] = evenReal + rotatedReal;
    imaginary[bin] = rotatedImaginary + evenImaginary;
    real[mirror] = evenReal - rotatedReal;
    imaginary[mirror] = rotatedImaginary - evenImaginary;
  }
}
