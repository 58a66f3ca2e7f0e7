import { DEMO_PROJECT_ID, TEST_PROFILE } from './backendProfiles';
import type { ReceivedMail } from './mailInbox';
import type { AccountSeed } from './seed/accounts';

const { ports } = TEST_PROFILE;

/** Bound at load, so that these requests work while a test simulates a network failure. */
const sendRequest = globalThis.fetch;

/** Calls a dev-only function of the test backend. */
async function callDevFunction<Result>(
  name: string,
  data: object,
  idToken?: string,
): Promise<Result> {
  const url = `http://127.0.0.1:${ports.functions}/${DEMO_PROJECT_ID}/us-central1/${name}`;
  const response = await sendRequest(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  if (!response.ok)
    throw new Error(`${name} returned ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { result: Result }).result;
}

interface TestAccount {
  uid: string;
  email: string;
  customToken: string;
  conversationIds: string[];
}

export function createTestAccount(options: AccountSeed): Promise<TestAccount> {
  return callDevFunction('createTestAccount', options);
}

export async function createTestInvite(state: 'valid' | 'expired' | 'used_up'): Promise<string> {
  return (await callDevFunction<{ code: string }>('createTestInvite', { state })).code;
}

/** Sets what the stand-in transcriber returns for that user's next recordings. */
export async function queueTestTranscripts(idToken: string, transcripts: string[]): Promise<void> {
  await callDevFunction('queueTestTranscripts', { transcripts }, idToken);
}

/** Returns the sign-in code in the latest mail to `recipient`, or null if none arrived. */
export async function readLoginCode(recipient: string): Promise<string | null> {
  const query = new URLSearchParams({ recipient });
  const response = await sendRequest(`http://127.0.0.1:${ports.inbox}/?${query.toString()}`);
  const mail = (await response.json()) as ReceivedMail | null;
  return mail?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}
