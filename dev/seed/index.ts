import { deleteApp, initializeApp } from 'firebase-admin/app';

import { getInviteReference } from '../../functions/src/auth/inviteCodes';
import { createFirebaseContext } from '../../functions/src/runtime/firebaseContext';
import { hashValue } from '../../functions/src/runtime/hashing';
import { paths } from '../../functions/src/runtime/paths';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { DEMO_PROJECT_ID } from '../backendProfiles';
import { seedAccount, type AccountSeed } from './accounts';
import { seedInvite, type InviteSeed } from './invites';

const LABEL_WIDTH = 26;

const ACCOUNTS: { email: string; description: string; seed: AccountSeed }[] = [
  {
    email: 'subscriber@example.com',
    description: 'a plan, 10 credits and some history',
    seed: { plan: 'active', credits: 10, conversations: 'sample' },
  },
  {
    email: 'nocredits@example.com',
    description: 'a plan and no credits',
    seed: { plan: 'active', credits: 0 },
  },
  { email: 'noplan@example.com', description: 'no plan', seed: { plan: 'none', credits: 0 } },
  {
    email: 'grace@example.com',
    description: 'a plan with a failed payment',
    seed: { plan: 'grace', credits: 10 },
  },
  {
    email: 'expired@example.com',
    description: 'an expired plan and some history',
    seed: { plan: 'expired', credits: 0, conversations: 'sample' },
  },
];

const INVITES: { code: string; description: string; seed: InviteSeed }[] = [
  { code: 'WELCOME50', description: 'valid, 50 credits', seed: { state: 'valid', credits: 50 } },
  { code: 'EXPIRED1', description: 'expired', seed: { state: 'expired' } },
  { code: 'USEDUP1', description: 'used up', seed: { state: 'used_up' } },
];

async function seedMissingDocuments(context: ServerContext): Promise<void> {
  const { firestore } = context;
  for (const { email, seed } of ACCOUNTS) {
    const { exists } = await firestore.collection(paths.emailIndex).doc(hashValue(email)).get();
    if (!exists) await seedAccount(context, { ...seed, email });
  }
  for (const { code, seed } of INVITES) {
    const { exists } = await getInviteReference(firestore, code).get();
    if (!exists) await seedInvite(context, code, seed);
  }
}

/** Creates the test logins and invite codes that are missing, and returns the lines to print. */
export async function seedDevData(): Promise<string[]> {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, 'seed');
  try {
    await seedMissingDocuments(createFirebaseContext(app));
  } finally {
    await deleteApp(app);
  }
  return [
    'Test logins (any other address creates a new account):',
    ...ACCOUNTS.map(({ email, description }) => `  ${email.padEnd(LABEL_WIDTH)}${description}`),
    'Invite codes:',
    ...INVITES.map(({ code, description }) => `  ${code.padEnd(LABEL_WIDTH)}${description}`),
  ];
}
