import { MAX_RECORDING_SECONDS, RECORDING_SAMPLE_RATE } from '@fretside/core';

import { createResampler } from './resampler';
import { createEndpointer, type StepRange } from './utterance/endpointer';
import { STEP_LENGTH } from './utterance/features';
import type { NetworkWeights } from './utterance/network';
import { createSampleHistory } from './utterance/sampleHistory';
import { createSpeechAnalyzer } from './utterance/speechAnalyzer';

export type Utterance = {
  /** Timed from the first sample that the detector received. Includes the pre-roll. */
  startSeconds: number;
  endSeconds: number;
  /** The audio between those times at RECORDING_SAMPLE_RATE, for `encodeAudioRef`. */
  samples: Float32Array;
};

export type UtteranceDetector = {
  /**
   * Takes a mono chunk of any length and returns the utterances that ended in it. An utterance
   * ends about a second after its speech, or on reaching MAX_RECORDING_SECONDS.
   */
  processSamples(samples: Float32Array): Utterance[];
  /** True from the confirmation of speech until its utterance is returned. */
  isSpeechInProgress(): boolean;
  /** Ends the utterance in progress, if any, without waiting for the timeout. */
  flush(): Utterance[];
};

/** Samples are analyzed in blocks of this length, so that any chunk length fits the history. */
const BLOCK_LENGTH = RECORDING_SAMPLE_RATE;
/** The longest utterance, one block, and a second for the network's lookahead. */
const HISTORY_LENGTH = (MAX_RECORDING_SECONDS + 1) * RECORDING_SAMPLE_RATE + BLOCK_LENGTH;

/**
 * Creates a streaming detector of speech that ignores guitar playing; see
 * docs/utterance-detector.md. One detector serves one uninterrupted stream.
 */
export function createUtteranceDetector(
  sampleRate: number,
  weights?: NetworkWeights,
): UtteranceDetector {
  const resampler = createResampler(sampleRate, RECORDING_SAMPLE_RATE);
  const history = createSampleHistory(HISTORY_LENGTH);
  const endpointer = createEndpointer();
  const endedUtterances: Utterance[] = [];

  function createUtterance({ startStep, endStep }: StepRange): Utterance {
    const startIndex = startStep * STEP_LENGTH;
    const endIndex = Math.min(endStep * STEP_LENGTH, history.getSampleCount());
    return {
      startSeconds: startIndex / RECORDING_SAMPLE_RATE,
      endSeconds: endIndex / RECORDING_SAMPLE_RATE,
      samples: history.copySamples(startIndex, endIndex),
    };
  }

  const analyzeSamples = createSpeechAnalyzer((probability) => {
    const range = endpointer.processProbability(probability);
    if (range) endedUtterances.push(createUtterance(range));
  }, weights);

  return {
    processSamples(samples) {
      const resampled = resampler.processSamples(samples);
      for (let offset = 0; offset < resampled.length; offset += BLOCK_LENGTH) {
        const block = resampled.subarray(offset, offset + BLOCK_LENGTH);
        history.appendSamples(block);
        analyzeSamples(block);
      }
      return endedUtterances.splice(0);
    },
    isSpeechInProgress: endpointer.isConfirmed,
    flush() {
      const range = endpointer.closeCandidate(Math.ceil(history.getSampleCount() / STEP_LENGTH));
      return range ? [createUtterance(range)] : [];
    },
  };
}
