import {
  AppError,
  AUDIO_REF_PREFIX,
  MAX_MESSAGE_LENGTH,
  MAX_RECORDING_SECONDS,
  RECORDING_SAMPLE_RATE,
} from '@fretside/core';

import { collapseWhitespace, truncateText } from './plainText';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT_TAG = 1;
const BYTES_PER_SAMPLE = 2;

export interface ParsedRecording {
  wavFile: Buffer;
  durationSeconds: number;
}

function createAudioError(detail: string): AppError {
  return new AppError('audio_invalid', `audioRef ${detail}`);
}

function readChunks(wavFile: Buffer): Map<string, Buffer> {
  const isWave =
    wavFile.toString('latin1', 0, 4) === 'RIFF' && wavFile.toString('latin1', 8, 12) === 'WAVE';
  if (!isWave) throw createAudioError('is not a RIFF WAVE file');

  const chunks = new Map<string, Buffer>();
  let offset = RIFF_HEADER_SIZE;
  while (offset < wavFile.length) {
    const start = offset + CHUNK_HEADER_SIZE;
    if (start > wavFile.length) throw createAudioError('ends inside a chunk header');
    const id = wavFile.toString('latin1', offset, offset + 4);
    const size = wavFile.readUInt32LE(offset + 4);
    if (start + size > wavFile.length) throw createAudioError(`ends inside a ${size}-byte chunk`);
    if (chunks.has(id)) throw createAudioError(`repeats a chunk id at offset ${offset}`);
    chunks.set(id, wavFile.subarray(start, start + size));
    offset = start + size + (size % 2);
  }
  return chunks;
}

function isSupportedFormat(format: Buffer): boolean {
  return (
    format.length >= FORMAT_CHUNK_SIZE &&
    format.readUInt16LE(0) === PCM_FORMAT_TAG &&
    format.readUInt16LE(2) === 1 &&
    format.readUInt32LE(4) === RECORDING_SAMPLE_RATE &&
    format.readUInt16LE(14) === BYTES_PER_SAMPLE * 8
  );
}

/** Returns the 16-bit little-endian samples of a WAV file, or throws `audio_invalid`. */
export function readSampleData(wavFile: Buffer): Buffer {
  const chunks = readChunks(wavFile);
  const format = chunks.get('fmt ');
  const sampleData = chunks.get('data');
  if (!format || !sampleData) throw createAudioError('lacks a "fmt " or "data" chunk');
  if (!isSupportedFormat(format) || sampleData.length % BYTES_PER_SAMPLE !== 0) {
    throw createAudioError(`must be 16-bit mono PCM at ${RECORDING_SAMPLE_RATE} Hz`);
  }
  return sampleData;
}

/** Decodes and validates the `audioRef` of a chat request, or throws `audio_invalid`. */
export function parseRecording(audioRef: string): ParsedRecording {
  const base64 = audioRef.slice(AUDIO_REF_PREFIX.length);
  const wavFile = Buffer.from(base64, 'base64');
  // Buffer.from skips invalid characters, which shortens the result.
  if (wavFile.length !== Buffer.byteLength(base64, 'base64')) {
    throw createAudioError('is not valid base64');
  }
  const durationSeconds = readSampleData(wavFile).length / BYTES_PER_SAMPLE / RECORDING_SAMPLE_RATE;
  if (durationSeconds > MAX_RECORDING_SECONDS) {
    throw createAudioError(`must be at most ${MAX_RECORDING_SECONDS} s, got ${durationSeconds} s`);
  }
  return { wavFile, durationSeconds };
}

/** Descriptions that transcribers write in place of words: "[music]", "(guitar strumming)", "♪". */
const SOUND_ANNOTATION = /\[[^\]]*\]|^\s*\([^)]*\)\s*$|\*[^*]+\*|[♪♫]/g;

/** Returns the transcript as a user message, or an empty string if it has no words. */
export function cleanTranscript(transcript: string): string {
  const text = collapseWhitespace(transcript.replace(SOUND_ANNOTATION, ' ')).replace(
    /^["“]([^"“”]*)["”]$/,
    '$1',
  );
  return /[\p{L}\p{N}]/u.test(text) ? truncateText(text, MAX_MESSAGE_LENGTH) : '';
}
