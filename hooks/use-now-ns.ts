import { useState } from 'react';

import { NS_PER_S, TICK_MS } from '@/constants/time';
import { nowNs } from '@/services/clock';

import { useInterval } from './use-interval';

/** The present, refreshed for display only: no result is taken from it. */
export function useNowNs() {
  const [shownNs, setShownNs] = useState(nowNs);
  useInterval(() => setShownNs(nowNs()), TICK_MS);
  return shownNs;
}

export function useSecondsUntil(deadlineNs: number) {
  return Math.max(0, Math.ceil((deadlineNs - useNowNs()) / NS_PER_S));
}
