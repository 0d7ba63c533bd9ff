import type { Frame } from '@/types/camera';
import { packedFrame, packedSize } from '@/utils/packed-frame';

// Looked up once: a global is slow to reach inside Jest.
const { floor, min, sin } = Math;

/** Luma at a point, both measured in frame widths. */
export type View = (x: number, y: number) => number;

function hash(column: number, row: number, seed: number) {
  const value = sin(column * 127.1 + row * 311.7 + seed * 74.7) * 43758.5453;
  return value - floor(value);
}

/** Smooth blotches from 0 to 1, about `size` across. */
export function blotches(size: number, seed: number): View {
  return (x, y) => {
    const [column, row] = [floor(x / size), floor(y / size)];
    const [right, down] = [x / size - column, y / size - row];
    const along = (at: number) =>
      (1 - right) * hash(column, at, seed) + right * hash(column + 1, at, seed);
    return (1 - down) * along(row) + down * along(row + 1);
  };
}

/** Plain sky down to `horizon`, a belt of trees, and lanes that look the same however it pans. */
export function track(seed = 1, horizon = 0.6): View {
  const trees = blotches(0.04, seed);
  return (x, y) => {
    if (y < horizon) return 200 - 15 * y;
    if (y < horizon + 0.35) return 30 + 110 * trees(x, y);
    return (y * 7) % 1 < 0.12 ? 210 : 95;
  };
}

export function frameOf(view: View, timestampNs: number, width = 180, height = 320): Frame {
  const pixels = new Uint8Array(packedSize(width, height)).fill(128);
  for (let at = 0; at < width * height; at++) {
    pixels[at] = min(255, view((at % width) / width, floor(at / width) / width));
  }
  return packedFrame(pixels, { timestampNs, width, height, fullRange: true });
}
