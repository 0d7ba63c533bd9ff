/** A native module's events, which reach JavaScript in a later task and in order. */
export function createEmitter() {
  const listeners = new Set();
  return {
    count: () => listeners.size,
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(name, body = undefined, delayMs = 0) {
      return setTimeout(() => {
        for (const entry of [...listeners]) if (entry.name === name) entry.listener(body);
      }, delayMs);
    },
  };
}
