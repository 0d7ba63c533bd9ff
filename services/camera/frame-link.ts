import { Platform } from 'react-native';
import { createSynchronizable } from 'react-native-worklets';

import { NS_PER_S } from '@/constants/time';
import { SprintCapture } from '@/modules/sprint-capture';
import { nowNs } from '@/services/clock';
import { createStampCheck, stampFits } from '@/services/stamp-check';
import type { FrameEvent } from '@/timing/frame-pipeline';
import type { CameraFault, WatchRequest } from '@/types/camera';

import { createFrameWorklet, type FrameMessage, type FrameOrders } from './frame-worklet';
import { joinParcels, type Parcel } from './window-parcels';

const NS_PER_TICK = Platform.OS === 'ios' ? NS_PER_S : 1;

type Listener = { onEvent(event: FrameEvent): void; onFault(fault: CameraFault): void };

/**
 * How far the camera's clock may be ahead of the timeline. An Android camera uses one of two clocks.
 * The one that it names comes first, and the other is for a camera that names the wrong one.
 */
function possibleLeadsNs(cameraId: string): number[] {
  if (Platform.OS === 'ios') return [0];
  const bootLeadNs = SprintCapture.bootClockLeadNs();
  return SprintCapture.cameraUsesBootClock(cameraId) ? [bootLeadNs, 0] : [0, bootLeadNs];
}

/** The app's end of the frame thread. It passes events on only while their times can be right. */
export function createFrameLink(firstRequest: WatchRequest) {
  const sharedOrders = createSynchronizable<FrameOrders | null>(null);
  let request = firstRequest;
  let stream = 0;
  let leadNs: number | null = null;
  let receive: ((message: FrameMessage) => void) | null = null;

  function publish() {
    sharedOrders.setBlocking(receive && { stream, request: { ...request }, leadNs });
  }

  function close() {
    receive = null;
    publish();
  }

  /** Call it at each start of the camera: the phone may have slept since the last. */
  function open(cameraId: string, listener: Listener) {
    const checkStamp = createStampCheck();
    let inDoubt = true;
    const held: FrameEvent[] = [];
    const parcels: Parcel[] = [];

    function fail(fault: CameraFault) {
      close();
      listener.onFault(fault);
    }

    function takePulse(cameraNs: number) {
      const arrivedNs = nowNs();
      const leadsNs = leadNs === null ? possibleLeadsNs(cameraId) : [leadNs];
      // If none fits, the largest lead makes the stamp oldest, and an old stamp gets more chances.
      const bestNs =
        leadsNs.find((one) => stampFits(cameraNs - one, arrivedNs)) ?? Math.max(...leadsNs);
      const verdict = checkStamp(cameraNs - bestNs, arrivedNs);
      if (verdict === 'wrong') return fail('bad-clock');
      inDoubt = verdict === 'late';
      if (!inDoubt && leadNs === null) {
        leadNs = bestNs;
        publish();
      }
    }

    function takeParcel(parcel: Parcel) {
      parcels.push(parcel);
      if (parcel.isLast) held.push({ kind: 'window', window: joinParcels(parcels.splice(0)) });
    }

    stream++;
    leadNs = null;
    receive = (message) => {
      if (message.kind === 'fault') return fail(message.fault);
      if (message.kind === 'pulse') takePulse(message.cameraNs);
      else if (message.kind === 'parcel') takeParcel(message.parcel);
      else held.push(message.event);
      if (receive && !inDoubt) held.splice(0).forEach((event) => listener.onEvent(event));
    };
    publish();
  }

  return {
    open,
    close,
    setRequest(next: WatchRequest) {
      request = next;
      publish();
    },
    onFrame: createFrameWorklet(sharedOrders, NS_PER_TICK, (from, message) => {
      if (from === stream) receive?.(message);
    }),
  };
}
