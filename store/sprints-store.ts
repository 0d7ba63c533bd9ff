import PQueue from 'p-queue';
import { create } from 'zustand';

import { failureReason } from '@/services/storage/failure-reason';
import { createStore } from '@/services/storage/sprint-storage';
import type { Sprint, SprintDraft } from '@/types/sprint';
import type { RecordFault } from '@/types/storage';
import { cleanAthlete } from '@/utils/athlete';
import { newestFirst, standing } from '@/utils/records';
import { cleanNote } from '@/utils/text-limits';

import { notify } from './notice-store';
import { changeSettings } from './settings-store';
import { advanceUsage } from './usage-store';

type SprintsState = {
  /** Live runs, newest first. */
  sprints: Sprint[];
  /** One for each stored run that cannot be read. */
  faults: RecordFault[];
};

export const useSprintsStore = create<SprintsState>(() => ({ sprints: [], faults: [] }));

const storage = createStore();
const changes = new PQueue({ concurrency: 1 });

/** Each change sees the list as the one before left it, and rejects with a readable reason. */
const change = (task: () => Promise<void>) =>
  changes.add(task).catch((error) => {
    throw new Error(failureReason(error), { cause: error });
  });

const editList = (edit: (sprints: Sprint[]) => Sprint[]) =>
  useSprintsStore.setState(({ sprints }) => ({ sprints: edit(sprints) }));

const without = (sprints: Sprint[], id: string) => sprints.filter((run) => run.id !== id);

async function readList() {
  const { sprints, faults, sprintsUsed } = await storage.getSprints();
  useSprintsStore.setState({ sprints: sprints.sort(newestFirst), faults });
  advanceUsage({ sprintsUsed });
}

export const loadSprints = () => change(readList);

export const { removeStrayPhotos } = storage;

/** Stores a new id and counts it once, or corrects a known one. The caller releases the photo. */
export const saveSprint = (draft: SprintDraft, photoUri: string | null) =>
  change(async () => {
    const run = {
      ...draft,
      timeMs: Math.round(draft.timeMs),
      athlete: cleanAthlete(draft.athlete ?? ''),
    };
    const isPbAtSave = standing(run, useSprintsStore.getState().sprints).kind === 'pb';
    const saved = await storage.saveSprint({ ...run, isPbAtSave }, photoUri);
    editList((sprints) => [saved.sprint, ...without(sprints, run.id)].sort(newestFirst));
    advanceUsage({ sprintsUsed: saved.sprintsUsed });
    if (saved.photoError) {
      notify(
        `The time was saved, but not its photo. ${failureReason(saved.photoError)}`,
        'lasting',
      );
    }
  });

export const saveNote = (id: string, typed: string) =>
  change(async () => {
    const note = cleanNote(typed);
    await storage.saveNote(id, note);
    editList((sprints) => sprints.map((run) => (run.id === id ? { ...run, note } : run)));
  });

export const deleteSprint = (id: string) =>
  change(async () => {
    await storage.deleteSprint(id);
    editList((sprints) => without(sprints, id));
  });

export const deleteAllData = () =>
  change(async () => {
    changeSettings({ lastAthlete: null });
    // After a failure part of the way, the list must still show what is left.
    await storage.clearAll().finally(readList);
  });
