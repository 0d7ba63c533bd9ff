import type { Frame } from '@/types/camera';
import { frameToRgba } from '@/utils/frame-to-rgba';

const QUALITY = 0.9;

export async function encodePhoto(frame: Frame): Promise<string> {
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  canvas.getContext('2d')?.putImageData(new ImageData(frameToRgba(frame), frame.width), 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY }));
}

export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
