import { NS_PER_MS } from '@/constants/time';

const MAX_LEAD_NS = 20 * NS_PER_MS;
const MAX_AGE_NS = 500 * NS_PER_MS;
const PATIENCE_NS = 2000 * NS_PER_MS;

/** Whether something that arrives at `nowNs` can have been captured at `stampNs`. */
export function stampFits(stampNs: number, nowNs: number): boolean {
  return stampNs - nowNs <= MAX_LEAD_NS && nowNs - stampNs <= MAX_AGE_NS;
}

/**
 * Judges a stream's timestamps as they arrive. One from the future is wrong at once. An old one may
 * only have waited for a busy JavaScript thread, so it is wrong only if the stream never catches up.
 */
export function createStampCheck() {
  let lateSinceNs: number | null = null;
  return (stampNs: number, nowNs: number): 'fits' | 'late' | 'wrong' => {
    if (stampFits(stampNs, nowNs)) {
      lateSinceNs = null;
      return 'fits';
    }
    lateSinceNs ??= nowNs;
    return stampNs < nowNs && nowNs - lateSinceNs < PATIENCE_NS ? 'late' : 'wrong';
  };
}
