import type { Frame } from '@/types/camera';

/** Converts with the BT.709 matrix, which cameras use at HD sizes. */
export function frameToRgba({ width, height, fullRange, luma, cb, cr }: Frame) {
  const black = fullRange ? 0 : 16;
  const lumaGain = fullRange ? 1 : 255 / 219;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  let out = 0;
  for (let y = 0; y < height; y++) {
    const lumaRow = y * luma.bytesPerRow;
    const cbRow = (y >> 1) * cb.bytesPerRow;
    const crRow = (y >> 1) * cr.bytesPerRow;
    for (let x = 0; x < width; x++, out += 4) {
      const light = (luma.data[lumaRow + x * luma.bytesPerSample] - black) * lumaGain;
      const blue = (cb.data[cbRow + (x >> 1) * cb.bytesPerSample] - 128) * chromaGain;
      const red = (cr.data[crRow + (x >> 1) * cr.bytesPerSample] - 128) * chromaGain;
      rgba[out] = light + 1.5748 * red;
      rgba[out + 1] = light - 0.1873 * blue - 0.4681 * red;
      rgba[out + 2] = light + 1.8556 * blue;
    }
  }
  return rgba;
}
