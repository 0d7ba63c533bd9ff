import type { Recognition } from '@/types/audio';

/** Where the build puts the worker and its files, from the root of the site. */
export const WORKER_FOLDER = 'recogniser';
export const WORKER_FILE = 'worker.js';

/** The worker is sent a clip's samples and answers with one of these. */
export type WorkerAnswer = Recognition | { error: string };
