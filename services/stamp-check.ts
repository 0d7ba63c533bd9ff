import { NS_PER_MS } from '@/constants/time';

const MAX_LEAD_NS = 20 * NS_PER_MS;
const MAX_AGE_NS = 500 * NS_PER_MS;
const PATIENCE_NS = 2000 * NS_PER_MS;
/** However long the thread was busy between two arrivals, it uses up only this much patience. */
const MAX_STEP_NS = 250 * NS_PER_MS;

/** Whether something that arrives at `nowNs` can have been captured at `stampNs`. */
export function stampFits(stampNs: number, nowNs: number): boolean {
  return stampNs - nowNs <= MAX_LEAD_NS && nowNs - stampNs <= MAX_AGE_NS;
}

/**
 * Judges a stream's timestamps as they arrive. One from the future is wrong at once. An old one may
 * only have waited for a busy JavaScript thread, so it is wrong only if the stream never catches up.
 */
export function createStampCheck() {
  let lastArrivalNs = Infinity;
  let lateForNs = 0;
  return (stampNs: number, nowNs: number): 'fits' | 'late' | 'wrong' => {
    const waitedNs = Math.min(Math.max(nowNs - lastArrivalNs, 0), MAX_STEP_NS);
    lastArrivalNs = nowNs;
    if (stampFits(stampNs, nowNs)) {
      lateForNs = 0;
      return 'fits';
    }
    lateForNs += waitedNs;
    return stampNs < nowNs && lateForNs < PATIENCE_NS ? 'late' : 'wrong';
  };
}
