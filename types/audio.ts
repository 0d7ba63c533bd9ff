/** Mono samples from -1 to 1 at `SAMPLE_RATE`. */
export type AudioChunk = {
  /** When the first sample reached the microphone, on the timeline that the camera shares. */
  timestampNs: number;
  samples: Float32Array;
};

/** A stretch of voice-like sound, whatever was said. */
export type Burst = {
  startNs: number;
  /** Where the word would have ended, had it been START. */
  endNs: number;
};

/** Confirms a word. It never supplies a time. */
export type Recogniser = {
  /** Takes one clip at a time. Rejects only when recognition itself is broken. */
  isStart(samples: Float32Array): Promise<boolean>;
};

export type VoiceEvents = {
  onWord(word: 'START', endTimestampNs: number): void;
  /** Fires for START too, before `onWord`. */
  onBurst(burst: Burst): void;
  /** Loudness above the background from 0 to 1, about ten times a second. */
  onLevel(level: number): void;
  onError(error: Error): void;
};

export type VoiceStart = {
  arm(): void;
  hear(chunk: AudioChunk): void;
  /** Marks when one of the app's own tones sounds, so that it is not taken for a voice. */
  ignore(fromNs: number, toNs: number): void;
  /** Resolves once every clip sent so far has been answered. */
  settled(): Promise<void>;
  /** The audio has ended: closes a burst in progress, then waits like `settled`. */
  finish(): Promise<void>;
  /** No event follows, not even a late answer. */
  stop(): void;
};

export type VoiceFault =
  | 'microphone-denied'
  | 'microphone-unavailable'
  | 'speech-denied'
  | 'no-on-device-recogniser'
  | 'model-not-downloaded'
  | 'recogniser-failed';

export type ToneName = 'beep' | 'set' | 'go' | 'warning';
