import { canReadTracks, isRefusal, NS_PER_US, readTrack } from '@/services/browser-media';
import { nowNs } from '@/services/clock.web';
import type { CameraFault } from '@/types/camera';

import { createPictureReader, type FrameSink } from './browser-frames';

const WANTED: MediaTrackConstraints = {
  facingMode: 'environment',
  width: 1280,
  height: 720,
  frameRate: 120,
};
/** Rides out a busy page. More would use up the camera's own pool of buffers. */
const BUFFERED_FRAMES = 8;

const FAULTS: Record<string, CameraFault> = {
  NotFoundError: 'missing',
  NotReadableError: 'busy',
  AbortError: 'busy',
  OverconstrainedError: 'unsupported',
};

/** Holds or frees exposure, focus and white balance, on the few webcams that allow it. */
export function lockWebcam(track: MediaStreamTrack, locked: boolean) {
  const mode = locked ? 'manual' : 'continuous';
  // The browser skips any set in `advanced` that the camera cannot meet.
  const advanced = ['exposureMode', 'focusMode', 'whiteBalanceMode'].map((key) => ({
    [key]: mode,
  }));
  track.applyConstraints({ advanced }).catch(() => {});
}

async function deliverFrames(track: MediaStreamVideoTrack, sink: FrameSink, signal: AbortSignal) {
  const readPicture = createPictureReader();
  const processor = new MediaStreamTrackProcessor({ track, maxBufferSize: BUFFERED_FRAMES });
  // The camera's clock runs with the page's from another origin. No frame arrives before it is
  // taken, so the promptest one shows how far apart they are, however late the others come.
  let offsetNs = Infinity;
  await readTrack(track, processor, signal, async (video) => {
    const cameraNs = video.timestamp * NS_PER_US;
    offsetNs = Math.min(offsetNs, nowNs() - cameraNs);
    sink.show(video);
    sink.deliver({ ...(await readPicture(video)), timestampNs: cameraNs + offsetNs });
  });
}

/** Why a running camera ended: the browser itself gives no reason. */
async function causeOfLoss(): Promise<CameraFault> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state === 'denied') return 'denied';
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput') ? 'busy' : 'missing';
}

/** Runs until `signal` stops it, or resolves with what went wrong. */
export async function runWebcam(
  sink: FrameSink,
  signal: AbortSignal,
  onOpen: (track: MediaStreamTrack) => void,
): Promise<CameraFault | null> {
  if (!canReadTracks()) return 'unsupported';
  try {
    const [track] = (await navigator.mediaDevices.getUserMedia({ video: WANTED })).getVideoTracks();
    if (!signal.aborted) onOpen(track);
    await deliverFrames(track, sink, signal);
    return signal.aborted ? null : await causeOfLoss();
  } catch (error) {
    if (isRefusal(error)) return 'denied';
    if (error instanceof DOMException) return FAULTS[error.name] ?? 'failed';
    throw error;
  }
}
