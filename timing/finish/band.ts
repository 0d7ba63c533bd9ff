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
const SETTLED_SHARE = 0.25;

export type Band = {
  samples: Uint8Array;
  /** `HISTORY` earlier samples, as a ring. */
  history: Uint8Array[];
  recorded: number;
  recordedNs: number;
  background: Uint8Array;
  /** How much each cell usually changes by itself: leaves, shake, sensor noise. */
  flicker: Float32Array;
  limits: Float32Array;
  changedRows: Uint8Array;
  sorting: Uint8Array;
};

export type BandReading = {
  /** The changed fraction of the rows that a runner would occupy. */
  fraction: number;
  /** The changed fraction of the whole height, with the side strips at half weight. It peaks at the torso. */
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
    limits: new Float32Array(CELLS),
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
  const [blue, red, lumaStride, cbStride, crStride] = [
    cb.data,
    cr.data,
    luma.bytesPerRow,
    cb.bytesPerRow,
    cr.bytesPerRow,
  ];
  const lumaColumn = x * luma.bytesPerSample;
  const chromaColumn = (x >> 1) * cb.bytesPerSample;
  for (let row = 0, out = strip * ROWS * CHANNELS; row < ROWS; row++, out += CHANNELS) {
    const y = (((row + 0.5) * height) / ROWS) | 0;
    const at = y * lumaStride + lumaColumn;
    samples[out] = (light[at - side] + light[at] + light[at + side]) / 3;
    samples[out + 1] = blue[(y >> 1) * cbStride + chromaColumn];
    samples[out + 2] = red[(y >> 1) * crStride + chromaColumn];
  }
}

function distance(a: Uint8Array, b: Uint8Array, at: number) {
  'worklet';
  const light = a[at] - b[at];
  const blue = a[at + 1] - b[at + 1];
  const red = a[at + 2] - b[at + 2];
  return (light < 0 ? -light : light) + (blue < 0 ? -blue : blue) + (red < 0 ? -red : red);
}

/** Sets how far a cell must change to count, from how much it changes by itself. */
function learnLimits({ samples, flicker, limits, background }: Band, last: Uint8Array) {
  'worklet';
  for (let cell = 0, at = 0; cell < CELLS; cell++, at += CHANNELS) {
    // Capped, so that a runner or a knock does not dull the band for the next runner.
    const change = distance(samples, last, at);
    const capped = change < limits[cell] ? change : limits[cell];
    const usual = (flicker[cell] += FLICKER_RATE * (capped - flicker[cell]));
    limits[cell] = MIN_CHANGE + MIN_CHANGE_PER_LUMA * background[at] + FLICKER_MARGIN * usual;
  }
}

function record(band: Band) {
  'worklet';
  const { samples, history, background, sorting } = band;
  const last = history[(band.recorded + HISTORY - 1) % HISTORY];
  history[band.recorded++ % HISTORY].set(samples);
  const count = Math.min(band.recorded, HISTORY);
  const values = sorting.subarray(0, count);
  if (count === 1) background.set(samples);
  for (let at = 0, end = samples.length; at < end; at++) {
    // Sorting is the main cost, and a sample near the median moves it too little to matter.
    const change = samples[at] - background[at];
    const slack = SETTLED_SHARE * band.limits[(at / CHANNELS) | 0];
    if (change <= slack && change >= -slack) continue;
    for (let i = 0; i < count; i++) values[i] = history[i][at];
    background[at] = values.sort()[count >> 1];
  }
  learnLimits(band, last);
}

function compare(band: Band, strips: number): BandReading {
  'worklet';
  const { samples, background, limits, changedRows } = band;
  // A change must also be recent, or a knock or an exposure jump would fill the band for a second.
  const recent = band.history[Math.max(0, band.recorded - 2) % HISTORY];
  let total = 0;
  let onLine = 0;
  let inRunnerRows = 0;
  let most = 0;
  for (let row = 0; row < ROWS; row++) {
    let changed = 0;
    for (let cell = row; cell < strips * ROWS && !changed; cell += ROWS) {
      const at = cell * CHANNELS;
      const limit = limits[cell];
      if (distance(samples, background, at) > limit && distance(samples, recent, at) > limit) {
        changed = 1;
        if (cell === row) onLine++;
      }
    }
    changedRows[row] = changed;
    total += changed;
    inRunnerRows += changed - (row < RUNNER_ROWS ? 0 : changedRows[row - RUNNER_ROWS]);
    if (inRunnerRows > most) most = inRunnerRows;
  }
  return { fraction: most / RUNNER_ROWS, cover: (total + onLine) / (2 * ROWS) };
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
