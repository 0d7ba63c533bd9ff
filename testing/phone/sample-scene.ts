import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { Platform } from 'react-native';

import { SAMPLE_RATE } from '@/constants/audio';
import { packedFrame, packedSize } from '@/utils/packed-frame';

import { camera, capture, trueNs } from './phone';

const FILE = path.join(__dirname, '../../assets/sample/sprint-50m.mp4');
const FILE_FPS = 60;
const FPS = Platform.OS === 'ios' ? 60 : 30;
const SIZE = { width: 360, height: 640 };
const FRAME_BYTES = packedSize(SIZE.width, SIZE.height);

function decode(...args) {
  const output = execFileSync('ffmpeg', ['-v', 'error', '-i', FILE, ...args, '-'], {
    maxBuffer: 2 ** 28,
  });
  return new Uint8Array(output);
}

const pixels = decode(
  '-vf',
  `framestep=${FILE_FPS / FPS},scale=${SIZE.width}:${SIZE.height}:out_range=full`,
  '-vsync',
  '0',
  '-f',
  'rawvideo',
);
const samples = new Float32Array(
  decode('-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le').buffer,
);

/** The sample sprint's picture at a time in the file, held at either end. */
export function samplePicture(seconds) {
  const index = Math.max(0, Math.min(pixels.length / FRAME_BYTES - 1, Math.round(seconds * FPS)));
  return packedFrame(pixels.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES), SIZE);
}

/** Stands the fake phone at the sample's finish line. The track is empty until `play` is called. */
export function stageSampleSprint() {
  let fromNs = Infinity;
  let lastExposureNs = trueNs();
  camera.maxFps = FPS;
  camera.pictureAt = (ns) => samplePicture(((lastExposureNs = ns) - fromNs) / 1e9);
  capture.soundAt = (ns) => {
    // Before and after the file, its first second of background is repeated.
    const background = samples[Math.round((ns / 1e9) * SAMPLE_RATE) % SAMPLE_RATE];
    return samples[Math.round(((ns - fromNs) / 1e9) * SAMPLE_RATE)] ?? background;
  };
  // Starting on an exposure makes each of the file's frames fall on one. It is returned.
  return { play: () => (fromNs = lastExposureNs) };
}
