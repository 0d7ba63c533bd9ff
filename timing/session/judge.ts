import type { Finish } from '@/types/rep';

import type { Expectation } from './expectation';
import { DECISIVE_COST } from './fit';
import { listReadings, type Reading, type Sightings } from './readings';
import { isConfirmed, type Course } from './start';

const MUCH_SLOWER = 2 / 3;
/** A dead heat needs no tap. */
const SAME_TIME_MS = 10;

export type Verdict = {
  best: Reading;
  /** The other readings that fit about as well. */
  rivals: Reading[];
  /** All that are worth offering, the likeliest first. */
  readings: Reading[];
};

export const isMuchSlower = (crossing: Finish, other: Finish) =>
  crossing.speedMps < other.speedMps * MUCH_SLOWER;

/** Whether a reading may be shown, or raise a doubt, rather than only be offered. */
function contends({ start, crossing, cost }: Reading, all: Reading[]) {
  // A jogger who follows a clean run fits a slow run of the same distance all too well.
  const outrun = all.some(
    (other) =>
      isMuchSlower(crossing, other.crossing) &&
      (cost === Infinity || (other.doubts.length === 0 && other.crossing.atNs < crossing.atNs)),
  );
  if (outrun) return false;
  return (
    isConfirmed(start) ||
    start.shout?.standsAlone ||
    !all.some((other) => other.fits && isConfirmed(other.start))
  );
}

const likeliestFirst = (a: Reading, b: Reading) =>
  a.cost === b.cost ? a.crossing.atNs - b.crossing.atNs : a.cost - b.cost;

/** Null while no crossing can be timed. */
export function judge(sightings: Sightings, course: Course, expected: Expectation): Verdict | null {
  const readings = listReadings(sightings, course, expected).sort(likeliestFirst);
  const [best = readings.at(0), ...others] = readings.filter((one) => contends(one, readings));
  if (!best) return null;
  const rivals = others.filter(
    ({ cost, fits, timeMs }) =>
      cost - best.cost <= DECISIVE_COST &&
      (fits || !best.fits) &&
      Math.abs(timeMs - best.timeMs) > SAME_TIME_MS,
  );
  return { best, rivals, readings };
}
