// This build of zip.js has no workers or WebAssembly, which a phone's JavaScript lacks.
import {
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';

import type { Append, PickedFile } from '@/types/files';

/** Nothing is compressed: JPEGs would not shrink, and a phone has no codec to unpack with. */
export function startArchive(append: Append) {
  const zip = new ZipWriter(new WritableStream({ write: append }), {
    level: 0,
    useWebWorkers: false,
  });
  return {
    add: (name: string, bytes: Uint8Array) => zip.add(name, new Uint8ArrayReader(bytes)),
    finish: () => zip.close(),
  };
}

class PickedFileReader extends Reader<PickedFile> {
  constructor(file: PickedFile) {
    super(file);
    this.size = file.size;
    this.readUint8Array = (offset, length) =>
      file.read(offset, Math.min(length, file.size - offset));
  }
}

export type ArchiveEntry = {
  name: string;
  size: number;
  /** Rejects unless the bytes match the entry's size and checksum. */
  read(): Promise<Uint8Array>;
};

/** Reads only the archive's index. */
export async function* listArchive(file: PickedFile): AsyncGenerator<ArchiveEntry> {
  const zip = new ZipReader(new PickedFileReader(file), {
    checkCrc32: true,
    checkLocalFilename: true,
    useWebWorkers: false,
  });
  for await (const entry of zip.getEntriesGenerator()) {
    if (entry.directory) continue;
    yield {
      name: entry.filename,
      size: entry.uncompressedSize,
      read: () => entry.getData(new Uint8ArrayWriter()),
    };
  }
}
