import { judge } from './outcome';
import { applyToSession } from './session';
import { arm, burst, moved, play, run, tick, walk, word } from './testing/events';

// With the start at the phone, a time is the crossing less the word end, plus 150 ms.
const arm100 = arm(100, { startMetres: 0 });
const outcomeOf = (...events) => play(arm100, ...events).outcome;
const times = ({ candidates }) => candidates.map(({ timeMs }) => timeMs);

test('a time under 90% of the world record is shown, as too fast', () => {
  expect(outcomeOf(word(10), run(18.471))).toMatchObject({ timeMs: 8621, doubts: ['too-fast'] });
  expect(outcomeOf(word(10), run(18.472))).toMatchObject({ timeMs: 8622, doubts: [] });
});

test('a second START is preferred, and the first is offered', () => {
  const outcome = outcomeOf(word(10), word(14), run(26));
  expect(outcome).toMatchObject({ timeMs: 12_150, doubts: ['several-starts'] });
  expect(times(outcome)).toEqual([16_150, 12_150]);
});

test('a later shout that was not confirmed can be chosen, but raises no doubt', () => {
  const session = play(arm100, burst(9.6, 10), word(10), burst(13.6, 14), burst(22, 22.4), run(26));
  expect(session.outcome).toMatchObject({ timeMs: 16_150, doubts: [] });
  expect(times(session.outcome)).toEqual([16_150, 12_150]);
  const chosen = applyToSession(session, {
    type: 'choose',
    pairing: session.outcome.candidates[1],
  });
  expect(chosen.outcome).toMatchObject({ timeMs: 12_150, doubts: ['start-unconfirmed'] });
});

test('a stray START just before the line does not hide the finish', () => {
  expect(outcomeOf(word(10), word(21), run(22))).toMatchObject({
    timeMs: 12_150,
    doubts: ['several-starts'],
  });
});

test('setting off across the line after a repeated START is in its blackout', () => {
  expect(play(arm(400), word(10), word(15), run(16)).state).toBe('running');
});

test('a 400 m runner who sets off late across the line gets the second crossing', () => {
  expect(play(arm(400), word(10), run(15), run(75)).outcome).toMatchObject({
    timeMs: 65_150,
    doubts: ['several-crossings'],
  });
});

test('choosing the runner over the jogger before them settles the doubt', () => {
  const session = play(arm100, word(10), run(20), run(23));
  expect(session.outcome).toMatchObject({ timeMs: 10_150, doubts: ['several-crossings'] });
  const chosen = applyToSession(session, {
    type: 'choose',
    pairing: session.outcome.candidates[1],
  });
  expect(chosen.outcome).toMatchObject({ timeMs: 13_150, doubts: [] });
});

test('walking out, walking back, talking and picking the phone up change nothing', () => {
  expect(outcomeOf(walk(3), word(60), run(72), walk(90), word(95), moved(96))).toMatchObject({
    timeMs: 12_150,
    doubts: [],
  });
});

test('one person reported twice is one crossing', () => {
  expect(outcomeOf(word(10), run(22), run(22.01))).toMatchObject({ timeMs: 12_150, doubts: [] });
});

test('nothing is taken in after a tap on Result or the timeout', () => {
  expect(outcomeOf(word(10), run(22), { type: 'settle' }, run(30)).doubts).toEqual([]);
  expect(outcomeOf(word(10), run(22), tick(130), run(131)).doubts).toEqual([]);
});

test('a camera that moved before the finish makes the run doubtful', () => {
  expect(outcomeOf(moved(5), word(10), run(22)).doubts).toEqual(['camera-moved']);
});

test('correcting the course changes the time and the doubt', () => {
  const correct = { type: 'correct', changes: { distance: 50, startMetres: 50, caller: 'phone' } };
  expect(outcomeOf(word(10), run(17), correct)).toMatchObject({ timeMs: 7004, doubts: [] });
});

describe('an unconfirmed START', () => {
  const offeredMs = (...events) => {
    const { offer } = play(arm100, ...events);
    return offer && judge(offer).timeMs;
  };

  test('is offered while the timer stays armed, and outlasts disarming', () => {
    const session = play(arm100, burst(9.6, 10), run(22));
    expect(session.state).toBe('armed');
    const accepted = [tick(300), { type: 'accept-offer' }].reduce(applyToSession, session);
    expect(accepted).toMatchObject({
      state: 'result',
      offer: null,
      outcome: { timeMs: 12_150, doubts: ['start-unconfirmed'] },
    });
  });

  test('is the last burst that fits, after merging close ones', () => {
    expect(offeredMs(burst(5, 5.4), burst(9.6, 10), burst(19, 19.4), run(22))).toBe(12_150);
    expect(offeredMs(burst(9.6, 10), burst(13, 13.4), burst(13.6, 14), run(22))).toBe(12_150);
  });

  test('needs a runner, and a burst neither too near nor too long ago', () => {
    expect(offeredMs(burst(9.6, 10), walk(22))).toBeNull();
    expect(offeredMs(burst(9.6, 10), run(15))).toBeNull();
    expect(offeredMs(burst(9.6, 10), run(80))).toBeNull();
  });

  test('is withdrawn by a late confirmation, but kept through the next run', () => {
    expect(offeredMs(burst(9.6, 10), run(22), word(10, 13))).toBeNull();
    expect(offeredMs(burst(9.6, 10), run(22), word(200), run(212), { type: 'cancel' })).toBe(
      12_150,
    );
  });

  test('stays dismissed', () => {
    expect(offeredMs(burst(9.6, 10), run(22), { type: 'dismiss-offer' }, run(25))).toBeNull();
  });
});
