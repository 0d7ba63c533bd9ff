import type { Crossing } from '@/types/camera';

import type { Attempt } from './attempt';
import type { StartCue } from './start-cue';
import { isPossibleTime, isSamePairing, timeFrom, type Timing } from './timing';
import { findUnconfirmedRepeats } from './unconfirmed';

export type Doubt =
  'start-unconfirmed' | 'too-fast' | 'several-starts' | 'several-crossings' | 'camera-moved';

export type Outcome = Timing & {
  /** The weightiest first. */
  doubts: Doubt[];
  /** Every time that the run could have had, this one included. */
  candidates: Timing[];
};

const isWithinRun = (cue: StartCue, atNs: number) =>
  atNs >= cue.blackoutEndNs && atNs <= cue.timeoutNs;

function timingsOf(attempt: Attempt, crossing: Crossing): Timing[] {
  const atNs = crossing.timestampNs;
  const earlierCues = attempt.cues.filter((cue) => cue.atNs < atNs);
  const timings = earlierCues
    .filter((cue) => isWithinRun(cue, atNs))
    .map((cue) => timeFrom(attempt, { cue, crossing }, atNs));

  // A repeated START has its own blackout, but a stray one must not hide the real finish.
  const blackedOut = timings.at(-1)?.cue !== earlierCues.at(-1);
  return blackedOut
    ? timings.filter(({ timeMs }) => isPossibleTime(timeMs, attempt.setup.distance))
    : timings;
}

/** In order of crossing, then of start. */
function findCandidates(attempt: Attempt): Timing[] {
  const candidates: Timing[] = [];
  for (const crossing of attempt.crossings) {
    const walkingBack = candidates.length > 0 && crossing.speedMps < 1.9;
    if (!walkingBack) candidates.push(...timingsOf(attempt, crossing));
  }
  const { stoppedNs } = attempt;
  if (candidates.length > 0 || stoppedNs === null) return candidates;
  return attempt.cues
    .filter((cue) => stoppedNs <= cue.timeoutNs)
    .map((cue) => timeFrom(attempt, { cue, crossing: null }, stoppedNs));
}

/** The last start that has a timing among these, with its first crossing. */
const preferred = (timings: Timing[]) =>
  timings.reduce((best, next) => (next.cue.atNs > best.cue.atNs ? next : best));

function findDoubts(attempt: Attempt, shown: Timing, candidates: Timing[]): Doubt[] {
  const undecided = !attempt.choice || !isSamePairing(attempt.choice, shown);
  const applies: Record<Doubt, boolean> = {
    'start-unconfirmed': shown.cue.kind === 'burst',
    'too-fast': !!shown.crossing && !isPossibleTime(shown.timeMs, attempt.setup.distance),
    'several-starts':
      undecided && attempt.cues.some((cue) => cue !== shown.cue && cue.atNs < shown.finishNs),
    'several-crossings':
      undecided && candidates.some(({ crossing }) => crossing !== shown.crossing),
    'camera-moved': attempt.movedNs !== null && attempt.movedNs <= shown.finishNs,
  };
  return (Object.keys(applies) as Doubt[]).filter((doubt) => applies[doubt]);
}

/** What Result shows, or null while the run has no end. */
export function judge(attempt: Attempt): Outcome | null {
  const confirmed = findCandidates(attempt);
  if (confirmed.length === 0) return null;

  const { choice, setup } = attempt;
  const possible = confirmed.filter(
    ({ crossing, timeMs }) => crossing && isPossibleTime(timeMs, setup.distance),
  );
  const likeliest = preferred(possible.length > 0 ? possible : confirmed);
  const candidates = [...confirmed, ...findUnconfirmedRepeats(attempt, likeliest)];
  const shown = candidates.find((one) => choice && isSamePairing(one, choice)) ?? likeliest;
  return { ...shown, candidates, doubts: findDoubts(attempt, shown, candidates) };
}
