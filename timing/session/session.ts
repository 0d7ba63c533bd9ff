import { NS_PER_S } from '@/constants/time';

import type { Attempt, RunSetup } from './attempt';
import { applyToAttempt, type AttemptEvent } from './attempt-events';
import { judge, type Outcome } from './outcome';
import { startNsOf } from './start-cue';
import { findUnconfirmedRun } from './unconfirmed';

export const DISARM_AFTER_NS = 300 * NS_PER_S;

export type SessionState = {
  state: 'idle' | 'armed' | 'running' | 'result';
  armedAt: number | null;
  startMonotonicNs: number | null;
  endMonotonicNs: number | null;
  attempt: Attempt | null;
  outcome: Outcome | null;
  /** A run whose START was not confirmed. It outlasts its attempt, until it is used or dismissed. */
  offer: Attempt | null;
};

export type SessionEvent =
  | AttemptEvent
  | { type: 'arm'; setup: RunSetup; nowNs: number; epochMs: number }
  | { type: 'cancel' }
  | { type: 'accept-offer' }
  | { type: 'dismiss-offer' };

function describe(attempt: Attempt | null, offer: Attempt | null): SessionState {
  const outcome = attempt && judge(attempt);
  const cue = outcome?.cue ?? attempt?.cues.at(-1);
  return {
    state: !attempt ? 'idle' : outcome ? 'result' : cue ? 'running' : 'armed',
    armedAt: attempt?.armedNs ?? null,
    startMonotonicNs: attempt && cue ? startNsOf(cue, attempt.setup) : null,
    endMonotonicNs: outcome?.finishNs ?? null,
    attempt,
    outcome,
    offer,
  };
}

export const IDLE_SESSION = describe(null, null);

function arm({ setup, nowNs, epochMs }: Extract<SessionEvent, { type: 'arm' }>): Attempt {
  return {
    setup,
    armedNs: nowNs,
    armedEpochMs: epochMs,
    countdownEndsNs: null,
    cues: [],
    bursts: [],
    crossings: [],
    movedNs: null,
    stoppedNs: null,
    watching: true,
    choice: null,
  };
}

function applyWhileActive(session: SessionState, attempt: Attempt, event: AttemptEvent) {
  const waiting = session.state === 'armed' && attempt.countdownEndsNs === null;
  if (waiting && event.type === 'tick' && event.nowNs >= attempt.armedNs + DISARM_AFTER_NS) {
    return describe(null, session.offer);
  }

  const next = applyToAttempt(attempt, event);
  if (next === attempt) return session;
  if (session.state !== 'armed') return describe(next, session.offer);
  // A late confirmation withdraws this attempt's own offer, but not an earlier attempt's.
  const earlierOffer = session.offer?.armedNs === attempt.armedNs ? null : session.offer;
  return describe(next, findUnconfirmedRun(next) ?? earlierOffer);
}

/** The whole state machine. Returns the same session when the event changes nothing. */
export function applyToSession(session: SessionState, event: SessionEvent): SessionState {
  const { state, attempt, offer } = session;
  const betweenRuns = state === 'idle' || state === 'armed';
  switch (event.type) {
    case 'arm':
      return state === 'idle' || state === 'result' ? describe(arm(event), offer) : session;
    case 'cancel':
      return describe(null, offer);
    case 'accept-offer':
      return offer && betweenRuns ? describe(offer, null) : session;
    case 'dismiss-offer':
      // Without its bursts, the attempt cannot make the same offer again.
      return describe(attempt && { ...attempt, bursts: [] }, null);
    default:
      return attempt ? applyWhileActive(session, attempt, event) : session;
  }
}
