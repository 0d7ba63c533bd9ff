// jest.mock('@/services/storage/backend', () => require('@/services/storage/testing/memory-backend'));
import PQueue from 'p-queue';

export const storedTexts = new Map<string, string>();
/** Each photo's name, and the uri that it was copied from. */
export const storedPhotos = new Map<string, string>();

export function eraseStorage() {
  storedTexts.clear();
  storedPhotos.clear();
}

const turns = new PQueue({ concurrency: 1 });

export const backend = {
  keyValues: {
    getItem: async (key) => storedTexts.get(key) ?? null,
    setItem: async (key, text) => void storedTexts.set(key, text),
    getAllKeys: async () => [...storedTexts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storedTexts.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => storedTexts.delete(key)),
  },
  photos: {
    add: async (name, uri) => void storedPhotos.set(name, uri),
    remove: async (names) => names.forEach((name) => storedPhotos.delete(name)),
    list: async () => [...storedPhotos.keys()],
    open: async (name) =>
      storedPhotos.has(name) ? { uri: storedPhotos.get(name), close() {} } : null,
  },
  inTurn: (task) => turns.add(task),
  onOutsideChange() {},
};
