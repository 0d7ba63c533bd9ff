import { CAMERA_PROBLEMS } from '@/constants/camera-problems';
import { nowNs } from '@/services/clock';
import { findCrossings } from '@/timing/finish/refine';
import type { FrameEvent } from '@/timing/frame-pipeline';
import type { CameraProblem, Crossing } from '@/types/camera';

import { useCameraStore } from './camera-store';
import { interruptSession } from './interruptions';
import { dispatch, useSessionStore } from './session-store';
import { setLineTest, useSetupStore } from './setup-store';
import { sound } from './sounds';

function handleCrossing(crossing: Crossing) {
  if (useSetupStore.getState().lineTest === 'waiting') setLineTest(crossing);
  else dispatch({ type: 'crossing', crossing });
}

function handleMove(atNs: number, placement: number) {
  const setup = useSetupStore.getState();
  if (setup.line !== 'placed' || setup.placement !== placement) return;
  useSetupStore.setState({ line: 'moved' });
  dispatch({ type: 'camera-moved', atNs });
  const { state } = useSessionStore.getState();
  if (state === 'armed' || state === 'running') sound('warning');
}

export function handleFrameEvent(event: FrameEvent) {
  if (event.kind === 'status') {
    useCameraStore.setState({ status: event.status, deliveredNs: nowNs() });
  } else if (event.kind === 'moved') {
    handleMove(event.timestampNs, event.placement);
  } else {
    findCrossings(event.window).forEach(handleCrossing);
  }
}

export function handleCameraProblem(problem: CameraProblem) {
  const wasDelivering = useCameraStore.getState().deliveredNs !== null;
  useCameraStore.setState({ problem, deliveredNs: null });
  // A retry that fails is no news, and must not sound the warning again.
  interruptSession(`${CAMERA_PROBLEMS[problem].title}.`, { audible: wasDelivering });
}
