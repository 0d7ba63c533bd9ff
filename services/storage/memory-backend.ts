import PQueue from 'p-queue';

import type { Backend } from '@/types/storage';

/** For replay and tests. A photo is held as the uri that it was added from. */
export function createMemoryBackend(
  texts = new Map<string, string>(),
  photos = new Map<string, string>(),
): Backend {
  const turns = new PQueue({ concurrency: 1 });
  return {
    keyValues: {
      getItem: async (key) => texts.get(key) ?? null,
      setItem: async (key, text) => void texts.set(key, text),
      getAllKeys: async () => [...texts.keys()],
      multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, text]) => texts.set(key, text)),
      multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
    },
    photos: {
      add: async (name, uri) => void photos.set(name, uri),
      read: async (name) => new TextEncoder().encode(photos.get(name)),
      write: async (name, jpeg) => void photos.set(name, new TextDecoder().decode(jpeg)),
      remove: async (names) => names.forEach((name) => photos.delete(name)),
      list: async () => [...photos.keys()],
      async open(name) {
        const uri = photos.get(name);
        return uri === undefined ? null : { uri, close() {} };
      },
    },
    inTurn: (task) => turns.add(task),
    onOutsideChange() {},
  };
}
