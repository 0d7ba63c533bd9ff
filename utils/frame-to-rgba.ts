import type { Frame } from '@/types/camera';

/** Writes row `y` from index `out` on, with the BT.709 matrix, which cameras use at HD sizes. */
export function rowToRgba(frame: Frame, y: number, rgba: Uint8ClampedArray, out: number) {
  const { width, fullRange, luma, cb, cr } = frame;
  const black = fullRange ? 0 : 16;
  const lumaGain = fullRange ? 1 : 255 / 219;
  const chromaGain = fullRange ? 1 : 255 / 224;
  const { data: lumaData, bytesPerSample: lumaStep } = luma;
  let lumaAt = y * luma.bytesPerRow;
  let cbAt = (y >> 1) * cb.bytesPerRow;
  let crAt = (y >> 1) * cr.bytesPerRow;
  let [toRed, toGreen, toBlue] = [0, 0, 0];
  rgba.fill(255, out, out + width * 4);
  for (let x = 0; x < width; x++, out += 4, lumaAt += lumaStep) {
    if ((x & 1) === 0) {
      const blue = (cb.data[cbAt] - 128) * chromaGain;
      const red = (cr.data[crAt] - 128) * chromaGain;
      toRed = 1.5748 * red;
      toGreen = -0.1873 * blue - 0.4681 * red;
      toBlue = 1.8556 * blue;
      cbAt += cb.bytesPerSample;
      crAt += cr.bytesPerSample;
    }
    const light = (lumaData[lumaAt] - black) * lumaGain;
    rgba[out] = light + toRed;
    rgba[out + 1] = light + toGreen;
    rgba[out + 2] = light + toBlue;
  }
}

export function frameToRgba(frame: Frame) {
  const rgba = new Uint8ClampedArray(frame.width * frame.height * 4);
  for (let y = 0; y < frame.height; y++) rowToRgba(frame, y, rgba, y * frame.width * 4);
  return rgba;
}
