import { AppError, errorDetailsSchema } from '@fretside/core';
import { FirebaseError } from 'firebase/app';

const DEFAULT_TIMEOUT_SECONDS = 25;

/** The SDKs report an unreachable server as `functions/internal` and, in Firestore, `unknown`. */
const NETWORK_ERROR_CODES = new Set([
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'deadline-exceeded',
  'unavailable',
  'unknown',
]);

function convertError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('internal', String(error));

  const details = errorDetailsSchema.safeParse('details' in error ? error.details : undefined);
  if (details.success) {
    return new AppError(details.data.code, error.message, details.data.retryAfterSeconds);
  }
  if (NETWORK_ERROR_CODES.has(error.code))
    return new AppError('network_unavailable', error.message);
  if (error.code === 'permission-denied') return new AppError('unauthenticated', error.message);
  return new AppError('internal', `${error.code}: ${error.message}`);
}

/** Runs one SDK request with a timeout, which Firestore Lite lacks, and rejects with an `AppError`. */
export async function runFirebaseRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutSeconds = DEFAULT_TIMEOUT_SECONDS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('network_unavailable', `No response within ${timeoutSeconds} s`));
    }, timeoutSeconds * 1000);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw convertError(error);
  } finally {
    clearTimeout(timer);
  }
}
