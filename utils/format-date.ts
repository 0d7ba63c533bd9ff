import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

type Moment = string | number;

export const formatShortDate = (moment: Moment) =>
  format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy');

export const formatDay = (moment: Moment) => format(moment, 'EEEE d MMMM yyyy');

export const formatTimeOfDay = (moment: Moment) => format(moment, 'HH:mm');
