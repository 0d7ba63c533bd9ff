import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import PQueue from 'p-queue';

import type { Backend } from '@/types/storage';

const folder = () => new Directory(Paths.document, 'photos');
const turns = new PQueue({ concurrency: 1 });

export const backend: Backend = {
  keyValues: AsyncStorage,
  photos: {
    async add(name, uri) {
      folder().create({ idempotent: true });
      await new File(uri).copy(new File(folder(), name), { overwrite: true });
    },
    read: (name) => new File(folder(), name).bytes(),
    async write(name, jpeg) {
      folder().create({ idempotent: true });
      new File(folder(), name).write(jpeg);
    },
    async remove(names) {
      for (const name of names) {
        const photo = new File(folder(), name);
        if (photo.exists) photo.delete();
      }
    },
    async list() {
      return folder().exists
        ? folder()
            .list()
            .map((photo) => photo.name)
        : [];
    },
    async open(name) {
      const photo = new File(folder(), name);
      return photo.exists ? { uri: photo.uri, close() {} } : null;
    },
  },
  inTurn: (task) => turns.add(task),
  onOutsideChange() {},
};
