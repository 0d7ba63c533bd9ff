import type { Frame } from '@/types/camera';

import { compressWithin, paintSheet } from './contact-sheet';

export async function encodeFilm(frames: Frame[], maxBytes: number): Promise<string> {
  const { rgba, ...whole } = await paintSheet(frames, (bytes) => new ArrayBuffer(bytes));
  const pixels = new ImageData(rgba, whole.width);
  const jpeg = await compressWithin(maxBytes, whole, async ({ width, height }, quality) => {
    const canvas = new OffscreenCanvas(width, height);
    const sized = { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' } as const;
    const bitmap = await createImageBitmap(pixels, sized);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  });
  return URL.createObjectURL(jpeg);
}

export const encodePhoto = (frame: Frame, maxBytes: number) => encodeFilm([frame], maxBytes);

export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
