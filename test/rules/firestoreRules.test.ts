import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { MAX_TITLE_LENGTH } from '@fretside/core';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  connectFirestoreEmulator,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { paths } from '../../functions/src/runtime/paths';
import { createTestContext } from '../support/serverContext';

const OWNER = 'owner-uid';
const OTHER_USER = 'other-uid';
/** Has data that awaits the purge and an unexpired token, but no user document. */
const DELETED_USER = 'deleted-uid';

const USER = { email: 'a@example.com', leftHanded: false, preferFlats: false, voiceReplies: true };
const CONVERSATION = { title: 'Barre chords', snippet: '', updatedAt: new Date(), deletedAt: null };

/** Each kind of document: its path, its content, a plausible update, and what its owner may do. */
function listDocuments(uid) {
  const defineServerOnly = (path) => ({ path, data: { uid }, update: { uses: 0 }, allowed: [] });
  return {
    users: {
      path: paths.user(uid),
      data: USER,
      update: { leftHanded: true },
      allowed: ['get', 'update'],
    },
    conversations: {
      path: paths.conversation(uid, 'c'),
      data: CONVERSATION,
      update: { title: 'Renamed' },
      allowed: ['get', 'list', 'update'],
    },
    messages: {
      path: `${paths.messages(uid, 'c')}/m`,
      data: { text: 'Hi' },
      update: { text: 'Edited' },
      allowed: ['get', 'list'],
    },
    memoryItems: {
      path: `${paths.memoryItems(uid)}/m`,
      data: { text: 'Small hands' },
      update: { text: 'Edited' },
      allowed: ['get', 'list', 'delete'],
    },
    creditLedger: {
      path: `${paths.creditLedger(uid)}/e`,
      data: { delta: -1 },
      update: { delta: 100 },
      allowed: ['get', 'list'],
    },
    creditBalances: {
      path: paths.creditBalance(uid),
      data: { topup: 0 },
      update: { topup: 100 },
      allowed: ['get'],
    },
    entitlements: {
      path: paths.entitlement(uid),
      data: { status: 'none' },
      update: { status: 'active' },
      allowed: ['get'],
    },
    serverState: defineServerOnly(paths.memoryState(uid)),
    reports: defineServerOnly(`${paths.reports(uid)}/r`),
    turns: defineServerOnly(`${paths.turns(uid)}/t`),
    ...Object.fromEntries(
      Object.values(paths)
        .filter((path) => typeof path === 'string')
        .map((path) => [path, defineServerOnly(`${path}/${uid}`)]),
    ),
  };
}

/** The Admin SDK bypasses the rules, as the functions do. */
const server = createTestContext();
let environment;
const databases = {};

const seedDocument = (path, data) => server.firestore.doc(path).set(data);

/** Uses the Lite SDK, as the app does. The full SDK reopens its stream after each refusal. */
function connectClient(uid) {
  const database = getFirestore(initializeApp({ projectId: server.projectId }, uid ?? 'visitor'));
  const { host, port } = environment.emulators.firestore;
  connectFirestoreEmulator(database, host, port, uid ? { mockUserToken: { sub: uid } } : {});
  return database;
}

/** Tries all five operations on a document, and returns those that the rules allowed. */
async function listAllowedOperations(database, { path, data, update }) {
  const reference = doc(database, path);
  const allowed = [];
  const attempt = (name, request) =>
    request.then(
      () => allowed.push(name),
      (error) => expect(error.code).toBe('permission-denied'),
    );

  await server.firestore.doc(path).delete();
  await attempt('create', setDoc(reference, data));
  await seedDocument(path, data);
  await attempt('get', getDoc(reference));
  await attempt('list', getDocs(reference.parent));
  await attempt('update', updateDoc(reference, update));
  await attempt('delete', deleteDoc(reference));
  return allowed;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  databases.visitor = connectClient(null);
  for (const uid of [OWNER, OTHER_USER, DELETED_USER]) databases[uid] = connectClient(uid);
  await seedDocument(paths.user(OWNER), USER);
  await seedDocument(paths.user(OTHER_USER), USER);
});

