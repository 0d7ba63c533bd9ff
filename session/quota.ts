import { FREE_REPS_TO_CHECK, FREE_SPRINTS } from '@/constants/pro';
import type { Rep } from '@/types/rep';

import type { LogbookState } from './logbook';

/** Why a free user's next rep would not be kept. */
export type Limit = 'no-free-sprints' | 'too-many-to-check';

const owesSprint = (rep: Rep) => rep.ordinal === null && !rep.sample;

/** Counts the reps that are on their way to using one, too. */
function sprintsLeft({ reps, sprintsUsed }: LogbookState, besides?: Rep) {
  const promised = reps.filter(
    (rep) => owesSprint(rep) && rep.status !== 'to-check' && rep.id !== besides?.id,
  );
  return FREE_SPRINTS - sprintsUsed - promised.length;
}

export const canSaveFree = (rep: Rep, log: LogbookState) =>
  !owesSprint(rep) || sprintsLeft(log, rep) > 0;

export function freeLimit(log: LogbookState): Limit | null {
  if (sprintsLeft(log) <= 0) return 'no-free-sprints';
  const toCheck = log.toCheck.filter((rep) => !rep.sample);
  return toCheck.length >= FREE_REPS_TO_CHECK ? 'too-many-to-check' : null;
}
