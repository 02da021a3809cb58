import AsyncStorage from '@react-native-async-storage/async-storage';
import * as iap from 'expo-iap';
import { entitlementDocument } from '../data/entitlement-document';
import { createStoreBilling } from '../data/store-billing';
import { skus } from '../data/store-purchases';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const listings = [
  { id: skus.lifetime, type: 'in-app', displayPrice: '€60' },
  { id: skus.monthly, type: 'subs', displayPrice: '€4', subscriptionOffers: [] },
  {
    id: skus.yearly,
    type: 'subs',
    displayPrice: '€25',
    subscriptionOffers: [{ offerTokenAndroid: 'token' }],
  },
];
const paid = { active: true, product: 'yearly', checkedAt: '2027-01-01T00:00:00.000Z' };
const purchaseOf = (product, more = {}) => ({
  productId: skus[product],
  purchaseState: 'purchased',
  ...more,
});

/** The result of a purchase comes through a listener, not from the request. */
const storeAnswers = (listener, event) =>
  iap.requestPurchase.mockImplementation(async () => listener.mock.lastCall[0](event));

let billing;
beforeEach(async () => {
  await AsyncStorage.clear();
  Object.values(iap).forEach((call) => call.mockReset?.());
  iap.fetchProducts.mockResolvedValue(listings);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue(undefined);
  billing = createStoreBilling();
  billing.listen();
});

test("offers the three products at the store's prices", async () => {
  expect(await billing.getProducts()).toEqual([
    { product: 'monthly', price: '€4' },
    { product: 'yearly', price: '€25' },
    { product: 'lifetime', price: '€60' },
  ]);
});

const unfetched = ({ id }) => ({
  id,
  type: 'in-app',
  displayPrice: '',
  productStatusAndroid: 'unknown',
});

test('a product that Google Play could not fetch is not offered', async () => {
  iap.fetchProducts.mockResolvedValue([listings[0], ...listings.slice(1).map(unfetched)]);
  expect(await billing.getProducts()).toEqual([{ product: 'lifetime', price: '€60' }]);
});

test('a store that could fetch no product is unavailable, and lapses nobody', async () => {
  await entitlementDocument.write(paid);
  iap.fetchProducts.mockResolvedValue(listings.map(unfetched));
  await expect(billing.getProducts()).rejects.toThrow('Store unavailable, try later.');
  expect(await billing.getEntitlement()).toEqual(paid);
});

test('saves a purchase before it finishes the transaction', async () => {
  const purchase = purchaseOf('yearly');
  let heldAtFinish;
  iap.finishTransaction.mockImplementation(async () => {
    heldAtFinish = await entitlementDocument.read();
  });
  storeAnswers(iap.purchaseUpdatedListener, purchase);

  expect(await billing.purchase('yearly')).toBe('purchased');
  expect(heldAtFinish).toMatchObject({ active: true, product: 'yearly' });
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  expect(iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: skus.yearly, offerToken: 'token' },
  ]);
});

test('a pending purchase grants nothing and stays open', async () => {
  storeAnswers(iap.purchaseUpdatedListener, purchaseOf('monthly', { purchaseState: 'pending' }));
  expect(await billing.purchase('monthly')).toBe('pending');
  expect(await entitlementDocument.read()).toBeNull();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('a cancelled purchase changes nothing', async () => {
  await entitlementDocument.write(paid);
  storeAnswers(iap.purchaseErrorListener, { code: iap.ErrorCode.UserCancelled });
  expect(await billing.purchase('lifetime')).toBe('cancelled');
  expect(await entitlementDocument.read()).toEqual(paid);
});

test.each([
  ['NetworkError', 'Store unavailable, try later.'],
  ['ServiceError', 'Store unavailable, try later.'],
  ['PurchaseError', 'The store refused the purchase.'],
])('%s is reported and changes nothing', async (name, message) => {
  storeAnswers(iap.purchaseErrorListener, { code: iap.ErrorCode[name] });
  await expect(billing.purchase('lifetime')).rejects.toThrow(message);
  expect(await entitlementDocument.read()).toBeNull();
});

test('restores the longest-lasting purchase that was not refunded', async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    purchaseOf('monthly'),
    purchaseOf('yearly', { expirationDateIOS: Date.UTC(2099, 0, 1) }),
    purchaseOf('lifetime', { revocationDateIOS: Date.UTC(2026, 0, 1) }),
  ]);
  expect(await billing.restore()).toMatchObject({
    active: true,
    product: 'yearly',
    expiresAt: '2099-01-01T00:00:00.000Z',
  });
  expect(iap.restorePurchases).toHaveBeenCalledTimes(1);
});

test('being offline never locks out a payer, even when the store answers from its cache', async () => {
  await entitlementDocument.write(paid);
  iap.fetchProducts.mockRejectedValue({ code: iap.ErrorCode.NetworkError });
  expect(await billing.getEntitlement()).toEqual(paid);
  iap.getAvailablePurchases.mockRejectedValue({ code: iap.ErrorCode.NetworkError });
  expect(await billing.getEntitlement()).toEqual(paid);
});

test('lapses once the store has answered that nothing is owned', async () => {
  await entitlementDocument.write(paid);
  expect(await billing.getEntitlement()).toMatchObject({ active: false, product: 'yearly' });
});

test('a release build takes the store, and only a development build the local version', () => {
  const isTestWhen = (isDevelopment) => {
    let isTest;
    global.__DEV__ = isDevelopment;
    jest.isolateModules(() => (isTest = require('../data/billing').billing.isTest));
    return isTest;
  };
  expect([isTestWhen(false), isTestWhen(true)]).toEqual([false, true]);
});
