import type { Frame } from '@/types/camera';

export const packedSize = (width: number, height: number) =>
  width * height + 2 * Math.ceil(width / 2) * Math.ceil(height / 2);

/** Reads unpadded I420 (all luma, then Cb, then Cr) as a frame, without copying. */
export function packedFrame(pixels: Uint8Array, about: Omit<Frame, 'luma' | 'cb' | 'cr'>): Frame {
  const chromaWidth = Math.ceil(about.width / 2);
  const cbStart = about.width * about.height;
  const crStart = cbStart + chromaWidth * Math.ceil(about.height / 2);
  return {
    ...about,
    luma: { data: pixels.subarray(0, cbStart), bytesPerRow: about.width, bytesPerSample: 1 },
    cb: { data: pixels.subarray(cbStart, crStart), bytesPerRow: chromaWidth, bytesPerSample: 1 },
    cr: { data: pixels.subarray(crStart), bytesPerRow: chromaWidth, bytesPerSample: 1 },
  };
}
