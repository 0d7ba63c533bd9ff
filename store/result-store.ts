import { randomUUID } from 'expo-crypto';
import PQueue from 'p-queue';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { NS_PER_S } from '@/constants/time';
import { nowNs } from '@/services/clock';
import type { Attempt } from '@/timing/session/attempt';
import type { Outcome } from '@/timing/session/outcome';
import type { SprintDraft } from '@/types/sprint';
import { describeRun } from '@/utils/sprint-draft';

import { photoOf, releasePhotos } from './crossing-photos';
import { notify } from './notice-store';
import { useSessionStore } from './session-store';
import { deleteSprint, saveSprint } from './sprints-store';

const AUTO_SAVE_NS = 10 * NS_PER_S;

type ResultState = {
  unusedId: string;
  saved: SprintDraft[];
  autoSaveNs: number | null;
  /** The user has saved by a tap, with the doubts in view. */
  vouched: boolean;
  /** The user's answer to whether a too-fast run counts. */
  countsAnyway: boolean | null;
  error: string | null;
};

const FRESH: ResultState = {
  unusedId: '',
  saved: [],
  autoSaveNs: null,
  vouched: false,
  countsAnyway: null,
  error: null,
};

export const useResultStore = create<ResultState>(() => FRESH);

/** Saves and discards run one at a time, and those left over from a closed Result are dropped. */
const turns = new PQueue({ concurrency: 1 });
let resultsClosed = 0;

useSessionStore.subscribe(({ state }, before) => {
  if (state === before.state) return;
  if (state === 'result') {
    useResultStore.setState({
      ...FRESH,
      unusedId: randomUUID(),
      autoSaveNs: nowNs() + AUTO_SAVE_NS,
    });
  } else if (before.state === 'result') {
    resultsClosed += 1;
    releasePhotos();
  }
});

/** The shown run as it would be stored, and how that compares with what is stored. */
export function reviewResult(attempt: Attempt, outcome: Outcome, result: ResultState) {
  const run = describeRun(attempt, outcome);
  // Another time for the same stretch corrects the saved run, but a second sprint never replaces it.
  const stored = result.saved.find(
    ({ startedAt, finishedAt }) => startedAt < run.finishedAt && run.startedAt < finishedAt,
  );
  const tooFast = outcome.doubts.includes('too-fast');
  const draft = {
    ...run,
    id: stored?.id ?? result.unusedId,
    countsForRecords: !tooFast || result.countsAnyway === true,
  };
  return {
    draft,
    stored,
    upToDate: shallow(draft, stored),
    mustAskIfItCounts: tooFast && result.countsAnyway === null,
  };
}

export type Review = ReturnType<typeof reviewResult>;

function inTurn(failure: string, task: (review: Review, outcome: Outcome) => Promise<void>) {
  const askedAt = resultsClosed;
  return turns.add(async () => {
    const { attempt, outcome } = useSessionStore.getState();
    if (askedAt !== resultsClosed || !attempt || !outcome) return false;
    try {
      await task(reviewResult(attempt, outcome, useResultStore.getState()), outcome);
      useResultStore.setState({ error: null });
      return true;
    } catch (error) {
      useResultStore.setState({ error: `${failure} ${(error as Error).message}` });
      return false;
    }
  });
}

async function store({ draft, stored, upToDate }: Review, { crossing }: Outcome) {
  if (upToDate) return;
  const photoUri = crossing && (await photoOf(crossing));
  await saveSprint(draft, photoUri);
  useResultStore.setState(({ saved }) => ({
    saved: [...saved.filter((run) => run !== stored), draft],
    unusedId: randomUUID(),
  }));
  if (crossing && !photoUri)
    notify('The time was saved, but its photo could not be made.', 'lasting');
}

/** Resolves with whether the run is now stored. A failure is shown on Result. */
export function saveResult(countsAnyway = useResultStore.getState().countsAnyway) {
  useResultStore.setState({ autoSaveNs: null, vouched: true, countsAnyway });
  return inTurn('Not saved.', store);
}

/** Saves once, and only a run that is free of doubt. */
export function autoSaveResult() {
  const undoubted = useSessionStore.getState().outcome?.doubts.length === 0;
  if (!undoubted || useResultStore.getState().autoSaveNs === null) return;
  useResultStore.setState({ autoSaveNs: null });
  void inTurn('Not saved.', store);
}

/** Carries a correction into the run, if that is stored already. */
export function saveCorrection() {
  void inTurn('The correction was not saved.', async (review, outcome) => {
    if (review.stored && !review.mustAskIfItCounts) await store(review, outcome);
  });
}

export function discardResult() {
  useResultStore.setState({ autoSaveNs: null });
  return inTurn('Not deleted.', async ({ stored }) => stored && deleteSprint(stored.id));
}
