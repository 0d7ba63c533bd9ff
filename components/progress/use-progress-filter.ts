import { useState } from 'react';

import type { Distance } from '@/constants/distances';
import { useSettingsStore } from '@/store/settings-store';
import type { Sprint } from '@/types/sprint';
import { athleteKey, recentAthletes } from '@/utils/athlete';

type Filter = { distance: Distance; athlete: string | null };

/** Shows the latest run's distance and athlete until the user chooses, and again after a new run. */
export function useProgressFilter(sprints: Sprint[]) {
  const lastDistance = useSettingsStore((state) => state.settings.lastDistance);
  const [choice, setChoice] = useState<Filter & { latestThen: string }>();
  const latest = sprints.at(0);
  const latestNow = latest?.startedAt ?? '';

  const wanted: Filter =
    choice && latestNow <= choice.latestThen
      ? choice
      : (latest ?? { distance: lastDistance, athlete: null });
  const names = recentAthletes(sprints);
  const { distance } = wanted;
  // An athlete whose last run was deleted stays on screen, but no name outlives the whole history.
  const athlete =
    names.find((name) => athleteKey(name) === athleteKey(wanted.athlete)) ??
    (latest ? wanted.athlete : null);

  const choose = (patch: Partial<Filter>) =>
    setChoice({ distance, athlete, ...patch, latestThen: latestNow });
  /** Keeps what is shown, so that deleting or correcting the latest run does not move it. */
  const hold = () => choose({});
  return { distance, athlete, names, choose, hold };
}
