import { createStoreBilling } from '../storeBilling';

jest.mock('expo-iap', () => {
  const { EventEmitter } = require('node:events');
  const events = new EventEmitter();
  const createListenerFunction = (eventName) => (listener) => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
  return {
    events,
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
    },
    purchaseUpdatedListener: createListenerFunction('purchaseUpdated'),
    purchaseErrorListener: createListenerFunction('purchaseError'),
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    getPendingTransactionsIOS: jest.fn(),
    restorePurchases: jest.fn(),
  };
});

const iap = jest.requireMock('expo-iap');

const USER_ID = '6f1d2c9e-3b0a-4c55-9a77-0d5e8b1f2a34';
const CATALOG = {
  plans: [
    { id: 'plan_starter', name: 'Starter', credits: 300 },
    { id: 'plan_plus', name: 'Plus', credits: 900 },
  ],
  packs: [{ id: 'pack_100', name: '100 credits', credits: 100 }],
};

const createBilling = (store) => createStoreBilling(store, async () => CATALOG);
const flushPromises = () => new Promise(setImmediate);

function createPurchase(productId, fields = {}) {
  return {
    id: `id-${productId}`,
    purchaseToken: `token-${productId}`,
    productId,
    purchaseState: 'purchased',
    ...fields,
  };
}

function answerPaymentWith(eventName, payload) {
  iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() => iap.events.emit(eventName, payload));
    return [];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.events.removeAllListeners();
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  iap.fetchProducts.mockResolvedValue([
    {
      id: 'plan_plus',
      displayPrice: '14,99 €',
      subscriptionOffers: [{ offerTokenAndroid: 'offer' }],
    },
  ]);
});

test('plans join the server’s credits with the store’s price, and omit what it does not sell', async () => {
  expect(await createBilling('app_store').getPlans()).toEqual([
    {
      id: 'plan_plus',
      name: 'Plus',
      monthlyCredits: 900,
      localizedPrice: '14,99 €',
      period: 'month',
    },
  ]);
});

test('a store that sells no product is unavailable', async () => {
  await expect(createBilling('app_store').getTopUpPacks()).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test.each([
  ['app_store', 'id-pack_100'],
  ['play_store', 'token-pack_100'],
])('a receipt from %s holds the token that the server verifies', async (store, token) => {
  answerPaymentWith('purchaseUpdated', createPurchase('pack_100'));
  const { purchase } = await createBilling(store).buyTopUp('pack_100', USER_ID);
  expect(purchase.receipt).toEqual({ store, productId: 'pack_100', token });
});

test.each([
  ['app_store', { apple: { appAccountToken: USER_ID } }],
  ['play_store', { google: { obfuscatedAccountId: USER_ID } }],
])('a plan from %s is bound to the account', async (store, request) => {
  answerPaymentWith('purchaseUpdated', createPurchase('plan_plus'));
  await createBilling(store).purchase('plan_plus', USER_ID);
  expect(iap.requestPurchase.mock.calls[0][0]).toMatchObject({ type: 'subs', request });
});

test.each([
  ['purchaseError', { code: 'user-cancelled' }, 'cancelled'],
  ['purchaseError', { code: 'deferred-payment' }, 'pending'],
  ['purchaseUpdated', createPurchase('pack_100', { purchaseState: 'pending' }), 'pending'],
])('the event %s with %j gives the status %s', async (eventName, payload, status) => {
  answerPaymentWith(eventName, payload);
  expect(await createBilling('play_store').buyTopUp('pack_100', USER_ID)).toEqual({ status });
});

test('any other payment error rejects with store_unavailable', async () => {
  answerPaymentWith('purchaseError', { code: 'network-error', message: 'offline' });
  await expect(createBilling('app_store').buyTopUp('pack_100', USER_ID)).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test.each([
  ['plan_starter', 'plan_plus', 'charge-full-price'],
  ['plan_plus', 'plan_starter', 'deferred'],
])(
  'on Google Play, %s is replaced by %s with %s',
  async (oldProductId, planId, replacementMode) => {
    iap.getAvailablePurchases.mockResolvedValue([createPurchase(oldProductId)]);
    iap.requestPurchase.mockResolvedValue([createPurchase(oldProductId)]);
    await createBilling('play_store').purchase(planId, USER_ID);
    expect(iap.requestPurchase.mock.calls[0][0].request.google).toMatchObject({
      purchaseToken: `token-${oldProductId}`,
      subscriptionProductReplacementParams: { oldProductId, replacementMode },
    });
  },
);

test('a purchase is not finished before the caller asks', async () => {
  answerPaymentWith('purchaseUpdated', createPurchase('pack_100'));
  await createBilling('app_store').buyTopUp('pack_100', USER_ID);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['pack_100', true],
  ['plan_plus', false],
])('finishing %s passes isConsumable %s', async (productId, isConsumable) => {
  iap.getAvailablePurchases.mockResolvedValue([createPurchase(productId)]);
  const [purchase] = await createBilling('play_store').restore();
  await purchase.finish();
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: createPurchase(productId),
    isConsumable,
  });
});

test('at launch, only paid and unacknowledged Google Play purchases are reported', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    createPurchase('plan_plus', { isAcknowledgedAndroid: true }),
    createPurchase('plan_starter', { purchaseState: 'pending' }),
    createPurchase('pack_100', { isAcknowledgedAndroid: false }),
  ]);
  const productIds = [];
  createBilling('play_store').subscribeToUnfinishedPurchases(({ receipt }) =>
    productIds.push(receipt.productId),
  );
  await flushPromises();
  expect(productIds).toEqual(['pack_100']);
});

test('an awaited purchase is not also reported as unfinished', async () => {
  const billing = createBilling('app_store');
  const listener = jest.fn();
  billing.subscribeToUnfinishedPurchases(listener);
  answerPaymentWith('purchaseUpdated', createPurchase('pack_100'));
  await billing.buyTopUp('pack_100', USER_ID);
  expect(listener).not.toHaveBeenCalled();
});
