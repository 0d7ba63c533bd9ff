import type { Distance } from '@/constants/distances';
import type { Sprint, SprintDraft } from '@/types/sprint';

import { athleteKey } from './athlete';
import { toHundredths } from './format-time';

export const AVERAGED_RUNS = 5;

type Run = SprintDraft & Partial<Pick<Sprint, 'deletedAt'>>;

export type Standing = { kind: 'pb' } | { kind: 'gap'; bestMs: number } | { kind: 'not-counted' };

export const isCounted = (run: Run) =>
  run.finishMethod === 'auto' && run.countsForRecords && !run.deletedAt;

/** Stored dates are all in UTC, so they sort as text. */
export function newestFirst(a: Run, b: Run) {
  if (a.startedAt === b.startedAt) return a.id < b.id ? 1 : -1;
  return a.startedAt < b.startedAt ? 1 : -1;
}

/** Times are compared as they are shown, and a tie stays with whoever ran it first. */
function beats(run: Run, best: Run | null | undefined) {
  if (!best) return true;
  return (toHundredths(run.timeMs) - toHundredths(best.timeMs) || newestFirst(best, run)) < 0;
}

export function runsOf(sprints: readonly Sprint[], distance: Distance, athlete: string | null) {
  const key = athleteKey(athlete);
  return sprints.filter((run) => run.distance === distance && athleteKey(run.athlete) === key);
}

export function personalBest(
  sprints: readonly Sprint[],
  distance: Distance,
  athlete: string | null,
) {
  return runsOf(sprints, distance, athlete)
    .filter(isCounted)
    .reduce<Sprint | null>((best, run) => (beats(run, best) ? run : best), null);
}

/** The current PB of every athlete at every distance, in one pass. */
export function personalBestIds(sprints: readonly Sprint[]) {
  const bests = new Map<string, Sprint>();
  for (const run of sprints.filter(isCounted)) {
    const event = `${run.distance} ${athleteKey(run.athlete)}`;
    if (beats(run, bests.get(event))) bests.set(event, run);
  }
  return new Set([...bests.values()].map((run) => run.id));
}

/** How a draft or a saved run compares with the others. It is never compared with itself. */
export function standing(run: Run, otherRuns: readonly Sprint[]): Standing {
  if (!isCounted(run)) return { kind: 'not-counted' };
  const others = otherRuns.filter((other) => other.id !== run.id);
  const best = personalBest(others, run.distance, run.athlete);
  return best && toHundredths(best.timeMs) <= toHundredths(run.timeMs)
    ? { kind: 'gap', bestMs: best.timeMs }
    : { kind: 'pb' };
}

/** The mean of the latest counted runs, out of one athlete's runs at one distance. */
export function recentAverage(runs: readonly Sprint[]) {
  const latest = runs.filter(isCounted).sort(newestFirst).slice(0, AVERAGED_RUNS);
  if (latest.length === 0) return null;
  const totalMs = latest.reduce((sum, run) => sum + run.timeMs, 0);
  // Rounding here as well as for display would turn 12404.6 into 12.41.
  return { timeMs: Math.floor(totalMs / latest.length), count: latest.length };
}
