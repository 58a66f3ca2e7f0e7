import fc from 'fast-check';

import { encodeAudioRef } from '../audioRef';
import { createWavHeader, WAV_HEADER_BYTE_COUNT } from '../wav';

async function encodeAndDecode(samples) {
  const [prefix, base64] = (await encodeAudioRef(samples)).split(',');
  const bytes = new Uint8Array(Buffer.from(base64, 'base64'));
  return {
    prefix,
    header: bytes.subarray(0, WAV_HEADER_BYTE_COUNT),
    pcm: new Int16Array(bytes.buffer, WAV_HEADER_BYTE_COUNT),
  };
}

const createConstant = (amplitude) => new Float32Array(16_000).fill(amplitude);

it('encodes any length as a 16 kHz WAV data URI with every sample', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(40_000), async (length) => {
      const samples = Float32Array.from({ length }, (_, index) => Math.sin(index));
      const { prefix, header, pcm } = await encodeAndDecode(samples);

      expect(prefix).toBe('data:audio/wav;base64');
      expect(header).toEqual(createWavHeader(length, 16_000));
      expect(pcm).toHaveLength(length);
      expect(pcm.every((value, index) => value === Math.round(32_767 * samples[index]))).toBe(true);
    }),
    { seed: 1, numRuns: 10, examples: [[0], [9600]] },
  );
});

it.each([
  ['amplifies quiet input to half of full scale', 0.01, 0.5],
  ['amplifies by 40 dB at most', 0.0001, 0.01],
  ['leaves loud input as it is', 0.8, 0.8],
  ['clips input beyond full scale', -3, -1],
  ['leaves silence silent', 0, 0],
])('%s', async (_, amplitude, expectedAmplitude) => {
  const { pcm } = await encodeAndDecode(createConstant(amplitude));

  expect(pcm[0] / 32_767).toBeCloseTo(expectedAmplitude, 3);
});

it('amplifies quiet input despite a loud tap', async () => {
  const { pcm } = await encodeAndDecode(createConstant(0.01).fill(0.9, 0, 800));

  expect(pcm[0]).toBe(32_767);
  expect(pcm[8000] / 32_767).toBeCloseTo(0.5, 3);
});
