import { expectAccessible } from './support/accessibility';
import { openApp, relaunch, waitForWrites } from './support/open-app';
import { expect, test } from './support/rig';
import { COUNTDOWN_50_M, expectListening } from './support/sprint-steps';
import {
  button,
  expectHistory,
  placeLineAndArm,
  radio,
  resultTime,
  saveAndLeave,
  shown,
  touchLine,
  vestAndLine,
} from './time-tab';

const line = (page) => page.getByRole('slider', { name: 'Finish line' });
const preview = (page) => page.getByTestId('camera-preview');

async function storedLineX(page) {
  await waitForWrites(page);
  return page.evaluate(() => JSON.parse(localStorage.settings).data.lastLineX);
}

test('the line is dragged under a magnifier and nudged, and must be placed again after a launch', async ({
  page,
  rig,
}) => {
  await openApp(page);
  await expect(shown(page, 'Drag the red line onto the finish line')).toBeVisible();
  await expect(button(page, 'Ready')).toBeDisabled();

  await line(page).hover();
  await page.mouse.down();
  const picture = await preview(page).boundingBox();
  await page.mouse.move(picture.x + picture.width / 4, picture.y + picture.height / 2, {
    steps: 5,
  });
  await rig.advance(0.1);
  await expect(page.getByTestId('magnifier')).toBeVisible();
  await page.mouse.up();
  await expect(line(page)).toHaveAttribute('aria-valuenow', '25');
  await expect(button(page, 'Ready')).toBeEnabled();
  const dragged = await storedLineX(page);
  await button(page, 'Move the line one pixel right').click();
  await expect.poll(() => storedLineX(page)).toBeCloseTo(dragged + 1 / 360, 6);

  await relaunch(page);
  await expect(line(page)).toHaveAttribute('aria-valuenow', '25');
  await rig.advance(1);
  await expect(button(page, 'Ready')).toBeDisabled();
});

test('a tap or a scroll neither moves the line nor confirms it', async ({ page, rig }) => {
  await openApp(page);
  await rig.advance(1);
  const { x, y, width, height } = await line(page).boundingBox();
  const [lineX, middleY] = [x + width / 2, y + height / 2];
  async function stroke(fromX, right, down) {
    await page.mouse.move(fromX, middleY);
    await page.mouse.down();
    await page.mouse.move(fromX + right, middleY + down, { steps: 8 });
    await page.mouse.up();
  }
  await stroke(lineX + 70, 0, 0);
  await stroke(lineX + 70, -60, 0);
  await stroke(lineX + 10, 4, 0);
  await stroke(lineX, 20, 90);
  await rig.advance(1);
  await expect(line(page)).toHaveAttribute('aria-valuenow', '50');
  await expect(button(page, 'Ready')).toBeDisabled();
});

test('the whole picture and every control fit a small phone and a large one', async ({
  page,
  rig,
}) => {
  await openApp(page);
  await rig.advance(1);
  for (const [width, height] of [
    [375, 667],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(button(page, /^Start options/)).toBeInViewport({ ratio: 1 });
    await expect(preview(page)).toBeInViewport({ ratio: 0.99 });
    const picture = await preview(page).boundingBox();
    expect(picture.width / picture.height).toBeCloseTo(9 / 16, 2);
  }
  await expectAccessible(page);
});

test('a tilted phone is guided to level, and Ready asks before it times', async ({ page, rig }) => {
  await openApp(page, COUNTDOWN_50_M);
  await touchLine(page);
  const hold = (degrees) =>
    page.evaluate(
      (roll) => {
        const accelerationIncludingGravity = {
          x: 9.8 * Math.sin(roll),
          y: 9.8 * Math.cos(roll),
          z: 0,
        };
        clearInterval(window.sensor);
        window.sensor = setInterval(() => {
          dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
        }, 30);
      },
      (degrees * Math.PI) / 180,
    );

  await hold(9.5);
  await expect(shown(page, 'Tip the top of the phone 10° to the right')).toBeVisible();
  await button(page, 'Ready').click();
  await expect(shown(page, /^Times could be 0.03 s out/)).toBeVisible();
  await hold(1.5);
  await expect(page.getByRole('img', { name: 'The phone is level' })).toBeVisible();
  await button(page, 'Ready').click();
  await rig.advance(1);
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a camera that is tried again shows no rate and no line until frames come', async ({
  page,
  rig,
}) => {
  await openApp(page);
  await expect(shown(page, '60 fps')).toBeVisible();
  await rig.set({ stalled: true });
  await rig.advance(5);
  await button(page, 'Try again').click();
  await expect(shown(page, 'Waiting for the camera…')).toBeVisible();
  await expect(shown(page, /fps$/).or(line(page))).toHaveCount(0);
  await rig.set({ stalled: false });
  await rig.advance(1.5);
  await expect(shown(page, '60 fps')).toBeVisible();
});

