import { Platform } from 'react-native';

import { PRODUCT_IDS } from '@/constants/pro';

const listeners = new Set<() => void>();

const freshStore = () => ({
  online: true,
  /** How the payment sheet ends: 'paid', 'pending', 'cancelled' or 'refused'. */
  sheet: 'paid',
  finishFails: false,
  products: [
    { id: PRODUCT_IDS.lifetime, price: '69,99 €' },
    { id: PRODUCT_IDS.monthly, price: '5,99 €' },
    { id: PRODUCT_IDS.yearly, price: '34,99 €', trialPeriod: 'P1W' },
  ],
  purchases: [],
});

export const fakeStore = freshStore();

export function resetFakeStore() {
  Object.assign(fakeStore, freshStore());
  listeners.clear();
}

export const announceChange = () => listeners.forEach((listener) => listener());

/** Only the App Store tells the expiry and the trial. */
export function purchaseOf(plan, fields = {}) {
  const term = { expiresAtMs: Date.now() + 7 * 86_400_000, trial: plan === 'yearly' };
  return {
    productId: PRODUCT_IDS[plan],
    token: `${plan}-token`,
    state: 'owned',
    finished: false,
    ...(Platform.OS === 'ios' && plan !== 'lifetime' && term),
    ...fields,
  };
}

const OFFLINE = { failure: 'unreachable', reason: 'No connection.' };

export const storeBilling = {
  async getProducts(subscriptionIds, oneTimeIds) {
    if (!fakeStore.online) return OFFLINE;
    const asked = (id) => (id === PRODUCT_IDS.lifetime ? oneTimeIds : subscriptionIds).includes(id);
    return { value: fakeStore.products.filter(({ id }) => asked(id)) };
  },

  async purchase(productId, isSubscription) {
    const { online, sheet, purchases } = fakeStore;
    const plan = Object.keys(PRODUCT_IDS).find((name) => PRODUCT_IDS[name] === productId);
    if (!online) return OFFLINE;
    if (isSubscription === (plan === 'lifetime'))
      return { failure: 'refused', reason: 'No such item.' };
    // Google Play lists a pending purchase. The App Store has no transaction until it clears.
    const listed = sheet === 'paid' || (sheet === 'pending' && Platform.OS === 'android');
    if (!listed) return { failure: sheet, reason: 'Purchases are switched off on this phone.' };
    const purchase = purchaseOf(plan, { state: sheet === 'paid' ? 'owned' : 'pending' });
    purchases.push(purchase);
    return { value: [{ ...purchase }] };
  },

  // Both stores answer this from their cache when they are offline.
  getPurchases: async () => ({ value: fakeStore.purchases.map((purchase) => ({ ...purchase })) }),

  async finish(token) {
    if (fakeStore.finishFails) return OFFLINE;
    fakeStore.purchases.find((purchase) => purchase.token === token).finished = true;
    return { value: true };
  },

  sync: async () => (fakeStore.online || Platform.OS === 'android' ? { value: true } : OFFLINE),

  addListener(_event, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
