import { MAX_RECORDING_SECONDS } from '@fretside/core';

import { STEP_SECONDS } from './features';

/** Step indices from the start of the stream; `endStep` is exclusive. */
export type StepRange = { startStep: number; endStep: number };

const convertToStepCount = (seconds: number) => Math.round(seconds / STEP_SECONDS);

const ACTIVE_PROBABILITY = 0.5;
const CONFIDENT_PROBABILITY = 0.997;
/** Confident steps that confirm a candidate. They need not be consecutive. */
const MIN_CONFIDENT_STEP_COUNT = convertToStepCount(0.12);
const CANDIDATE_TIMEOUT_STEP_COUNT = convertToStepCount(0.48);
const UTTERANCE_TIMEOUT_STEP_COUNT = convertToStepCount(0.88);
/** Pre-roll and post-roll, which retain weak consonants. */
const PADDING_STEP_COUNT = convertToStepCount(0.32);
const MAX_STEP_COUNT = convertToStepCount(MAX_RECORDING_SECONDS);

/**
 * Groups per-step speech probabilities into utterances. An active step opens a candidate, enough
 * confident steps confirm it, and a timeout or the maximum duration ends it.
 */
export function createEndpointer() {
  let candidate: { startStep: number; lastActiveStep: number; confidentCount: number } | null =
    null;
  let stepCount = 0;
  let previousEndStep = 0;

  const isConfirmed = () => (candidate?.confidentCount ?? 0) >= MIN_CONFIDENT_STEP_COUNT;

  /** Closes the candidate, and returns its range up to `maxEndStep` if it was confirmed. */
  function closeCandidate(maxEndStep: number): StepRange | null {
    const range =
      candidate && isConfirmed()
        ? {
            startStep: candidate.startStep,
            endStep: Math.min(
              candidate.lastActiveStep + 1 + PADDING_STEP_COUNT,
              candidate.startStep + MAX_STEP_COUNT,
              maxEndStep,
            ),
          }
        : null;
    if (range) previousEndStep = range.endStep;
    candidate = null;
    return range;
  }

  /** Takes the next step's probability, and returns the utterance that it ends, if any. */
  function processProbability(probability: number): StepRange | null {
    const step = stepCount++;
    if (probability > ACTIVE_PROBABILITY && step >= previousEndStep) {
      const startStep = Math.max(previousEndStep, step - PADDING_STEP_COUNT);
      candidate ??= { startStep, lastActiveStep: step, confidentCount: 0 };
      candidate.lastActiveStep = step;
      if (probability > CONFIDENT_PROBABILITY) candidate.confidentCount++;
    }
    if (!candidate) return null;

    const timeout = isConfirmed() ? UTTERANCE_TIMEOUT_STEP_COUNT : CANDIDATE_TIMEOUT_STEP_COUNT;
    const hasTimedOut = step - candidate.lastActiveStep >= timeout;
    const isAtLimit = stepCount - candidate.startStep >= MAX_STEP_COUNT;
    return hasTimedOut || isAtLimit ? closeCandidate(stepCount) : null;
  }

  return { processProbability, closeCandidate, isConfirmed };
}
