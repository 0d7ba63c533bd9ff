import { NS_PER_S } from '@/constants/time';
import type { FinishLine, Frame, Plane } from '@/types/camera';

const THRESHOLDS = { low: 0.35, medium: 0.25, high: 0.15 };
const ROWS = 96;
const RUNNER_ROWS = 24;
const CHANGE_LEVEL = 25;
const QUIET_NS = 0.7 * NS_PER_S;

/** What the frame thread hands on. Plain data that owns its buffers. */
export type CrossingWindow = { timestampNs: number; photo: Frame };

export type Watcher = { key: string; background: Float32Array; hits: number; lastHitNs: number };

function copyPlane(plane: Plane): Plane {
  'worklet';
  return { ...plane, data: plane.data.slice() };
}

export function createWatcher(): Watcher {
  'worklet';
  return { key: '', background: new Float32Array(ROWS), hits: 0, lastHitNs: -Infinity };
}

export function watchFrame(
  watcher: Watcher,
  frame: Frame,
  line: FinishLine,
): CrossingWindow | null {
  'worklet';
  const { luma, timestampNs } = frame;
  const key = `${frame.width} ${frame.height} ${line.lineX}`;
  const x = Math.round(line.lineX * (frame.width - 1)) * luma.bytesPerSample;
  let changed = 0;
  for (let row = 0; row < ROWS; row++) {
    const value = luma.data[Math.floor((row * frame.height) / ROWS) * luma.bytesPerRow + x];
    if (key !== watcher.key) watcher.background[row] = value;
    if (Math.abs(value - watcher.background[row]) > CHANGE_LEVEL) changed++;
    watcher.background[row] += Math.sign(value - watcher.background[row]);
  }
  watcher.key = key;
  watcher.hits = changed / RUNNER_ROWS >= THRESHOLDS[line.sensitivity] ? watcher.hits + 1 : 0;
  if (watcher.hits < 2) return null;
  const isNew = Math.abs(timestampNs - watcher.lastHitNs) > QUIET_NS;
  watcher.lastHitNs = timestampNs;
  if (!isNew) return null;
  const planes = { luma: copyPlane(luma), cb: copyPlane(frame.cb), cr: copyPlane(frame.cr) };
  return { timestampNs, photo: { ...frame, ...planes } };
}

/** Hands on whatever is still held when the stream ends. */
export function flushWatcher(watcher: Watcher): CrossingWindow | null {
  'worklet';
  watcher.key = '';
  return null;
}
