import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from '@/types/files';

/** Null if the user chose none. Any type may be chosen, since apps label a zip file differently. */
export async function pickFile(): Promise<PickedFile | null> {
  // A cloud drive's own file may not allow reading out of order.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      copy.delete();
    },
  };
}
