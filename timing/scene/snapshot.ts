import type { Frame, Plane } from '@/types/camera';

function copyPlane(plane: Plane): Plane {
  'worklet';
  return { ...plane, data: plane.data.slice() };
}

/** A frame that outlives the camera's buffers. */
export function takeSnapshot(frame: Frame): Frame {
  'worklet';
  return {
    ...frame,
    luma: copyPlane(frame.luma),
    cb: copyPlane(frame.cb),
    cr: copyPlane(frame.cr),
  };
}
