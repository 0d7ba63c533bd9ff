import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import type { Shout } from '@/types/audio';
import type { Start } from '@/types/rep';

import { slowestMs } from './fit';
import { createStart, isConfirmed, RUN_TIMEOUT_NS, type Course } from './start';

/** A crossing is reported some time after it happened. */
export const REPORTING_DELAY_NS = 2 * NS_PER_S;
/** Voices closer than this are one phrase: "ready, set", talk or cheering. */
const PHRASE_GAP_NS = 2 * NS_PER_S;
/** "Ready, set, START". A longer phrase is talk. */
const LONGEST_CALL = 3;
/** A sound that scores this much was nearly confirmed. */
const LIKELY_SCORE = 0.3;
/** Talk scores less than this, so such a sound is kept even in the middle of it. */
const POSSIBLE_SCORE = 0.1;

/** A recent sound, with where it stood in its phrase. */
export type Heard = { start: Start; position: number; followed: boolean };

export const addConfirmed = (heard: Heard[], start: Start): Heard[] => [
  // A voice and a go tone never compete: the later one is what the runner went on.
  ...heard.filter((one) => (one.start.kind === 'tone') === (start.kind === 'tone')),
  { start, position: 1, followed: false },
];

export function addBurst(heard: Heard[], shout: Shout, course: Course): Heard[] {
  if (heard.some(({ start }) => start.kind === 'tone')) return heard;
  const { startNs, endNs, score, unclear, voiceprint } = shout;
  const sound = { kind: 'burst', atNs: endNs, unclear } as const;
  const start = createStart(
    { ...sound, shout: { score, voiceprint, standsAlone: false } },
    course,
    endNs,
  );
  const previous = heard.findLast(
    (one) =>
      !isConfirmed(one.start) && one.start.atNs < endNs && startNs - one.start.atNs < PHRASE_GAP_NS,
  );
  return [
    ...heard.map((one) => (one === previous ? { ...one, followed: true } : one)),
    { start, position: (previous?.position ?? 0) + 1, followed: false },
  ];
}

/** The sounds that a runner may have gone on, oldest first. Running talk is left out. */
export function possibleStarts(heard: Heard[]): Start[] {
  const starts = heard.flatMap(({ start, position, followed }) => {
    if (!start.shout) return start;
    const endsCall = !followed && position <= LONGEST_CALL;
    const { score } = start.shout;
    if (!endsCall && score < POSSIBLE_SCORE) return [];
    const standsAlone = endsCall && (position === 1 || score >= LIKELY_SCORE);
    return { ...start, shout: { ...start.shout, standsAlone } };
  });
  return starts.sort((a, b) => a.atNs - b.atNs);
}

/** Drops the sounds that no crossing can end any more. Returns the same list if there are none. */
export function forgetOld(heard: Heard[], nowNs: number, spentUntilNs: number, course: Course) {
  const fittingNs = Math.min(RUN_TIMEOUT_NS, slowestMs(course.distance) * NS_PER_MS);
  const isLive = ({ start }: Heard) => {
    const awaitsAnyFinish = isConfirmed(start) && start.atNs > spentUntilNs;
    return nowNs < start.atNs + (awaitsAnyFinish ? RUN_TIMEOUT_NS : fittingNs) + REPORTING_DELAY_NS;
  };
  return heard.every(isLive) ? heard : heard.filter(isLive);
}
