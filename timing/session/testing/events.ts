import { PRESET_START_METRES } from '@/constants/distances';

import { applyToSession, IDLE_SESSION } from '../session';

const ns = (seconds) => Math.round(seconds * 1e9);

export const arm = (distance = 100, course = {}, atS = 0) => ({
  type: 'arm',
  nowNs: ns(atS),
  epochMs: Date.UTC(2027, 0, 6, 10),
  setup: {
    distance,
    caller: 'start',
    startMetres: PRESET_START_METRES[distance],
    athlete: null,
    lineX: 0.5,
    ...course,
  },
});
export const word = (endS, answerDelayS = 0.3) => ({
  type: 'word',
  endNs: ns(endS),
  nowNs: ns(endS + answerDelayS),
});
export const burst = (startS, endS) => ({
  type: 'burst',
  burst: { startNs: ns(startS), endNs: ns(endS) },
});
export const run = (atS, speedMps = 8) => ({
  type: 'crossing',
  crossing: { timestampNs: ns(atS), speedMps, photo: {} },
});
export const walk = (atS) => run(atS, 1.4);
export const tick = (atS) => ({ type: 'tick', nowNs: ns(atS) });
export const stop = (atS) => ({ type: 'stop', nowNs: ns(atS) });
export const moved = (atS) => ({ type: 'camera-moved', atNs: ns(atS) });
export const countdown = (endsS) => ({ type: 'countdown', endsNs: ns(endsS) });
export const goTone = (atS) => ({ type: 'go-tone', soundedNs: ns(atS) });

export const play = (...events) => events.reduce(applyToSession, IDLE_SESSION);
