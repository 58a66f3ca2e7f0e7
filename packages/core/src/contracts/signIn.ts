import * as z from 'zod';

import { preferencesSchema } from './account';
import { LOGIN_CODE_LENGTH } from './limits';

const MAX_EMAIL_LENGTH = 254;
const MAX_TYPED_CODE_LENGTH = 40;

/** Drops the spaces and hyphens that people type or paste inside a code. */
const typedCodeSchema = z
  .string()
  .max(MAX_TYPED_CODE_LENGTH)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase());

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const inviteCodeSchema = typedCodeSchema.pipe(z.string().regex(/^[A-Z0-9]{6,12}$/));

export const loginCodeSchema = typedCodeSchema.pipe(
  z.string().length(LOGIN_CODE_LENGTH).regex(/^\d+$/),
);

export const requestCodeRequestSchema = z.strictObject({
  email: emailSchema,
  inviteCode: inviteCodeSchema.nullish(),
});

export const verifyCodeRequestSchema = z.strictObject({
  email: emailSchema,
  code: loginCodeSchema,
  /** The device's preferences, which a new account takes. */
  preferences: preferencesSchema.nullish(),
});

export const verifyCodeResponseSchema = z.object({
  customToken: z.string(),
  /** What became of the invite code that was sent with `requestCode`. */
  inviteOutcome: z.enum(['none', 'redeemed', 'invalid', 'already_used']),
});
export type InviteOutcome = z.infer<typeof verifyCodeResponseSchema>['inviteOutcome'];
