export const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** Returns the RIFF header of a 16-bit mono PCM file with `sampleCount` samples. */
export function createWavHeader(sampleCount: number, sampleRate: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string) =>
    header.set(
      tag.split('').map((character) => character.charCodeAt(0)),
      offset,
    );
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;

  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Encodes 16-bit mono PCM. The bytes are copied as they are: every target is little-endian. */
export function encodeWav(samples: Int16Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const wavBytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + samples.byteLength);
  wavBytes.set(createWavHeader(samples.length, sampleRate));
  wavBytes.set(
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    WAV_HEADER_BYTE_COUNT,
  );
  return wavBytes;
}
