import vm from 'node:vm';

const SHARED = Symbol('shared between runtimes');

/** Marks a native object, which every runtime reaches without a copy. */
export function hostObject(object) {
  return Object.defineProperty(object, SHARED, { value: true });
}

/** What the frame thread has thrown, which a phone would only log. */
export const workletErrors = [];

function remoteFunction(original) {
  const remote = () => {
    throw new Error(`Tried to synchronously call the non-worklet function ${original.name}.`);
  };
  return hostObject(Object.assign(remote, { original }));
}

/** Copies a value into a runtime as react-native-worklets does. A worklet is rebuilt from its text. */
function transfer(value, evaluate) {
  if (value === null || !['object', 'function'].includes(typeof value) || value[SHARED])
    return value;
  if (typeof value === 'function') {
    if (!value.__workletHash) return remoteFunction(value);
    const self = { __closure: transfer(value.__closure, evaluate) };
    return (self._recur = evaluate(value.__initData.code).bind(self));
  }
  if (ArrayBuffer.isView(value)) {
    const View = evaluate(value.constructor.name);
    return new View(value.buffer.slice(0), value.byteOffset, value.length);
  }
  if (Array.isArray(value)) return Array.from(value, (one) => transfer(one, evaluate));
  if (value.constructor && value.constructor.name !== 'Object') {
    throw new Error(`A ${value.constructor.name} cannot be sent between runtimes.`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, one]) => [key, transfer(one, evaluate)]),
  );
}

const toApp = (value) => transfer(value, (name) => globalThis[name]);

let waiting = null;

/** Keeps messages from the app's thread, as if it were busy, until the result is called. */
export function blockAppThread() {
  waiting = [];
  return () => {
    const tasks = waiting;
    waiting = null;
    tasks.forEach((task) => task());
  };
}

export const worklets = {
  /** A context of its own, with none of the app's modules or globals. */
  createWorkletRuntime() {
    const context = vm.createContext({
      console: { error: (message) => workletErrors.push(message) },
    });
    // Reading a context's globals is slow, and pixel loops do little else.
    vm.runInContext('const { Math, Number, Uint8Array, Float32Array } = globalThis;', context);
    return { evaluate: (code) => vm.runInContext(`(${code}\n)`, context) };
  },
  scheduleOnRuntime: (runtime, worklet) => transfer(worklet, runtime.evaluate)(),
  scheduleOnRN: hostObject((callback, ...args) => {
    const copies = callback.original ? toApp(args) : args;
    const task = () => (callback.original ?? callback)(...copies);
    if (waiting) waiting.push(task);
    else void Promise.resolve().then(task);
  }),
  createSynchronizable(initial) {
    let value = toApp(initial);
    return hostObject({
      getBlocking: () => toApp(value),
      setBlocking: (next) => void (value = toApp(next)),
    });
  },
};
