import type { Distance } from '@/constants/distances';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import type { Caller } from '@/types/start';

const RECOGNITION_OFFSET_NS = 150 * NS_PER_MS;
const SPEED_OF_SOUND_M_PER_S = 343;
const BLACKOUT_NS = 3 * NS_PER_S;
/** However late START is confirmed, the blackout must end before the fastest 50 m does. */
const LATEST_BLACKOUT_END_NS = 4.5 * NS_PER_S;
const RUN_TIMEOUT_NS = 120 * NS_PER_S;

export type Course = {
  distance: Distance;
  caller: Caller;
  /** From the start to the phone, in a straight line. */
  startMetres: number;
};

/** A sound that may have started the run: a confirmed word, an unconfirmed burst or the go tone. */
export type StartSound = {
  kind: 'word' | 'burst' | 'tone';
  /** When the word ended at the microphone, or the tone began at the speaker. */
  atNs: number;
};

/** Its limits are fixed when it is heard, so that correcting the course never drops a crossing. */
export type StartCue = StartSound & { blackoutEndNs: number; timeoutNs: number };

/** What the sound's travel adds to the time: negative when it travels from the phone to the runner. */
export function travelNs({ kind }: StartSound, { caller, startMetres }: Course) {
  const towardsPhone = kind !== 'tone' && caller === 'start';
  return ((towardsPhone ? startMetres : -startMetres) / SPEED_OF_SOUND_M_PER_S) * NS_PER_S;
}

export function startNsOf(sound: StartSound, course: Course) {
  const offsetNs = sound.kind === 'tone' ? 0 : RECOGNITION_OFFSET_NS;
  return sound.atNs - offsetNs - travelNs(sound, course);
}

export function createCue(sound: StartSound, course: Course, runningShownNs: number): StartCue {
  const startNs = startNsOf(sound, course);
  return {
    ...sound,
    blackoutEndNs: Math.min(runningShownNs + BLACKOUT_NS, startNs + LATEST_BLACKOUT_END_NS),
    timeoutNs: startNs + RUN_TIMEOUT_NS,
  };
}
