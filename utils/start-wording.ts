import { MAX_COUNTDOWN_S } from '@/constants/countdown';
import type { Settings } from '@/types/settings';
import type { Sprint } from '@/types/sprint';

import { formatSeconds, formatWait } from './format-time';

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

const describePlace = (metres: number) =>
  metres === 0 ? 'start at the phone' : `start ${metres}\u00A0m away`;

export function describeStartChoice(settings: Settings) {
  const { startMethod, caller, startMetres, lastDistance } = settings;
  const where = describePlace(startMetres[lastDistance]);
  if (startMethod === 'countdown')
    return `${describeWait(countdownOf(settings))} countdown, ${where}`;
  return `${caller === 'start' ? 'Runner calls' : 'Called at phone'}, ${where}`;
}

export function describeStartUsed({ caller, startMetres }: Pick<Sprint, 'caller' | 'startMetres'>) {
  const how = { start: 'Runner called START', phone: 'START called at the phone' };
  return `${caller ? how[caller] : 'Countdown'}, ${describePlace(startMetres)}`;
}

export function describeTravel({
  travelMs,
  startMetres,
  caller,
}: Pick<Sprint, 'travelMs' | 'startMetres' | 'caller'>) {
  if (travelMs === 0) return 'Start at the phone: nothing added for sound';
  const amount = `${formatSeconds(Math.abs(travelMs))} s`;
  return caller === 'start'
    ? `Includes ${amount} for your voice to travel ${startMetres}\u00A0m`
    : `${amount} taken off for the ${caller ? 'call' : 'tone'} to travel ${startMetres}\u00A0m`;
}
