import { Asset } from 'expo-asset';
import type * as Onnx from 'onnxruntime-react-native';
import PQueue from 'p-queue';
import { NativeModules } from 'react-native';

import { SAMPLE_RATE } from '@/constants/audio';
// By path, because the package exports only its script.
import decoder from '@/node_modules/@moonshine-ai/moonshine-js/dist/model/tiny/quantized/decoder_model_merged.onnx';
import encoder from '@/node_modules/@moonshine-ai/moonshine-js/dist/model/tiny/quantized/encoder_model.onnx';
import type { Recogniser } from '@/types/audio';

import { loadMoonshine } from './moonshine';

const ASSETS = { 'encoder_model.onnx': encoder, 'decoder_model_merged.onnx': decoder };
/** The other cores are left to the camera. */
const SESSION_OPTIONS = { intraOpNumThreads: 1 };
/** Android first copies 28 MB of model out of the app's package. */
const LOAD_TIMEOUT_MS = 30_000;
const ANSWER_TIMEOUT_MS = 5000;

const turns = new PQueue({ concurrency: 1 });
let model: Recogniser | null = null;

/** The library throws as it is imported without its native side, and Metro makes that a crash. */
function importRuntime(): typeof Onnx {
  if (!('OrtApi' in globalThis) && !NativeModules.Onnxruntime?.install()) {
    throw new Error('ONNX Runtime could not be started.');
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('onnxruntime-react-native');
}

/** The runtime opens a path as it is written. */
async function locate(name: keyof typeof ASSETS): Promise<string> {
  const [{ localUri, uri }] = await Asset.loadAsync(ASSETS[name]);
  return decodeURIComponent(localUri ?? uri);
}

async function load(): Promise<Recogniser> {
  const { InferenceSession, Tensor } = importRuntime();
  const create = (path: unknown, options: unknown) =>
    InferenceSession.create(String(path), Object.assign({}, options, SESSION_OPTIONS));
  const loaded = await loadMoonshine({ Tensor, InferenceSession: { create } }, locate);
  // A clip of silence proves that the model runs, and spares the first word the warm-up.
  await loaded.recognise(new Float32Array(SAMPLE_RATE / 2));
  return loaded;
}

/** Rejects if the model cannot run on this phone. The next call tries again. */
export function prepareBundled(): Promise<Recogniser> {
  return turns.add(async () => (model ??= await load()), { timeout: LOAD_TIMEOUT_MS });
}

/** The model of the browser and of replay, run by ONNX Runtime on a thread of its own. */
export const bundledRecogniser: Recogniser = {
  async recognise(samples) {
    const ready = await prepareBundled();
    return turns.add(() => ready.recognise(samples), { timeout: ANSWER_TIMEOUT_MS });
  },
};
