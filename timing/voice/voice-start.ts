import { SAMPLE_RATE } from '@/constants/audio';
import { NS_PER_MS, NS_PER_S } from '@/constants/time';
import type { Recogniser, VoiceEvents, VoiceStart } from '@/types/audio';

const HOP = 160;
const KEPT_HOPS = 100;
const WAIT_HOPS = 30;
const FALL_TO_END_NS = 160 * NS_PER_MS;

/** Finds each loud vowel, stamps its fall and has the recogniser confirm the word. */
export function createVoiceStart(recogniser: Recogniser, events: VoiceEvents): VoiceStart {
  let armed = false;
  let hops: { timeNs: number; power: number; samples: number[] }[] = [];
  let pending: number[] = [];
  let ignored = { fromNs: 0, toNs: 0 };
  let answers = Promise.resolve();
  let [low, band, energy, power, count, lastNs] = [0, 0, 0, 0, 0, 0];

  function addHop(timeNs: number) {
    power += 0.4 * (energy - power);
    hops = [...hops.slice(1 - KEPT_HOPS), { timeNs, power, samples: pending }];
    [pending, energy, lastNs] = [[], 0, timeNs];
    const floor = hops.map((hop) => hop.power).sort((a, b) => a - b)[hops.length >> 2] + 1e-9;
    if (++count % 10 === 0) events.onLevel(Math.min(1, Math.max(0, Math.log10(power / floor) / 3)));
    const at = hops.length - 1 - WAIT_HOPS;
    const peak = hops[at];
    if (!peak || peak.power < 6 * floor) return;
    if (hops.slice(Math.max(0, at - WAIT_HOPS)).some((hop) => hop.power > peak.power)) return;
    if (peak.timeNs >= ignored.fromNs && peak.timeNs <= ignored.toNs) return;
    const fall = hops.slice(at).findLast((hop) => hop.power > peak.power / 4) ?? peak;
    const endNs = fall.timeNs + FALL_TO_END_NS;
    const samples = Float32Array.from(hops.flatMap((hop) => hop.samples));
    const loudest = samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
    events.onBurst({ startNs: peak.timeNs - FALL_TO_END_NS, endNs });
    answers = answers
      .then(async () => {
        const clip = samples.map((value) => (0.5 * value) / loudest);
        if (armed && (await recogniser.isStart(clip)) && armed) events.onWord('START', endNs);
      })
      .catch((error: Error) => {
        if (armed) events.onError(error);
      });
  }

  const voiceStart: VoiceStart = {
    arm() {
      [armed, hops] = [true, []];
    },
    hear({ timestampNs, samples }) {
      for (let i = 0; armed && i < samples.length; i++) {
        low += 0.33 * band;
        band += 0.33 * (samples[i] - low - band);
        energy += band * band;
        if (pending.push(samples[i]) === HOP) addHop(timestampNs + (i / SAMPLE_RATE) * NS_PER_S);
      }
    },
    ignore(fromNs, toNs) {
      ignored = { fromNs, toNs };
    },
    settled: () => answers,
    finish() {
      voiceStart.hear({ timestampNs: lastNs, samples: new Float32Array(WAIT_HOPS * HOP) });
      return answers;
    },
    stop() {
      armed = false;
    },
  };
  return voiceStart;
}
