import { NS_PER_MS } from '@/constants/time';
import type { Frame } from '@/types/camera';

import {
  compareStrip,
  createStrip,
  placeRows,
  recordStrip,
  sampleStrip,
  type Strip,
} from './strip';

/** Far enough out, in frame heights, to see past someone who stands on the line. */
const SIDE_OFFSET = 0.09;
/** The side strips time nothing, so while all is quiet they are read no more often than this. */
const SIDE_INTERVAL_NS = 24 * NS_PER_MS;
/** The threshold of the highest sensitivity. */
const QUIET_FRACTION = 0.15;
/** Fifteen consecutive frames at 120 fps would make a walker part of the background. */
const HISTORY_INTERVAL_NS = 95 * NS_PER_MS;

/** A strip of the picture on the line, and one on each side of it. */
export type Band = {
  line: Strip;
  left: Strip;
  right: Strip;
  rowStarts: Int32Array;
  sidesReadNs: number;
  recordedNs: number;
};

export function createBand(frame: Frame): Band {
  'worklet';
  const [line, left, right] = [createStrip(), createStrip(), createStrip()];
  return {
    line,
    left,
    right,
    rowStarts: placeRows(frame),
    sidesReadNs: -Infinity,
    recordedNs: -Infinity,
  };
}

/** Brings each strip's reading up to date. */
export function readBand(band: Band, frame: Frame, lineX: number) {
  'worklet';
  const { line, left, right, rowStarts } = band;
  const { timestampNs, width, height } = frame;
  const isDue = timestampNs - band.recordedNs >= HISTORY_INTERVAL_NS;
  const areSidesDue =
    isDue || left.cover + right.cover > 0 || timestampNs - band.sidesReadNs >= SIDE_INTERVAL_NS;
  sampleStrip(line, frame, rowStarts, lineX * width);
  if (!areSidesDue) {
    compareStrip(line, left, right);
    // The change may be flicker, which only the sides of the same frame can tell.
    if (line.fraction < QUIET_FRACTION) return;
  }
  band.sidesReadNs = timestampNs;
  sampleStrip(left, frame, rowStarts, lineX * width - SIDE_OFFSET * height);
  sampleStrip(right, frame, rowStarts, lineX * width + SIDE_OFFSET * height);
  compareStrip(left, line, right);
  compareStrip(right, line, left);
  compareStrip(line, left, right);
  if (!isDue) return;
  band.recordedNs = timestampNs;
  recordStrip(line);
  recordStrip(left);
  recordStrip(right);
}
