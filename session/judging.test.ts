import { armedTrack, earlierRuns, JOGGER, openTrack, others, WALKER } from './testing/track';

test.each([
  [50, 6.5],
  [60, 7.5],
  [100, 12.4],
  [100, 19],
  [200, 25],
  [400, 55.4],
  [400, 95],
])('%i m in %d s counts without a tap', async (lastDistance, seconds) => {
  const track = await armedTrack({ lastDistance });
  await track.sprint(seconds);
  expect(track.summary()).toEqual([`${seconds.toFixed(2)} pending`]);
  await track.wait(10);
  expect(track.summary()).toEqual([`${seconds.toFixed(2)} saved`]);
});

describe('a crossing that does not fit', () => {
  test('a jogger at 43 s of a 55.40 shows silently, and the runner replaces them', async () => {
    const track = await armedTrack({ lastDistance: 400 });
    const startS = await track.shout();
    await track.cross(startS + 43, JOGGER);
    const { id } = track.shown();
    await track.wait(11);
    expect(track.summary()).toEqual(['43.00 to-check wrong-speed']);
    expect([track.world.tones, track.world.spoken]).toEqual([['beep'], []]);

    await track.finish(startS, 55.4);
    expect(track.summary()).toEqual(['55.40 pending']);
    expect([track.shown().id, others(track.shown())]).toEqual([id, []]);
    expect(track.photos.size).toBe(2);
  });

  test('a walk back at 46 s after a trial shout saves nothing and spends nothing', async () => {
    const track = await armedTrack({ pro: false, lastDistance: 60 });
    await track.cross((await track.shout()) + 46, WALKER);
    await track.wait(200);
    await track.restart();
    expect(track.summary()).toEqual(['46.00 to-check wrong-speed']);
    expect(track.log()).toMatchObject({ sprints: [], sprintsUsed: 0 });
  });

  test('a walk across a room and back shows the first crossing', async () => {
    const track = await armedTrack();
    const startS = await track.shout();
    await track.cross(startS + 5, WALKER);
    await track.cross(startS + 9, { ...WALKER, direction: 'left' });
    expect(track.summary()).toEqual(['5.00 to-check too-fast']);
  });

  test('another group’s START after a passer-by does not cost the run', async () => {
    const track = await armedTrack({ lastDistance: 400 });
    const startS = await track.shout();
    await track.cross(startS + 30, WALKER);
    await track.shout(startS + 40);
    await track.finish(startS, 55.4);
    expect(track.summary()).toEqual(['55.40 pending']);
    expect(track.state().state).toBe('result');
  });

  test.each(['discard', 'arm'])(
    '%s on a passer-by’s time does not cost the run',
    async (command) => {
      const track = await armedTrack({ lastDistance: 400 });
      const startS = await track.shout();
      await track.cross(startS + 20, WALKER);
      await track.session[command](track.shown().id);
      await track.cross(startS + 30, WALKER);
      expect(track.state().state).toBe('armed');
      await track.finish(startS, 55.4);
      expect(track.summary()).toEqual(['55.40 pending']);
    },
  );

  test('a crossing in the first 3 s is ignored, also after a repeated START', async () => {
    const track = await armedTrack();
    const startS = await track.shout();
    await track.cross(startS + 2.5, { speedMps: 8 });
    await track.shout(startS + 5);
    await track.cross(startS + 7.5, { speedMps: 8 });
    expect([track.state().state, track.reps()]).toEqual(['running', []]);
  });
});

describe('another distance', () => {
  test.each([
    [60, 200, 24.8],
    [100, 60, 9.5],
    [100, 200, 26],
    [200, 400, 60],
  ])('with %i m set, a %i m in %d s is held', async (lastDistance, metres, seconds) => {
    const track = await armedTrack({ lastDistance });
    await track.sprint(seconds, { metres });
    expect(track.reps()).toMatchObject([{ status: 'to-check', doubts: ['other-distance'] }]);
  });

  test('two 200s with 400 m set are two reps, and no time spans both', async () => {
    const track = await armedTrack({ lastDistance: 400 });
    const startS = await track.sprint(25, { metres: 200 });
    await track.finish(await track.shout(startS + 50), 25.5, { metres: 200 });
    expect(track.reps().map(({ timeMs }) => timeMs)).toEqual([25_000, 25_500]);
  });
});

