import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { openApp } from './support/open-app';
import { expect, test } from './support/rig';
import {
  button,
  historyRows,
  openTab,
  placeLineAndArm,
  radio,
  resultTime,
  runningClock,
  saveAndLeave,
  shown,
  vestAndLine,
} from './time-tab';

const METRES_TO_START = { 50: 50, 60: 60, 100: 100, 200: 112, 400: 0 };
const RECOGNISER_DELAYS_S = [0.1, 1];

const paywall = (page) => button(page, 'Restore Purchases');

async function timeAndSave(page, rig, times) {
  for (const seconds of times) {
    await placeLineAndArm(page);
    await rig.sprint(seconds, 100);
    await saveAndLeave(page);
  }
}

async function atEveryDistance(page, rig, check) {
  test.slow();
  await openApp(page);
  for (const recogniserDelayS of RECOGNISER_DELAYS_S) {
    await rig.set({ recogniserDelayS });
    for (const [distance, metres] of Object.entries(METRES_TO_START)) {
      await radio(page, `${distance} m`).click();
      await placeLineAndArm(page);
      await test.step(`${distance} m, answered after ${recogniserDelayS} s`, () => check(metres));
    }
  }
}

async function exportCsv(page) {
  await openTab(page, 'Progress');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^sprints-\d{4}-\d\d-\d\d\.csv$/);
  return Papa.parse(readFileSync(await download.path(), 'utf8'), { skipEmptyLines: true }).data;
}

test('Acceptance 1', async ({ page, rig }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Tutorial' })).toBeVisible();
  for (let card = 0; card < 5; card++) await button(page, 'Next').click();
  await button(page, 'Continue').click();
  await openTab(page, 'History');
  await expect(shown(page, 'No sprints yet – time your first one.')).toBeVisible();
  expect(await rig.tones()).toEqual([]);
});

test('Acceptance 2', async ({ page, rig }) => {
  await openApp(page);
  await placeLineAndArm(page);
  await expect(shown(page, 'Say START')).toBeVisible();
  await rig.sayStart();
  await rig.advance(0.3);
  await expect(runningClock(page)).toHaveText(/^00:0[01]\.\d\d$/);
  expect(await rig.tones()).toMatchObject([{ name: 'beep' }]);
});

test('Acceptance 3', async ({ page, rig }) => {
  await atEveryDistance(page, rig, async (metres) => {
    await rig.sprint(5, metres);
    await expect(resultTime(page)).toHaveText(/^(4\.99|5\.0[01])$/);
    const { vestX, lineX } = await vestAndLine(page);
    expect(lineX).toBeCloseTo(0.5, 1);
    expect(vestX).toBeCloseTo(lineX, 1);
    await button(page, 'Discard').click();
  });
});

test('Acceptance 4', async ({ page, rig }) => {
  await atEveryDistance(page, rig, async (metres) => {
    const startS = rig.startOf(await rig.sayStart(), metres);
    await expect(runningClock(page)).toBeVisible();
    await rig.crossAt((await rig.now()) + 2);
    await rig.advanceTo(startS + 6.5);
    await expect(runningClock(page)).toHaveText(/^00:06\./);
    await button(page, 'Cancel').click();
  });
});

test('Acceptance 5', async ({ page, rig }) => {
  await openApp(page);
  await placeLineAndArm(page);
  await rig.sprint(12.4, 100);
  await expect(resultTime(page)).toHaveText('12.40');
  await expect(shown(page, 'New PB!')).toBeVisible();
  await saveAndLeave(page);
  await openTab(page, 'Progress');
  await expect(page.getByLabel(/^Personal best: 12\.40/)).toBeVisible();
  await expect(page.getByLabel('Last 5 average: 12.40, 1 run')).toBeVisible();
});

test('Acceptance 6', async ({ page, rig }) => {
  await openApp(page);
  await timeAndSave(page, rig, [12.4]);
  await placeLineAndArm(page);
  await rig.sprint(12.63, 100);
  await button(page, /^Save/).click();
  await expect(shown(page, 'Saved')).toBeVisible();
  await expect(shown(page, '+0.23 s from PB')).toBeVisible();
});

test('Acceptance 7', async ({ page, rig }) => {
  await openApp(page);
  await timeAndSave(page, rig, [12, 13, 14]);
  await expect(shown(page, '0 free sprints left')).toBeVisible();
  await button(page, 'Ready').click();
  await expect(paywall(page)).toBeVisible();
});

test('Acceptance 8', async ({ page, rig }) => {
  await openApp(page, { sprintsUsed: 2 });
  await timeAndSave(page, rig, [12]);
  await openTab(page, 'History');
  await historyRows(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete sprint').click();
  await expect(shown(page, 'No sprints yet – time your first one.')).toBeVisible();
  await openTab(page, 'Time');
  await placeLineAndArm(page);
  await expect(paywall(page)).toBeVisible();
});

test('Acceptance 9', async ({ page, rig }) => {
  await openApp(page, { sprintsUsed: 3 });
  await placeLineAndArm(page);
  await radio(page, /Lifetime/).click();
  await button(page, 'Buy lifetime').click();
  await expect(paywall(page)).toBeHidden();
  await timeAndSave(page, rig, [12, 13]);
  expect(await exportCsv(page)).toHaveLength(3);
});

test('Acceptance 10', async ({ page, rig }) => {
  await openApp(page, { pro: true });
  await timeAndSave(page, rig, [12.4, 12.63]);
  const [header, ...rows] = await exportCsv(page);
  expect(header).toEqual([
    'date',
    'distance_m',
    'time_s',
    'athlete',
    'finish_method',
    'pb',
    'note',
  ]);
  expect(rows.map((row) => row[2]).sort()).toEqual(['12.40', '12.63']);
});

test.describe(() => {
  test.use({ conditions: { microphone: 'denied' } });

  test('Acceptance 11', async ({ page, rig }) => {
    await openApp(page);
    await placeLineAndArm(page);
    await expect(shown(page, 'The microphone is not allowed.')).toBeVisible();
    await rig.advance(10);
    expect(await rig.tones()).toEqual([]);

    await button(page, 'Start 5 s countdown').click();
    const tappedS = await rig.now();
    await rig.advance(5.5);
    await expect(runningClock(page)).toBeVisible();
    const [set, go] = await rig.tones();
    expect([set.name, go.name]).toEqual(['set', 'go']);
    expect(go.atS - tappedS).toBeCloseTo(5, 0);
    await rig.crossAt(go.atS + 100 / 343 + 12);
    await expect(resultTime(page)).toHaveText('12.00');
  });
});

test('Acceptance 12', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, 'Replay tutorial').click();
  await expect(page.getByRole('heading', { name: 'Tutorial' })).toBeVisible();
});
