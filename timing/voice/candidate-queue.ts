import type { Candidate } from './listener';

/** Holds all of "ready, set, start", and keeps the beep prompt when the recogniser is slow. */
const MAX_WAITING = 3;

function leastPromisingFirst(a: Candidate, b: Candidate): number {
  return Number(a.isVoice) - Number(b.isVoice) || a.sound.snrDb - b.sound.snrDb;
}

/** Hands candidates to `check` one at a time, oldest first. */
export function createCandidateQueue(
  check: (candidate: Candidate) => Promise<void>,
  onDropped: (candidate: Candidate) => void,
) {
  let waiting: Candidate[] = [];
  let working: Promise<void> | null = null;

  async function work(): Promise<void> {
    try {
      for (let next = waiting.shift(); next; next = waiting.shift()) await check(next);
    } finally {
      working = null;
    }
  }

  return {
    add(candidate: Candidate): void {
      waiting.push(candidate);
      if (waiting.length > MAX_WAITING) {
        const [dropped] = [...waiting].sort(leastPromisingFirst);
        waiting = waiting.filter((other) => other !== dropped);
        onDropped(dropped);
      }
      working ??= work();
    },
    clear(): void {
      waiting = [];
    },
    async settled(): Promise<void> {
      await working;
    },
  };
}
