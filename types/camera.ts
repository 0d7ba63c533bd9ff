/** The sample at column x and row y is `data[y * bytesPerRow + x * bytesPerSample]`. */
export type Plane = {
  data: Uint8Array;
  bytesPerRow: number;
  bytesPerSample: number;
};

/**
 * An upright, unmirrored YUV 4:2:0 picture. Rows may be padded, and `cb` and `cr` may be two views
 * of one interleaved buffer. A camera's buffers die with the frame, so whoever keeps one copies it.
 */
export type Frame = {
  /** When it was exposed, on the timeline that the microphone shares. */
  timestampNs: number;
  width: number;
  height: number;
  /** Whether luma spans 0 to 255 rather than 16 to 235. */
  fullRange: boolean;
  luma: Plane;
  cb: Plane;
  cr: Plane;
};

export type Sensitivity = 'low' | 'medium' | 'high';

export type FinishLine = {
  /** From 0 at the frame's left edge to 1 at its right edge. */
  lineX: number;
  sensitivity: Sensitivity;
};

export type Crossing = {
  /** When the front of the torso reached the line. */
  timestampNs: number;
  /** False for a walker, such as the runner coming back to the phone. */
  atRunningSpeed: boolean;
  /** The frame nearest the crossing. It owns its buffers. */
  photo: Frame;
};

/** What the app asks of the frame thread. */
export type WatchRequest = FinishLine & {
  /** Whether to look for crossings. The scene is monitored either way. */
  watching: boolean;
  /** A new number takes the present view as the one that "camera moved" is judged against. */
  placement: number;
};

export type CameraStatus = {
  timestampNs: number;
  width: number;
  height: number;
  /** Measured from the timestamps. */
  fps: number;
  lowLight: boolean;
};

export type CameraFault = 'denied' | 'missing' | 'busy' | 'unsupported' | 'bad-clock' | 'failed';

/** A stall is noticed by the app, not reported by the camera. */
export type CameraProblem = CameraFault | 'stalled';
