import { AUDIO_REF_PREFIX, RECORDING_SAMPLE_RATE } from '@fretside/core';
import { fromByteArray } from 'base64-js';

import { INT16_FULL_SCALE } from './clip';
import { yieldWhenSliceExpires } from './timeSlice';
import { encodeWav } from './wav';

/** Samples or bytes per slice. A multiple of 3, so that base64 parts concatenate without padding. */
const SLICE_LENGTH = 9600;
/** 20 ms. Divides SLICE_LENGTH. */
const PEAK_BLOCK_LENGTH = 320;
/** The loudest blocks do not set the gain: they may be the thump of a finger on the screen. */
const IGNORED_PEAK_COUNT = 5;
const TARGET_PEAK = 0.5;
const MAX_GAIN = 100;

/**
 * Encodes mono samples at RECORDING_SAMPLE_RATE as the `audioRef` of a voice turn. Quiet input is
 * amplified, since iOS records without automatic gain. The work is split into short tasks so that
 * touches and rendering continue; `samples` must not change until the promise settles.
 */
export async function encodeAudioRef(samples: Float32Array): Promise<string> {
  const gain = await computeGain(samples);

  const pcm = new Int16Array(samples.length);
  await processInSlices(samples.length, (start, end) => {
    const { round } = Math;
    for (let index = start; index < end; index++) {
      const value = gain * samples[index]!;
      pcm[index] = round(INT16_FULL_SCALE * (value > 1 ? 1 : value < -1 ? -1 : value));
    }
  });

  const wavBytes = encodeWav(pcm, RECORDING_SAMPLE_RATE);
  const parts = [AUDIO_REF_PREFIX];
  await processInSlices(wavBytes.length, (start, end) => {
    parts.push(fromByteArray(wavBytes.subarray(start, end)));
  });
  return parts.join('');
}

async function computeGain(samples: Float32Array): Promise<number> {
  const peaks = new Float32Array(Math.ceil(samples.length / PEAK_BLOCK_LENGTH));
  await processInSlices(samples.length, (start, end) => {
    for (let offset = start; offset < end; offset += PEAK_BLOCK_LENGTH) {
      const block = samples.subarray(offset, offset + PEAK_BLOCK_LENGTH);
      peaks[offset / PEAK_BLOCK_LENGTH] = findPeak(block);
    }
  });
  const peak = peaks.sort()[peaks.length - 1 - IGNORED_PEAK_COUNT] ?? TARGET_PEAK;
  return Math.max(1, Math.min(MAX_GAIN, TARGET_PEAK / peak));
}

function findPeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0, { length } = samples; index < length; index++) {
    const sample = samples[index]!;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

async function processInSlices(
  length: number,
  processSlice: (start: number, end: number) => void,
): Promise<void> {
  for (let start = 0; start < length; start += SLICE_LENGTH) {
    await yieldWhenSliceExpires();
    processSlice(start, Math.min(length, start + SLICE_LENGTH));
  }
}
