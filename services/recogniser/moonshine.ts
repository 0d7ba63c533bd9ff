import type * as Onnx from 'onnxruntime-common';

import { SAMPLE_RATE } from '@/constants/audio';
import type { Recogniser } from '@/types/audio';

import { reduceNoise } from './moonshine-noise';
import { findMargins, isClose, PROMPT, scoreLooks } from './moonshine-verdict';

export const MODEL_FILES = ['encoder_model.onnx', 'decoder_model_merged.onnx'] as const;

/** Silence on either side, as in the utterances that the model learnt from. */
const PADDING = { before: 0.2 * SAMPLE_RATE, after: 0.3 * SAMPLE_RATE };
const LAYERS = 6;
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];
const WIDTH = 288;
/** A clip's edges hold more of the background than of the word. */
const POOLED = { parts: 6, skipBefore: 0.2 * SAMPLE_RATE, skipAfter: 0.15 * SAMPLE_RATE };
const SESSION_OPTIONS: Onnx.InferenceSession.SessionOptions = {
  // The higher levels make native ONNX Runtime 1.26 refuse the decoder.
  graphOptimizationLevel: 'basic',
  // Lets the vocabulary's weights be unpacked once, and not for every clip.
  extra: { session: { disable_quant_qdq: '1' } },
};

/** onnxruntime-web or onnxruntime-react-native. */
type Runtime = Pick<typeof Onnx, 'InferenceSession' | 'Tensor'>;
/** Gives a model file's bytes, or its path where the runtime reads files itself. */
type ModelSource = (name: (typeof MODEL_FILES)[number]) => Promise<Uint8Array | string>;

function emptyCache({ Tensor }: Runtime): Record<string, Onnx.Tensor> {
  const cache: Record<string, Onnx.Tensor> = {};
  for (let layer = 0; layer < LAYERS; layer++) {
    for (const part of ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value']) {
      cache[`past_key_values.${layer}.${part}`] = new Tensor('float32', [], EMPTY_CACHE_SHAPE);
    }
  }
  return cache;
}

/** The encoder's mean output over each of a few equal parts of the word. */
function poolFrames(frames: Float32Array, paddedLength: number): Float32Array {
  const count = frames.length / WIDTH;
  const frameAt = (sample: number) => Math.round((sample / paddedLength) * count);
  const first = frameAt(PADDING.before + POOLED.skipBefore);
  const length = Math.max(
    POOLED.parts,
    frameAt(paddedLength - PADDING.after - POOLED.skipAfter) - first,
  );
  const pooled = new Float32Array(POOLED.parts * WIDTH);
  for (let part = 0; part < POOLED.parts; part++) {
    const [from, to] = [part, part + 1].map((edge) => first + (edge * length) / POOLED.parts);
    for (let frame = Math.floor(from); frame < to; frame++) {
      const weight = (Math.min(to, frame + 1) - Math.max(from, frame)) / (to - from);
      for (let i = 0; i < WIDTH; i++)
        pooled[part * WIDTH + i] += weight * frames[frame * WIDTH + i];
    }
  }
  return pooled;
}

/** Moonshine tiny as a recogniser, for phones, the browser's worker and Node alike. */
export async function loadMoonshine(runtime: Runtime, locate: ModelSource): Promise<Recogniser> {
  const { InferenceSession, Tensor } = runtime;
  // The two branches are separate overloads.
  const open = (source: Uint8Array | string) =>
    typeof source === 'string'
      ? InferenceSession.create(source, SESSION_OPTIONS)
      : InferenceSession.create(source, SESSION_OPTIONS);
  const [encoderSource, decoderSource] = await Promise.all(MODEL_FILES.map(locate));
  const encoder = await open(encoderSource);
  const decoder = await open(decoderSource);

  async function run(samples: Float32Array) {
    const padded = new Float32Array(PADDING.before + samples.length + PADDING.after);
    padded.set(samples, PADDING.before);
    const encoded = await encoder.run({ input_values: new Tensor(padded, [1, padded.length]) });
    const { logits } = await decoder.run({
      ...emptyCache(runtime),
      input_ids: new Tensor('int64', PROMPT.map(BigInt), [1, PROMPT.length]),
      encoder_hidden_states: encoded.last_hidden_state,
      use_cache_branch: new Tensor('bool', [false]),
    });
    const frames = encoded.last_hidden_state.data as Float32Array;
    return { margins: findMargins(logits.data as Float32Array), frames, length: padded.length };
  }

  return {
    async recognise(samples) {
      const { margins, frames, length } = await run(samples);
      const looks = [margins];
      // Noise misleads the model in other ways once it is turned down, so two looks err less.
      if (isClose(margins)) looks.push((await run(reduceNoise(samples))).margins);
      return { ...scoreLooks(looks), features: poolFrames(frames, length) };
    },
  };
}
