import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadMoonshine } from '@/services/recogniser/moonshine';
import type { Recogniser } from '@/types/audio';

export const MODEL_FOLDER = path.join(
  __dirname,
  '../../node_modules/@moonshine-ai/moonshine-js/dist/model/tiny/quantized',
);

/** The browser's recogniser, run in this process. The model loads with the first clip. */
export function createNodeRecogniser(): Recogniser {
  let loading: Promise<Recogniser> | undefined;
  return {
    async isStart(samples) {
      loading ??= loadMoonshine((name) => readFile(path.join(MODEL_FOLDER, name)));
      return (await loading).isStart(samples);
    },
  };
}
