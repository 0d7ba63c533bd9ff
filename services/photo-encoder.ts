import { Directory, File, Paths } from 'expo-file-system';
import { Images } from 'react-native-nitro-image';
import { NitroModules } from 'react-native-nitro-modules';

import type { Frame } from '@/types/camera';

import { compressWithin, paintSheet } from './contact-sheet';

const folder = new Directory(Paths.cache, 'unsaved-photos');
// Photos left by a launch that was cut short belong to no run.
if (folder.exists) folder.delete();

/** expo-image caches by address, so a name is never used twice, not even after a relaunch. */
let serial = Date.now();

/** One temporary JPEG of all the frames, laid out by `filmGrid`. */
export async function encodeFilm(frames: Frame[], maxBytes: number): Promise<string> {
  // A JavaScript buffer would be copied on this thread, all 23 MB of a film in one go.
  const { rgba, ...whole } = await paintSheet(frames, (bytes) =>
    NitroModules.createNativeArrayBuffer(bytes),
  );
  const image = await Images.loadFromRawPixelDataAsync({
    ...whole,
    buffer: rgba.buffer,
    pixelFormat: 'RGBA',
  });
  try {
    folder.create({ idempotent: true });
    const file = new File(folder, `${serial++}.jpg`);
    const { uri } = await compressWithin(maxBytes, whole, async ({ width, height }, quality) => {
      const sized = width === whole.width ? image : await image.resizeAsync(width, height);
      await sized.saveToFileAsync(file.uri, 'jpg', quality);
      if (sized !== image) sized.dispose();
      return file;
    });
    return uri;
  } finally {
    image.dispose();
  }
}

export const encodePhoto = (frame: Frame, maxBytes: number) => encodeFilm([frame], maxBytes);

export function releasePhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
