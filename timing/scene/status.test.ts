import { createStatusMeter, measureStatus } from './status';
import { frameOf } from './testing/views';

const grey = (level) => frameOf(() => level, 0, 18, 32);
const ticks = (count, fps, fromS = 0) => Array.from({ length: count }, (_, at) => fromS + at / fps);

function measure(timesS, frameAt = () => grey(120)) {
  const meter = createStatusMeter();
  return timesS.flatMap((s) => measureStatus(meter, { ...frameAt(s), timestampNs: s * 1e9 }) ?? []);
}

it.each([30, 60, 120])('measures %i fps twice a second', (fps) => {
  const statuses = measure(ticks(2.2 * fps, fps));
  const status = { width: 18, height: 32, fps: expect.closeTo(fps), lowLight: false };
  expect(statuses).toMatchObject([status, status, status, status]);
});

it('counts the frames that arrive, not those that were asked for', () => {
  const [{ fps }] = measure(ticks(70, 120).filter((_, at) => at % 4 !== 1));
  expect(fps).toBeCloseTo(90);
});

it('leaves a pause out of the rate', () => {
  const statuses = measure([...ticks(40, 60), ...ticks(40, 60, 30)]);
  expect(statuses.map(({ fps }) => Math.round(fps))).toEqual([60, 60]);
});

it('warns of low light without flickering at the threshold', () => {
  const levels = [120, 65, 55, 65, 55, 75, 65];
  const statuses = measure(ticks(levels.length, 2), (s) => grey(levels[2 * s]));
  expect(statuses.map(({ lowLight }) => lowLight)).toEqual([false, true, true, true, false, false]);
});

it('takes 16 as black in video range', () => {
  const isDark = (fullRange) => measure([0, 0.5], () => ({ ...grey(64), fullRange }))[0].lowLight;
  expect([isDark(true), isDark(false)]).toEqual([false, true]);
});
