import { FILE_TYPES } from '@/constants/file-types';
import type { OutgoingFile } from '@/types/files';

const PART_BYTES = 4 * 2 ** 20;

let uri: string | null = null;

export function discardSharedFile() {
  if (uri) URL.revokeObjectURL(uri);
  uri = null;
}

export async function shareFile({ name, type, write }: OutgoingFile) {
  discardSharedFile();
  // A Blob's bytes leave the page's memory for the browser's, which spills to disk.
  const parts: Blob[] = [];
  const waiting: BlobPart[] = [];
  let waitingBytes = 0;
  await write((bytes) => {
    waiting.push(bytes as Uint8Array<ArrayBuffer>);
    waitingBytes += bytes.length;
    if (waitingBytes < PART_BYTES) return;
    parts.push(new Blob(waiting.splice(0)));
    waitingBytes = 0;
  });
  uri = URL.createObjectURL(new Blob([...parts, ...waiting], { type: FILE_TYPES[type].mimeType }));
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
