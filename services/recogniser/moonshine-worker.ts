import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import { loadMoonshine } from './moonshine';
import type { WorkerAnswer } from './moonshine-protocol';

async function fetchFile(name: string): Promise<Uint8Array> {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`Cannot load ${name}: HTTP ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

// More threads would need cross-origin isolation headers from the server.
env.wasm.numThreads = 1;
const loading = loadMoonshine({ InferenceSession, Tensor }, fetchFile);

addEventListener('message', async ({ data }: MessageEvent<Float32Array>) => {
  const answer: WorkerAnswer = await loading
    .then((moonshine) => moonshine.recognise(data))
    .catch((error: unknown) => ({ error: String(error) }));
  postMessage(answer);
});
