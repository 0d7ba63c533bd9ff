import { NS_PER_S } from '@/constants/time';
import type { Doubt, Evidence, Finish, Rep, RepSetup, Start } from '@/types/rep';

import type { Expectation } from './expectation';
import { isMisfit, slowestMs } from './fit';
import { isMuchSlower, judge, type Verdict } from './judge';
import {
  createRep,
  finishNsOf,
  inOrder,
  showing,
  shownPairing,
  wasSaved,
  withEvidence,
} from './rep';
import { isConfirmed } from './start';

/** With their pictures, these keep a rep under 600 KB. */
export const MAX_CROSSINGS = 4;
export const MAX_FILMS = 2;
const MAX_STARTS = { confirmed: 4, bursts: 3 };
/** Two windows of frames can overlap, and then both report the same person. */
const SAME_PERSON = { withinNs: 0.1 * NS_PER_S, size: 0.1, speed: 0.15 };

/** A rep that may still take evidence. */
export type OpenRep = Rep & { evidence: Evidence };

export type Circumstances = {
  /** For a new rep. */
  setup: RepSetup;
  epochMs: number;
  newId(): string;
  expect(of: RepSetup | Rep): Expectation;
  movedNs: number | null;
  /** From an earlier start only a finish that fits is taken: the user has moved on from it. */
  armedNs: number;
  /** Whether there is room for a rep that no beep has promised. */
  hasRoom: boolean;
};

/** Until a crossing fits or the user acts, a rep is a stand-in whose starts are still running. */
const holdsItsStarts = (rep: OpenRep) =>
  rep.evidence.pinned || wasSaved(rep) || !isMisfit(rep.doubts);

/** No new rep can start before this, so no time ever spans two sprints. */
export const spentUntilNs = (open: OpenRep[]) =>
  Math.max(...open.filter(holdsItsStarts).map(({ evidence }) => finishNsOf(evidence)));

const isSamePerson = (a: Finish, b: Finish) =>
  a.direction === b.direction &&
  Math.abs(a.atNs - b.atNs) < SAME_PERSON.withinNs &&
  Math.abs(a.size / b.size - 1) < SAME_PERSON.size &&
  Math.abs(a.speedMps / b.speedMps - 1) < SAME_PERSON.speed;

function doubtsOf({ best, rivals }: Verdict, movedNs: number | null): Doubt[] {
  const doubts = [...best.doubts];
  if (rivals.some(({ start }) => start !== best.start)) doubts.push('several-starts');
  if (rivals.some(({ crossing }) => crossing !== best.crossing)) doubts.push('several-crossings');
  if (movedNs !== null && movedNs <= best.crossing.atNs) doubts.push('camera-moved');
  return doubts;
}

/** Keeps what is shown and the likeliest of the rest, without the passers-by. */
function trim(evidence: Evidence, { readings }: Verdict): Evidence {
  const shown = shownPairing(evidence);
  const worthKeeping = readings.filter(
    ({ crossing, fits }) => fits || !shown.crossing || !isMuchSlower(crossing, shown.crossing),
  );
  const ranked = [shown, ...worthKeeping];
  const crossings = [...new Set(ranked.flatMap(({ crossing }) => crossing ?? []))];
  // A START that fits no time now may fit once the distance is corrected.
  const starts = [
    ...new Set([...ranked.map(({ start }) => start), ...evidence.starts.filter(isConfirmed)]),
  ];
  return {
    ...evidence,
    starts: [
      ...starts.filter(isConfirmed).slice(0, MAX_STARTS.confirmed),
      ...starts.filter((start) => !isConfirmed(start)).slice(0, MAX_STARTS.bursts),
    ].sort((a, b) => a.atNs - b.atNs),
    crossings: crossings
      .slice(0, MAX_CROSSINGS)
      .map((crossing, rank) => (rank < MAX_FILMS ? crossing : { ...crossing, filmMs: null })),
  };
}

