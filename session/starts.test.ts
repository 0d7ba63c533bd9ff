import { armedTrack, others } from './testing/track';

test('an unconfirmed START and another group’s 2.5 s later go to check, with both', async () => {
  const track = await armedTrack();
  const startS = await track.burst();
  await track.shout(startS + 2.5);
  await track.finish(startS, 13);
  const [rep] = track.reps();
  expect(rep.doubts).toContain('several-starts');
  expect([rep.timeMs / 1000, ...others(rep)].sort()).toEqual([10.5, 13]);
});

test('two confirmed STARTs half a second apart are both offered', async () => {
  const track = await armedTrack();
  const startS = await track.shout();
  await track.finish(await track.shout(startS + 0.5), 13);
  expect(track.summary()).toEqual(['13.00 to-check several-starts']);
  expect(others(track.shown())).toEqual([13.5]);
});

test('a START that was given up raises no doubt', async () => {
  const track = await armedTrack();
  await track.finish(await track.shout((await track.shout()) + 20), 12.5);
  expect(track.summary()).toEqual(['12.50 pending']);
});

test.each([
  ['“ready, set”', [-2.2, -1.1], []],
  ['slow “ready, set”', [-4, -2], []],
  ['running talk', [-6, -5, -4.2, -3.5, -2.6, -1.8], []],
  ['cheering', [], [1.6, 2.2, 2.8, 3.4]],
  ['a cheer near the finish', [], [7]],
])('%s raises no doubt', async (_name, before, after) => {
  const track = await armedTrack();
  const startS = track.world.nowS + 10;
  for (const seconds of before) await track.burst(startS + seconds);
  await track.shout(startS);
  for (const seconds of after) await track.burst(startS + seconds);
  await track.finish(startS, 12.5);
  expect(track.summary()).toEqual(['12.50 pending']);
});

test('“ready, set” and an unconfirmed START is timed from the last', async () => {
  const track = await armedTrack();
  const readyS = await track.burst();
  await track.burst(readyS + 1);
  await track.finish(await track.burst(readyS + 2), 12.5);
  expect(track.summary()).toEqual(['12.50 to-check start-unconfirmed']);
});

test('a shout far louder than the talk around it is offered, whatever its score', async () => {
  const track = await armedTrack();
  const fromS = track.world.nowS + 1;
  for (let word = 0; word < 8; word++) {
    await track.burst(fromS + word / 2, { snrDb: word === 3 ? 20 : 10 });
  }
  await track.finish(fromS + 1.5, 12.5);
  expect(track.summary()).toEqual(['12.50 to-check start-unconfirmed']);
});

test('“ready, set” raises no doubt when the answers come out of order', async () => {
  const track = await armedTrack();
  const startS = await track.shout(track.world.nowS + 10);
  for (const seconds of [1.6, 3]) await track.burst(startS - seconds);
  await track.finish(startS, 12.5);
  expect(track.summary()).toEqual(['12.50 pending']);
});

test('talk and somebody else’s sprint make no rep', async () => {
  const track = await armedTrack();
  const fromS = track.world.nowS + 1;
  for (let word = 0; word < 8; word++) await track.burst(fromS + word / 2);
  await track.finish(fromS + 3.5, 12.5);
  expect(track.reps()).toEqual([]);
});

test('a recogniser that answers after the finish loses nothing', async () => {
  const track = await armedTrack({ lastDistance: 50 });
  const startS = track.world.nowS + 1;
  await track.finish(startS, 6.5);
  await track.shout(startS);
  expect(track.summary()).toEqual(['6.50 pending']);
});

test('an unclear stamp and an estimated finish each go to check', async () => {
  const track = await armedTrack();
  await track.finish(await track.shout(undefined, { unclear: true }), 12.5);
  await track.wait(5);
  await track.sprint(12.6, { estimated: true });
  expect(track.summary()).toEqual([
    '12.50 to-check start-unclear',
    '12.60 to-check finish-unclear',
  ]);
});
