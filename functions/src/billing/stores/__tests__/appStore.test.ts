import { generateKeyPairSync } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { startStoreServer } from '../../../../../test/support/serverStoreApi';
import { createAppStoreClient } from '../appStore';

const UID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const TRANSACTION_PATH = '/inApps/v1/transactions/2001';
const RECEIPT = { store: 'app_store', productId: 'pack_100', token: '2001' };
const PACK = {
  transactionId: '2001',
  originalTransactionId: '2001',
  bundleId: 'app.fretside',
  productId: 'pack_100',
  environment: 'Production',
  quantity: 1,
  appAccountToken: UID.toUpperCase(),
};
const PLAN = {
  ...PACK,
  originalTransactionId: '1000',
  productId: 'plan_starter',
  expiresDate: 1e12,
};

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const signData = (payload) => jwt.sign(payload, privateKey, { algorithm: 'ES256' });

let production, sandbox, client;

beforeAll(async () => {
  const notFound = { status: 404, body: { errorCode: 4040010 } };
  [production, sandbox] = [await startStoreServer(notFound), await startStoreServer(notFound)];
  client = createAppStoreClient({
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    bundleId: 'app.fretside',
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
});
afterEach(() => [production, sandbox].forEach((server) => server.reset()));
afterAll(() => [production, sandbox].forEach((server) => server.stop()));

function setTransaction(server, transaction) {
  server.setResponse(TRANSACTION_PATH, { signedTransactionInfo: signData(transaction) });
}

function setSubscription(server, status, latestTransaction, autoRenewStatus = 1) {
  setTransaction(server, PLAN);
  const item = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: signData(latestTransaction),
    signedRenewalInfo: signData({ autoRenewStatus }),
  };
  const unrelatedItem = { ...item, originalTransactionId: '7', status: 2 };
  server.setResponse('/inApps/v1/subscriptions/1000', {
    data: [{ lastTransactions: [unrelatedItem] }, { lastTransactions: [item] }],
  });
}

async function expectFailure(code, receipt = RECEIPT) {
  await expect(client.getPurchase(receipt)).rejects.toMatchObject({ code });
}

it('reads a pack, with the account in lower case', async () => {
  setTransaction(production, PACK);
  expect(await client.getPurchase(RECEIPT)).toEqual({
    purchaseId: '2001',
    transactionId: '2001',
    productId: 'pack_100',
    quantity: 1,
    accountUid: UID,
    isSandbox: false,
    status: 'active',
    expiresAt: null,
    willRenew: false,
  });
});

it('signs the bearer token as the API requires', async () => {
  setTransaction(production, PACK);
  await client.getPurchase(RECEIPT);
  const token = production.requests[0].authorization.replace('Bearer ', '');

  expect(jwt.verify(token, publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'key', typ: 'JWT' },
    payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'app.fretside' },
  });
});

it('reports a refunded pack as revoked', async () => {
  setTransaction(production, { ...PACK, revocationDate: 1e12 });
  expect(await client.getPurchase(RECEIPT)).toMatchObject({ status: 'revoked' });
});

it("reads a subscription's latest transaction from an older receipt", async () => {
  const latest = { ...PLAN, transactionId: '2002', productId: 'plan_plus', expiresDate: 2e12 };
  setSubscription(production, 1, latest, 0);
  expect(await client.getPurchase(RECEIPT)).toMatchObject({
    purchaseId: '1000',
    transactionId: '2002',
    productId: 'plan_plus',
    expiresAt: 2e12,
    willRenew: false,
  });
});

it.each([
  [1, 'active'],
  [2, 'expired'],
  [3, 'expired'],
  [4, 'grace'],
  [5, 'revoked'],
])('maps subscription status %i to %s', async (code, status) => {
  setSubscription(production, code, PLAN);
  expect(await client.getPurchase(RECEIPT)).toMatchObject({ status });
});

it.each([
  [404, { errorCode: 4040010 }],
  [401, ''],
])('finds a sandbox subscription after production answers %i', async (status, body) => {
  production.setResponse(TRANSACTION_PATH, body, status);
  setSubscription(sandbox, 1, { ...PLAN, environment: 'Sandbox' });
  expect(await client.getPurchase(RECEIPT)).toMatchObject({ isSandbox: true, status: 'active' });
});

it('refuses a transaction that neither environment knows', () => expectFailure('receipt_invalid'));

it("refuses another app's transaction", async () => {
  setTransaction(production, { ...PACK, bundleId: 'com.example.other' });
  await expectFailure('receipt_invalid');
});

it('refuses a token that is not a transaction id without a request', async () => {
  await expectFailure('receipt_invalid', { ...RECEIPT, token: 'fake:uid:1' });
  expect(production.requests).toEqual([]);
});

it.each([
  ['a dropped connection', 0, ''],
  ['a refused key', 401, ''],
  ['a retryable 404', 404, { errorCode: 4040006 }],
  ['a rate limit', 429, { errorCode: 4290000 }],
  ['a server error', 500, '<html>'],
  ['an unknown body', 200, { signedTransactionInfo: 'x' }],
])('leaves the purchase open after %s', async (_, status, body) => {
  production.setResponse(TRANSACTION_PATH, body, status);
  await expectFailure('store_unavailable');
});
