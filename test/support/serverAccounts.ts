import { randomUUID } from 'node:crypto';

import { creditBalanceSchema, DEFAULT_PREFERENCES } from '@fretside/core';

import { createAccount } from '../../functions/src/account/createAccount';
import { paths } from '../../functions/src/runtime/paths';

/** Creates an account with a consistent ledger and returns its uid. `credits` are monthly. */
export async function createTestUser(
  context,
  { plan = 'active', credits = 10, inviteCredits = 0, topupCredits = 0 } = {},
): Promise<string> {
  const uid = randomUUID();
  await context.firestore.runTransaction(async (transaction) => {
    const ledger = createAccount(
      context,
      transaction,
      uid,
      `${uid}@example.com`,
      DEFAULT_PREFERENCES,
    );
    if (credits > 0) ledger.startMonthlyPeriod('test', credits);
    ledger.postEntry({
      bucket: 'invite',
      delta: inviteCredits,
      reason: 'invite',
      sourceId: 'test',
    });
    ledger.postEntry({ bucket: 'topup', delta: topupCredits, reason: 'topup', sourceId: 'test' });
    ledger.commit();
    transaction.update(context.firestore.doc(paths.entitlement(uid)), { status: plan });
  });
  return uid;
}

export async function getBalance(context, uid) {
  const snapshot = await context.firestore.doc(paths.creditBalance(uid)).get();
  return creditBalanceSchema.parse(snapshot.data());
}

export async function listLedgerEntries(context, uid) {
  const { docs } = await context.firestore.collection(paths.creditLedger(uid)).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Checks that each bucket equals the sum of its ledger entries and is not negative. */
export async function expectConsistentLedger(context, uid) {
  const [balance, entries] = await Promise.all([
    getBalance(context, uid),
    listLedgerEntries(context, uid),
  ]);
  const ledgerSums = { monthly: 0, invite: 0, topup: 0 };
  for (const { bucket, delta } of entries) ledgerSums[bucket] += delta;
  expect(balance).toEqual(ledgerSums);
  expect(Math.min(...Object.values(balance))).toBeGreaterThanOrEqual(0);
}

/** Writes `count` documents that have the same `data`. */
export async function fillCollection({ firestore }, path, count, data) {
  const batchSize = 500;
  for (let startIndex = 0; startIndex < count; startIndex += batchSize) {
    const batch = firestore.batch();
    for (let index = startIndex; index < Math.min(count, startIndex + batchSize); index++) {
      batch.create(firestore.collection(path).doc(), data);
    }
    await batch.commit();
  }
}

/** The paths of all documents, in any collection, whose path or content holds one of `texts`. */
export async function findDocuments({ firestore }, texts, parent = firestore): Promise<string[]> {
  const foundPaths = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      const content = reference.path + JSON.stringify(snapshot.data());
      if (snapshot.exists && texts.some((text) => content.includes(text))) {
        foundPaths.push(reference.path);
      }
      foundPaths.push(...(await findDocuments({ firestore }, texts, reference)));
    }
  }
  return foundPaths;
}
