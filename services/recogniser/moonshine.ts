import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import type { Recogniser } from '@/types/audio';

export const MODEL_FILES = ['encoder_model.onnx', 'decoder_model_merged.onnx'] as const;

const BEGIN_TOKEN = 1n;
const END_TOKEN = 2;
const START_TOKENS = [7370, 1369, 4763, 2962];
const MIN_PROBABILITY = 0.05;
const LAYERS = 6;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

function emptyCache(): Record<string, Tensor> {
  const cache: Record<string, Tensor> = {};
  for (let layer = 0; layer < LAYERS; layer++) {
    for (const part of ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value']) {
      cache[`past_key_values.${layer}.${part}`] = new Tensor('float32', [], EMPTY_CACHE_SHAPE);
    }
  }
  return cache;
}

/** Moonshine tiny as a recogniser, for Node and the browser's worker alike. */
export async function loadMoonshine(
  readFile: (name: string) => Promise<Uint8Array>,
): Promise<Recogniser> {
  // More threads would need cross-origin isolation headers from the server.
  env.wasm.numThreads = 1;
  const [encoderFile, decoderFile] = await Promise.all(MODEL_FILES.map(readFile));
  const encoder = await InferenceSession.create(encoderFile);
  const decoder = await InferenceSession.create(decoderFile);
  return {
    async isStart(samples) {
      const encoded = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
      const { logits } = await decoder.run({
        ...emptyCache(),
        input_ids: new Tensor('int64', [BEGIN_TOKEN], [1, 1]),
        encoder_hidden_states: encoded.last_hidden_state,
        use_cache_branch: new Tensor('bool', [false]),
      });
      const odds = (logits.data as Float32Array).map(Math.exp);
      const all = odds.reduce((sum, value) => sum + value) - odds[END_TOKEN];
      return START_TOKENS.reduce((sum, token) => sum + odds[token], 0) / all >= MIN_PROBABILITY;
    },
  };
}
