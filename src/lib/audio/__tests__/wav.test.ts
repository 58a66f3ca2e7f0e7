import { createWavHeader, encodeWav } from '../wav';

test('the header describes 16-bit mono PCM', () => {
  expect(Buffer.from(createWavHeader(3, 16_000)).toString('hex')).toBe(
    '524946462a00000057415645' +
      '666d74201000000001000100803e0000007d000002001000' +
      '6461746106000000',
  );
});

test('only the samples of a view follow the header, little-endian', () => {
  const samples = Int16Array.of(9, 1, -2, 9).subarray(1, 3);
  expect([...encodeWav(samples, 16_000).subarray(44)]).toEqual([0x01, 0x00, 0xfe, 0xff]);
});
