import { loadMoonshine } from './moonshine';
import type { WorkerAnswer } from './moonshine-protocol';

async function fetchFile(name: string): Promise<Uint8Array> {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`Cannot load ${name}: HTTP ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

const loading = loadMoonshine(fetchFile);

addEventListener('message', async ({ data }: MessageEvent<Float32Array>) => {
  const answer: WorkerAnswer = await loading
    .then(async (moonshine) => ({ isStart: await moonshine.isStart(data) }))
    .catch((error: unknown) => ({ error: String(error) }));
  postMessage(answer);
});
