import type { ErrorCode } from '@fretside/core';

export const errors = {
  invalid_request: 'That didn’t look right. Check it and try again.',
  unauthenticated: 'Your sign-in has ended. Sign in again from Settings.',
  rate_limited: 'That’s a lot of tries in a short time.',
  invite_invalid: 'Code not valid',
  login_code_incorrect: 'That code isn’t right. Check the email and try again.',
  login_code_expired: 'That code no longer works. Send a new one.',
  mail_unavailable: 'We couldn’t send the email. Check the address and try again.',
  plan_required: 'The tutor needs a plan. Choose one to keep asking.',
  insufficient_credits: 'You’re out of credits. Top up to keep asking.',
  conversation_not_found: 'This conversation was deleted. Start a new one.',
  message_not_found: 'That answer no longer exists.',
  turn_in_progress: 'The tutor is still working on that. Try again in a moment.',
  tutor_unavailable: 'The tutor couldn’t answer, and you weren’t charged. Try again.',
  audio_invalid: 'That recording didn’t come through. Try again.',
  memory_full: 'The tutor’s memory is full. Delete a fact to add another.',
  receipt_invalid: 'The store couldn’t confirm that purchase. If you were charged, tap Restore.',
  receipt_owned_by_other_account:
    'That purchase belongs to another Fretside account. Sign in with the email you bought it with.',
  store_unavailable: 'The store isn’t responding. Try again in a moment.',
  network_unavailable: 'Can’t reach Fretside. Check your connection and try again.',
  internal: 'Something went wrong. Try again.',
} as const satisfies Record<ErrorCode, string>;
