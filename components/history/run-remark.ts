import type { Sprint } from '@/types/sprint';

/** Why a run is left out of PBs and averages, or null if it counts. */
export function runRemark(run: Sprint) {
  if (run.finishMethod === 'manual') return 'No auto finish';
  return run.countsForRecords ? null : 'Not counted';
}
