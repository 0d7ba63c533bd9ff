import { expect, type Page } from '@playwright/test';

import type { Rig } from './rig';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Leaves the line where it is, which is enough for it to count as placed. */
export const touchLine = (page: Page) => page.getByRole('slider', { name: 'Finish line' }).click();

export const expectListening = (page: Page) =>
  expect(page.getByText('Listening', { exact: true })).toBeVisible({ timeout: 60_000 });

/** From a fresh Setup to Armed. */
export async function getReady(page: Page) {
  await touchLine(page);
  await button(page, 'Ready').click();
  await expectListening(page);
}

export async function readResultS(page: Page) {
  return Number(await page.getByTestId('result-time').textContent({ timeout: 90_000 }));
}

/** For tests that are not about the voice, which saves loading the recogniser. */
export const COUNTDOWN_50_M = { settings: { lastDistance: 50, startMethod: 'countdown' } } as const;

/** From Setup with `COUNTDOWN_50_M` to Running. Returns the start. */
export async function startByCountdown(page: Page, rig: Rig) {
  await touchLine(page);
  await button(page, 'Ready').click();
  await expect(page.getByText('Set on the low tone')).toBeVisible();
  return rig.countDown(50);
}
