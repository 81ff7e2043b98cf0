import * as SecureStore from 'expo-secure-store';

import {PRO_PRODUCT, createBilling} from './billing';

// Only the native half is replaced: expo-iap's own JavaScript runs on top of it.
const mockListeners = {};
const mockStore = {
  addListener: (event, listener) => (mockListeners[event] = listener) && {remove() {}},
};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockStore;
  },
  getNativeModule: () => mockStore,
  NATIVE_ERROR_CODES: {},
}));
jest.mock('expo-secure-store', () => ({getItemAsync: jest.fn(), setItemAsync: jest.fn()}));

const aPurchase = (fields = {}) => ({
  id: `${Math.random()}`,
  transactionId: '1',
  productId: PRO_PRODUCT,
  purchaseState: 'purchased',
  store: 'apple',
  quantity: 1,
  isAutoRenewing: false,
  transactionDate: 1,
  ...fields,
});
const silence = () => new Promise(() => {});
const refusal = code => Object.assign(new Error('Refused'), {code});
const onRequest = (event, payload) =>
  mockStore.requestPurchase.mockImplementation(async () => mockListeners[event](payload));

let cached;
let billing;
const owned = async () => (await billing.cachedEntitlement()).proOwned;

beforeEach(() => {
  jest.useFakeTimers();
  cached = null;
  SecureStore.getItemAsync.mockImplementation(async () => cached);
  SecureStore.setItemAsync.mockImplementation(async (_key, value) => (cached = value));
  Object.assign(mockStore, {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      {id: PRO_PRODUCT, platform: 'ios', displayPrice: '4,99 €'},
    ]),
    requestPurchase: jest.fn(silence),
    getAvailableItems: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => expect(cached).not.toBeNull()),
    syncIOS: jest.fn(async () => true),
  });
  billing = createBilling();
});

afterEach(() => jest.useRealTimers());

test('the price is the store’s own, and unavailable if it lacks the product', async () => {
  expect(await billing.getPrice()).toBe('4,99 €');
  mockStore.fetchProducts.mockResolvedValue([]);
  expect(await billing.getPrice()).toBeNull();
});

test('owned: it is cached, finished as non-consumable, and there offline at the next launch', async () => {
  const purchase = aPurchase();
  onRequest('purchase-updated', purchase);
  expect(await billing.buy()).toBe('owned');
  expect(mockStore.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: {apple: {sku: PRO_PRODUCT}},
  });
  expect(mockStore.finishTransaction).toHaveBeenCalledWith(purchase, false);
  mockStore.initConnection.mockImplementation(silence);
  expect(await createBilling().cachedEntitlement()).toEqual({
    proOwned: true,
    lastVerified: Date.now(),
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['network-error', 'failed'],
])('the error %s, as an event or a rejection, is %s and unlocks nothing', async (code, answer) => {
  onRequest('purchase-error', refusal(code));
  expect(await billing.buy()).toBe(answer);
  mockStore.requestPurchase.mockRejectedValue(refusal(code));
  expect([await billing.buy(), await owned(), cached]).toEqual([answer, false, null]);
});

test('pending is not Pro, until the payment arrives', async () => {
  const listener = jest.fn();
  billing.onOwned(listener);
  onRequest('purchase-updated', aPurchase({purchaseState: 'pending'}));
  expect([await billing.buy(), await owned()]).toEqual(['pending', false]);
  expect(mockStore.finishTransaction).not.toHaveBeenCalled();
  mockListeners['purchase-updated'](aPurchase());
  await jest.advanceTimersByTimeAsync(0);
  expect([listener.mock.calls.length, await owned()]).toEqual([1, true]);
});

test('already owned: the store is asked, and then Pro unlocks', async () => {
  onRequest('purchase-error', refusal('already-owned'));
  mockStore.getAvailableItems.mockResolvedValue([aPurchase()]);
  expect([await billing.buy(), await owned()]).toEqual(['owned', true]);
});

test('a purchase that completed while the app was closed is taken up and finished, but no other product', async () => {
  mockStore.getAvailableItems.mockResolvedValue([aPurchase({productId: 'other'})]);
  expect([await billing.catchUp(), await owned()]).toEqual(['none', false]);
  mockStore.getAvailableItems.mockResolvedValue([aPurchase()]);
  expect([await billing.catchUp(), await owned()]).toEqual(['owned', true]);
  expect(mockStore.finishTransaction).toHaveBeenCalledTimes(1);
  expect(mockStore.syncIOS).not.toHaveBeenCalled();
});

test.each(['initConnection', 'requestPurchase'])(
  'no answer from %s ends as a failure',
  async call => {
    mockStore[call].mockImplementation(silence);
    mockStore.fetchProducts.mockImplementation(silence);
    const answers = Promise.all([billing.buy(), billing.getPrice()]);
    await jest.advanceTimersByTimeAsync(4 * 60_000);
    expect(await answers).toEqual(['failed', null]);
  },
);

test('an empty restore, a refusal and an unreadable secure store revoke nothing', async () => {
  const before = (cached = JSON.stringify({proOwned: true, lastVerified: 1}));
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Locked'));
  expect(await owned()).toBe(false);
  expect(await billing.restore()).toBe('none');
  mockStore.initConnection.mockRejectedValue(refusal('service-error'));
  expect([await billing.restore(), await billing.catchUp()]).toEqual(['failed', 'failed']);
  expect([cached, await owned()]).toEqual([before, true]);
});
