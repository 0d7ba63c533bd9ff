import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/types/files';

/** Each read is a round trip to the browser, and an archive is read in small pieces, in order. */
const READ_AHEAD_BYTES = 4 * 2 ** 20;

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return null;
  let ahead = { from: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(offset, length) {
      if (offset < ahead.from || offset + length > ahead.from + ahead.bytes.length) {
        const part = file.slice(offset, offset + Math.max(length, READ_AHEAD_BYTES));
        ahead = { from: offset, bytes: new Uint8Array(await part.arrayBuffer()) };
      }
      return ahead.bytes.slice(offset - ahead.from, offset - ahead.from + length);
    },
    close: () => URL.revokeObjectURL(uri),
  };
}
