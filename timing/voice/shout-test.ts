import { NS_PER_S } from '@/constants/time';
import type { Shout, Voiceprint } from '@/types/audio';

export type ShoutGrade = 'clear' | 'faint' | 'missed';
export type HeardShout = Shout & { confirmed: boolean };

const SHOUTS = 3;
const LEAST_SCORE = 0.1;
const CLEAR_SNR_DB = 10;
const ALONE_NS = 0.5 * NS_PER_S;

/** Picks the three test shouts out of all that was heard, and gives what may be learnt from them. */
export function gradeShoutTest(heard: HeardShout[]): {
  grades: ShoutGrade[];
  voiceprints: Voiceprint[];
} {
  const standsAlone = (shout: HeardShout) =>
    heard.every((other) => other === shout || Math.abs(other.endNs - shout.endNs) > ALONE_NS);
  const shouts = heard
    .filter((shout) => shout.confirmed || (shout.score >= LEAST_SCORE && standsAlone(shout)))
    .sort((a, b) => b.score - a.score)
    .slice(0, SHOUTS)
    .sort((a, b) => a.endNs - b.endNs);
  const grade = (shout?: HeardShout): ShoutGrade => {
    if (!shout) return 'missed';
    return shout.confirmed && shout.snrDb >= CLEAR_SNR_DB ? 'clear' : 'faint';
  };
  return {
    grades: Array.from({ length: SHOUTS }, (_, i) => grade(shouts[i])),
    voiceprints: shouts.flatMap((shout) => shout.voiceprint ?? []),
  };
}
