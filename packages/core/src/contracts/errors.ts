import * as z from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthenticated',
  'rate_limited',
  'invite_invalid',
  'login_code_incorrect',
  'login_code_expired',
  'mail_unavailable',
  'plan_required',
  'insufficient_credits',
  'conversation_not_found',
  'message_not_found',
  'turn_in_progress',
  'tutor_unavailable',
  'audio_invalid',
  'memory_full',
  'receipt_invalid',
  'receipt_owned_by_other_account',
  'store_unavailable',
  'network_unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The `details` of every `HttpsError` that a callable throws. */
export const errorDetailsSchema = z.object({
  code: errorCodeSchema,
  retryAfterSeconds: z.number().optional(),
});

/** An expected failure. `message` is for logs; the app shows its own text for `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}
