import type { Page } from '@playwright/test';

import { STORAGE_LOCK } from '@/constants/storage';
import { encode } from '@/services/storage/format';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/types/settings';
import { usageSchema } from '@/types/usage';

export type Returning = { pro?: boolean; sprintsUsed?: number; settings?: Partial<Settings> };

/** Opens the app as someone who has seen the tutorial. A reload keeps what they stored since. */
export async function openApp(page: Page, { pro, sprintsUsed = 0, settings }: Returning = {}) {
  const stored = {
    usage: encode({ sprintsUsed, tutorialDone: true }, usageSchema),
    settings: encode({ ...DEFAULT_SETTINGS, ...settings }, settingsSchema),
    ...(pro && { 'test-store': JSON.stringify({ plan: 'lifetime' }) }),
  };
  await page.addInitScript((records) => {
    if (localStorage.length === 0) Object.assign(localStorage, records);
  }, stored);
  await page.goto('/');
}

/** A change shows at once and is written a moment later. Writes queue on this lock, in order. */
export const waitForWrites = (page: Page) =>
  page.evaluate((lock) => navigator.locks.request(lock, () => {}), STORAGE_LOCK);

export async function relaunch(page: Page) {
  await waitForWrites(page);
  await page.reload();
}
