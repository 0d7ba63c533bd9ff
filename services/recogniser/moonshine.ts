import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { SAMPLE_RATE } from '@/constants/audio';
import type { Recogniser } from '@/types/audio';

import { cancelEcho } from './moonshine-echo';
import { reduceNoise } from './moonshine-noise';
import { PROMPT, saysStart } from './moonshine-verdict';

export const MODEL_FILES = ['encoder_model.onnx', 'decoder_model_merged.onnx'] as const;

/** Silence on either side, as in the utterances that the model learnt from. */
const PADDING = { before: 0.2 * SAMPLE_RATE, after: 0.3 * SAMPLE_RATE };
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
      const padded = new Float32Array(PADDING.before + samples.length + PADDING.after);
      padded.set(reduceNoise(cancelEcho(samples)), PADDING.before);
      const encoded = await encoder.run({ input_values: new Tensor(padded, [1, padded.length]) });
      const { logits } = await decoder.run({
        ...emptyCache(),
        input_ids: new Tensor('int64', PROMPT.map(BigInt), [1, PROMPT.length]),
        encoder_hidden_states: encoded.last_hidden_state,
        use_cache_branch: new Tensor('bool', [false]),
      });
      return saysStart(logits.data as Float32Array);
    },
  };
}
