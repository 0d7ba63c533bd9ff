import fc from 'fast-check';

import { DISTANCES } from '@/constants/distances';

import { MAX_KEPT_CROSSINGS } from './attempt-events';
import { applyToSession, IDLE_SESSION } from './session';
import {
  arm,
  burst,
  countdown,
  goTone,
  moved,
  play,
  run,
  stop,
  tick,
  walk,
  word,
} from './testing/events';

const cancel = { type: 'cancel' };

test('goes from idle through armed and running to a result, and Cancel leaves each', () => {
  const events = [arm(), word(10), run(22)];
  const states = events.map((_, index) => play(...events.slice(0, index + 1)));
  expect(states.map(({ state }) => state)).toEqual(['armed', 'running', 'result']);
  for (const session of states) expect(applyToSession(session, cancel)).toEqual(IDLE_SESSION);
});

test.each([
  [50, 60_296, 146],
  [60, 60_325, 175],
  [100, 60_442, 292],
  [200, 60_477, 327],
  [400, 60_150, 0],
])('at %i m the start is the word end less 150 ms and the travel', (distance, timeMs, travelMs) => {
  expect(play(arm(distance), word(10), run(70)).outcome).toMatchObject({
    timeMs,
    travelMs,
    doubts: [],
  });
});

test('a call from beside the phone and the go tone have the travel taken off', () => {
  expect(play(arm(100, { caller: 'phone' }), word(10), run(22)).outcome).toMatchObject({
    timeMs: 11_858,
    travelMs: -292,
  });
  expect(play(arm(), countdown(5), goTone(5.2), run(17.2)).outcome).toMatchObject({
    timeMs: 11_708,
    travelMs: -292,
  });
});

test.each(DISTANCES)(
  'at %i m, a crossing 2 s into Running is ignored and one at 5 s counts',
  (distance) => {
    for (const delayS of [0.2, 1.3]) {
      expect(play(arm(distance), word(10, delayS), run(12 + delayS)).state).toBe('running');
      expect(play(arm(distance), word(10, delayS), run(15)).state).toBe('result');
    }
  },
);

test('the time does not depend on how late START is confirmed', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 8, noNaN: true }), (delayS) => {
      const events = delayS > 5 ? [run(15), word(10, delayS)] : [word(10, delayS), run(15)];
      expect(play(arm(50), ...events).outcome).toMatchObject({ timeMs: 5296, doubts: [] });
    }),
    { seed: 1 },
  );
});

test('disarms after 5 minutes, but lets a countdown finish', () => {
  expect(play(arm(), tick(299.9)).state).toBe('armed');
  expect(play(arm(), tick(300)).state).toBe('idle');
  expect(play(arm(), countdown(400), tick(350), goTone(400)).state).toBe('running');
});

test('Stop and the timeout give a result with no crossing', () => {
  expect(play(arm(400), word(10), stop(14)).outcome).toMatchObject({
    crossing: null,
    timeMs: 4150,
    doubts: [],
  });
  expect(play(arm(), word(10), tick(129)).state).toBe('running');
  for (const end of [tick(135), stop(135)]) {
    expect(play(arm(), word(10), end).outcome).toMatchObject({ crossing: null, timeMs: 120_000 });
  }
});

test('a crossing just before Stop wins even when it is reported after it', () => {
  expect(play(arm(400), word(10), stop(70.2), run(70)).outcome.timeMs).toBe(60_150);
  expect(play(arm(400), word(10), stop(70.2), run(71)).outcome.crossing).toBeNull();
  expect(play(arm(400), word(10), stop(70.2), tick(73)).attempt.watching).toBe(false);
});

test('late answers and tones start nothing after Cancel', () => {
  expect(play(arm(), cancel, word(10)).state).toBe('idle');
  expect(play(arm(), cancel, arm(100, {}, 11), word(10, 2)).state).toBe('armed');
  expect(play(arm(), countdown(5), cancel, arm(100, {}, 5), goTone(5)).state).toBe('armed');
});

test('a second Ready does not restart an armed or running timer', () => {
  expect(play(arm(), word(10), arm(100, {}, 11)).state).toBe('running');
});

test('a busy track neither grows the memory nor displaces the finish', () => {
  const passersBy = (fromS) => Array.from({ length: 30 }, (_, index) => run(fromS + index));
  const session = play(
    arm(400),
    ...passersBy(1),
    word(40),
    ...passersBy(45),
    run(100),
    ...passersBy(101),
  );
  expect(session.attempt.crossings).toHaveLength(MAX_KEPT_CROSSINGS);
  expect(session.outcome.timeMs).toBe(60_150);
});

test('whatever happens, a result stays a result with a time inside the limits', () => {
  const makers = [
    (at) => word(at),
    (at) => burst(at - 0.3, at),
    (at) => run(at),
    walk,
    tick,
    stop,
    moved,
  ];
  const step = fc.tuple(fc.constantFrom(...makers), fc.integer({ min: 400, max: 40_000 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...DISTANCES),
      fc.array(step, { maxLength: 40, size: 'max' }),
      (distance, steps) => {
        let session = play(arm(distance));
        let atS = 0;
        for (const [make, waitMs] of steps) {
          atS += waitMs / 1000;
          const next = applyToSession(applyToSession(session, tick(atS)), make(atS));
          if (session.state === 'result') expect(next.state).toBe('result');
          if (next.outcome) {
            expect(next.outcome.timeMs).toBeGreaterThan(0);
            expect(next.outcome.timeMs).toBeLessThanOrEqual(120_000);
          }
          session = next;
        }
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
