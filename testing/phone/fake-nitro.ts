import { File } from 'expo-file-system';

import { cameraFactory } from './fake-camera';

/** The pixels of each saved picture, by the file's content, which follows it when it is copied. */
const pictures = new Map();

export const savedPicture = (uri) => pictures.get(new File(uri).textSync());

const imageFactory = {
  async loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat }) {
    if (pixelFormat !== 'RGBA' || buffer.byteLength !== width * height * 4) {
      throw new Error('Failed to create CGImage from the given RawPixelData!');
    }
    return {
      async saveToFileAsync(uri, format, quality) {
        const content = `${format} ${pictures.size}`;
        pictures.set(content, { rgba: new Uint8Array(buffer), width, height, format, quality });
        new File(uri).write(content);
      },
      dispose() {},
    };
  },
};

const HYBRIDS = {
  CameraFactory: cameraFactory,
  ImageFactory: imageFactory,
  WorkletQueueFactory: { wrapThreadInQueue: (thread) => thread },
};

export const NitroModules = { createHybridObject: (name) => HYBRIDS[name] ?? {} };
export const getHostComponent = (name) => name;
export const callback = (handler) => handler;
