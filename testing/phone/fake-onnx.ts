import fs from 'node:fs';

const TYPED_ARRAYS = { float32: Float32Array, int64: BigInt64Array, bool: Uint8Array };

// Outside Jest's sandbox, which lacks the import() that loads the runtime's WebAssembly.
const outerRequire = process.getBuiltinModule('node:module').createRequire(__filename);
const outerGlobals = process.getBuiltinModule('node:vm').runInThisContext('globalThis');

let working = Promise.resolve();
let Tensor;

const defaults = () => ({
  installs: true,
  /** What each call rejects with, or 'hang'. */
  failure: null,
  loaded: [],
});

export const onnx = {
  ...defaults(),
  /** The model runs in real time, which the fake clock must not race. */
  idle: () => working,
  reset: () => Object.assign(onnx, defaults()),
};

function engine() {
  const web = outerRequire('onnxruntime-web');
  web.env.wasm.numThreads = 1;
  return web;
}

/** As in AsyncWorker.h, a failure is a bare string. */
function onWorker(task) {
  if (onnx.failure === 'hang') return new Promise(() => {});
  if (onnx.failure) return Promise.reject(onnx.failure);
  const result = task().catch((error) => Promise.reject(error.message));
  working = Promise.allSettled([working, result]);
  return result;
}

/** As in TensorUtils.cpp, a tensor is read from the start of its buffer, whatever its offset. */
function readTensor({ type, cpuData, dims }) {
  const length = dims.reduce((count, size) => count * size, 1);
  const data = new outerGlobals[TYPED_ARRAYS[type].name](cpuData.buffer, 0, length);
  return new (engine().Tensor)(type, data, dims);
}

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

/** Sessions by file, for all the test files of a process: loading one takes a second. */
const sessions = (outerGlobals.onnxSessions ??= {});

function createInferenceSession() {
  let session;
  const host = {
    loadModel: (path, options) =>
      onWorker(async () => {
        const file = path.replace(/^file:(\/\/)?/, '');
        session = sessions[file] ??= await engine().InferenceSession.create(fs.readFileSync(file));
        host.inputMetadata = session.inputNames.map((name) => ({ name, isTensor: false }));
        host.outputMetadata = session.outputNames.map((name) => ({ name, isTensor: false }));
        onnx.loaded.push({ file, options });
      }),
    run: (feeds, fetches) =>
      onWorker(async () => {
        const outputs = await session.run(mapValues(feeds, readTensor));
        return mapValues(fetches, (_, name) => {
          const { type, data, dims } = outputs[name];
          return new Tensor(type, new TYPED_ARRAYS[type](data), [...dims]);
        });
      }),
  };
  return host;
}

/** The native side of onnxruntime-react-native. The real model runs, on the browser's runtime. */
export const onnxModule = {
  install() {
    if (!onnx.installs) return false;
    globalThis.OrtApi = {
      createInferenceSession,
      initOrtOnce: (_logLevel, tensorClass) => void (Tensor = tensorClass),
      listSupportedBackends: () => [{ name: 'cpu' }],
    };
    return true;
  },
};
