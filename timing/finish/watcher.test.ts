import { NS_PER_MS, NS_PER_S } from '@/constants/time';

import { findCrossings } from './refine';
import { watchCrossings, findWindows } from './testing/find-crossings';
import { heldBuffers, heldBytes } from './testing/held-bytes';
import { createScene, film } from './testing/scene';
import { createWatcher, flushWatcher, watchFrame } from './watcher';

const line = { lineX: 0.5, sensitivity: 'medium' };
const torsoNs = 1.2 * NS_PER_S;
const sprint = createScene({ movers: [{ torsoNs }] });

/** As a phone delivers it: padded rows, interleaved colour, and one buffer for every frame. */
function* asFromCamera(frames) {
  const [stride, height] = [192, 320];
  const light = new Uint8Array(stride * height);
  const colour = new Uint8Array((stride * height) / 2);
  for (const frame of frames) {
    const { width, luma, cb, cr } = frame;
    for (let y = 0; y < height; y++)
      light.set(luma.data.subarray(y * width, (y + 1) * width), y * stride);
    cb.data.forEach((value, i) => {
      const at = Math.floor(i / cb.bytesPerRow) * stride + (i % cb.bytesPerRow) * 2;
      colour[at] = value;
      colour[at + 1] = cr.data[i];
    });
    yield {
      ...frame,
      luma: { data: light, bytesPerRow: stride, bytesPerSample: 1 },
      cb: { data: colour, bytesPerRow: stride, bytesPerSample: 2 },
      cr: { data: colour.subarray(1), bytesPerRow: stride, bytesPerSample: 2 },
    };
    light.fill(255);
    colour.fill(255);
  }
}

it('gives the same time from padded, interleaved buffers that die after the call', () => {
  const times = (frames) => watchCrossings(frames).map(({ timestampNs }) => timestampNs);
  const packed = times(film(sprint, 30, 1.8));
  expect(packed).toHaveLength(1);
  expect(times(asFromCamera(film(sprint, 30, 1.8)))).toEqual(packed);
});

it('needs a taller change at each lower sensitivity', () => {
  const noticedBy = (height) => {
    const scene = createScene({ plain: true, movers: [{ torsoNs, shape: 'block', height }] });
    return ['low', 'medium', 'high'].filter(
      (sensitivity) => findWindows(film(scene, 60, 1.6), { sensitivity }).length > 0,
    );
  };
  expect([0.03, 0.06, 0.09, 0.13].map(noticedBy)).toEqual([
    [],
    ['high'],
    ['medium', 'high'],
    ['low', 'medium', 'high'],
  ]);
});

it('ignores a change in one frame at 120 fps', () => {
  const flash = createScene({ camera: (ns) => ({ gain: ns === torsoNs ? 2 : 1 }) });
  expect(findWindows(film(flash, 120, 1.6))).toEqual([]);
});

it('interpolates the moment at which the band reached its threshold', () => {
  const scene = createScene({ plain: true, movers: [{ torsoNs: 1.21e9, shape: 'block' }] });
  const [{ onsetNs }] = findWindows(film(scene, 60, 1.6));
  expect(onsetNs / NS_PER_MS).toBeCloseTo(1200 + 0.25 * (1000 / 60), 1);
});

it('hands on a window that shares no buffer with the watcher, and only once', () => {
  const watcher = createWatcher();
  for (const frame of film(sprint, 60, 1.35)) watchFrame(watcher, frame, line);
  const window = flushWatcher(watcher);
  const kept = heldBuffers(watcher);
  expect([...heldBuffers(window)].filter((buffer) => kept.has(buffer))).toEqual([]);
  expect(findCrossings(window)).toHaveLength(1);
  expect(flushWatcher(watcher)).toBeNull();
});

it.each([
  ['the line moves', (frame) => [frame, { ...line, lineX: 0.2 }]],
  ['the frame size changes', ({ timestampNs }) => [createScene({ width: 240 })(timestampNs), line]],
  [
    'frames stop for a while',
    (frame) => [{ ...frame, timestampNs: frame.timestampNs + 5e9 }, line],
  ],
  ['time starts again', (frame) => [{ ...frame, timestampNs: frame.timestampNs - 1.3e9 }, line]],
])('keeps the runner just seen, and sees no other, when %s', (_, change) => {
  const watcher = createWatcher();
  const windows = [...film(sprint, 30, 2.2)]
    .map((frame) =>
      watchFrame(watcher, ...(frame.timestampNs < 1.35e9 ? [frame, line] : change(frame))),
    )
    .filter(Boolean);
  expect(windows).toHaveLength(1);
  expect(Math.abs(findCrossings(windows[0])[0].timestampNs - torsoNs)).toBeLessThan(5 * NS_PER_MS);
});

it('allocates no more frames once warm, over two minutes with passing runners', () => {
  const movers = [3, 60].map((seconds) => ({ torsoNs: seconds * NS_PER_S }));
  const scene = createScene({ width: 90, height: 160, movers });
  const watcher = createWatcher();
  for (const frame of film(scene, 60, 5)) watchFrame(watcher, frame, line);
  const warm = heldBuffers(watcher);
  for (const frame of film(scene, 60, 120, 5)) watchFrame(watcher, frame, line);
  expect([...heldBuffers(watcher)].filter((buffer) => !warm.has(buffer))).toEqual([]);
});

it.each([
  [720, 1280],
  [1920, 1080],
])('holds under 100 MB at %i x %i and 120 fps, the window included', (width, height) => {
  const watcher = createWatcher();
  for (const frame of film(createScene({ width, height, movers: [{ torsoNs }] }), 120, 1.45, 0.6)) {
    watchFrame(watcher, frame, line);
  }
  const window = flushWatcher(watcher);
  expect(window).not.toBeNull();
  expect(heldBytes([watcher, window])).toBeLessThan(100e6);
});
