import type { AudioChunk } from './audio';
import type { CameraProblem, CameraStatus } from './camera';

export type CheckName = 'frames' | 'dropped' | 'clocks' | 'tone' | 'bundled' | 'system';

/** A warning leaves timing right, and a failure does not. */
export type Finding =
  { grade: 'pass'; result: string } | { grade: 'warn' | 'fail'; result: string; advice: string };

export type Arrival<Value> = { value: Value; arrivedNs: number };

export type CameraTrial = { statuses: Arrival<CameraStatus>[] } | { problem: CameraProblem };

/** What the microphone heard around a go tone, and when the speaker says that it sounded. */
export type SoundTrial =
  | { chunks: Arrival<AudioChunk>[]; soundedNs: number | null }
  | { problem: 'denied' }
  | { problem: 'failed'; reason: string };

export type WordTrial =
  | { confirmed: boolean; answerMs: number }
  | { problem: 'denied' }
  | { problem: 'failed'; reason: string };
