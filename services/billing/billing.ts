import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { Platform } from 'react-native';

import { PLANS, PRODUCT_IDS } from '@/constants/pro';
import {
  storeBilling,
  type StoreAnswer,
  type StoreBillingModule,
  type StorePurchase,
} from '@/modules/store-billing';
import type { Billing } from '@/types/billing';
import { entitlementFrom } from '@/utils/entitlement';

import { BillingError } from './billing-error';

const APP_STORE = {
  name: 'the App Store',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
};
const GOOGLE_PLAY = {
  name: 'Google Play',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
};

/** The App Store lists no pending purchase and announces no refusal. Ask to Buy lapses in a day. */
const APP_STORE_PENDING_HOURS = 24;

async function ask<Value>(call: (store: StoreBillingModule) => Promise<StoreAnswer<Value>>) {
  if (!storeBilling) {
    throw new BillingError('refused', 'This build of the app has no billing module.');
  }
  const answer = await call(storeBilling);
  if (answer.failure) throw new BillingError(answer.failure, answer.reason);
  return answer.value;
}

function parsePeriod(period: string) {
  const count = (unit: string) => Number(period.match(`(\\d+)${unit}`)?.[1] ?? 0);
  return { years: count('Y'), months: count('M'), days: count('W') * 7 + count('D') };
}

function settle(purchases: StorePurchase[]) {
  for (const { token, state, finished } of purchases) {
    if (finished || state === 'pending') continue;
    // Pro does not wait for this. The store lists a failure again at the next check.
    ask((store) => store.finish(token)).catch(() => {});
  }
  const holdings = PLANS.flatMap((plan) =>
    purchases
      .filter(({ productId, state }) => productId === PRODUCT_IDS[plan] && state === 'owned')
      .map(({ expiresAtMs, trial = false }) => ({
        plan,
        expiresAt: expiresAtMs ? new Date(expiresAtMs) : null,
        trial,
      })),
  );
  return entitlementFrom(holdings, new Date());
}

const current = async () => settle(await ask((store) => store.getPurchases()));

export const billing: Billing = {
  storefront: Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY,
  current,

  async getProducts() {
    const { yearly, monthly, lifetime } = PRODUCT_IDS;
    const onSale = await ask((store) => store.getProducts([yearly, monthly], [lifetime]));
    const products = PLANS.flatMap((plan) =>
      onSale
        .filter(({ id }) => id === PRODUCT_IDS[plan])
        .map(({ price, trialPeriod }) => ({
          plan,
          price,
          trial: trialPeriod ? parsePeriod(trialPeriod) : null,
        })),
    );
    if (products.length === 0) throw new BillingError('refused', 'No plans are on sale right now.');
    return products;
  },

  async purchase(plan) {
    const purchases = await ask((store) => store.purchase(PRODUCT_IDS[plan], plan !== 'lifetime'));
    const entitlement = settle(purchases);
    if (entitlement.isPro) return entitlement;
    if (purchases.some(({ state }) => state === 'pending')) throw new BillingError('pending');
    throw new BillingError('refused', 'The purchase was not completed. Please try again.');
  },

  async restore() {
    await ask((store) => store.sync());
    const entitlement = await current();
    if (entitlement.isPro) return entitlement;
    // Offline, Google Play lists nothing and raises no error.
    await billing.getProducts();
    return null;
  },

  async pending(known) {
    if (Platform.OS === 'ios') {
      return known && isFuture(addHours(known.since, APP_STORE_PENDING_HOURS)) ? known : null;
    }
    const purchases = await ask((store) => store.getPurchases());
    const plan = PLANS.find((candidate) =>
      purchases.some(
        ({ productId, state }) => productId === PRODUCT_IDS[candidate] && state === 'pending',
      ),
    );
    if (!plan) return null;
    return plan === known?.plan ? known : { plan, since: new Date().toISOString() };
  },

  onChange(listener) {
    const subscription = storeBilling?.addListener('onPurchasesChanged', listener);
    return () => subscription?.remove();
  },
};
