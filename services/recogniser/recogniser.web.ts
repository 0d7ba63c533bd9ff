import PQueue from 'p-queue';

import { SAMPLE_RATE } from '@/constants/audio';
import type { Recogniser, Recognition, VoiceFault } from '@/types/audio';

import { WORKER_FILE, WORKER_FOLDER, type WorkerAnswer } from './moonshine-protocol';

/** Long enough to fetch 43 MB of model and runtime over a slow connection. */
const LOAD_TIMEOUT_MS = 120_000;
const ANSWER_TIMEOUT_MS = 10_000;

/** Answers carry no id, and a clip from the last arming may still be with the worker. */
const turns = new PQueue({ concurrency: 1 });
let loading: Promise<Worker> | null = null;

/** A worker that fails is ended, so that a late answer cannot be taken for the next clip's. */
function ask(worker: Worker, samples: Float32Array, timeoutMs: number): Promise<Recognition> {
  return new Promise((resolve, reject) => {
    const fail = (reason: string) => {
      clearTimeout(timer);
      worker.terminate();
      loading = null;
      reject(new Error(`The speech recogniser failed. ${reason}`));
    };
    const timer = setTimeout(() => fail('It did not answer in time.'), timeoutMs);
    worker.onerror = (event) => fail(event.message || 'Its worker could not be loaded.');
    worker.onmessage = ({ data }: MessageEvent<WorkerAnswer>) => {
      if ('error' in data) return fail(data.error);
      clearTimeout(timer);
      resolve(data);
    };
    worker.postMessage(samples);
  });
}

async function startWorker(): Promise<Worker> {
  const worker = new Worker(`/${WORKER_FOLDER}/${WORKER_FILE}`, { type: 'module' });
  // A second of silence proves that the model runs, and spares the first word the warm-up.
  await ask(worker, new Float32Array(SAMPLE_RATE), LOAD_TIMEOUT_MS);
  return worker;
}

function loadWorker(): Promise<Worker> {
  return (loading ??= startWorker());
}

const moonshine: Recogniser = {
  recognise: (samples) =>
    turns.add(async () => ask(await loadWorker(), samples, ANSWER_TIMEOUT_MS)),
};

export const recognisers = [moonshine];

export function checkRecogniser(): Promise<VoiceFault | null> {
  return loadWorker().then(
    () => null,
    () => 'recogniser-failed',
  );
}
