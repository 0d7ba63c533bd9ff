import { useEffect, useEffectEvent } from 'react';

/** Calls the latest callback every `periodMs`, or not at all while that is null. */
export function useInterval(callback: () => void, periodMs: number | null) {
  const call = useEffectEvent(callback);
  useEffect(() => {
    if (periodMs === null) return;
    const timer = setInterval(() => call(), periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
}
