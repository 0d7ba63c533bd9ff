import type { Sprint } from '@/types/sprint';

import { toHundredths } from './format-time';
import { isCounted, newestFirst } from './records';

/** More dots than this would run into each other on a phone. */
export const MAX_TREND_POINTS = 40;
const MAX_SECTIONS = 4;
/** In steps. The chart cuts a dot in half on its lowest rule, so the fastest stays above it. */
const FOOT_ROOM = 0.16;
const STEPS_MS = [50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000];

/** `x` runs from 0 at the first run's date to 1 at the last's. */
export type TrendPoint = { run: Sprint; x: number };

/** The fastest run of each equal period. */
function thin(points: TrendPoint[]) {
  const fastest = new Map<number, TrendPoint>();
  for (const point of points) {
    const period = Math.round(point.x * (MAX_TREND_POINTS - 1));
    const best = fastest.get(period);
    if (!best || toHundredths(point.run.timeMs) < toHundredths(best.run.timeMs)) {
      fastest.set(period, point);
    }
  }
  return [...fastest.values()];
}

/** Round times, lowest first, that enclose all the given ones. */
function ticksAround(timesMs: number[]) {
  const [least, most] = [Math.min(...timesMs), Math.max(...timesMs)];
  const stepsBelow = (step: number) => Math.max(0, Math.floor(least / step - FOOT_ROOM));
  const sectionsAt = (step: number) => Math.ceil(most / step) - stepsBelow(step);
  const step = STEPS_MS.find((candidate) => sectionsAt(candidate) <= MAX_SECTIONS) ?? most;
  const lowest = stepsBelow(step) * step;
  return Array.from({ length: Math.max(1, sectionsAt(step)) + 1 }, (_, i) => lowest + i * step);
}

/** The counted runs of one athlete at one distance, laid out against date. Null without any. */
export function trendOf(runs: readonly Sprint[]) {
  const counted = runs.filter(isCounted).sort(newestFirst).reverse();
  if (counted.length === 0) return null;
  const from = Date.parse(counted[0].startedAt);
  const to = Date.parse(counted[counted.length - 1].startedAt);
  const all = counted.map((run) => ({
    run,
    x: to === from ? 0.5 : (Date.parse(run.startedAt) - from) / (to - from),
  }));
  const thinned = all.length > MAX_TREND_POINTS;
  const points = thinned ? thin(all) : all;
  return { from, to, points, thinned, ticksMs: ticksAround(points.map(({ run }) => run.timeMs)) };
}

export type Trend = NonNullable<ReturnType<typeof trendOf>>;
