import { AppError } from '@fretside/core';

import type { LogFields } from './serverContext';

/**
 * Describes an error for a log entry. A library's message is left out, since it can quote an
 * address or the user's text; its name, code, status and stack frames identify the fault.
 */
export function describeError(error: unknown): LogFields {
  if (error instanceof AppError) return { errorCode: error.code, errorMessage: error.message };
  const { name, code, status, message, stack } = Object(error) as Record<string, unknown>;
  return {
    errorName: String(name),
    errorCode: typeof code === 'string' || typeof code === 'number' ? code : null,
    errorStatus: typeof status === 'number' ? status : null,
    errorStack: String(stack)
      .replace(String(message), '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line))
      .join('\n'),
  };
}
