import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { createInvite, generateInviteCode } from '../functions/src/auth/inviteCodes';
import { DAY_MS } from '../functions/src/runtime/durations';
import { runScript } from './support/processes';

const USAGE =
  'Usage: npm run create-invites -- --project <id> --credits <n> [--count <n>] [--uses <n>] [--days <n>]';

const integerSchema = z.coerce.number().int();

const optionsSchema = z.object({
  project: z.string().min(1),
  credits: integerSchema.min(0).max(10_000),
  count: integerSchema.min(1).max(1000).default(1),
  uses: integerSchema.min(1).default(1),
  days: integerSchema.min(1).max(3650).optional(),
});

runScript(async () => {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    console.error(`${z.prettifyError(result.error)}\n${USAGE}`);
    return 1;
  }

  const { project, credits, count, uses, days } = result.data;
  const firestore = getFirestore(initializeApp({ projectId: project }));
  const expiresAt = days === undefined ? null : Date.now() + days * DAY_MS;
  for (let index = 0; index < count; index++) {
    const id = generateInviteCode();
    await createInvite(firestore, {
      id,
      maxUses: uses,
      uses: 0,
      expiresAt,
      grantsCredits: credits,
    });
    console.log(id);
  }
  return 0;
});
