import { NS_PER_MS } from '@/constants/time';
import type { Attempt } from '@/timing/session/attempt';
import type { Timing } from '@/timing/session/timing';
import type { SprintDraft } from '@/types/sprint';

/** The facts of a run as they are stored. Its dates count from Ready, whatever the clock did since. */
export function describeRun(
  attempt: Attempt,
  timing: Timing,
): Omit<SprintDraft, 'id' | 'countsForRecords'> {
  const { distance, athlete, lineX, caller, startMetres } = attempt.setup;
  const dateOf = (atNs: number) =>
    new Date(attempt.armedEpochMs + (atNs - attempt.armedNs) / NS_PER_MS).toISOString();
  const byVoice = timing.cue.kind !== 'tone';
  return {
    distance,
    athlete,
    lineX,
    startMetres,
    timeMs: timing.timeMs,
    travelMs: timing.travelMs,
    startedAt: dateOf(timing.startNs),
    finishedAt: dateOf(timing.finishNs),
    finishMethod: timing.crossing ? 'auto' : 'manual',
    startMethod: byVoice ? 'voice' : 'countdown',
    caller: byVoice ? caller : null,
  };
}
