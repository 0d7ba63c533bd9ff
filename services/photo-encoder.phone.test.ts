import { File, Paths } from 'expo-file-system';

import { savedPicture } from '@/testing/phone/phone';
import { packedFrame } from '@/utils/packed-frame';

import { encodePhoto, releasePhoto } from './photo-encoder';

const frame = packedFrame(Uint8Array.of(0, 255, 255, 0, 128, 128), {
  width: 2,
  height: 2,
  fullRange: true,
});

it('writes each photo as a JPEG of its own in the cache, until it is released', async () => {
  const [first, second] = await Promise.all([encodePhoto(frame), encodePhoto(frame)]);
  expect(first.startsWith(Paths.cache.uri)).toBe(true);
  expect(savedPicture(first)).toMatchObject({ width: 2, height: 2, format: 'jpg' });
  expect([...savedPicture(first).rgba.slice(0, 8)]).toEqual([0, 0, 0, 255, 255, 255, 255, 255]);
  releasePhoto(first);
  releasePhoto(first);
  expect([new File(first).exists, new File(second).exists]).toEqual([false, true]);
});
