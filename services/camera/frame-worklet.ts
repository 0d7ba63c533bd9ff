import type { FramePlane, Frame as CameraFrame } from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

import { NS_PER_S } from '@/constants/time';
import {
  createFramePipeline,
  processFrame,
  type FrameEvent,
  type FramePipeline,
} from '@/timing/frame-pipeline';
import type { CrossingWindow } from '@/timing/finish/watcher';
import type { CameraFault, Frame, Plane, WatchRequest } from '@/types/camera';

import { type Parcel, takeParcel } from './window-parcels';

// The worklets here are at module level, each before its callers: a worklet captures what it uses
// when it is defined, and React Compiler rewrites those inside a component or hook.

const PULSE_NS = 0.25 * NS_PER_S;

export type FrameOrders = {
  /** Counts the camera's starts, so that what an earlier one left in flight can be told apart. */
  stream: number;
  request: WatchRequest;
  /** How far the camera's clock is ahead of the timeline. Until it is known, no frame is used. */
  leadNs: number | null;
};

export type FrameMessage =
  /** A timestamp on the camera's own clock, for the app's thread to hold against the timeline. */
  | { kind: 'pulse'; cameraNs: number }
  | { kind: 'event'; event: FrameEvent }
  | { kind: 'parcel'; parcel: Parcel }
  | { kind: 'fault'; fault: CameraFault };

type ThreadState = {
  stream: number;
  lastNs: number;
  pulseNs: number;
  pipeline: FramePipeline;
  unsent: CrossingWindow[];
};

/** Captured values are copies, so what must last from frame to frame lives on the runtime. */
function threadState(stream: number): ThreadState {
  'worklet';
  const runtime = globalThis as { sprintFrameState?: ThreadState };
  if (runtime.sprintFrameState?.stream !== stream) {
    // The pipeline outlasts a stop, so that a phone moved in the meantime is noticed.
    const pipeline = runtime.sprintFrameState?.pipeline ?? createFramePipeline();
    runtime.sprintFrameState = {
      stream,
      lastNs: -Infinity,
      pulseNs: -Infinity,
      pipeline,
      unsent: [],
    };
  }
  return runtime.sprintFrameState;
}

function viewPlane(plane: FramePlane, firstByte: number, bytesPerSample: number): Plane {
  'worklet';
  const data = new Uint8Array(plane.getPixelBuffer(), firstByte);
  return { data, bytesPerRow: plane.bytesPerRow, bytesPerSample };
}

/** Android has no pixel stride to read, but gives a plane's width as row stride / pixel stride. */
function viewStridedPlane(plane: FramePlane): Plane {
  'worklet';
  return viewPlane(plane, 0, Math.round(plane.bytesPerRow / plane.width));
}

/** iOS has two planes, with Cb and Cr taking turns in the second. Android has three. */
function viewFrame(frame: CameraFrame, timestampNs: number): Frame | null {
  'worklet';
  const format = frame.pixelFormat;
  if (frame.orientation !== 'up' || frame.isMirrored || !format.startsWith('yuv-420-8-bit')) {
    return null;
  }
  const planes = frame.getPlanes();
  const interleaved = planes.length === 2;
  return {
    timestampNs,
    width: frame.width,
    height: frame.height,
    fullRange: format === 'yuv-420-8-bit-full',
    luma: viewPlane(planes[0], 0, 1),
    cb: interleaved ? viewPlane(planes[1], 0, 2) : viewStridedPlane(planes[1]),
    cr: interleaved ? viewPlane(planes[1], 1, 2) : viewStridedPlane(planes[2]),
  };
}

function takeFrame(
  frame: CameraFrame,
  cameraNs: number,
  orders: FrameOrders,
  send: (message: FrameMessage) => void,
) {
  'worklet';
  const state = threadState(orders.stream);
  if (cameraNs === state.lastNs) return;
  if (!(cameraNs > state.lastNs)) return send({ kind: 'fault', fault: 'bad-clock' });
  state.lastNs = cameraNs;
  // A jump forwards also sends a pulse, ahead of anything that its frame leads to.
  if (cameraNs - state.pulseNs >= PULSE_NS) {
    state.pulseNs = cameraNs;
    send({ kind: 'pulse', cameraNs });
  }
  if (orders.leadNs === null) return;
  const picture = viewFrame(frame, cameraNs - orders.leadNs);
  if (!picture) return send({ kind: 'fault', fault: 'unsupported' });
  processFrame(state.pipeline, picture, orders.request, (event) => {
    if (event.kind === 'window') state.unsent.push(event.window);
    else send({ kind: 'event', event });
  });
  if (state.unsent.length > 0) send({ kind: 'parcel', parcel: takeParcel(state.unsent) });
}

export function createFrameWorklet(
  sharedOrders: Synchronizable<FrameOrders | null>,
  nsPerTick: number,
  receive: (stream: number, message: FrameMessage) => void,
) {
  return (frame: CameraFrame) => {
    'worklet';
    const orders = sharedOrders.getBlocking();
    if (!orders) return frame.dispose();
    const send = (message: FrameMessage) => scheduleOnRN(receive, orders.stream, message);
    try {
      takeFrame(frame, frame.timestamp * nsPerTick, orders, send);
    } catch (error) {
      // VisionCamera only logs what is thrown here, and the runner would finish unseen.
      send({ kind: 'fault', fault: 'failed' });
      throw error;
    } finally {
      frame.dispose();
    }
  };
}
