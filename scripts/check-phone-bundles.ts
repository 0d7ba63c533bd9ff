import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Checks what `npm run build:phones` exported. Each text survives minifying. */
const folder = process.argv[2] ?? 'dist-phones';

const BROWSER_ONLY = {
  'the browser recogniser': /moonshine|onnxruntime/i,
  'the sample sprint': /sprint-50m|mediabunny/i,
  'the test store': /Test store/,
  'browser capture': /MediaStreamTrackProcessor/,
};

const NEEDED = {
  'the capture module': /SprintCapture/,
  'the billing module': /StoreBilling/,
  'the on-device recogniser': /requiresOnDeviceRecognition/,
  'the frame worklet': /code:["'`]function takeFrame/,
};

const BROWSER_ASSETS = /^(mp4|onnx|wasm)$/;

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }> };

const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
const { fileMetadata } = JSON.parse(read('metadata.json')) as Metadata;
const problems: string[] = [];

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const code = read(bundle);
  for (const [name, mark] of Object.entries(BROWSER_ONLY)) {
    if (mark.test(code)) problems.push(`The ${platform} bundle holds ${name}.`);
  }
  for (const [name, mark] of Object.entries(NEEDED)) {
    if (!mark.test(code)) problems.push(`The ${platform} bundle lacks ${name}.`);
  }
  for (const { ext } of assets.filter((asset) => BROWSER_ASSETS.test(asset.ext))) {
    problems.push(`The ${platform} bundle holds a .${ext} file.`);
  }
}

console.log(
  problems.join('\n') || 'The phone bundles hold the phone path and nothing of the browser.',
);
process.exitCode = problems.length > 0 ? 1 : 0;
