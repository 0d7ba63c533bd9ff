import { z } from 'zod';

import { sprintSchema, type Sprint } from '@/types/sprint';
import type { RecordFault } from '@/types/storage';
import { DEFAULT_USAGE, usageSchema } from '@/types/usage';

import { backend } from './backend';
import { decode, encode } from './format';
import { photoName, strayPhotos } from './photo-names';
import { readRecord, updateRecordInTurn } from './records';

export const USAGE_KEY = 'usage';
const SPRINT_PREFIX = 'sprint:';
/** On a phone, multiGet compares each of its keys with all the others. */
const READ_BATCH = 250;

const entrySchema = z.object({
  sprint: sprintSchema,
  /** The quota with this run in it, so that one write both stores and counts the run. */
  ordinal: z.int().positive(),
  revision: z.int().positive(),
});
type Entry = z.infer<typeof entrySchema>;

type UnsavedSprint = Omit<Sprint, 'photoPath' | 'note' | 'deletedAt'>;

/** Every change is committed by one write, so a stop at any moment leaves a whole run or none. */
export type Store = {
  getSprints(): Promise<{ sprints: Sprint[]; faults: RecordFault[]; sprintsUsed: number }>;
  /** A known id is corrected in place: it keeps its note, and its photo unless given another. */
  saveSprint(
    run: UnsavedSprint,
    photoUri: string | null,
  ): Promise<{ sprint: Sprint; sprintsUsed: number; photoError: unknown }>;
  saveNote(id: string, note: string | null): Promise<void>;
  deleteSprint(id: string): Promise<void>;
  /** Removes every run and photo, readable or not. The used quota stays. */
  clearAll(): Promise<void>;
  /** Removes the photos that a stop in the middle of a change left behind. */
  removeStrayPhotos(): Promise<void>;
};

const { keyValues, photos, inTurn } = backend;

/** For tidying after the committing write: the next launch finishes whatever fails here. */
const leaveForNextLaunch = () => {};

const writeEntry = (entry: Entry) =>
  keyValues.setItem(SPRINT_PREFIX + entry.sprint.id, encode(entry, entrySchema));

async function readEntry(id: string) {
  const { value, fault } = decode(await keyValues.getItem(SPRINT_PREFIX + id), entrySchema);
  if (fault) throw new Error('Its stored record cannot be read, and was left as it is.');
  return value;
}

async function readEntries() {
  const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(SPRINT_PREFIX));
  const entries: Entry[] = [];
  const faults: RecordFault[] = [];
  for (let from = 0; from < keys.length; from += READ_BATCH) {
    for (const [key, text] of await keyValues.multiGet(keys.slice(from, from + READ_BATCH))) {
      const { value, fault } = decode(text, entrySchema);
      if (value && key === SPRINT_PREFIX + value.sprint.id) entries.push(value);
      else if (text !== null) faults.push(fault ?? 'damaged');
    }
  }
  const counted = entries.reduce((most, { ordinal }) => Math.max(most, ordinal), keys.length);
  return { keys, entries, faults, counted };
}

const raiseUsage = (sprintsUsed: number) =>
  updateRecordInTurn(USAGE_KEY, usageSchema, (stored) => {
    const usage = stored ?? DEFAULT_USAGE;
    return usage.sprintsUsed >= sprintsUsed ? usage : { ...usage, sprintsUsed };
  });

export function createStore(): Store {
  // Runs ahead of the usage record when a write to that one failed or was cut off.
  let sprintsUsed = 0;

  async function catchUpUsage(counted = 0) {
    const { value } = await readRecord(USAGE_KEY, usageSchema);
    sprintsUsed = Math.max(sprintsUsed, counted, value?.sprintsUsed ?? 0);
  }

  async function getSprints() {
    const { entries, faults, counted } = await readEntries();
    await catchUpUsage(counted);
    const sprints = entries.map(({ sprint }) => sprint).filter((run) => !run.deletedAt);
    return { sprints, faults, sprintsUsed };
  }

  async function saveSprint(run: UnsavedSprint, photoUri: string | null) {
    const known = await readEntry(run.id);
    await catchUpUsage();
    const ordinal = known?.ordinal ?? sprintsUsed + 1;
    const revision = (known?.revision ?? 0) + 1;
    const oldPhoto = known?.sprint.photoPath ?? null;
    const sprint = {
      ...run,
      photoPath: oldPhoto,
      note: known?.sprint.note ?? null,
      deletedAt: null,
    };

    let photoError: unknown = null;
    if (photoUri !== null) {
      try {
        await photos.add(photoName(run.id, revision), photoUri);
        sprint.photoPath = photoName(run.id, revision);
      } catch (error) {
        photoError = error;
      }
    }

    await writeEntry({ sprint, ordinal, revision });
    sprintsUsed = Math.max(sprintsUsed, ordinal);
    await raiseUsage(sprintsUsed).catch(leaveForNextLaunch);
    if (oldPhoto && oldPhoto !== sprint.photoPath) {
      await photos.remove([oldPhoto]).catch(leaveForNextLaunch);
    }
    return { sprint, sprintsUsed, photoError };
  }

  async function saveNote(id: string, note: string | null) {
    const entry = await readEntry(id);
    if (!entry || entry.sprint.deletedAt) return;
    await writeEntry({ ...entry, sprint: { ...entry.sprint, note } });
  }

  async function deleteSprint(id: string) {
    const entry = await readEntry(id);
    if (!entry) return;
    const { sprint } = entry;
    const deletedAt = sprint.deletedAt ?? new Date().toISOString();
    await writeEntry({
      ...entry,
      sprint: { ...sprint, athlete: null, note: null, photoPath: null, deletedAt },
    });
    if (sprint.photoPath) await photos.remove([sprint.photoPath]).catch(leaveForNextLaunch);
  }

  async function clearAll() {
    const { keys, counted } = await readEntries();
    await catchUpUsage(counted);
    await raiseUsage(sprintsUsed);
    await keyValues.multiRemove(keys);
    await photos.remove(await photos.list());
  }

  async function removeStrayPhotos() {
    const names = await photos.list();
    if (names.length === 0) return;
    const { entries, faults } = await readEntries();
    const readable = entries.map(({ sprint }) => sprint);
    await photos.remove(strayPhotos(names, readable, faults.length === 0));
  }

  return {
    getSprints: () => inTurn(getSprints),
    saveSprint: (run, photoUri) => inTurn(() => saveSprint(run, photoUri)),
    saveNote: (id, note) => inTurn(() => saveNote(id, note)),
    deleteSprint: (id) => inTurn(() => deleteSprint(id)),
    clearAll: () => inTurn(clearAll),
    removeStrayPhotos: () => inTurn(removeStrayPhotos),
  };
}
