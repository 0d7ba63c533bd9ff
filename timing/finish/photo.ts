import { NS_PER_MS } from '@/constants/time';
import type { Frame, Plane } from '@/types/camera';
import { packedFrame, packedSize } from '@/utils/packed-frame';
import { leastBy } from '@/utils/statistics';

import type { CrossingWindow } from './watcher';

const FILM = { reachNs: 100 * NS_PER_MS, longSide: 640, shortSide: 360 };

function scalePlane(source: Plane, columns: number, rows: number, target: Plane) {
  const [{ data: from }, { data: to, bytesPerRow: width }] = [source, target];
  const height = to.length / width;
  const offsets = Int32Array.from(
    { length: width },
    (_, x) => Math.floor(((x + 0.5) * columns) / width) * source.bytesPerSample,
  );
  for (let y = 0, last = -1; y < height; y++) {
    const start = Math.floor(((y + 0.5) * rows) / height) * source.bytesPerRow;
    let at = y * width;
    if (start === last) to.copyWithin(at, at - width, at);
    else if (width === columns && source.bytesPerSample === 1)
      to.set(from.subarray(start, start + width), at);
    else for (let x = 0; x < width; x++) to[at++] = from[start + offsets[x]];
    last = start;
  }
}

function scaleFrame(source: Frame, width: number, height: number): Frame {
  const { timestampNs, fullRange } = source;
  const pixels = new Uint8Array(packedSize(width, height));
  const frame = packedFrame(pixels, { timestampNs, width, height, fullRange });
  const [columns, rows] = [Math.ceil(source.width / 2), Math.ceil(source.height / 2)];
  scalePlane(source.luma, source.width, source.height, frame.luma);
  scalePlane(source.cb, columns, rows, frame.cb);
  scalePlane(source.cr, columns, rows, frame.cr);
  return frame;
}

/**
 * The frame nearest a moment. If the whole frames were kept around another moment, such as a knock
 * just after the runner, and are over `toleranceNs` further off, a sketch takes their place.
 */
export function choosePhoto(window: CrossingWindow, momentNs: number, toleranceNs: number): Frame {
  const away = (frame: Frame) => Math.abs(frame.timestampNs - momentNs);
  const photo = window.photos.length > 0 && leastBy(window.photos, away);
  const sketch = leastBy(window.sketches, away);
  return photo && away(photo) <= away(sketch) + toleranceNs
    ? photo
    : scaleFrame(sketch, sketch.width, window.height);
}

/** The frames around a moment, to be scaled later. Across a gap, they are the ones beside it. */
export function prepareFilm({ sketches, height }: CrossingWindow, momentNs: number): () => Frame[] {
  const { width } = sketches[0];
  const [long, short] = [Math.max(width, height), Math.min(width, height)];
  const scale = Math.min(1, FILM.longSide / long, FILM.shortSide / short);
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  const after = sketches.findIndex(({ timestampNs }) => timestampNs > momentNs);
  const before = (after < 0 ? sketches.length : after) - 1;
  const frames = sketches.filter(
    ({ timestampNs }, i) =>
      Math.abs(timestampNs - momentNs) <= FILM.reachNs || i === before || i === after,
  );
  return () => frames.map((frame) => scaleFrame(frame, scaled(width), scaled(height)));
}
