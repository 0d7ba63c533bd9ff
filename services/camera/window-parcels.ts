import type { CrossingWindow } from '@/timing/finish/watcher';
import type { Frame } from '@/types/camera';

/** Sending copies the pixels on the frame thread, which this many hold for about 3 ms. */
const PARCEL_BYTES = 5e6;

/** A window with only some of its frames. */
export type Parcel = { window: CrossingWindow; isLast: boolean };

/** Takes one camera frame's worth from the oldest of the windows that wait to be sent. */
export function takeParcel(waiting: CrossingWindow[]): Parcel {
  'worklet';
  const [window] = waiting;
  let bytes = 0;
  const take = (frames: Frame[]) => {
    let count = 0;
    for (const { luma, cb, cr } of frames) {
      const size = luma.data.length + cb.data.length + cr.data.length;
      if (bytes > 0 && bytes + size > PARCEL_BYTES) break;
      bytes += size;
      count++;
    }
    return frames.splice(0, count);
  };
  const part = { ...window, photos: take(window.photos), sketches: take(window.sketches) };
  const isLast = window.photos.length + window.sketches.length === 0;
  if (isLast) waiting.shift();
  return { window: part, isLast };
}

export const joinParcels = (parcels: Parcel[]): CrossingWindow => ({
  ...parcels[0].window,
  photos: parcels.flatMap(({ window }) => window.photos),
  sketches: parcels.flatMap(({ window }) => window.sketches),
});
