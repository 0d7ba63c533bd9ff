import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { MODEL_FILES } from '@/services/recogniser/moonshine';
import { WORKER_FILE, WORKER_FOLDER } from '@/services/recogniser/moonshine-protocol';

import { MODEL_FOLDER } from './media/node-recogniser';

const root = path.join(__dirname, '..');
const output = path.join(root, 'public', WORKER_FOLDER);

buildSync({
  absWorkingDir: root,
  entryPoints: ['services/recogniser/moonshine-worker.ts'],
  outfile: path.join(output, WORKER_FILE),
  // The default entry adds WebGPU, which doubles the download and is not used.
  alias: { 'onnxruntime-web': 'onnxruntime-web/wasm' },
  bundle: true,
  minify: true,
  format: 'esm',
});

const files = [
  require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
  ...MODEL_FILES.map((name) => path.join(MODEL_FOLDER, name)),
];
for (const file of files) copyFileSync(file, path.join(output, path.basename(file)));
