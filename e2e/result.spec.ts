import { openApp, relaunch } from './support/open-app';
import { expect, test } from './support/rig';
import { button, expectHistory, placeLineAndArm, radio, resultTime, shown } from './time-tab';

async function sprint(page, rig, seconds, returning = {}) {
  await openApp(page, returning);
  await placeLineAndArm(page);
  const startS = await rig.sprint(seconds, 100);
  await expect(resultTime(page)).toBeVisible();
  return startS;
}

test('Result saves itself after 10 s and stays open, and Discard then deletes the run', async ({
  page,
  rig,
}) => {
  const startS = await sprint(page, rig, 12.4);
  await expect(shown(page, 'Includes 0.29 s for your voice to travel 100 m')).toBeVisible();
  await rig.advance(8);
  await expect(button(page, /^Save \([12]\)$/)).toBeVisible();
  await rig.crossAt(startS + 30, { speed: 1.3 });
  await expect(shown(page, 'Saved')).toBeVisible();
  await expect(shown(page, 'New PB!')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(shown(page, '2 free sprints left')).toBeVisible();
  await expectHistory(page, []);
});

test('a double tap on Next Sprint saves once and leaves the timer armed', async ({ page, rig }) => {
  await sprint(page, rig, 12.4);
  await button(page, 'Next Sprint').dblclick({ delay: 40 });
  await expect(shown(page, 'Say START')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(shown(page, '2 free sprints left')).toBeVisible();
  await expectHistory(page, [/^12\.40/]);
});

test('Next Sprint saves the last free run, then opens the Paywall', async ({ page, rig }) => {
  await sprint(page, rig, 12.4, { sprintsUsed: 2 });
  await button(page, 'Next Sprint').click();
  await expect(button(page, 'Restore Purchases')).toBeVisible();
  await relaunch(page);
  await expectHistory(page, [/^12\.40/]);
});

test('a crossing after the auto-save can be chosen, which corrects the saved run', async ({
  page,
  rig,
}) => {
  const startS = await sprint(page, rig, 12.4);
  await rig.crossAt(startS + 25);
  await expect(shown(page, 'The line was crossed more than once')).toBeVisible();
  await button(page, 'See 1 other time').click();
  await radio(page, /25\.00/).click();
  await button(page, 'Done').click();
  await expectHistory(page, [/^25\.00/]);
});

test('a second sprint without touching the phone never replaces the first', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 12.4);
  await rig.advance(60);
  await rig.sprint(13, 100);
  await expect(shown(page, 'START was heard more than once')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expectHistory(page, [/^13\.00/, /^12\.40/]);
});

test('a too-fast run waits for a tap, and is kept out of PBs if the user says so', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 6);
  await rig.advance(15);
  await expect(shown(page, 'Too fast for this distance')).toBeVisible();
  await expect(shown(page, 'Saved')).toBeHidden();
  await button(page, 'Next Sprint').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await button(page, 'Save without counting').click();
  await button(page, 'Cancel').click();
  await expectHistory(page, [/^6\.00 seconds, (?!personal best)/]);
});

test('correcting the caller, distance and athlete changes the saved run', async ({ page, rig }) => {
  await sprint(page, rig, 12.4);
  await button(page, /^Save/).click();
  await button(page, /correct this run/).click();
  await radio(page, 'At the phone').click();
  await radio(page, '60 m').click();
  await page.getByRole('textbox', { name: 'Athlete' }).fill(' Zoë ');
  await button(page, 'Close').click();
  await expect(resultTime(page)).toHaveText('11.93');
  await button(page, 'Done').click();
  await expectHistory(page, [/^11\.93 seconds, personal best, 60 m, Zoë$/]);
});

test('a failed save stays on Result with the reason, and can be tried again', async ({
  page,
  rig,
}) => {
  await sprint(page, rig, 12.4);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await button(page, 'Next Sprint').click();
  await expect(shown(page, /^Not saved\. The storage is full/)).toBeVisible();
  await button(page, 'Try saving again').click();
  await button(page, 'Done').click();
  await expectHistory(page, [/^12\.40/]);
});

test('a run whose START was not confirmed is offered, even after disarming', async ({
  page,
  rig,
}) => {
  await page.route('**/recogniser/*worker*', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'onmessage = () => postMessage({ score: 0 });',
    }),
  );
  await openApp(page);
  await placeLineAndArm(page);
  await rig.sprint(12.84, 100);
  await expect(shown(page, 'Say START')).toBeVisible();
  await rig.advance(300);
  await expect(shown(page, /disarmed/)).toBeVisible();
  await expect(shown(page, 'START was not confirmed. Use 12.84?')).toBeVisible();
  await button(page, 'Use 12.84').click();
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expectHistory(page, [/^12\.84/]);
});

test('setting the wall clock back mid-run changes nothing', async ({ page, rig }) => {
  await openApp(page);
  await placeLineAndArm(page);
  const startS = rig.startOf(await rig.sayStart(), 100);
  await page.evaluate(() => void (Date.now = () => 0));
  await rig.crossAt(startS + 12.4);
  await expect(resultTime(page)).toHaveText('12.40');
});

test('a whole sprint asks for nothing but the files of the app', async ({
  page,
  context,
  rig,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).origin}`),
  );
  page.on('websocket', (socket) => requests.push(socket.url()));
  await sprint(page, rig, 12.4);
  await button(page, 'Next Sprint').click();
  await expect(shown(page, 'Listening')).toBeVisible();
  expect([...new Set(requests)]).toEqual([`GET ${baseURL}`]);
});