test('the shout test follows the tutorial, grades each shout and uses no free sprint', async ({
  page,
  rig,
}) => {
  await page.goto('/');
  await button(page, 'Skip').click();
  await button(page, 'Find out').click();
  await expectListening(page);
  await rig.sayStart();
  await rig.advance(2);
  await rig.sayStart();
  await button(page, 'Show my shouts').click();
  await expect(page.getByTestId('shout-grade')).toHaveText([/Clear/, /Clear/, /Missed/]);
  await button(page, 'Use a countdown').click();
  await expect(button(page, 'Start options: Countdown')).toBeVisible();
  await expect(shown(page, '3 free sprints left')).toBeVisible();
  expect((await rig.streams()).microphone.live).toBe(0);
});

test.describe('with the microphone refused', () => {
  test.use({ conditions: { microphone: 'denied' } });

  test('Setup says so before Ready', async ({ page, rig }) => {
    await openApp(page);
    await rig.advance(1);
    await expect(button(page, 'Allow the microphone')).toBeVisible();
    await touchLine(page);
    await expect(shown(page, 'No microphone: Ready will offer a countdown')).toBeVisible();
  });
});

test('testing the line shows the chosen frame, and saves and counts nothing', async ({
  page,
  rig,
}) => {
  await openApp(page);
  await button(page, 'Test the line').click();
  for (const next of ['Test again', 'Close']) {
    await rig.crossAt((await rig.now()) + 4, { speed: 1.4 });
    await rig.advance(1);
    const { vestX, lineX } = await vestAndLine(page);
    expect(vestX).toBeCloseTo(lineX, 1);
    await button(page, next).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(shown(page, '3 free sprints left')).toBeVisible();
  await expectHistory(page, []);
});

test('start options are checked, kept for each distance and used for the time', async ({
  page,
  rig,
}) => {
  await openApp(page);
  await radio(page, '200 m').click();
  await button(page, /^Start options/).click();
  await radio(page, 'At the phone').click();
  await page.getByRole('textbox', { name: /^Metres/ }).fill('450');
  await expect(shown(page, /Enter a number from 0 to 400/)).toBeVisible();
  await page.getByRole('textbox', { name: /^Metres/ }).fill(' 137,0 m');
  await button(page, 'Close').click();

  await relaunch(page);
  await radio(page, '100 m').click();
  await expect(shown(page, 'Coach shouts START')).toBeVisible();
  await radio(page, '200 m').click();
  await placeLineAndArm(page);
  await expect(shown(page, 'Shout from the phone to the start, 137 m away')).toBeVisible();
  await rig.sprint(25, -137);
  await expect(resultTime(page)).toHaveText('25.00');
  await expect(shown(page, '0.40 s taken off for the call to travel 137 m')).toBeVisible();
});

test('a chosen countdown sounds with the beep off, and leaves the microphone alone', async ({
  page,
  rig,
}) => {
  await openApp(page, { settings: { beep: false, startMethod: 'countdown', countdownS: 120 } });
  await placeLineAndArm(page);
  await expect(shown(page, '2:00')).toBeVisible();
  await rig.advance(116);
  await rig.advance(4.5);
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await rig.tones()).toMatchObject([{ name: 'set' }, { name: 'go' }]);
  expect((await rig.streams()).microphone.live).toBe(0);
});

test('a recent athlete is one tap away', async ({ page, rig }) => {
  await openApp(page);
  const field = page.getByRole('textbox', { name: 'Athlete' });
  await field.fill('Sam');
  await placeLineAndArm(page);
  await rig.sprint(12.4, 100);
  await saveAndLeave(page);
  await button(page, 'Me').click();
  await expect(field).toHaveValue('');
  await button(page, 'Sam').click();
  await expect(field).toHaveValue('Sam');
});
