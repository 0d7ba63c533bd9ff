import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { STORAGE_LOCK } from '@/constants/storage';
import type { Backend } from '@/types/storage';

const folder = createStore('voice-sprint-timer', 'photos');

export const backend: Backend = {
  keyValues: AsyncStorage,
  photos: {
    add: async (name, uri) => set(name, await (await fetch(uri)).blob(), folder),
    async read(name) {
      const jpeg = await get<Blob>(name, folder);
      if (!jpeg) throw new Error('A photo was deleted in the meantime.');
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    write: (name, jpeg) =>
      set(name, new Blob([jpeg as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }), folder),
    remove: (names) => delMany(names, folder),
    list: () => keys<string>(folder),
    async open(name) {
      const jpeg = await get<Blob>(name, folder);
      if (!jpeg) return null;
      const uri = URL.createObjectURL(jpeg);
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },
  },
  inTurn: async (task) => navigator.locks.request(STORAGE_LOCK, task),
  onOutsideChange: (listener) => window.addEventListener('storage', listener),
};
