import { packedSize } from './packed-frame';

/** Fills `pixels` with unpadded, full-range BT.709 I420: the inverse of `frameToRgba`. */
export function rgbaToI420(
  { data, width, height }: { data: Uint8ClampedArray; width: number; height: number },
  pixels: Uint8Array,
) {
  // A clamped view rounds, and keeps pure red and blue from wrapping round.
  const out = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
  let cb = width * height;
  let cr = (cb + packedSize(width, height)) / 2;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const red = data[4 * at];
      const blue = data[4 * at + 2];
      const light = 0.2126 * red + 0.7152 * data[4 * at + 1] + 0.0722 * blue;
      out[at] = light;
      if ((x | y) & 1) continue;
      out[cb++] = 128 + (blue - light) / 1.8556;
      out[cr++] = 128 + (red - light) / 1.5748;
    }
  }
}
