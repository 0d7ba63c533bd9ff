import { NS_PER_MS } from '@/constants/time';
import type { Recogniser, VoiceEvents, VoiceStart } from '@/types/audio';

import { createCandidateQueue } from './candidate-queue';
import { type Candidate, Listener } from './listener';

/** A far stand sends the whole word back. A runner who heard no beep waits longer than this. */
const REPEAT_NS = 700 * NS_PER_MS;

/** Times each spoken sound from its samples, and asks the recogniser only whether it was START. */
export function createVoiceStart(recogniser: Recogniser, events: VoiceEvents): VoiceStart {
  const queue = createCandidateQueue(confirm);
  let listener: Listener | null = null;
  let lastWordNs = -Infinity;

  async function confirm({ burst, isVoice, clip }: Candidate): Promise<void> {
    if (burst.endNs - lastWordNs < REPEAT_NS) return;
    const asker = listener;
    try {
      if (!(await recogniser.isStart(clip))) return;
    } catch (cause) {
      if (asker === listener) events.onError(cause instanceof Error ? cause : Error(String(cause)));
      return;
    }
    if (asker === listener && !isVoice) events.onBurst(burst);
    if (asker !== listener) return;
    lastWordNs = burst.endNs;
    events.onWord('START', burst.endNs);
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
        if (armed === listener && candidate.isVoice) events.onBurst(candidate.burst);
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
