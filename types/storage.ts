import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValues = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>;

export type PhotoFolder = {
  /** Copies the JPEG at `uri`, replacing any photo of that name. */
  add(name: string, uri: string): Promise<void>;
  /** Names that are not there are ignored. */
  remove(names: string[]): Promise<void>;
  list(): Promise<string[]>;
  /** A uri that can be shown until it is closed, or null if the photo is gone. */
  open(name: string): Promise<{ uri: string; close(): void } | null>;
};

/** All that differs between a phone, a browser and a test. */
export type Backend = {
  keyValues: KeyValues;
  photos: PhotoFolder;
  /** Runs tasks one at a time in call order, also across browser tabs. Tasks must not nest. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Fires when another browser tab has written. */
  onOutsideChange(listener: () => void): void;
};

export type RecordFault = 'damaged' | 'newer';
