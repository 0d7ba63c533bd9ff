import { create } from 'zustand';

import { failureReason } from '@/services/storage/failure-reason';
import { readRecord, updateRecord } from '@/services/storage/records';
import { USAGE_KEY } from '@/services/storage/sprint-storage';
import { DEFAULT_USAGE, usageSchema, type Usage } from '@/types/usage';

import { notify } from './notice-store';

export const useUsageStore = create<{ usage: Usage }>(() => ({ usage: DEFAULT_USAGE }));

/** Usage only moves forward, whichever order its sources answer in. */
export function advanceUsage({ sprintsUsed = 0, tutorialDone = false }: Partial<Usage>) {
  useUsageStore.setState(({ usage }) => ({
    usage: {
      sprintsUsed: Math.max(usage.sprintsUsed, sprintsUsed),
      tutorialDone: usage.tutorialDone || tutorialDone,
    },
  }));
}

export async function loadUsage() {
  const { value, fault } = await readRecord(USAGE_KEY, usageSchema);
  if (value) advanceUsage(value);
  return fault;
}

export function finishTutorial() {
  advanceUsage({ tutorialDone: true });
  updateRecord(USAGE_KEY, usageSchema, (stored) => ({
    ...(stored ?? DEFAULT_USAGE),
    tutorialDone: true,
  })).catch((error) => notify(`The tutorial may show again. ${failureReason(error)}`, 'error'));
}
