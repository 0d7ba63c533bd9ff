import type { FrameEvent } from '@/timing/frame-pipeline';
import type { AudioChunk } from '@/types/audio';
import type { CameraFault, WatchRequest } from '@/types/camera';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The sample sprint stands in for the camera and microphone, in the browser only. */
export type CaptureSource = 'device' | 'sample';

/** The feed fills its parent, cropping the picture evenly on both sides ("cover"). */
export type CameraFeedProps = {
  source: CaptureSource;
  active: boolean;
  request: WatchRequest;
  /** Holds exposure and focus, so that a runner does not change them. */
  locked: boolean;
  onEvent(event: FrameEvent): void;
  /** Also fires when a running camera is taken away. Turning `active` off and on tries again. */
  onFault(fault: CameraFault): void;
};

export type MicrophoneListener = {
  onChunk(chunk: AudioChunk): void;
  /** A call or another app took the microphone. No chunk follows. */
  onLost(): void;
};

export type OpenMicrophone = (
  source: CaptureSource,
  listener: MicrophoneListener,
) => Promise<{ close(): void }>;

export type SampleSprint = {
  /** Plays from its first moment into the feed and the open microphone. */
  play(): void;
  /** Goes back to holding its first frame. */
  rewind(): void;
};
