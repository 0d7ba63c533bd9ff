import { Directory, File, Paths } from 'expo-file-system';
import { Images } from 'react-native-nitro-image';

import type { Frame } from '@/types/camera';
import { frameToRgba } from '@/utils/frame-to-rgba';

const JPEG_QUALITY = 88;

const folder = new Directory(Paths.cache, 'unsaved-photos');
// Photos left by a launch that was cut short belong to no run.
if (folder.exists) folder.delete();

/** expo-image caches by address, so a name is never used twice, not even after a relaunch. */
let serial = Date.now();

export async function encodePhoto(frame: Frame): Promise<string> {
  const image = await Images.loadFromRawPixelDataAsync({
    buffer: frameToRgba(frame).buffer,
    width: frame.width,
    height: frame.height,
    pixelFormat: 'RGBA',
  });
  try {
    folder.create({ idempotent: true });
    const { uri } = new File(folder, `${serial++}.jpg`);
    await image.saveToFileAsync(uri, 'jpg', JPEG_QUALITY);
    return uri;
  } finally {
    image.dispose();
  }
}

export function releasePhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
