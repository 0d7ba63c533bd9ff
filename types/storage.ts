import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { Voiceprint } from '@/types/audio';
import type { Rep } from '@/types/rep';

export type KeyValues = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export type PhotoFolder = {
  /** Copies the JPEG at `uri`, replacing any photo of that name. */
  add(name: string, uri: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, jpeg: Uint8Array): Promise<void>;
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

/** Every change is committed by one write, so a stop at any moment leaves a whole rep or none. */
export type Store = {
  getSprints(): Promise<{ reps: Rep[]; faults: RecordFault[]; sprintsUsed: number }>;
  /**
   * Stores a rep with any new pictures, given as temporary uris by name. A known rep keeps its note
   * and its ordinal, and a deleted one stays deleted. The first save uses a free sprint.
   */
  saveSprint(
    rep: Rep,
    pictures?: Record<string, string>,
  ): Promise<{ ordinal: number | null; sprintsUsed: number }>;
  saveNote(id: string, note: string | null): Promise<void>;
  deleteSprint(id: string): Promise<void>;
  getVoiceprints(): Promise<Voiceprint[]>;
  saveVoiceprints(voiceprints: Voiceprint[]): Promise<void>;
  /** Removes every rep and photo, readable or not, and the voice. The used quota stays. */
  clearAll(): Promise<void>;
  /** Removes the photos that a stop in the middle of a change left behind. */
  removeStrayPhotos(): Promise<void>;
};
