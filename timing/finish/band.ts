import { NS_PER_MS } from '@/constants/time';
import type { Frame } from '@/types/camera';

const ROWS = 128;
/**
 * The band on the line, then strips beside it, offset in frame heights. Those are read only after
 * a gap between frames in which a sprinter's chest could have jumped the line.
 */
const STRIPS = [
  { offset: 0, afterNs: 0 },
  { offset: -0.03, afterNs: 20 * NS_PER_MS },
  { offset: 0.03, afterNs: 20 * NS_PER_MS },
  { offset: -0.07, afterNs: 45 * NS_PER_MS },
  { offset: 0.07, afterNs: 45 * NS_PER_MS },
];
const CELLS = ROWS * STRIPS.length;
/** Luma, Cb and Cr: a red vest and a green hedge can be equally bright. */
const CHANNELS = 3;
/** 12 pixels of a 720p frame, and the same share of any other. */
const BAND_SHARE = 12 / 720;
/** The changed fraction is taken over the busiest 30% of the height: the rows of a runner. */
const RUNNER_ROWS = Math.round(0.3 * ROWS);

const HISTORY = 15;
/** Fifteen consecutive frames at 120 fps would make a walker part of the background. */
const HISTORY_INTERVAL_NS = 100 * NS_PER_MS;
const MIN_CHANGE = 5;
const MIN_CHANGE_PER_LUMA = 0.08;
const FLICKER_MARGIN = 2.5;
const FLICKER_RATE = 0.12;

export type Band = {
  samples: Uint8Array;
  /** `HISTORY` earlier samples, as a ring. */
  history: Uint8Array[];
  recorded: number;
  recordedNs: number;
  background: Uint8Array;
  /** How much each cell usually changes by itself: leaves, shake, sensor noise. */
  flicker: Float32Array;
  changedRows: Uint8Array;
  sorting: Uint8Array;
};

export type BandReading = {
  /** The changed fraction of the rows that a runner would occupy. */
  fraction: number;
  /** The changed fraction of the whole height, which peaks as a torso reaches the line. */
  cover: number;
};

export function createBand(): Band {
  'worklet';
  const history = [];
  for (let i = 0; i < HISTORY; i++) history.push(new Uint8Array(CELLS * CHANNELS));
  return {
    samples: new Uint8Array(CELLS * CHANNELS),
    history,
    recorded: 0,
    recordedNs: -Infinity,
    background: new Uint8Array(CELLS * CHANNELS),
    flicker: new Float32Array(CELLS),
    changedRows: new Uint8Array(ROWS),
    sorting: new Uint8Array(HISTORY),
  };
}

function sampleStrip(samples: Uint8Array, strip: number, frame: Frame, centre: number) {
  'worklet';
  const { width, height, luma, cb, cr } = frame;
  const reach = Math.floor((BAND_SHARE * Math.min(width, height)) / 3);
  const x = Math.max(reach, Math.min(width - 1 - reach, Math.round(centre)));
  const side = reach * luma.bytesPerSample;
  const light = luma.data;
  for (let row = 0, out = strip * ROWS * CHANNELS; row < ROWS; row++, out += CHANNELS) {
    const y = (((row + 0.5) * height) / ROWS) | 0;
    const at = y * luma.bytesPerRow + x * luma.bytesPerSample;
    samples[out] = (light[at - side] + light[at] + light[at + side]) / 3;
    samples[out + 1] = cb.data[(y >> 1) * cb.bytesPerRow + (x >> 1) * cb.bytesPerSample];
    samples[out + 2] = cr.data[(y >> 1) * cr.bytesPerRow + (x >> 1) * cr.bytesPerSample];
  }
}

function distance(a: Uint8Array, b: Uint8Array, at: number) {
  'worklet';
  const light = a[at] - b[at];
  const blue = a[at + 1] - b[at + 1];
  const red = a[at + 2] - b[at + 2];
  return (light < 0 ? -light : light) + (blue < 0 ? -blue : blue) + (red < 0 ? -red : red);
}

function changeLimit(band: Band, cell: number) {
  'worklet';
  const floor = MIN_CHANGE + MIN_CHANGE_PER_LUMA * band.background[cell * CHANNELS];
  return floor + FLICKER_MARGIN * band.flicker[cell];
}

function record(band: Band) {
  'worklet';
  const { samples, history, background, flicker } = band;
  if (band.recorded > 0) {
    const last = history[(band.recorded - 1) % HISTORY];
    for (let cell = 0; cell < CELLS; cell++) {
      // Capped, so that a runner or a knock does not dull the band for the next runner.
      const change = Math.min(distance(samples, last, cell * CHANNELS), changeLimit(band, cell));
      flicker[cell] += FLICKER_RATE * (change - flicker[cell]);
    }
  }
  history[band.recorded++ % HISTORY].set(samples);
  const count = Math.min(band.recorded, HISTORY);
  const sorting = band.sorting.subarray(0, count);
  for (let at = 0; at < samples.length; at++) {
    // A sample this close to the median cannot move it far enough to matter.
    if (count > 1 && Math.abs(samples[at] - background[at]) < 2) continue;
    for (let i = 0; i < count; i++) sorting[i] = history[i][at];
    background[at] = sorting.sort()[count >> 1];
  }
}

function compare(band: Band, strips: number): BandReading {
  'worklet';
  const { samples, background, changedRows } = band;
  // A change must also be recent, or a knock or an exposure jump would fill the band for a second.
  const recent = band.history[Math.max(0, band.recorded - 2) % HISTORY];
  let total = 0;
  let inRunnerRows = 0;
  let most = 0;
  for (let row = 0; row < ROWS; row++) {
    let changed = 0;
    for (let cell = row; cell < strips * ROWS && !changed; cell += ROWS) {
      const at = cell * CHANNELS;
      const limit = changeLimit(band, cell);
      if (distance(samples, background, at) > limit && distance(samples, recent, at) > limit) {
        changed = 1;
      }
    }
    changedRows[row] = changed;
    total += changed;
    inRunnerRows += changed - (row < RUNNER_ROWS ? 0 : changedRows[row - RUNNER_ROWS]);
    if (inRunnerRows > most) most = inRunnerRows;
  }
  return { fraction: most / RUNNER_ROWS, cover: total / ROWS };
}

/** Compares the band with its rolling median. `intervalNs` is the time since the last frame. */
export function readBand(band: Band, frame: Frame, lineX: number, intervalNs: number): BandReading {
  'worklet';
  const isDue = frame.timestampNs - band.recordedNs >= HISTORY_INTERVAL_NS;
  let strips = 0;
  while (strips < STRIPS.length && intervalNs >= STRIPS[strips].afterNs) strips++;
  for (let strip = 0; strip < (isDue ? STRIPS.length : strips); strip++) {
    const centre = lineX * frame.width + STRIPS[strip].offset * frame.height;
    sampleStrip(band.samples, strip, frame, centre);
  }
  const reading = band.recorded > 0 ? compare(band, strips) : { fraction: 0, cover: 0 };
  if (isDue) {
    record(band);
    band.recordedNs = frame.timestampNs;
  }
  return reading;
}
