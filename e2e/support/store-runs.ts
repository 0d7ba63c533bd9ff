import type { Page } from '@playwright/test';

import { storedHistory } from '@/services/storage/testing/runs';
import type { Rep } from '@/types/rep';

type Extras = { pro?: boolean; texts?: Record<string, string> };

/** Gives the browser a history, with a small JPEG for each photo, before the app first opens. */
export async function storeRuns(page: Page, runs: Rep[], { pro, texts }: Extras = {}) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unroute('**/blank');
  await page.evaluate(
    async ({ records, photoNames }) => {
      Object.assign(localStorage, records);
      const canvas = new OffscreenCanvas(90, 160);
      canvas.getContext('2d');
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
      const opening = indexedDB.open('voice-sprint-timer');
      opening.addEventListener('upgradeneeded', () => {
        const photos = opening.result.createObjectStore('photos');
        for (const name of photoNames) photos.put(jpeg, name);
      });
      await new Promise((opened) => opening.addEventListener('success', opened));
      opening.result.close();
    },
    {
      records: {
        ...storedHistory(runs),
        ...(pro && { 'test-store': JSON.stringify({ plan: 'lifetime' }) }),
        ...texts,
      },
      photoNames: runs.flatMap((run) => run.photoPath ?? []),
    },
  );
}

/** The names of the photos that the browser holds. */
export const storedPhotoNames = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('voice-sprint-timer');
    await new Promise((opened) => opening.addEventListener('success', opened));
    const listing = opening.result.transaction('photos').objectStore('photos').getAllKeys();
    await new Promise((listed) => listing.addEventListener('success', listed));
    opening.result.close();
    return listing.result;
  });
