import { openApp, relaunch } from './support/open-app';
import { expect, test } from './support/rig';
import { COUNTDOWN_50_M, startByCountdown } from './support/sprint-steps';
import { button, expectHistory, openTab, radio, resultTime, shown } from './time-tab';

// The rules are tested in session/. These show that each has its place on the screen.

async function sprint(page, rig, seconds, run = {}, returning = {}) {
  await openApp(page, { ...COUNTDOWN_50_M, ...returning });
  const startS = await startByCountdown(page, rig);
  await rig.crossAt(startS + seconds, run);
  await expect(resultTime(page)).toHaveText(seconds.toFixed(2));
  return startS;
}

test('Result saves itself after 10 s and stays open, and Discard then deletes the run', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 7);
  await expect(shown(page, '0.15 s taken off for the tone to travel 50 m')).toBeVisible();
  await rig.advance(8);
  await expect(button(page, /^Save \([12]\)$/)).toBeVisible();
  await rig.advance(3);
  await expect(shown(page, 'Saved')).toBeVisible();
  await expect(shown(page, 'New PB!')).toBeVisible();
  await expect(shown(page, 'Rest 0:11')).toBeVisible();

  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();
  await expect(shown(page, '2 free sprints left')).toBeVisible();
  await expectHistory(page, []);
});

test('a double tap on Save stays on Result, and the last free sprint leads to the Paywall', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 7, {}, { sprintsUsed: 2 });
  await button(page, /^Save/).dblclick({ delay: 40 });
  await expect(shown(page, 'Saved')).toBeVisible();
  await expect(shown(page, 'No free sprints left')).toBeVisible();
  await button(page, 'Next Sprint').click();
  await expect(button(page, 'Restore Purchases')).toBeVisible();
  // Back closes the Paywall, and must not reach the session beneath it.
  await page.keyboard.press('Escape');
  await expect(resultTime(page)).toBeVisible();

  await page.setViewportSize({ width: 375, height: 667 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  for (const part of [resultTime(page), shown(page, 'New PB!'), button(page, 'Discard')]) {
    await expect(part).toBeInViewport({ ratio: 0.95 });
  }
  await relaunch(page);
  await expectHistory(page, [/^7\.00/]);
});

test('two sprinters wait in History through a restart, until one is chosen and saved', async ({
  page,
  rig,
}) => {
  const startS = await sprint(page, rig, 7);
  await rig.crossAt(startS + 8.5, { speed: 7 });
  await expect(shown(page, 'Two runners fit this run')).toBeVisible();
  await button(page, 'See 1 other time').click();
  await expect(page.getByRole('radiogroup').getByAltText('Photo finish')).toHaveCount(2);

  await relaunch(page);
  await expect(shown(page, '3 free sprints left')).toBeVisible();
  await expectHistory(page, []);
  await button(page, /^Check \d\.\d\d, 50 m, Me: Two runners fit this run$/).click();
  await button(page, 'See 1 other time').click();
  await radio(page, /8\.50/).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'New PB!')).toBeVisible();
  await button(page, 'Done').click();
  await expectHistory(page, [/^8\.50 seconds, personal best/]);
});

test('a run at another distance is asked about, and mended in two taps', async ({ page, rig }) => {
  await sprint(page, rig, 25);
  await expect(shown(page, 'Was this a 200 m?')).toBeVisible();
  await button(page, 'Change to 200 m').click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expectHistory(page, [/^24\.82 seconds, personal best, 200 m/]);
});

test('a correction is kept with its sheet open, and one tap chooses who is next', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 7);
  await button(page, /correct this run/).click();
  await radio(page, '60 m').click();
  await page.getByRole('textbox', { name: 'Athlete' }).fill(' Zoë ');
  await relaunch(page);
  await expectHistory(page, [/^6\.97 seconds, personal best, 60 m, Zoë/]);

  await openTab(page, 'Time');
  await rig.crossAt((await startByCountdown(page, rig, 60)) + 7.5);
  await button(page, 'Next: Me').click();
  await button(page, 'Next Sprint').click();
  await expect(page.getByTestId('next-athlete')).toHaveText('Me');
  await button(page, 'Cancel').click();
  await expectHistory(page, [/^7\.50 seconds, 60 m, Zoë/, /^6\.97/]);
});

test('the finish can be set on a frame of the photo finish, and put back', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 7);
  await button(page, 'Open the photo finish').click();
  for (let step = 0; step < 3; step++) await button(page, 'Next frame').click();
  await button(page, 'Set the finish here').click();
  await button(page, 'Back').click();
  await expect(resultTime(page)).toHaveText(/^7\.0[456]$/);
  await expect(shown(page, /^Finish adjusted/)).toBeVisible();
  await expect(shown(page, 'New PB!')).toBeVisible();

  await button(page, 'Open the photo finish').click();
  await button(page, /^Put back/).click();
  await button(page, 'Back').click();
  await expect(resultTime(page)).toHaveText('7.00');
});

test('a failed save says why on Result, and can be tried again', async ({ page, rig }) => {
  await sprint(page, rig, 7);
  // Storing a picture stores the rep too, so both are let through first.
  await button(page, 'Open the photo finish').click();
  await expect(button(page, 'Next frame')).toBeVisible();
  await button(page, 'Back').click();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeSpace = () => void (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await button(page, /^Save/).click();
  await expect(shown(page, /^Not saved\. The storage is full/)).toBeVisible();
  await expect(shown(page, 'Saved')).toBeHidden();
  const notice = await shown(page, /^Not saved yet/).boundingBox();
  await expect
    .poll(async () => (await resultTime(page).boundingBox()).y, 'the notice leaves the time clear')
    .toBeGreaterThan(notice.y + notice.height);
  await page.evaluate(() => window.freeSpace());
  await button(page, 'Try saving again').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  await relaunch(page);
  await expectHistory(page, [/^7\.00/]);
});
