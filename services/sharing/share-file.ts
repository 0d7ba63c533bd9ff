import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES } from '@/constants/file-types';
import type { OutgoingFile } from '@/types/files';

const folder = () => new Directory(Paths.cache, 'exports');

/** The receiving app may read the file after the sheet has closed, so it is removed later. */
export function discardSharedFile() {
  if (folder().exists) folder().delete();
}

export async function shareFile({ name, type, write }: OutgoingFile) {
  discardSharedFile();
  folder().create();
  const file = new File(folder(), name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await write((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    discardSharedFile();
    throw error;
  }
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}
