import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { NS_PER_S } from '@/constants/time';
import { nowNs } from '@/services/clock';
import { handleCameraProblem } from '@/store/camera-events';
import {
  refreshCameraPermission,
  retryCamera,
  useCameraStore,
  wakeCamera,
} from '@/store/camera-store';
import { useSessionStore } from '@/store/session-store';
import { setLineTest, useCaptureSource } from '@/store/setup-store';

import { useInForeground } from './use-in-foreground';
import { useInterval } from './use-interval';

const CHECK_MS = 500;
const RETRY_MS = 2000;
const FIRST_FRAME_WITHIN_NS = 15 * NS_PER_S;
const NEXT_FRAME_WITHIN_NS = 3 * NS_PER_S;
const REST_AFTER_NS = 180 * NS_PER_S;

function useStallWatch(active: boolean, source: string) {
  const watch = useRef({ onSinceNs: 0, wasLate: false });
  useEffect(() => {
    watch.current = { onSinceNs: nowNs(), wasLate: false };
    useCameraStore.setState({ deliveredNs: null });
  }, [active, source]);

  useInterval(
    () => {
      const { deliveredNs } = useCameraStore.getState();
      const dueNs =
        deliveredNs === null
          ? watch.current.onSinceNs + FIRST_FRAME_WITHIN_NS
          : deliveredNs + NEXT_FRAME_WITHIN_NS;
      const late = nowNs() > dueNs;
      // After a long task this timer can run ahead of frames that are waiting, so look twice.
      if (late && watch.current.wasLate) handleCameraProblem('stalled');
      watch.current.wasLate = late;
    },
    active ? CHECK_MS : null,
  );
}

function restIfUnused() {
  if (nowNs() - useCameraStore.getState().usedNs < REST_AFTER_NS) return;
  useCameraStore.setState({ resting: true });
  setLineTest(null);
}

/** Whether the camera should run now. */
export function useCameraPower() {
  const focused = useIsFocused();
  const inView = useInForeground() && focused;
  const source = useCaptureSource();
  const permission = useCameraStore((state) => state.permission);
  const problem = useCameraStore((state) => state.problem);
  const resting = useCameraStore((state) => state.resting);
  const needed = useSessionStore((session) => session.attempt?.watching ?? false);
  const active =
    inView && (source === 'sample' || permission === 'granted') && !problem && !resting;

  useEffect(() => {
    if (!inView) return;
    void refreshCameraPermission();
    retryCamera();
    wakeCamera();
  }, [inView, source, needed]);

  useStallWatch(active, source);
  useInterval(restIfUnused, active && !needed ? CHECK_MS : null);
  // Nobody is at the phone to try again while it is armed.
  useInterval(retryCamera, problem && needed ? RETRY_MS : null);
  // A browser's permission changes without the page leaving the foreground.
  useInterval(refreshCameraPermission, inView && permission === 'denied' ? RETRY_MS : null);
  return active;
}
