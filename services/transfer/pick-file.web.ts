import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/types/files';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const { file, uri = '' } = assets?.[0] ?? {};
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
