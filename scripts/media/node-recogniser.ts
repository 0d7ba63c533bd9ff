import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { loadMoonshine } from '@/services/recogniser/moonshine';
import type { Recogniser } from '@/types/audio';

export const MODEL_FOLDER = path.join(
  __dirname,
  '../../node_modules/@moonshine-ai/moonshine-js/dist/model/tiny/quantized',
);

/** The browser's recogniser, run in this process. The model loads with the first clip. */
export function createNodeRecogniser(): Recogniser {
  env.wasm.numThreads = 1;
  let loading: Promise<Recogniser> | undefined;
  return {
    async recognise(samples) {
      loading ??= loadMoonshine({ InferenceSession, Tensor }, (name) =>
        readFile(path.join(MODEL_FOLDER, name)),
      );
      return (await loading).recognise(samples);
    },
  };
}
