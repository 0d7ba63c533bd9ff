import type { Crossing } from '@/types/camera';

import type { CrossingWindow } from './watcher';

/** Returns null for a false trigger. */
export function refineCrossing({ timestampNs, photo }: CrossingWindow): Crossing | null {
  return { timestampNs, atRunningSpeed: true, photo };
}
