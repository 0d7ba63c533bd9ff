import { WORLD_RECORD_MS } from '@/constants/distances';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import type { Crossing } from '@/types/camera';

import type { Attempt } from './attempt';
import { createCue } from './start-cue';
import { isPossibleTime, timeFrom, type Timing } from './timing';

const BURST_MERGE_GAP_NS = 250 * NS_PER_MS;
/** Three times the world record is a jog. A burst from longer ago was not this run's start. */
const SLOWEST_MULTIPLE_OF_RECORD = 3;
/** Nobody gives up waiting for the beep sooner than this. */
const SOONEST_REPEAT_NS = 1.5 * NS_PER_S;

const burstCues = ({ bursts, setup }: Attempt) =>
  bursts
    .filter(
      ({ endNs }, index) => (bursts[index + 1]?.startNs ?? Infinity) - endNs >= BURST_MERGE_GAP_NS,
    )
    .map(({ endNs }) => createCue({ kind: 'burst', atNs: endNs }, setup, endNs));

/** The time from each voice-like burst that fits the distance. */
function timeFromBursts(attempt: Attempt, crossing: Crossing) {
  const { distance } = attempt.setup;
  return burstCues(attempt)
    .filter((cue) => crossing.timestampNs <= cue.timeoutNs)
    .map((cue) => timeFrom(attempt, { cue, crossing }, crossing.timestampNs))
    .filter(
      ({ timeMs }) =>
        isPossibleTime(timeMs, distance) &&
        timeMs <= WORLD_RECORD_MS[distance] * SLOWEST_MULTIPLE_OF_RECORD,
    );
}

/** The runner may have shouted again unheard. Any cheer looks the same, so these raise no doubt. */
export function findUnconfirmedRepeats(attempt: Attempt, { cue, crossing }: Timing) {
  if (cue.kind !== 'word' || !crossing) return [];
  return timeFromBursts(attempt, crossing).filter(
    (repeat) => repeat.cue.atNs >= cue.atNs + SOONEST_REPEAT_NS,
  );
}

/** A run made while still armed, as an attempt of its own that starts from unconfirmed bursts. */
export function findUnconfirmedRun(attempt: Attempt): Attempt | null {
  const armedUntilNs = attempt.cues[0]?.atNs ?? Infinity;
  const timings = attempt.crossings
    .filter((crossing) => crossing.speedMps >= 1.9 && crossing.timestampNs < armedUntilNs)
    .flatMap((crossing) => timeFromBursts(attempt, crossing));
  if (timings.length === 0) return null;

  return {
    ...attempt,
    cues: burstCues(attempt).filter(({ atNs }) => timings.some(({ cue }) => cue.atNs === atNs)),
    crossings: attempt.crossings.filter((kept) =>
      timings.some(({ crossing }) => crossing === kept),
    ),
    countdownEndsNs: null,
    stoppedNs: null,
    watching: false,
    choice: null,
  };
}