describe('crossings', () => {
  test('two sprinters go to check, with both times and both photos', async () => {
    const track = await armedTrack();
    const startS = await track.shout();
    await track.finish(startS, 11.8, { size: 0.25 });
    await track.finish(startS, 12.8);
    const [rep] = track.reps();
    expect(rep.doubts).toEqual(['several-crossings']);
    expect([rep.timeMs / 1000, ...others(rep)].sort()).toEqual([11.8, 12.8]);
    expect(rep.evidence.crossings.map(({ hasPhoto }) => hasPhoto)).toEqual([true, true]);
    expect(track.world.spoken.at(-1)).toMatch(/Check this one\.$/);
  });

  test('a runner and a walker who cross together are announced once, as the runner', async () => {
    const track = await armedTrack();
    const startS = await track.shout();
    await track.crossTogether([
      { atS: startS + 12, ...WALKER, size: 0.5 },
      { atS: startS + 12.4, speedMps: 8.7 },
    ]);
    expect(track.world.spoken).toEqual(['12.40. Personal best.']);
  });

  test('one person reported twice is one crossing', async () => {
    const track = await armedTrack();
    await track.finish(await track.sprint(12.4), 12.44);
    expect(track.summary()).toEqual(['12.40 pending']);
  });

  test('a saved rep goes back to check if a later crossing fits as well, and is paid once', async () => {
    const track = await armedTrack({ pro: false, lastDistance: 400 });
    const startS = await track.sprint(55);
    await track.finish(startS, 68);
    expect(track.reps()).toMatchObject([{ status: 'to-check', doubts: ['several-crossings'] }]);
    expect(track.log().sprints).toEqual([]);
    track.session.save(track.shown().id);
    await track.wait(1);
    expect(track.log()).toMatchObject({ sprints: [{ ordinal: 1 }], sprintsUsed: 1 });
  });

  test.each([14, 25])('but never for a much slower one, at %i s', async (seconds) => {
    const track = await armedTrack();
    const startS = await track.sprint(12.4);
    await track.cross(startS + seconds, { speedMps: 4.3 });
    await track.wait(10);
    expect(track.summary()).toEqual(['12.40 saved']);
    expect(track.world.spoken).toHaveLength(1);
  });

  test('someone who sprints the other way is known from an earlier rep', async () => {
    const track = await armedTrack();
    await track.sprint(12.4);
    await track.wait(60);
    const startS = await track.sprint(11.5, { direction: 'left' });
    expect(track.shown().doubts).toEqual(['wrong-direction']);
    await track.finish(startS, 12.6);
    expect(track.summary()).toEqual(['12.40 saved', '12.60 pending']);
  });

  test('the line test gives the direction, and its lane is shown first', async () => {
    const track = await openTrack();
    track.session.startLineTest();
    await track.cross(track.world.nowS + 2, { ...WALKER, direction: 'left', size: 0.3 });
    await track.ready();
    const startS = await track.shout();
    await track.finish(startS, 11);
    await track.finish(startS, 12, { direction: 'left', size: 0.42 });
    await track.finish(startS, 13, { direction: 'left', size: 0.3 });
    expect(track.summary()).toEqual(['13.00 to-check several-crossings']);
  });
});

test.each([
  [[12.4, 12.5, 12.6], 11.7, 'to-check big-pb'],
  [[12.4, 12.5, 12.6], 11.8, 'pending'],
  [[12.4, 12.5, 12.6], 15.7, 'to-check unusually-slow'],
  [[12.4, 12.5, 12.6], 15.6, 'pending'],
  [[12.4, 12.5], 11, 'pending'],
])('after %j, %d s is %s', async (times, seconds, verdict) => {
  const track = await armedTrack({ runs: earlierRuns(times) });
  await track.sprint(seconds);
  expect(track.summary()).toEqual([`${seconds.toFixed(2)} ${verdict}`]);
});

test('another athlete’s runs say nothing about this one', async () => {
  const track = await armedTrack({ runs: earlierRuns([11, 11, 11]), lastAthlete: 'Sam' });
  await track.sprint(16);
  expect(track.summary()).toEqual(['16.00 pending']);
});

test('a move that is reported after the finish it spoilt sends that rep to check', async () => {
  const track = await armedTrack();
  const startS = await track.sprint(12.4);
  await track.finish(await track.shout(startS + 30), 12.5);
  const { placement } = track.state();
  track.session.reportFrames({ kind: 'moved', timestampNs: (startS + 42) * 1e9, placement });
  await track.wait(20);
  await track.sprint(12.6);
  expect(track.summary()).toEqual([
    '12.40 saved',
    '12.50 to-check camera-moved',
    '12.60 to-check camera-moved',
  ]);
  expect([await track.ready(), track.state().state]).toEqual(['line-not-placed', 'idle']);
});
