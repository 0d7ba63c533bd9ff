import { openApp, waitForWrites } from './support/open-app';
import { expect, test } from './support/rig';
import { expectListening, getReady } from './support/sprint-steps';
import { button, openTab } from './time-tab';

const SPRINTS = 30;
const WARM_AFTER = 5;
/** One leaked frame a sprint would come to 8.6 MB. */
const MAX_GROWTH_BYTES = 3e6;

test.use({ conditions: { fps: 30 } });

test('thirty sprints leave memory flat, and no listener, stream or photo behind', async ({
  page,
  rig,
}) => {
  test.slow();
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.openBlobs = new Set();
    URL.createObjectURL = (blob) => [...window.openBlobs.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (uri) => window.openBlobs.delete(uri) && revokeObjectURL(uri);
  });
  const devtools = await page.context().newCDPSession(page);

  async function takeStock() {
    await devtools.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await devtools.send('Runtime.getHeapUsage');
    const { jsEventListeners, nodes } = await devtools.send('Memory.getDOMCounters');
    const blobs = await page.evaluate(() => window.openBlobs.size);
    const counts = { jsEventListeners, nodes, blobs, intervals: await rig.intervals() };
    return { bytes: usedSize + backingStorageSize, counts };
  }

  await openApp(page, { pro: true, settings: { lastDistance: 50 } });
  await getReady(page);
  const stock = [];
  for (let sprint = 1; sprint <= SPRINTS; sprint++) {
    await rig.sprint(6.5, 50);
    await button(page, 'Next Sprint').click();
    await expectListening(page);
    if (sprint !== WARM_AFTER && sprint !== SPRINTS) continue;
    await button(page, 'Cancel').click({ trial: true });
    stock.push(await takeStock());
  }

  const [warm, last] = stock;
  expect(last.bytes - warm.bytes).toBeLessThan(MAX_GROWTH_BYTES);
  // Under one more a sprint: a few come and go as the browser tidies up in its own time.
  for (const [name, count] of Object.entries(last.counts)) {
    expect(count - warm.counts[name], name).toBeLessThan((SPRINTS - WARM_AFTER) / 2);
  }
  expect(await rig.streams()).toMatchObject({ camera: { opened: 1 }, microphone: { live: 1 } });

  await button(page, 'Cancel').click();
  await expect(button(page, 'Ready')).toBeVisible();
  await openTab(page, 'History');
  await expect.poll(rig.streams).toMatchObject({ camera: { live: 0 }, microphone: { live: 0 } });
  await expect(button(page, '6.50 seconds, 50 m, Me').first()).toBeVisible();
  await waitForWrites(page);
  const { sprintsUsed } = await page.evaluate(() => JSON.parse(localStorage.usage).data);
  expect(sprintsUsed).toBe(SPRINTS);
});
