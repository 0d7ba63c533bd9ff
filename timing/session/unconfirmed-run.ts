import { WORLD_RECORD_MS } from '@/constants/distances';
import { NS_PER_MS } from '@/constants/time';
import type { Burst } from '@/types/audio';
import type { Crossing } from '@/types/camera';

import type { Attempt } from './attempt';
import { isPossibleTime, timeFrom } from './outcome';
import { createCue, type StartCue } from './start-cue';

const BURST_MERGE_GAP_NS = 250 * NS_PER_MS;
/** Three times the world record is a jog. A burst from longer ago was not this run's start. */
const SLOWEST_MULTIPLE_OF_RECORD = 3;

const endsOfMerged = (bursts: Burst[]) =>
  bursts
    .filter(
      ({ endNs }, index) => (bursts[index + 1]?.startNs ?? Infinity) - endNs >= BURST_MERGE_GAP_NS,
    )
    .map(({ endNs }) => endNs);

/** A run made while still armed, as an attempt of its own that starts from unconfirmed bursts. */
export function findUnconfirmedRun(attempt: Attempt): Attempt | null {
  const { setup } = attempt;
  const fits = (cue: StartCue, crossing: Crossing) => {
    const { timeMs } = timeFrom(attempt, { cue, crossing }, crossing.timestampNs);
    return (
      isPossibleTime(timeMs, setup.distance) &&
      timeMs <= WORLD_RECORD_MS[setup.distance] * SLOWEST_MULTIPLE_OF_RECORD &&
      crossing.timestampNs <= cue.timeoutNs
    );
  };

  const armedUntilNs = attempt.cues[0]?.atNs ?? Infinity;
  const runners = attempt.crossings.filter(
    (crossing) => crossing.atRunningSpeed && crossing.timestampNs < armedUntilNs,
  );
  const cues = endsOfMerged(attempt.bursts)
    .map((atNs) => createCue({ kind: 'burst', atNs }, setup, atNs))
    .filter((cue) => runners.some((crossing) => fits(cue, crossing)));
  if (cues.length === 0) return null;

  const crossings = runners.filter((crossing) => cues.some((cue) => fits(cue, crossing)));
  return {
    ...attempt,
    cues,
    crossings,
    bursts: [],
    countdownEndsNs: null,
    stoppedNs: null,
    watching: false,
    choice: null,
  };
}
