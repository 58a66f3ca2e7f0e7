import { randomInt, timingSafeEqual } from 'node:crypto';

import { LOGIN_CODE_LENGTH } from '@fretside/core';
import * as z from 'zod';

import { hashWithKey } from '../runtime/hashing';

export const MAX_LOGIN_ATTEMPTS = 5;

/** `loginCodes/{emailHash}` */
export const loginCodeDocumentSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.int(),
  inviteCode: z.string().nullable(),
  expiresAt: z.number(),
});
export type LoginCodeDocument = z.infer<typeof loginCodeDocumentSchema>;

export function generateLoginCode(): string {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

export function hashLoginCode(hashKey: string, email: string, code: string): string {
  return hashWithKey(hashKey, `${email}:${code}`);
}

export function areHashesEqual(firstHash: string, secondHash: string): boolean {
  return timingSafeEqual(Buffer.from(firstHash), Buffer.from(secondHash));
}
