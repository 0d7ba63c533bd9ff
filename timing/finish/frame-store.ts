import type { Frame, Plane } from '@/types/camera';

/** Copies of recent frames, in buffers that are reused once the store is full. */
export type FrameStore = {
  /** Oldest first. */
  frames: Frame[];
  spare: Frame[];
  capacity: number;
  /** Only every `rowStep`-th row is kept. */
  rowStep: number;
};

/** The moments around which frames are kept densest, and how far that density reaches. */
export type Focus = { momentsNs: number[]; reachNs: number; falloff: number };

function blankPlane({ bytesPerRow, bytesPerSample }: Plane, columns: number, rows: number): Plane {
  'worklet';
  // The last row of a camera buffer may lack its padding.
  const size = (rows - 1) * bytesPerRow + (columns - 1) * bytesPerSample + 1;
  return { data: new Uint8Array(size), bytesPerRow, bytesPerSample };
}

function blankFrame(frame: Frame, rowStep: number): Frame {
  'worklet';
  const { timestampNs, width, fullRange } = frame;
  const height = Math.floor(frame.height / rowStep);
  const [columns, rows] = [Math.ceil(width / 2), Math.ceil(height / 2)];
  const luma = blankPlane(frame.luma, width, height);
  const cb = blankPlane(frame.cb, columns, rows);
  const cr = blankPlane(frame.cr, columns, rows);
  return { timestampNs, width, height, fullRange, luma, cb, cr };
}

function copyRows({ data, bytesPerRow }: Plane, target: Uint8Array, rowStep: number) {
  'worklet';
  if (rowStep === 1) return target.set(data.subarray(0, target.length));
  let from = ((rowStep - 1) >> 1) * bytesPerRow;
  for (let to = 0; to < target.length; to += bytesPerRow, from += rowStep * bytesPerRow) {
    target.set(data.subarray(from, from + Math.min(bytesPerRow, target.length - to)), to);
  }
}

function copyFrame(frame: Frame, target: Frame, rowStep: number): Frame {
  'worklet';
  target.timestampNs = frame.timestampNs;
  copyRows(frame.luma, target.luma.data, rowStep);
  copyRows(frame.cb, target.cb.data, rowStep);
  copyRows(frame.cr, target.cr.data, rowStep);
  return target;
}

/** The frame whose loss leaves the smallest gap for its distance from the focus; never an end. */
function leastNeeded(frames: Frame[], { momentsNs, reachNs, falloff }: Focus): number {
  'worklet';
  let choice = 0;
  let least = Infinity;
  for (let i = 1; i < frames.length - 1; i++) {
    let awayNs = Infinity;
    for (let m = 0; m < momentsNs.length; m++) {
      awayNs = Math.min(awayNs, Math.abs(frames[i].timestampNs - momentsNs[m]));
    }
    const gapNs = frames[i + 1].timestampNs - frames[i - 1].timestampNs;
    const need = gapNs / (1 + (awayNs / reachNs) ** falloff);
    if (need < least) {
      least = need;
      choice = i;
    }
  }
  return choice;
}

/** A store for frames laid out like `frame`, within both limits. */
export function createStore(frame: Frame, rowStep: number, maxFrames: number, maxBytes: number) {
  'worklet';
  const first = blankFrame(frame, rowStep);
  const bytes = first.luma.data.length + first.cb.data.length + first.cr.data.length;
  const capacity = Math.max(1, Math.min(maxFrames, Math.floor(maxBytes / bytes)));
  const store: FrameStore = { frames: [], spare: [first], capacity, rowStep };
  return store;
}

export function forgetUnless(
  { frames, spare }: FrameStore,
  isWanted: (timestampNs: number) => boolean,
) {
  'worklet';
  for (let i = frames.length - 1; i >= 0; i--) {
    if (!isWanted(frames[i].timestampNs)) spare.push(frames.splice(i, 1)[0]);
  }
}

export function keepFrame(store: FrameStore, frame: Frame, focus: Focus) {
  'worklet';
  const { frames, spare, capacity, rowStep } = store;
  if (frames.length === capacity) spare.push(frames.splice(leastNeeded(frames, focus), 1)[0]);
  frames.push(copyFrame(frame, spare.pop() ?? blankFrame(frame, rowStep), rowStep));
}

/** Copies of at most `count` of the frames, thinned away from the focus. */
export function copyThinned(frames: Frame[], count: number, focus: Focus): Frame[] {
  'worklet';
  const chosen = frames.slice();
  while (chosen.length > count) chosen.splice(leastNeeded(chosen, focus), 1);
  const copies = [];
  for (const frame of chosen) copies.push(copyFrame(frame, blankFrame(frame, 1), 1));
  return copies;
}
