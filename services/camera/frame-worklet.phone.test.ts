import { Platform } from 'react-native';

import { mountFeed, REQUEST } from '@/testing/phone/mount-feed';
import {
  blockAppThread,
  camera,
  capture,
  pass,
  startEachWithAPhone,
  workletErrors,
} from '@/testing/phone/phone';
import { packedFrame, packedSize } from '@/utils/packed-frame';

// In place of the engine, a pipeline that hands back each frame that it is given.
jest.mock('@/timing/frame-pipeline', () => jest.requireActual('./testing/echo-pipeline'));

const [width, height] = [18, 32];
const pixels = Uint8Array.from({ length: packedSize(width, height) }, (_, index) => index % 233);
const picture = packedFrame(pixels, { width, height });
const onAndroid = Platform.OS === 'android' ? describe : () => {};
let exposures;

startEachWithAPhone();
beforeEach(() => {
  exposures = [];
  camera.pictureAt = (ns) => exposures.push(ns) && picture;
});

function unpad({ data, bytesPerRow, bytesPerSample }, scale) {
  const columns = width / scale;
  return Array.from(
    { length: (columns * height) / scale },
    (_, index) =>
      data[Math.floor(index / columns) * bytesPerRow + (index % columns) * bytesPerSample],
  );
}

function expectTrueTimes({ events, faults }) {
  expect(faults).toEqual([]);
  expect(events.length).toBeGreaterThan(20);
  const expected = exposures.slice(-events.length);
  events.forEach(({ frame }, index) =>
    expect(Math.abs(frame.timestampNs - expected[index])).toBeLessThan(1000),
  );
}

describe('pixels', () => {
  it.each(Platform.OS === 'ios' ? [2] : [1, 2])(
    'arrive upright from padded rows, with chroma samples %d apart',
    async (stride) => {
      camera.chromaStride = stride;
      const { frame } = (await mountFeed()).events.at(-1);
      expect(frame).toMatchObject({ width, height, fullRange: true });
      expect([...unpad(frame.luma, 1), ...unpad(frame.cb, 2), ...unpad(frame.cr, 2)]).toEqual([
        ...pixels,
      ]);
      expect(workletErrors).toEqual([]);
      expect(camera.undisposed).toBe(0);
    },
  );

  it('say when they are in video range', async () => {
    camera.pixelFormat = 'yuv-420-8-bit-video';
    expect((await mountFeed()).events[0].frame.fullRange).toBe(false);
  });

  it.each([{ canRotate: false }, { pixelFormat: 'yuv-420-10-bit-full' }])(
    'are refused with %j',
    async (change) => {
      Object.assign(camera, change);
      expect(await mountFeed()).toMatchObject({ events: [], faults: ['unsupported'] });
      expect(camera.undisposed).toBe(0);
    },
  );
});

describe('the frame thread', () => {
  it('is a runtime of its own, which keeps its state and follows the request', async () => {
    const feed = await mountFeed();
    feed.update({ request: { ...REQUEST, lineX: 0.3, watching: true } });
    await pass(100);
    expect(feed.events.at(-1)).toMatchObject({
      count: feed.events.length,
      request: { lineX: 0.3, watching: true },
      seesTheApp: false,
    });
  });

  it('keeps its pipeline while the camera is off', async () => {
    const feed = await mountFeed();
    const { count } = feed.events.at(-1);
    await feed.restart();
    expect(feed.events[0].count).toBe(count + 1);
  });

  it('turns an error into a fault, and still gives the frame back', async () => {
    const feed = await mountFeed();
    feed.update({ request: { ...REQUEST, lineX: -1 } });
    await pass(200);
    expect(feed.faults).toEqual(['failed']);
    expect(workletErrors).toEqual(['No such line']);
    expect(camera.undisposed).toBe(0);
  });
});

describe('timestamps', () => {
  it('are the time of exposure on the timeline', async () => expectTrueTimes(await mountFeed()));

  it('do not follow the wall clock', async () => {
    const feed = await mountFeed();
    jest.setSystemTime(Date.now() - 3_600_000);
    await pass(1000);
    expectTrueTimes(feed);
  });

  it('survive an app thread that is busy for over a second, and no event is lost', async () => {
    const feed = await mountFeed();
    const unblock = blockAppThread();
    await pass(1500);
    unblock();
    await pass(500);
    expectTrueTimes(feed);
    expect(feed.events.at(-1).count).toBe(feed.events.length);
  });

  it.each([
    ['from the future', 0.2e9],
    ['from long ago', -3e9],
    ['on some other clock', 1e15],
    ['that are no number', NaN],
  ])('%s give a fault and no frame', async (_name, errorNs) => {
    camera.stampErrorNs = errorNs;
    const feed = await mountFeed();
    await pass(2000);
    expect(feed).toMatchObject({ events: [], faults: ['bad-clock'] });
  });

  it.each([0.4e9, -0.1e9])(
    'that jump by %d ns end the stream before the next frame',
    async (jumpNs) => {
      const feed = await mountFeed();
      const before = feed.events.length;
      camera.stampErrorNs = jumpNs;
      await pass(1000);
      expect(feed.faults).toEqual(['bad-clock']);
      expect(feed.events).toHaveLength(before);
    },
  );
});

onAndroid("Android's two camera clocks", () => {
  it.each([
    { usesBootClock: true, named: true, sleptNs: 7200e9 },
    { usesBootClock: false, named: false, sleptNs: 7200e9 },
    // Here either clock looks plausible, so only the camera's own word can decide.
    { usesBootClock: true, named: true, sleptNs: 0.03e9 },
    { usesBootClock: false, named: false, sleptNs: 0.2e9 },
    { usesBootClock: true, named: false, sleptNs: 7200e9 },
    { usesBootClock: false, named: true, sleptNs: 7200e9 },
  ])('reach the timeline with %j', async ({ usesBootClock, named, sleptNs }) => {
    camera.usesBootClock = usesBootClock;
    Object.assign(capture, { cameraNamesBootClock: named, sleptNs });
    expectTrueTimes(await mountFeed());
  });

  it('are matched again after the phone has slept', async () => {
    const feed = await mountFeed();
    feed.update({ active: false });
    capture.sleptNs += 600e9;
    await feed.restart();
    expectTrueTimes(feed);
  });
});
