import { encode } from 'jpeg-js';
import { writeFileSync } from 'node:fs';

import type { Frame } from '@/types/camera';
import { frameToRgba } from '@/utils/frame-to-rgba';

const LINE_RGB = [255, 63, 63];
const JPEG_QUALITY = 90;

/** Writes the photo finish as Result shows it, with the line drawn on. */
export function writePhoto(path: string, frame: Frame, lineX: number) {
  const { width, height } = frame;
  const data = frameToRgba(frame);
  const left = Math.min(width - 2, Math.max(0, Math.round(lineX * width) - 1));
  for (let row = 0; row < height; row++) {
    for (const column of [left, left + 1]) data.set(LINE_RGB, (row * width + column) * 4);
  }
  writeFileSync(path, encode({ width, height, data }, JPEG_QUALITY).data);
}
