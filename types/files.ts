/** Takes a file's bytes in order. */
export type Append = (bytes: Uint8Array) => void;

/** A file that is made as it is shared, so that it need not fit in memory. */
export type OutgoingFile = {
  name: string;
  type: 'csv' | 'zip';
  write(append: Append): Promise<void>;
};

/** A file that the user chose, read a piece at a time. */
export type PickedFile = {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
};
