import type { Frame, Plane } from '@/types/camera';
import { packedFrame, packedSize } from '@/utils/packed-frame';
import { leastBy } from '@/utils/statistics';

import type { CrossingWindow } from './watcher';

function stretchPlane(source: Plane, sourceRows: number, target: Plane, rowStep: number) {
  const columns = target.bytesPerRow;
  for (let row = 0, to = 0; to < target.data.length; row++) {
    let from = Math.min(sourceRows - 1, Math.floor(row / rowStep)) * source.bytesPerRow;
    for (const end = to + columns; to < end; from += source.bytesPerSample) {
      target.data[to++] = source.data[from];
    }
  }
}

function stretchSketch(sketch: Frame, height: number, rowStep: number): Frame {
  const { timestampNs, width, fullRange } = sketch;
  const pixels = new Uint8Array(packedSize(width, height));
  const photo = packedFrame(pixels, { timestampNs, width, height, fullRange });
  stretchPlane(sketch.luma, sketch.height, photo.luma, rowStep);
  stretchPlane(sketch.cb, Math.ceil(sketch.height / 2), photo.cb, rowStep);
  stretchPlane(sketch.cr, Math.ceil(sketch.height / 2), photo.cr, rowStep);
  return photo;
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
    : stretchSketch(sketch, window.height, window.rowStep);
}
