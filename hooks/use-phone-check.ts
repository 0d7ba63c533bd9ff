import { useEffect, useState } from 'react';

import type { FeedListener } from '@/services/phone-check/camera-trial';
import { CHECKS, runChecks, type Findings } from '@/services/phone-check/run-checks';

export function usePhoneCheck() {
  const [round, setRound] = useState(0);
  const [findings, setFindings] = useState<Findings>({});
  const [feed, setFeed] = useState<FeedListener | null>(null);

  useEffect(() => {
    if (round === 0) return;
    const stopper = new AbortController();
    void runChecks({
      signal: stopper.signal,
      runFeed: setFeed,
      report: (found) => setFindings((known) => ({ ...known, ...found })),
    });
    return () => stopper.abort();
  }, [round]);

  return {
    findings,
    /** Set while the camera is to run. */
    feed,
    started: round > 0,
    /** The check in progress, if any. */
    current: round > 0 ? CHECKS.find((name) => !findings[name]) : undefined,
    start() {
      setFindings({});
      setRound(round + 1);
    },
  };
}
