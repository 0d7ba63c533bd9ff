import { SprintCapture } from '@/modules/sprint-capture';

/** The timeline of frames, samples and tones. Changing the phone's clock does not move it. */
export function nowNs(): number {
  return SprintCapture.nowNs();
}
