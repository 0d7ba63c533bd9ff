import { WORLD_RECORD_MS, type Distance } from '@/constants/distances';
import { NS_PER_MS } from '@/constants/time';

import type { Attempt, Pairing } from './attempt';
import { startNsOf, travelNs } from './start-cue';

const POSSIBLE_PERCENT_OF_RECORD = 90;

export type Timing = Pairing & {
  startNs: number;
  finishNs: number;
  timeMs: number;
  /** The signed part of `timeMs` that is the sound's travel. */
  travelMs: number;
};

export const isPossibleTime = (timeMs: number, distance: Distance) =>
  timeMs * 100 >= WORLD_RECORD_MS[distance] * POSSIBLE_PERCENT_OF_RECORD;

export const isSamePairing = (a: Pairing, b: Pairing) =>
  a.cue.atNs === b.cue.atNs && a.crossing === b.crossing;

export function timeFrom({ setup }: Attempt, pairing: Pairing, finishNs: number): Timing {
  const startNs = startNsOf(pairing.cue, setup);
  return {
    ...pairing,
    startNs,
    finishNs,
    timeMs: Math.round((finishNs - startNs) / NS_PER_MS),
    // Adding zero turns a negative zero into a plain one.
    travelMs: Math.round(travelNs(pairing.cue, setup) / NS_PER_MS) + 0,
  };
}