afterAll(async () => {
  await Promise.all(Object.values(databases).map(({ app }) => deleteApp(app)));
  await server.dispose();
});

describe.each(Object.entries(listDocuments(OWNER)))('%s', (name, document) => {
  it(`allows the owner: ${document.allowed.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(databases[OWNER], document)).toEqual(document.allowed);
  });

  it.each(['visitor', OTHER_USER])('allows %s nothing', async (caller) => {
    expect(await listAllowedOperations(databases[caller], document)).toEqual([]);
  });

  it('refuses a query across all users', async () => {
    await assertFails(getDocs(collectionGroup(databases[OWNER], name)));
  });
});

describe("a deleted account's token", () => {
  const documents = Object.entries(listDocuments(DELETED_USER)).filter(
    ([name, { allowed }]) => name !== 'users' && allowed.length > 0,
  );

  it.each(documents)('is allowed nothing in %s', async (_, document) => {
    expect(await listAllowedOperations(databases[DELETED_USER], document)).toEqual([]);
  });

  it('cannot bring the user document back', async () => {
    await assertFails(setDoc(doc(databases[DELETED_USER], paths.user(DELETED_USER)), USER));
  });
});

describe("the owner's preferences", () => {
  const updateUser = (fields) => updateDoc(doc(databases[OWNER], paths.user(OWNER)), fields);

  it('can change together', async () => {
    await assertSucceeds(updateUser({ leftHanded: true, preferFlats: true, voiceReplies: false }));
  });

  it.each([
    ['an extra field', { leftHanded: false, isAdmin: true }],
    ['the address', { email: 'b@example.com' }],
    ['the used invite code', { inviteCodeUsed: null }],
    ['a string', { leftHanded: 'true' }],
    ['a number', { preferFlats: 1 }],
    ['an oversized value', { voiceReplies: 'x'.repeat(100_000) }],
    ['a removed field', { voiceReplies: deleteField() }],
  ])('cannot be updated with %s', async (_, fields) => {
    await assertFails(updateUser(fields));
  });
});

describe("the owner's conversation", () => {
  const path = paths.conversation(OWNER, 'edited');
  const updateConversation = (fields) => updateDoc(doc(databases[OWNER], path), fields);
  beforeEach(() => seedDocument(path, CONVERSATION));

  it("is listed by the app's query", async () => {
    const conversations = collection(databases[OWNER], paths.conversations(OWNER));
    await assertSucceeds(
      getDocs(query(conversations, where('deletedAt', '==', null), orderBy('updatedAt', 'desc'))),
    );
  });

  it.each(['x', '♯', '🎸'])(
    'takes the longest title that the app allows, in "%s"',
    async (text) => {
      await assertSucceeds(
        updateConversation({ title: text.repeat(MAX_TITLE_LENGTH / text.length) }),
      );
    },
  );

  it.each([
    ['an oversized title', { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) }],
    ['an empty title', { title: '' }],
    ['a blank title', { title: '  ' }],
    ['a title that is a list', { title: ['x'] }],
    ['a removed title', { title: deleteField() }],
    ['an extra field', { title: 'New', isPinned: true }],
    ['a snippet', { snippet: 'New' }],
    ["a deletion time from the device's clock", { deletedAt: new Date(4e12) }],
    ['a deletion time that is a string', { deletedAt: 'now' }],
    ['a deletion and an extra field', { deletedAt: serverTimestamp(), snippet: 'New' }],
  ])('cannot be updated with %s', async (_, fields) => {
    await assertFails(updateConversation(fields));
  });

  it('can be deleted twice, but then neither renamed nor restored', async () => {
    await assertSucceeds(updateConversation({ deletedAt: serverTimestamp() }));
    await assertSucceeds(updateConversation({ deletedAt: serverTimestamp() }));
    await assertFails(updateConversation({ title: 'New' }));
    await assertFails(updateConversation({ deletedAt: null }));
  });
});
