import { NS_PER_MS } from '@/constants/time';
import type { Frame } from '@/types/camera';

import { compareStrip, createStrip, recordStrip, sampleStrip, type Strip } from './strip';

/** Far enough out, in frame heights, to see past someone who stands on the line. */
const SIDE_OFFSET = 0.09;
/** The side strips time nothing, so at 120 fps they skip every other frame. */
const SIDE_INTERVAL_NS = 14 * NS_PER_MS;
/** Fifteen consecutive frames at 120 fps would make a walker part of the background. */
const HISTORY_INTERVAL_NS = 95 * NS_PER_MS;

/** A strip of the picture on the line, and one on each side of it. */
export type Band = {
  line: Strip;
  left: Strip;
  right: Strip;
  sidesReadNs: number;
  recordedNs: number;
};

export function createBand(): Band {
  'worklet';
  const [line, left, right] = [createStrip(), createStrip(), createStrip()];
  return { line, left, right, sidesReadNs: -Infinity, recordedNs: -Infinity };
}

/** Brings each strip's reading up to date. */
export function readBand(band: Band, frame: Frame, lineX: number) {
  'worklet';
  const { line, left, right } = band;
  const { timestampNs, width, height } = frame;
  const isDue = timestampNs - band.recordedNs >= HISTORY_INTERVAL_NS;
  sampleStrip(line, frame, lineX * width);
  // Under flicker the line is judged by its sides, which must then be of the same frame.
  if (isDue || line.cover > 0 || timestampNs - band.sidesReadNs >= SIDE_INTERVAL_NS) {
    band.sidesReadNs = timestampNs;
    sampleStrip(left, frame, lineX * width - SIDE_OFFSET * height);
    sampleStrip(right, frame, lineX * width + SIDE_OFFSET * height);
    compareStrip(left, line, right);
    compareStrip(right, line, left);
  }
  compareStrip(line, left, right);
  if (!isDue) return;
  band.recordedNs = timestampNs;
  recordStrip(line);
  recordStrip(left);
  recordStrip(right);
}
