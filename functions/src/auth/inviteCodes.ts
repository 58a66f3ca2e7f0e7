import { randomInt } from 'node:crypto';

import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { parseOptionalDocument, toDocumentData } from '../runtime/documents';
import { paths } from '../runtime/paths';

/** Without 0, O, 1, I and L, which people mistype. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;

/** `inviteCodes/{code}` */
const inviteSchema = z.object({
  id: z.string(),
  maxUses: z.int(),
  uses: z.int(),
  expiresAt: z.number().nullable(),
  grantsCredits: z.int(),
});
type Invite = z.infer<typeof inviteSchema>;

export function getInviteReference(firestore: Firestore, code: string) {
  return firestore.collection(paths.inviteCodes).doc(code);
}

/** Returns null for an unknown, expired or used-up code. */
export function parseRedeemableInvite(snapshot: DocumentSnapshot, nowMs: number): Invite | null {
  const invite = parseOptionalDocument(inviteSchema, snapshot);
  const isRedeemable =
    invite !== null && invite.uses < invite.maxUses && nowMs < (invite.expiresAt ?? Infinity);
  return isRedeemable ? invite : null;
}

export function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Rejects if the code exists, so that its use count is never reset. */
export async function createInvite(firestore: Firestore, invite: Invite): Promise<void> {
  await getInviteReference(firestore, invite.id).create(toDocumentData(invite));
}
