import { NS_PER_MS } from '@/constants/time';

/** The page's clock, which the webcam, the microphone and the sample are all stamped on. */
export function nowNs(): number {
  return performance.now() * NS_PER_MS;
}