/** Null if the crossing changes nothing. */
function revise(rep: OpenRep, starts: Start[], crossing: Finish, given: Circumstances): Rep | null {
  const known = rep.evidence.starts;
  const unknown = starts.filter(({ atNs }) => known.every((start) => start.atNs !== atNs));
  const grown = {
    ...rep.evidence,
    starts: [...known, ...unknown].sort((a, b) => a.atNs - b.atNs),
    crossings: [...rep.evidence.crossings, crossing],
  };
  const verdict = judge(grown, rep, given.expect(rep));
  if (!verdict) return null;
  const keepsTime = grown.pinned || verdict.best.crossing.key === grown.crossingKey;
  const shown = grown.pinned ? grown : { ...grown, ...showing(verdict.best) };
  const revised = withEvidence(rep, trim(shown, verdict));
  if (keepsTime && !revised.evidence?.crossings.some(({ key }) => key === crossing.key))
    return null;

  if (!grown.pinned && !wasSaved(rep)) {
    const doubts = inOrder(doubtsOf(verdict, given.movedNs));
    return { ...revised, doubts, status: doubts.length > 0 ? 'to-check' : 'pending' };
  }
  const contenders = [verdict.best, ...verdict.rivals];
  if (keepsTime && !contenders.some((one) => one.crossing === crossing && one.fits)) return revised;
  return { ...revised, status: 'to-check', doubts: inOrder([...rep.doubts, 'several-crossings']) };
}

/** The earlier rep that a crossing suits best, if it came in time for any. */
function findHolder(crossing: Finish, open: OpenRep[], given: Circumstances) {
  const claims = open.filter(holdsItsStarts).flatMap((rep) => {
    const best = judge({ ...rep.evidence, crossings: [crossing] }, rep, given.expect(rep))?.best;
    const inTime =
      best && (rep.evidence.stoppedNs !== null || best.timeMs <= slowestMs(rep.distance));
    return inTime ? { rep, cost: best.cost } : [];
  });
  return claims.reduce<(typeof claims)[number] | null>(
    (best, claim) => (best && best.cost < claim.cost ? best : claim),
    null,
  );
}

/** Gives a crossing to the one rep that it belongs to, old or new, and returns that rep. */
export function assignCrossing(
  crossing: Finish,
  starts: Start[],
  open: OpenRep[],
  given: Circumstances,
): Rep | null {
  const seen = open.flatMap(({ evidence }) => evidence.crossings);
  if (seen.some((other) => isSamePerson(crossing, other))) return null;

  const fromNs = spentUntilNs(open);
  const free = starts.filter(({ atNs }) => atNs > fromNs && atNs < crossing.atNs);
  const sightings = { starts: free, crossings: [crossing], stoppedNs: null };
  const fresh = judge(sightings, given.setup, given.expect(given.setup));
  const holder = findHolder(crossing, open, given);

  if (fresh && (fresh.best.fits || fresh.best.start.atNs >= given.armedNs)) {
    const { start, fits, cost } = fresh.best;
    if ((fits && isConfirmed(start)) || cost <= (holder?.cost ?? Infinity)) {
      const standIn = open.find(
        (rep) =>
          !holdsItsStarts(rep) &&
          free.some(
            ({ atNs }) =>
              atNs === rep.evidence.startAtNs &&
              (atNs === start.atNs || (fits && atNs > start.atNs)),
          ),
      );
      if (standIn) return revise(standIn, free, crossing, given);
      if (!isConfirmed(start) && !given.hasRoom) return null;
      const evidence = {
        ...sightings,
        ...showing(fresh.best),
        epochMs: given.epochMs,
        pinned: false,
      };
      return createRep(
        given.newId(),
        given.setup,
        trim(evidence, fresh),
        doubtsOf(fresh, given.movedNs),
      );
    }
  }
  return holder && revise(holder.rep, [], crossing, given);
}
