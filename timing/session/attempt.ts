import type { Shout } from '@/types/audio';
import type { Crossing } from '@/types/camera';

import type { Course, StartCue } from './start-cue';

export type RunSetup = Course & { athlete: string | null; lineX: number };

/** A start with the crossing that ends it, or with none when Stop or the timeout did. */
export type Pairing = { cue: StartCue; crossing: Crossing | null };

/** Everything heard and seen since Ready. The result is worked out from it, never kept in it. */
export type Attempt = {
  setup: RunSetup;
  armedNs: number;
  /** The wall clock at Ready. It dates the run and takes no part in its time. */
  armedEpochMs: number;
  countdownEndsNs: number | null;
  cues: StartCue[];
  bursts: Shout[];
  crossings: Crossing[];
  movedNs: number | null;
  /** When Stop or the timeout came. */
  stoppedNs: number | null;
  /** Whether new sounds and crossings are still taken in. */
  watching: boolean;
  choice: Pairing | null;
};

/** Once a countdown has begun, the go tone is the only start. */
export const isListening = ({ watching, stoppedNs, countdownEndsNs, cues }: Attempt) =>
  watching && stoppedNs === null && countdownEndsNs === null && cues[0]?.kind !== 'tone';
