import type { Permission } from '@/types/capture';

type Device = 'camera' | 'microphone';

export const NS_PER_US = 1000;

/** Tried without being refused. The browser reports "prompt" for a device that is not there. */
const notRefused = new Set<Device>();

export const isRefusal = (error: unknown) =>
  error instanceof DOMException && ['NotAllowedError', 'SecurityError'].includes(error.name);

export async function getPermission(device: Device): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: device });
  if (state !== 'prompt') return state;
  return notRefused.has(device) ? 'granted' : 'undetermined';
}

/** A missing or busy device counts as allowed, so that opening it goes on to name the cause. */
export async function requestPermission(device: Device): Promise<Permission> {
  const known = await getPermission(device);
  if (known !== 'undetermined') return known;
  try {
    const wanted = device === 'camera' ? { video: true } : { audio: true };
    for (const track of (await navigator.mediaDevices.getUserMedia(wanted)).getTracks()) {
      track.stop();
    }
  } catch (error) {
    if (isRefusal(error)) return 'denied';
  }
  notRefused.add(device);
  return 'granted';
}

/** Only Chromium hands over each frame and sample with its time, and only on a secure page. */
export const canReadTracks = () => isSecureContext && 'MediaStreamTrackProcessor' in globalThis;

/** Hands over each frame or block of samples until the track ends or `signal` stops it. */
export async function readTrack<Data extends VideoFrame | AudioData>(
  track: MediaStreamTrack,
  processor: MediaStreamTrackProcessor<Data>,
  signal: AbortSignal,
  onData: (data: Data) => void | Promise<void>,
) {
  const reader = processor.readable.getReader();
  const stop = () => {
    track.stop();
    reader.cancel().catch(() => {});
  };
  signal.addEventListener('abort', stop);
  try {
    while (!signal.aborted) {
      const { value } = await reader.read();
      if (!value) break;
      try {
        if (!signal.aborted) await onData(value);
      } finally {
        value.close();
      }
    }
  } finally {
    signal.removeEventListener('abort', stop);
    stop();
  }
}
