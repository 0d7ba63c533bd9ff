import { PRESET_START_METRES } from '@/constants/distances';
import type { Settings } from '@/types/settings';

import type { Core } from './core';

/** The sample has an athlete of its own, so that it can never become the user's PB. */
export const SAMPLE_SETUP: Partial<Settings> = {
  lastDistance: 50,
  lastLineX: 0.5,
  lastAthlete: 'Sample runner',
  startMethod: 'voice',
  caller: 'start',
  startMetres: PRESET_START_METRES,
};

/** Plays the sample once for each arming or line test, when there is something to hear or see it. */
export function createSamplePlayback({ ports, get }: Core) {
  let playingFor: number | 'line-test' | null = null;

  function occasion() {
    const { sample, state, armedAt, microphone, lineTest, countdown } = get();
    if (!sample) return null;
    if (lineTest?.phase === 'waiting') return 'line-test';
    const begun = state === 'armed' ? microphone.open && !countdown : state !== 'idle';
    return begun ? armedAt : null;
  }

  return function sync() {
    const wanted = occasion();
    if (wanted === playingFor) return;
    playingFor = wanted;
    if (wanted === null) ports.sample?.rewind();
    else ports.sample?.play();
  };
}
