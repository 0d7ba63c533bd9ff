import { format } from 'date-fns/format';
import Papa from 'papaparse';

import type { Sprint } from '@/types/sprint';

import { athleteLabel } from './athlete';
import { formatSeconds } from './format-time';
import { newestFirst } from './records';

const COLUMNS = ['date', 'distance_m', 'time_s', 'athlete', 'finish_method', 'pb', 'note'];

/** Without it, Excel reads the file in the computer's legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The library's own pattern lets through a formula that has a line break in it. */
const FORMULA = /^[=+\-@\t\r]/;

/** Oldest first, dated in local time in the form that spreadsheets read as a date. */
export function sprintsToCsv(sprints: readonly Sprint[]) {
  const data = [...sprints]
    .sort((a, b) => newestFirst(b, a))
    .map((run) => [
      format(run.startedAt, 'yyyy-MM-dd HH:mm:ss'),
      run.distance,
      formatSeconds(run.timeMs),
      athleteLabel(run.athlete),
      run.finishMethod,
      run.isPbAtSave,
      run.note,
    ]);
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA });
}

export const csvFileName = (today: Date) => `sprints-${format(today, 'yyyy-MM-dd')}.csv`;
