import { isStrayTap } from './double-tap';

let startMs = 0;
beforeEach(() => (startMs += 10_000));

const press = (control, atMs, touch = {}) =>
  isStrayTap(control, {
    timeStamp: startMs + atMs,
    nativeEvent: { pageX: 200, pageY: 700, ...touch },
  });

it('ignores a tap on what has just appeared under the finger, but not the one after', () => {
  expect([press('Save', 0), press('Done', 250), press('Done', 500)]).toEqual([false, true, false]);
});

it('takes quick taps on one control, and on controls a finger apart', () => {
  const strays = [press('Next', 0), press('Next', 90), press('Back', 180, { pageX: 150 })];
  expect(strays).toEqual([false, false, false]);
});

it("follows the browser's count of a mouse's clicks", () => {
  const click = (control, atMs, detail) => press(control, atMs, { pointerType: 'mouse', detail });
  const strays = [click('Ready', 0, 1), click('Cancel', 20, 1), click('Progress', 450, 2)];
  expect(strays).toEqual([false, false, true]);
});

it('always takes a key or a screen reader', () => {
  expect([press('Save', 0), press('Done', 50, { pageX: undefined })]).toEqual([false, false]);
});
