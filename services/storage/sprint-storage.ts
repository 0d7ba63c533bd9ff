import { z } from 'zod';

import { repSchema, type Rep } from '@/types/rep';
import type { Backend, RecordFault, Store } from '@/types/storage';
import { DEFAULT_USAGE, usageSchema } from '@/types/usage';
import { photoNamesOf, strayPhotos } from '@/utils/photo-names';

import { decode, encode } from './format';
import { createSingleRecords } from './single-records';

export const USAGE_KEY = 'usage';
const VOICE_KEY = 'voice';
const voiceSchema = z.array(z.string());
export const SPRINT_PREFIX = 'sprint:';
/** On a phone, multiGet compares each of its keys with all the others. */
const READ_BATCH = 250;

/** For tidying after the committing write: the next launch finishes whatever fails here. */
const leaveForNextLaunch = () => {};

export const raiseUsageInTurn = (backend: Backend, sprintsUsed: number) =>
  createSingleRecords(backend).updateRecordInTurn(USAGE_KEY, usageSchema, (stored) => {
    const usage = stored ?? DEFAULT_USAGE;
    return usage.sprintsUsed >= sprintsUsed ? usage : { ...usage, sprintsUsed };
  });

export function createStore(backend: Backend): Store {
  const { keyValues, photos, inTurn } = backend;
  const { readRecord, writeRecord, removeRecordInTurn } = createSingleRecords(backend);
  // Runs ahead of the usage record when a write to that one failed or was cut off.
  let sprintsUsed = 0;

  async function readRep(id: string) {
    const { value, fault } = decode(await keyValues.getItem(SPRINT_PREFIX + id), repSchema);
    if (fault) throw new Error('Its stored record cannot be read, and was left as it is.');
    return value;
  }

  async function writeRep(rep: Rep, before: Rep | null) {
    await keyValues.setItem(SPRINT_PREFIX + rep.id, encode(rep, repSchema));
    const owned = photoNamesOf(rep);
    const disowned = before ? photoNamesOf(before).filter((name) => !owned.includes(name)) : [];
    if (disowned.length > 0) await photos.remove(disowned).catch(leaveForNextLaunch);
  }

  async function readReps() {
    const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(SPRINT_PREFIX));
    const reps: Rep[] = [];
    const faults: RecordFault[] = [];
    for (let from = 0; from < keys.length; from += READ_BATCH) {
      for (const [key, text] of await keyValues.multiGet(keys.slice(from, from + READ_BATCH))) {
        const { value, fault } = decode(text, repSchema);
        if (value && key === SPRINT_PREFIX + value.id) reps.push(value);
        else if (text !== null) faults.push(fault ?? 'damaged');
      }
    }
    return { keys, reps, faults };
  }

  async function catchUpUsage(reps: Rep[] = []) {
    const { value } = await readRecord(USAGE_KEY, usageSchema);
    sprintsUsed = reps.reduce(
      (most, { ordinal }) => Math.max(most, ordinal ?? 0),
      Math.max(sprintsUsed, value?.sprintsUsed ?? 0),
    );
  }

  const raiseUsage = () => raiseUsageInTurn(backend, sprintsUsed);

  async function getSprints() {
    const { reps, faults } = await readReps();
    await catchUpUsage(reps);
    return { reps: reps.filter((rep) => !rep.deletedAt), faults, sprintsUsed };
  }

  async function saveSprint(rep: Rep, pictures: Record<string, string> = {}) {
    const known = await readRep(rep.id);
    if (known?.deletedAt) return { ordinal: known.ordinal, sprintsUsed };
    await catchUpUsage();
    const usesSprint = rep.status === 'saved' && !rep.sample;
    const ordinal = known?.ordinal ?? (usesSprint ? sprintsUsed + 1 : null);
    for (const [name, uri] of Object.entries(pictures)) await photos.add(name, uri);
    await writeRep({ ...rep, ordinal, note: known?.note ?? null }, known);
    sprintsUsed = Math.max(sprintsUsed, ordinal ?? 0);
    await raiseUsage().catch(leaveForNextLaunch);
    return { ordinal, sprintsUsed };
  }

  async function saveNote(id: string, note: string | null) {
    const rep = await readRep(id);
    if (rep && !rep.deletedAt) await writeRep({ ...rep, note }, rep);
  }

  async function deleteSprint(id: string) {
    const rep = await readRep(id);
    if (!rep) return;
    const deletedAt = rep.deletedAt ?? new Date().toISOString();
    const erased = { athlete: null, note: null, photoPath: null, evidence: null };
    await writeRep({ ...rep, ...erased, deletedAt }, rep);
  }

  async function clearAll() {
    const { keys, reps } = await readReps();
    await catchUpUsage(reps);
    await raiseUsage();
    await removeRecordInTurn(VOICE_KEY);
    await keyValues.multiRemove(keys);
    await photos.remove(await photos.list());
  }

  async function removeStrayPhotos() {
    const names = await photos.list();
    if (names.length === 0) return;
    const { reps, faults } = await readReps();
    await photos.remove(strayPhotos(names, reps, faults.length === 0));
  }

  return {
    getSprints: () => inTurn(getSprints),
    saveSprint: (rep, pictures) => inTurn(() => saveSprint(rep, pictures)),
    saveNote: (id, note) => inTurn(() => saveNote(id, note)),
    deleteSprint: (id) => inTurn(() => deleteSprint(id)),
    getVoiceprints: async () => (await readRecord(VOICE_KEY, voiceSchema)).value ?? [],
    saveVoiceprints: (voiceprints) => writeRecord(VOICE_KEY, voiceSchema, voiceprints),
    clearAll: () => inTurn(clearAll),
    removeStrayPhotos: () => inTurn(removeStrayPhotos),
  };
}
