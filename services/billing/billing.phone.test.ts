import { Platform } from 'react-native';

import { billing } from './billing';
import { fakeStore, purchaseOf, resetFakeStore } from './testing/fake-store-billing';

jest.mock('@/modules/store-billing', () => jest.requireActual('./testing/fake-store-billing'));

const finished = () => fakeStore.purchases.map((purchase) => purchase.finished);

beforeEach(resetFakeStore);

test("lists the three plans in order, at the store's own prices", async () => {
  expect(await billing.getProducts()).toEqual([
    { plan: 'yearly', price: '34,99 €', trial: { years: 0, months: 0, days: 7 } },
    { plan: 'monthly', price: '5,99 €', trial: null },
    { plan: 'lifetime', price: '69,99 €', trial: null },
  ]);
  expect(billing.warning).toBeUndefined();
});

test.each([
  ['P3D', { years: 0, months: 0, days: 3 }],
  ['P4W2D', { years: 0, months: 0, days: 30 }],
  ['P1M', { years: 0, months: 1, days: 0 }],
  [null, null],
])('reads the trial period %s', async (trialPeriod, trial) => {
  fakeStore.products[2].trialPeriod = trialPeriod;
  expect((await billing.getProducts())[0].trial).toEqual(trial);
});

test('an empty catalogue is an error', async () => {
  fakeStore.products = [];
  await expect(billing.getProducts()).rejects.toThrow('No plans are on sale');
});

test.each(['yearly', 'monthly', 'lifetime'])(
  'buying %s grants it and finishes it',
  async (plan) => {
    const entitlement = await billing.purchase(plan);
    const knowsTerm = Platform.OS === 'ios' && plan !== 'lifetime';
    expect(entitlement).toMatchObject({
      isPro: true,
      plan,
      expiresAt: knowsTerm ? expect.any(String) : null,
      trial: knowsTerm && plan === 'yearly',
    });
    expect(finished()).toEqual([true]);
  },
);

test.each(['cancelled', 'refused', 'pending'])('a %s purchase grants nothing', async (sheet) => {
  fakeStore.sheet = sheet;
  await expect(billing.purchase('lifetime')).rejects.toMatchObject({ failure: sheet });
  expect((await billing.current()).isPro).toBe(false);
  expect(finished()).not.toContain(true);
});

test('finishes what was bought or ended while the app was closed', async () => {
  fakeStore.purchases = [purchaseOf('yearly', { state: 'ended' }), purchaseOf('monthly')];
  expect((await billing.current()).plan).toBe('monthly');
  expect(finished()).toEqual([true, true]);
});

test('a failure to finish costs the buyer nothing, and the next check finishes it', async () => {
  fakeStore.finishFails = true;
  expect((await billing.purchase('lifetime')).isPro).toBe(true);
  expect(finished()).toEqual([false]);
  fakeStore.finishFails = false;
  await billing.current();
  expect(finished()).toEqual([true]);
});

test('an unknown product grants nothing', async () => {
  fakeStore.purchases = [purchaseOf('lifetime', { productId: 'something.else' })];
  expect((await billing.current()).isPro).toBe(false);
});

test('restore gives what the account holds, or nothing', async () => {
  expect(await billing.restore()).toBeNull();
  fakeStore.purchases = [purchaseOf('lifetime', { finished: true })];
  expect(await billing.restore()).toMatchObject({ isPro: true, plan: 'lifetime' });
});

test('restore offline is an error, never "nothing to restore"', async () => {
  fakeStore.online = false;
  await expect(billing.restore()).rejects.toMatchObject({ failure: 'unreachable' });
});

test('without the native module every call is an error', async () => {
  jest.resetModules();
  jest.doMock('@/modules/store-billing', () => ({ storeBilling: null }));
  const bare = jest.requireActual('./billing').billing;
  for (const call of ['getProducts', 'purchase', 'restore', 'current']) {
    await expect(bare[call]('lifetime')).rejects.toThrow('no billing module');
  }
});
