import { NS_PER_MS } from '@/constants/time';
import type { Recogniser, Shout, VoiceEvents, Voiceprint, VoiceStart } from '@/types/audio';

import { createCandidateQueue } from './candidate-queue';
import { type Candidate, Listener } from './listener';
import { similarity, toVoiceprint } from './voiceprint';

type Options = {
  /** Asked in turn until one confirms, the bundled model first. */
  recognisers: Recogniser[];
  /** The runner's own shouts, read at each decision. */
  voiceprints: () => Voiceprint[];
  events: VoiceEvents;
};

/** A far stand sends the whole word back. A runner who heard no beep waits longer than this. */
const REPEAT_NS = 700 * NS_PER_MS;
const CONFIRMED = 0.5;
const SAME_VOICE = 0.95;

/** Times each spoken sound from its samples, and asks the recognisers only whether it was START. */
export function createVoiceStart({ recognisers, voiceprints, events }: Options): VoiceStart {
  const queue = createCandidateQueue(decide, (dropped) => report(dropped, unheard(dropped)));
  let listener: Listener | null = null;
  let lastWordNs = -Infinity;

  const unheard = ({ sound }: Candidate): Shout => ({ ...sound, score: 0, voiceprint: null });

  function report({ isVoice }: Candidate, shout: Shout): void {
    if (shout.score >= CONFIRMED) {
      lastWordNs = shout.endNs;
      events.onWord('START', shout.endNs, shout);
    } else if (isVoice) events.onBurst(shout);
  }

  async function decide(candidate: Candidate): Promise<void> {
    if (candidate.sound.endNs - lastWordNs < REPEAT_NS) return;
    const asker = listener;
    const shout = unheard(candidate);
    const failures: unknown[] = [];
    for (const recogniser of recognisers) {
      try {
        const { score, features } = await recogniser.recognise(candidate.clip);
        const print = features ? toVoiceprint(features) : null;
        const isOwn = print && voiceprints().some((own) => similarity(own, print) > SAME_VOICE);
        shout.score = Math.max(shout.score, isOwn ? Math.sqrt(score) : score);
        shout.voiceprint ??= print;
      } catch (cause) {
        failures.push(cause);
      }
      if (asker !== listener) return;
      if (shout.score >= CONFIRMED) break;
    }
    report(candidate, shout);
    if (asker !== listener || failures.length < recognisers.length) return;
    events.onError(failures[0] instanceof Error ? failures[0] : Error(String(failures[0])));
  }

  function stop(): void {
    listener = null;
    lastWordNs = -Infinity;
    queue.clear();
  }

  function arm(): void {
    stop();
    // Any handler may stop or re-arm, even in the middle of a chunk.
    const armed: Listener = new Listener({
      onLevel(level) {
        if (armed === listener) events.onLevel(level);
      },
      onCandidate(candidate) {
        if (armed === listener) queue.add(candidate);
      },
    });
    listener = armed;
  }

  return {
    arm,
    stop,
    hear: (chunk) => listener?.hear(chunk),
    ignore: (fromNs, toNs) => listener?.ownTones.expect(fromNs, toNs),
    settled: queue.settled,
    finish() {
      listener?.close();
      return queue.settled();
    },
  };
}
