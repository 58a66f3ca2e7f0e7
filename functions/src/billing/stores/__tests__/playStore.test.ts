import { startStoreServer } from '../../../../../test/support/serverStoreApi';
import { createPlayStoreClient } from '../playStore';

const TOKEN = 'abcdefgh.AO-J1Oy_z';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.fretside/purchases';
const PACK_PATH = `${PURCHASES_PATH}/products/pack_100/tokens/${TOKEN}`;
const PLAN_PATH = `${PURCHASES_PATH}/subscriptionsv2/tokens/${TOKEN}`;
const PACK_RECEIPT = { store: 'play_store', productId: 'pack_100', token: TOKEN };
const PLAN_RECEIPT = { ...PACK_RECEIPT, productId: 'plan_plus' };
const PACK = { purchaseState: 0, orderId: 'GPA.1', obfuscatedExternalAccountId: 'uid' };
const LINE_ITEM = {
  productId: 'plan_plus',
  expiryTime: '2030-02-01T10:00:00.123Z',
  latestSuccessfulOrderId: 'GPA.2..0',
  autoRenewingPlan: { autoRenewEnabled: true },
};

let server, client;

beforeAll(async () => {
  server = await startStoreServer({ status: 400, body: { error: { message: 'Invalid Value' } } });
  client = createPlayStoreClient({
    baseUrl: server.url,
    packageName: 'app.fretside',
    getAccessToken: async () => 'access-token',
    getNowMs: () => Date.parse('2030-01-15T00:00:00Z'),
  });
});
afterEach(() => server.reset());
afterAll(() => server.stop());

function getPack(changes) {
  server.setResponse(PACK_PATH, { ...PACK, ...changes });
  return client.getPurchase(PACK_RECEIPT);
}

function getPlan(state, changes = {}) {
  server.setResponse(PLAN_PATH, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'uid' },
    lineItems: [LINE_ITEM],
    ...changes,
  });
  return client.getPurchase(PLAN_RECEIPT);
}

describe('a pack', () => {
  it('is read with the access token', async () => {
    expect(await getPack({})).toMatchObject({
      purchaseId: TOKEN,
      transactionId: 'GPA.1',
      productId: 'pack_100',
      quantity: 1,
      accountUid: 'uid',
      isSandbox: false,
      status: 'active',
    });
    expect(server.requests).toEqual([{ url: PACK_PATH, authorization: 'Bearer access-token' }]);
  });

  it.each([
    [{ purchaseState: 1 }, { status: 'revoked' }],
    [{ purchaseType: 0 }, { isSandbox: true }],
    [
      { purchaseType: 1, orderId: undefined },
      { isSandbox: false, transactionId: TOKEN },
    ],
    [{ productId: 'pack_500' }, { productId: 'pack_500' }],
  ])('with %j has %j', async (changes, expected) => {
    expect(await getPack(changes)).toMatchObject(expected);
  });

  it('stays open while its payment is pending', async () => {
    await expect(getPack({ purchaseState: 2 })).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });

  it('is listed as refunded from any page', async () => {
    const path = `${PURCHASES_PATH}/voidedpurchases?startTime=5`;
    server.setResponse(path, {
      voidedPurchases: [{ purchaseToken: 'a' }],
      tokenPagination: { nextPageToken: 'next' },
    });
    server.setResponse(`${path}&token=next`, { voidedPurchases: [{ purchaseToken: 'b' }] });
    expect(await client.listRefundedPackIds(5)).toEqual(['a', 'b']);
  });
});

describe('a subscription', () => {
  it('is read with its latest paid order', async () => {
    expect(await getPlan('ACTIVE')).toEqual({
      purchaseId: TOKEN,
      transactionId: 'GPA.2..0',
      productId: 'plan_plus',
      quantity: 1,
      accountUid: 'uid',
      isSandbox: false,
      status: 'active',
      expiresAt: Date.parse(LINE_ITEM.expiryTime),
      willRenew: true,
    });
  });

  it.each([
    ['IN_GRACE_PERIOD', 'grace'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('in state %s is %s', async (state, status) => {
    expect(await getPlan(state)).toMatchObject({ status });
  });

  it.each([
    ['2030-02-01T00:00:00Z', 'active'],
    ['2030-01-01T00:00:00Z', 'expired'],
  ])('that is canceled and ends at %s is %s', async (expiryTime, status) => {
    const lineItems = [{ ...LINE_ITEM, expiryTime, autoRenewingPlan: {} }];
    expect(await getPlan('CANCELED', { lineItems })).toMatchObject({ status, willRenew: false });
  });

  it('keeps the current plan until a deferred downgrade starts', async () => {
    const lineItems = [
      { productId: 'plan_starter', autoRenewingPlan: { autoRenewEnabled: true } },
      { ...LINE_ITEM, autoRenewingPlan: {} },
    ];
    expect(await getPlan('ACTIVE', { lineItems })).toMatchObject({
      productId: 'plan_plus',
      willRenew: true,
    });
  });

  it('from a license tester is a sandbox purchase', async () => {
    expect(await getPlan('ACTIVE', { testPurchase: {} })).toMatchObject({ isSandbox: true });
  });

  it.each([
    ['PENDING', 'store_unavailable'],
    ['PENDING_PURCHASE_CANCELED', 'receipt_invalid'],
    ['UNSPECIFIED', 'store_unavailable'],
  ])('in state %s fails with %s', async (state, code) => {
    await expect(getPlan(state)).rejects.toMatchObject({ code });
  });
});

it.each([
  [400, 'receipt_invalid'],
  [404, 'receipt_invalid'],
  [410, 'receipt_invalid'],
  [0, 'store_unavailable'],
  [403, 'store_unavailable'],
  [503, 'store_unavailable'],
])('maps HTTP status %i to %s, without quoting the token', async (status, code) => {
  server.setResponse(PLAN_PATH, {}, status);
  await expect(client.getPurchase(PLAN_RECEIPT)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining(TOKEN),
  });
});

it.each(['..', `${TOKEN}?x`, 'a/b'])('refuses the token "%s" without a request', async (token) => {
  await expect(client.getPurchase({ ...PACK_RECEIPT, token })).rejects.toMatchObject({
    code: 'receipt_invalid',
  });
  expect(server.requests).toEqual([]);
});
