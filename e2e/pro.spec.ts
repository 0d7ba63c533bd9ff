import { addDays } from 'date-fns';

import { expectAccessible } from './support/accessibility';
import { openApp, relaunch } from './support/open-app';
import { expect, test } from './support/rig';
import { button, openTab } from './time-tab';

const visibleText = (page, text) => page.getByText(text).filter({ visible: true });
const paywall = (page) => page.getByRole('heading', { name: 'Pro', exact: true });

/** Changes the store's side. With `announce`, the store also tells the running app. */
const setStore = (page, account, { announce = false } = {}) =>
  page.evaluate(
    ([json, announce]) => {
      localStorage.setItem('test-store', json);
      if (announce) dispatchEvent(new StorageEvent('storage', { key: 'test-store' }));
    },
    [JSON.stringify(account), announce],
  );

async function openPaywall(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^(Get|Manage) Pro$/ }).click();
  await expect(paywall(page)).toBeVisible();
}

async function buy(page, plan, action) {
  await page.getByRole('radio', { name: plan }).click();
  await button(page, action).click();
}

async function relaunchAndExpect(page, status) {
  await relaunch(page);
  await openTab(page, 'Settings');
  await expect(visibleText(page, status)).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page, { sprintsUsed: 3 }));

test('the Paywall lists three plans with their terms, and names the test store', async ({
  page,
}) => {
  await openPaywall(page);
  await expect(page.getByRole('radio')).toHaveText([
    /Yearly7 days free\$29\.99 a year/,
    /Monthly\$4\.99 a month/,
    /Lifetime\$59\.99 once/,
  ]);
  await expect(page.getByText('Test store')).toBeVisible();
  await expect(page.getByText(/7 days free, then \$29\.99 a year\. Renews/)).toBeVisible();
  await expectAccessible(page);
});

test('a trial is offered only when the store offers it', async ({ page }) => {
  await setStore(page, { trialUsed: true });
  await openPaywall(page);
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText(/days free|trial/)).toHaveCount(0);
});

for (const [plan, action, status] of [
  ['Yearly', 'Start free trial', 'Yearly plan, free trial until'],
  ['Monthly', 'Subscribe', 'Monthly plan, paid until'],
  ['Lifetime', 'Buy lifetime', 'Lifetime plan'],
]) {
  test(`${plan} unlocks at once and survives an offline reload`, async ({ page }) => {
    await openPaywall(page);
    await buy(page, plan, action);
    await expect(page.getByText('Pro unlocked')).toBeVisible();
    await expect(paywall(page)).toBeHidden();
    await expect(visibleText(page, status)).toBeVisible();
    await setStore(page, { answer: 'unreachable' });
    await relaunchAndExpect(page, status);
  });
}

test('cancelled stays put, and refused and unreachable say why', async ({ page }) => {
  await openPaywall(page);
  await expect(button(page, 'Start free trial')).toBeVisible();
  await setStore(page, { answer: 'cancel' });
  await button(page, 'Start free trial').click();
  await expect(button(page, 'Start free trial')).toBeEnabled();
  await expect(button(page, 'Dismiss notice')).toBeHidden();

  await setStore(page, { answer: 'refuse' });
  await button(page, 'Start free trial').click();
  await expect(page.getByText('The card was declined.')).toBeVisible();

  await setStore(page, { answer: 'unreachable' });
  await button(page, 'Start free trial').click();
  await expect(page.getByText('Could not reach the store.')).toBeVisible();
  await expect(paywall(page)).toBeVisible();
  await relaunchAndExpect(page, 'Free plan');
});

test('prices that did not load can be asked for again', async ({ page }) => {
  await setStore(page, { answer: 'unreachable' });
  await openPaywall(page);
  await expect(page.getByText('Prices did not load')).toBeVisible();
  await expectAccessible(page);
  await setStore(page, {});
  await button(page, 'Try again').click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('a pending payment says so and unlocks when it clears', async ({ page }) => {
  await setStore(page, { answer: 'pending' });
  await openPaywall(page);
  await buy(page, 'Lifetime', 'Buy lifetime');
  await expect(page.getByText('Payment pending')).toBeVisible();
  await relaunchAndExpect(page, 'Lifetime is awaiting payment');
  await openPaywall(page);
  await expect(page.getByText('Payment pending')).toBeVisible();
  await expectAccessible(page);
  await setStore(page, { plan: 'lifetime' }, { announce: true });
  await expect(paywall(page)).toBeHidden();
  await expect(visibleText(page, 'Pro is active')).toBeVisible();
});

test('Restore Purchases finds a purchase, or says that there is none', async ({ page }) => {
  await openPaywall(page);
  await button(page, 'Restore Purchases').click();
  await expect(page.getByText('no Pro purchase to restore')).toBeVisible();
  await setStore(page, { plan: 'lifetime' });
  await button(page, 'Restore Purchases').click();
  await expect(paywall(page)).toBeHidden();
  await expect(visibleText(page, 'Lifetime plan')).toBeVisible();
});

test('a subscriber is offered only lifetime, and is reminded to cancel', async ({ page }) => {
  await openPaywall(page);
  await buy(page, 'Monthly', 'Subscribe');
  await button(page, 'Manage Pro').click();
  await expect(page.getByRole('radio')).toHaveText([/Lifetime/]);
  await expectAccessible(page);
  await button(page, 'Buy lifetime').click();
  await expect(page.getByText('Remember to cancel your subscription')).toBeVisible();
  await button(page, 'Manage Pro').click();
  await expect(button(page, 'Restore Purchases')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('Delete all data keeps Pro, and a refund ends it', async ({ page }) => {
  await openPaywall(page);
  await buy(page, 'Lifetime', 'Buy lifetime');
  await setStore(page, { answer: 'unreachable' });
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Delete everything')).toBeHidden();
  await relaunchAndExpect(page, 'Lifetime plan');
  await setStore(page, { plan: null });
  await relaunchAndExpect(page, 'Free plan');
});

test('offline, a trial lasts for its 7 days and 3 more', async ({ page }) => {
  await openPaywall(page);
  await buy(page, 'Yearly', 'Start free trial');
  await expect(paywall(page)).toBeHidden();
  await setStore(page, { answer: 'unreachable' });
  await page.clock.setSystemTime(addDays(new Date(), 9));
  await relaunchAndExpect(page, 'Pro is active');
  await page.clock.setSystemTime(addDays(new Date(), 11));
  await relaunchAndExpect(page, 'Free plan');
});
