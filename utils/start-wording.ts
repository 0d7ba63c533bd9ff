import { MAX_COUNTDOWN_S } from '@/constants/countdown';
import { PRESET_START_METRES } from '@/constants/distances';
import type { Settings } from '@/types/settings';
import type { Sprint } from '@/types/sprint';

import { formatSeconds, formatWait } from './format-time';
import { roundMetres } from './start-metres';

const WALKING_M_PER_S = 1.2;
const GETTING_SET_S = 20;

export const describeWait = (seconds: number) =>
  seconds < 60
    ? `${seconds} s`
    : seconds % 60 === 0
      ? `${seconds / 60} min`
      : `${formatWait(seconds)} min`;

/** Long enough to walk to the start and get set, in tens of seconds. */
export const walkingWaitS = (startMetres: number) =>
  Math.min(MAX_COUNTDOWN_S, Math.ceil((startMetres / WALKING_M_PER_S + GETTING_SET_S) / 10) * 10);

export const countdownOf = ({ countdownS, startMetres, lastDistance }: Settings) =>
  countdownS ?? walkingWaitS(startMetres[lastDistance]);

const describeMetres = (metres: number) => `${roundMetres(metres)}\u00A0m`;

export function describeGo(settings: Settings) {
  const metres = settings.startMetres[settings.lastDistance];
  const waitS = countdownOf(settings);
  const when = `Go sounds ${describeWait(waitS)} after Ready`;
  if (metres === 0) return `${when}.`;
  const verdict = waitS < metres / WALKING_M_PER_S ? 'too soon' : 'time enough';
  return `${when}: ${verdict} to walk ${describeMetres(metres)}.`;
}

/** A distance that the user has changed is named, because every time depends on it. */
export function nameStartChoice({ startMethod, caller, startMetres, lastDistance }: Settings) {
  const metres = startMetres[lastDistance];
  const shouter = caller === 'start' ? 'I shout START' : 'Coach shouts START';
  const name = startMethod === 'countdown' ? 'Countdown' : shouter;
  return metres === PRESET_START_METRES[lastDistance]
    ? name
    : `${name}, ${describeMetres(metres)} away`;
}

export function describeStartChoice({ caller, startMetres, lastDistance }: Settings) {
  const metres = startMetres[lastDistance];
  if (metres === 0) return 'The start is beside the phone';
  return caller === 'start'
    ? `Shout from the start, ${describeMetres(metres)} away`
    : `Shout from the phone to the start, ${describeMetres(metres)} away`;
}

export function describeStartUsed({ caller, startMetres }: Pick<Sprint, 'caller' | 'startMetres'>) {
  const how = { start: 'Runner called START', phone: 'START called at the phone' };
  const place = startMetres === 0 ? 'at the phone' : `${describeMetres(startMetres)} away`;
  return `${caller ? how[caller] : 'Countdown'}, start ${place}`;
}

export function describeTravel({
  travelMs,
  startMetres,
  caller,
}: Pick<Sprint, 'travelMs' | 'startMetres' | 'caller'>) {
  if (travelMs === 0) return 'Start at the phone: nothing added for sound';
  const amount = `${formatSeconds(Math.abs(travelMs))} s`;
  return caller === 'start'
    ? `Includes ${amount} for your voice to travel ${describeMetres(startMetres)}`
    : `${amount} taken off for the ${caller ? 'call' : 'tone'} to travel ${describeMetres(startMetres)}`;
}
