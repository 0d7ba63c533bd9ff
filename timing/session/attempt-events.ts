import { NS_PER_S } from '@/constants/time';
import type { Shout } from '@/types/audio';
import type { Crossing } from '@/types/camera';

import { isListening, type Attempt, type Pairing, type RunSetup } from './attempt';
import { judge } from './outcome';
import { createCue, type StartSound } from './start-cue';
import { findUnconfirmedRun } from './unconfirmed';

/** A crossing is reported some time after it happened, so one just before Stop still counts. */
const REPORTING_DELAY_NS = 2 * NS_PER_S;
/** Two windows of frames can overlap, and then both report the same person. */
const SAME_CROSSING_NS = 0.3 * NS_PER_S;
/** Each holds a whole frame. */
export const MAX_KEPT_CROSSINGS = 12;

export type AttemptEvent =
  | { type: 'countdown'; endsNs: number | null }
  | { type: 'word'; endNs: number; nowNs: number }
  | { type: 'go-tone'; soundedNs: number }
  | { type: 'burst'; burst: Shout }
  | { type: 'crossing'; crossing: Crossing }
  | { type: 'camera-moved'; atNs: number }
  | { type: 'tick'; nowNs: number }
  | { type: 'stop'; nowNs: number }
  | { type: 'settle' }
  | { type: 'choose'; pairing: Pairing }
  | { type: 'correct'; changes: Partial<RunSetup> };

function addCue(attempt: Attempt, sound: StartSound, runningShownNs: number): Attempt {
  const cues = [...attempt.cues, createCue(sound, attempt.setup, runningShownNs)];
  return { ...attempt, countdownEndsNs: null, cues: cues.sort((a, b) => a.atNs - b.atNs) };
}

function addCrossing(attempt: Attempt, crossing: Crossing): Attempt {
  const isSame = (kept: Crossing) =>
    Math.abs(kept.timestampNs - crossing.timestampNs) < SAME_CROSSING_NS;
  if (attempt.crossings.some(isSame)) return attempt;

  const crossings = [...attempt.crossings, crossing].sort((a, b) => a.timestampNs - b.timestampNs);
  const grown = { ...attempt, crossings };
  if (crossings.length <= MAX_KEPT_CROSSINGS) return grown;

  const outcomes = [grown, findUnconfirmedRun(grown)].flatMap((run) => (run && judge(run)) ?? []);
  const candidates = outcomes.flatMap((outcome) => outcome.candidates);
  const unusedBy = (timings: Pairing[]) => (kept: Crossing) =>
    timings.every((timing) => timing.crossing !== kept);
  const spare = crossings.find(unusedBy(candidates)) ?? crossings.find(unusedBy(outcomes));
  return { ...attempt, crossings: crossings.filter((kept) => kept !== spare) };
}

function tick(attempt: Attempt, nowNs: number): Attempt {
  const endNs = attempt.stoppedNs ?? attempt.cues.at(-1)?.timeoutNs ?? Infinity;
  if (nowNs < endNs) return attempt;
  const watching = nowNs < endNs + REPORTING_DELAY_NS;
  return watching && attempt.stoppedNs !== null
    ? attempt
    : { ...attempt, stoppedNs: endNs, watching };
}

/** Returns the same attempt when the event changes nothing. */
export function applyToAttempt(attempt: Attempt, event: AttemptEvent): Attempt {
  if (event.type === 'choose') return { ...attempt, choice: event.pairing };
  if (event.type === 'correct')
    return { ...attempt, setup: { ...attempt.setup, ...event.changes } };
  if (!attempt.watching) return attempt;

  const { armedNs, cues, countdownEndsNs, stoppedNs } = attempt;
  switch (event.type) {
    case 'countdown':
      return cues.length === 0 ? { ...attempt, countdownEndsNs: event.endsNs } : attempt;
    case 'word':
      return isListening(attempt) && event.endNs >= armedNs
        ? addCue(attempt, { kind: 'word', atNs: event.endNs }, event.nowNs)
        : attempt;
    case 'go-tone':
      return countdownEndsNs === null
        ? attempt
        : addCue(attempt, { kind: 'tone', atNs: event.soundedNs }, event.soundedNs);
    case 'burst':
      return { ...attempt, bursts: [...attempt.bursts, event.burst] };
    case 'crossing':
      return event.crossing.timestampNs <= (stoppedNs ?? Infinity)
        ? addCrossing(attempt, event.crossing)
        : attempt;
    case 'camera-moved':
      return { ...attempt, movedNs: attempt.movedNs ?? event.atNs };
    case 'tick':
      return tick(attempt, event.nowNs);
    case 'stop': {
      const timeoutNs = cues.at(-1)?.timeoutNs;
      if (timeoutNs === undefined || stoppedNs !== null) return attempt;
      return { ...attempt, stoppedNs: Math.min(event.nowNs, timeoutNs) };
    }
    case 'settle':
      return judge(attempt) ? { ...attempt, watching: false } : attempt;
  }
}
