import { NS_PER_MS } from '@/constants/time';
import type { FinishLine, Frame } from '@/types/camera';

import { type Band, createBand, readBand } from './band';
import { copyThinned, createStore, forgetUnless, type FrameStore, keepFrame } from './frame-store';
import { advanceTrigger, type BandEvent, CLAIM_NS, createTrigger, type Trigger } from './trigger';

/** After a longer gap the frames kept say nothing about the next one. */
const MAX_GAP_NS = 1000 * NS_PER_MS;
/** The front of a torso comes at most this long before the peak, even at a slow walk. */
const LOOK_BACK_NS = 600 * NS_PER_MS;
/** Neighbouring windows time one crossing slightly differently, and must not both disown it. */
const CLAIM_OVERLAP_NS = 10 * NS_PER_MS;

/** Sketches are frames with most rows left out. They reach back to before a walker came. */
const SKETCHES = {
  maxRows: 320,
  minRows: 180,
  maxPixels: 320_000,
  spanNs: 2200 * NS_PER_MS,
  kept: 48,
  bytes: 22e6,
  sent: 32,
  reachNs: 120 * NS_PER_MS,
};
/** Photos are whole frames, needed only around the crossing, which shortly precedes the peak. */
const PHOTOS = {
  beforeNs: 160 * NS_PER_MS,
  afterNs: 45 * NS_PER_MS,
  leadNs: 20 * NS_PER_MS,
  reachNs: 50 * NS_PER_MS,
  kept: 24,
  bytes: 36e6,
  sentShare: 0.5,
};

/** What the frame thread hands on. Plain data that owns its buffers. */
export type CrossingWindow = {
  lineX: number;
  /** The band's own interpolated time. */
  onsetNs: number;
  peakNs: number;
  /** Windows share frames but not this span, so that a crossing is reported by one of them. */
  fromNs: number;
  untilNs: number;
  /** Oldest first, with every `rowStep`-th row of the frames. */
  sketches: Frame[];
  rowStep: number;
  /** The height of the frames themselves. */
  height: number;
  photos: Frame[];
};

type Watch = {
  layout: string;
  height: number;
  lineX: number;
  band: Band;
  trigger: Trigger;
  sketches: FrameStore;
  photos: FrameStore;
  claimedUntilNs: number;
};

export type Watcher = { watch: Watch | null };

function describeLayout({ width, height, fullRange, luma, cb }: Frame) {
  'worklet';
  const strides = `${luma.bytesPerRow} ${luma.bytesPerSample} ${cb.bytesPerRow} ${cb.bytesPerSample}`;
  return `${width} ${height} ${fullRange} ${strides}`;
}

function sketchRowStep({ width, height }: Frame) {
  'worklet';
  const rows = Math.min(SKETCHES.maxRows, Math.max(SKETCHES.minRows, SKETCHES.maxPixels / width));
  return Math.ceil(height / rows);
}

function beginWatch(frame: Frame, lineX: number, previous: Watch | null): Watch {
  'worklet';
  const layout = describeLayout(frame);
  const reused = previous?.layout === layout ? previous : null;
  const rowStep = sketchRowStep(frame);
  const sketches = reused?.sketches ?? createStore(frame, rowStep, SKETCHES.kept, SKETCHES.bytes);
  const photos = reused?.photos ?? createStore(frame, 1, PHOTOS.kept, PHOTOS.bytes);
  forgetUnless(sketches, () => false);
  forgetUnless(photos, () => false);
  const trigger = createTrigger(frame.timestampNs);
  const claimedUntilNs = frame.timestampNs;
  return {
    layout,
    height: frame.height,
    lineX,
    band: createBand(),
    trigger,
    sketches,
    photos,
    claimedUntilNs,
  };
}

function sketchFocus(momentsNs: number[]) {
  'worklet';
  return { momentsNs, reachNs: SKETCHES.reachNs, falloff: 1 };
}

function photoFocus(momentsNs: number[]) {
  'worklet';
  const earlierNs = [];
  for (const momentNs of momentsNs) earlierNs.push(momentNs - PHOTOS.leadNs);
  return { momentsNs: earlierNs, reachNs: PHOTOS.reachNs, falloff: 3 };
}

function isPhotoOf(peakNs: number, timestampNs: number) {
  'worklet';
  return timestampNs >= peakNs - PHOTOS.beforeNs && timestampNs <= peakNs + PHOTOS.afterNs;
}

function keep({ sketches, photos, trigger }: Watch, frame: Frame) {
  'worklet';
  const momentsNs = [frame.timestampNs];
  for (const event of trigger.events) momentsNs.push(event.peakNs);
  forgetUnless(sketches, (ns) => ns >= frame.timestampNs - SKETCHES.spanNs);
  forgetUnless(photos, (ns) => momentsNs.some((momentNs) => isPhotoOf(momentNs, ns)));
  keepFrame(sketches, frame, sketchFocus(momentsNs));
  keepFrame(photos, frame, photoFocus(momentsNs));
}

function cutWindow(watch: Watch, { onsetNs, peakNs }: BandEvent, untilNs: number): CrossingWindow {
  'worklet';
  const { lineX, sketches, photos } = watch;
  const fromNs = Math.max(watch.claimedUntilNs - CLAIM_OVERLAP_NS, peakNs - LOOK_BACK_NS);
  watch.claimedUntilNs = untilNs;
  const candidates = photos.frames.filter((photo) => isPhotoOf(peakNs, photo.timestampNs));
  const photoCount = Math.ceil(PHOTOS.sentShare * photos.capacity);
  return {
    lineX,
    onsetNs,
    peakNs,
    fromNs,
    untilNs,
    sketches: copyThinned(sketches.frames, SKETCHES.sent, sketchFocus([peakNs])),
    rowStep: sketches.rowStep,
    height: watch.height,
    photos: copyThinned(candidates, photoCount, photoFocus([peakNs])),
  };
}

export function createWatcher(): Watcher {
  'worklet';
  return { watch: null };
}

/** Hands on an event whose tail the end of the stream has cut short. */
export function flushWatcher({ watch }: Watcher): CrossingWindow | null {
  'worklet';
  if (!watch || watch.trigger.events.length === 0) return null;
  return cutWindow(watch, watch.trigger.events.splice(0)[0], watch.trigger.lastNs);
}

/** Drops an event still in its tail, which would otherwise be handed on when watching resumes. */
export function pauseWatcher({ watch }: Watcher) {
  'worklet';
  watch?.trigger.events.splice(0);
}

/** Call on every frame. Returns the frames around a change on the line, 0.3 to 0.5 s after it. */
export function watchFrame(
  watcher: Watcher,
  frame: Frame,
  line: FinishLine,
): CrossingWindow | null {
  'worklet';
  let { watch } = watcher;
  let intervalNs = watch ? frame.timestampNs - watch.trigger.lastNs : 0;
  let interrupted = null;
  const isContinuous = intervalNs >= 0 && intervalNs <= MAX_GAP_NS;
  if (!isContinuous || watch?.lineX !== line.lineX || watch.layout !== describeLayout(frame)) {
    interrupted = flushWatcher(watcher);
    watch = watcher.watch = beginWatch(frame, line.lineX, watch);
    intervalNs = 0;
  } else if (intervalNs === 0) {
    return null;
  }
  keep(watch, frame);
  const reading = readBand(watch.band, frame, line.lineX, intervalNs);
  const event = advanceTrigger(watch.trigger, frame.timestampNs, reading, line);
  return event ? cutWindow(watch, event, event.peakNs + CLAIM_NS) : interrupted;
}
