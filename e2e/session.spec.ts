import { openApp, relaunch } from './support/open-app';
import { expect, test, type Rig } from './support/rig';
import {
  COUNTDOWN_50_M,
  expectListening,
  getReady,
  readResultS,
  startByCountdown,
} from './support/sprint-steps';
import { button, openTab, resultTime, runningClock } from './time-tab';

const AT_50_M = { settings: { lastDistance: 50 } } as const;

const toneNames = async (rig: Rig) => (await rig.tones()).map(({ name }) => name);
const expectLive = (rig: Rig, camera: number, microphone: number) =>
  expect
    .poll(rig.streams)
    .toMatchObject({ camera: { live: camera }, microphone: { live: microphone } });

test('one stream lasts from Setup to Result, and stops when out of sight or idle', async ({
  page,
  rig,
}) => {
  await openApp(page, AT_50_M);
  await getReady(page);
  await rig.sprint(7, 50);
  await button(page, /^Save/).click();
  await button(page, 'Done').click();
  await expectLive(rig, 1, 0);
  expect((await rig.streams()).camera.opened).toBe(1);

  await openTab(page, 'History');
  await expectLive(rig, 0, 0);
  await openTab(page, 'Time');
  await expectLive(rig, 1, 0);

  await rig.set({ hidden: true });
  await expectLive(rig, 0, 0);
  await rig.set({ hidden: false });
  await expectLive(rig, 1, 0);

  await rig.advance(185);
  await expectLive(rig, 0, 0);
  await button(page, 'Resume').click();
  await expectLive(rig, 1, 0);
});

test('backgrounding, or a lost camera or microphone, aborts a run unsaved', async ({
  page,
  rig,
}) => {
  await openApp(page, AT_50_M);
  for (const [change, reason] of [
    [{ hidden: true }, 'A call or another app took over.'],
    [{ camera: 'busy' }, 'The camera is in use.'],
    [{ stalled: true }, 'The camera stopped delivering frames.'],
    [{ microphone: 'busy' }, 'The microphone was taken away.'],
  ] as const) {
    await test.step(reason, async () => {
      await getReady(page);
      await rig.sayStart();
      await expect(runningClock(page)).toBeVisible();

      await rig.set(change);
      await rig.advance(5);
      await expect(page.getByText(`The sprint was stopped and not saved. ${reason}`)).toBeVisible();
      expect((await rig.streams()).microphone.live).toBe(0);

      await rig.set({ hidden: false, stalled: false, camera: 'ready', microphone: 'ready' });
      await openTab(page, 'History');
      await expect(page.getByText('No sprints yet')).toBeVisible();
      await openTab(page, 'Time');
    });
  }
});

test('listening resumes after a call, and a Result outlives the next one', async ({
  page,
  rig,
}) => {
  await openApp(page, AT_50_M);
  await getReady(page);
  await rig.set({ hidden: true });
  await expectLive(rig, 0, 0);
  await rig.advance(20);
  await rig.set({ hidden: false });
  await expectListening(page);

  await rig.sprint(7, 50);
  const timeS = await readResultS(page);
  await rig.set({ hidden: true });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await relaunch(page);
  await openTab(page, 'History');
  await expect(page.getByText(timeS.toFixed(2))).toBeVisible();
});

test('five minutes without START disarm the timer, audibly', async ({ page, rig }) => {
  await openApp(page);
  await getReady(page);
  await rig.advance(299);
  await expect(page.getByText('Say START')).toBeVisible();
  expect(await toneNames(rig)).toEqual([]);

  await rig.advance(2);
  await expect(page.getByText('No START was heard for 5 minutes')).toBeVisible();
  await expect(button(page, 'Ready')).toBeEnabled();
  expect(await toneNames(rig)).toEqual(['warning']);
  await expectLive(rig, 1, 0);
});

test('a run that nobody finishes ends at 120 s', async ({ page, rig }) => {
  await openApp(page, AT_50_M);
  await getReady(page);
  const startS = rig.startOf(await rig.sayStart(), 50);
  await rig.advanceTo(startS + 119.5);
  await expect(runningClock(page)).toHaveText(/^01:59\./);

  await rig.advance(3);
  await expect(resultTime(page)).toHaveText('120.00');
  await expect(page.getByText('No auto finish')).toBeVisible();
  await expectLive(rig, 1, 0);
});

test("changing the phone's clock mid-run changes nothing", async ({ page, rig }) => {
  await openApp(page, COUNTDOWN_50_M);
  const startS = await startByCountdown(page, rig);
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 3_600_000;
  });
  await rig.crossAt(startS + 7);
  await expect(resultTime(page)).toHaveText('7.00');
});
