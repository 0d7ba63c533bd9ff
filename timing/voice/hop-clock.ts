import { NS_PER_MS } from '@/constants/time';
import { nearestQuantile } from '@/utils/statistics';

import { HOP_MS, hops } from './hops';
import { Ring } from './ring';
import { KEPT_HOPS } from './sound';

const JITTER_REACH = hops(250);
const NS_PER_HOP = HOP_MS * NS_PER_MS;

/** Tells when a recent hop sounded, from the microphone's timestamps. */
export class HopClock {
  /** When hop 0 was, by each hop's own timestamp. Jitter shakes it and a gap shifts it. */
  private readonly originsNs = new Ring(KEPT_HOPS);

  addHop(timestampNs: number): void {
    this.originsNs.push(timestampNs - this.originsNs.length * NS_PER_HOP);
  }

  /** `hop` may have a fraction. The median evens out jitter and still follows a gap. */
  timeNs(hop: number): number {
    const whole = Math.round(hop);
    const nearby = this.originsNs.slice(whole - JITTER_REACH, whole + JITTER_REACH);
    return nearestQuantile(nearby, 0.5) + hop * NS_PER_HOP;
  }
}
