import { createPrivateKey } from 'node:crypto';

import { emailSchema } from '@fretside/core';
import * as z from 'zod';

const MIN_HASH_KEY_LENGTH = 32;

const textSchema = z.string().trim().min(1);

function isPrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

/** Set in functions/.env. */
const requiredSettingsShape = {
  MAIL_FROM: textSchema,
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_CHAT: textSchema,
  MODEL_TRANSCRIPTION: textSchema,
  APPLICATION_ID: textSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
};

/** Held in Secret Manager. */
const secretsShape = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  LOGIN_HASH_KEY: z.string().min(MIN_HASH_KEY_LENGTH),
  MODEL_API_KEY: textSchema,
  APP_STORE_PRIVATE_KEY: z.string().refine(isPrivateKey, 'expected the contents of a .p8 file'),
};

export const configurationSchema = z.object({
  ...requiredSettingsShape,
  ...secretsShape,
  REVIEW_ACCOUNT_EMAILS: z
    .string()
    .default('')
    .transform((list) => list.split(',').filter((entry) => entry.trim() !== ''))
    .pipe(z.array(emailSchema)),
});
export type Configuration = z.infer<typeof configurationSchema>;

export const REQUIRED_SETTING_NAMES = Object.keys(requiredSettingsShape);
export const SECRET_NAMES = Object.keys(secretsShape);

/** Throws an error that names each missing or malformed variable, and never quotes a value. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
