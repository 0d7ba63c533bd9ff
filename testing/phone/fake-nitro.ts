import { File } from 'expo-file-system';

import { cameraFactory } from './fake-camera';

/** The pixels of each saved picture, by the file's content, which follows it when it is copied. */
const pictures = new Map();

export const savedPicture = (uri) => pictures.get(new File(uri).textSync());

const fakeImage = (rgba, width, height) => ({
  resizeAsync: async (newWidth, newHeight) => fakeImage(rgba, newWidth, newHeight),
  async saveToFileAsync(uri, format, quality) {
    // About a bit for each pixel at the best quality.
    const content = `${format} ${pictures.size}`.padEnd((width * height * quality) / 800);
    pictures.set(content, { rgba, width, height, format, quality });
    new File(uri).write(content);
  },
  dispose() {},
});

const imageFactory = {
  async loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat }) {
    if (pixelFormat !== 'RGBA' || buffer.byteLength !== width * height * 4) {
      throw new Error('Failed to create CGImage from the given RawPixelData!');
    }
    return fakeImage(new Uint8Array(buffer), width, height);
  },
};

const HYBRIDS = {
  CameraFactory: cameraFactory,
  ImageFactory: imageFactory,
  WorkletQueueFactory: { wrapThreadInQueue: (thread) => thread },
};

export const NitroModules = {
  createHybridObject: (name) => HYBRIDS[name] ?? {},
  // Native memory comes uncleared.
  createNativeArrayBuffer: (size) => new Uint8Array(size).fill(77).buffer,
};
export const getHostComponent = (name) => name;
export const callback = (handler) => handler;
