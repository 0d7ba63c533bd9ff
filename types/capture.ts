import type { AudioChunk } from '@/types/audio';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** The sample sprint stands in for the camera and microphone, in the browser only. */
export type CaptureSource = 'device' | 'sample';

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
