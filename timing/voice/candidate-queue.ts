import type { Candidate } from './candidate';

/** Holds all of "ready, set, start", and keeps the beep prompt when the recogniser is slow. */
const MAX_WAITING = 3;

function leastPromisingFirst(a: Candidate, b: Candidate): number {
  return Number(a.isVoice) - Number(b.isVoice) || a.snrDb - b.snrDb;
}

/** Hands candidates to `check` one at a time, oldest first. */
export function createCandidateQueue<T extends Candidate>(
  check: (candidate: T) => Promise<void>,
  onDropped: (candidate: T) => void,
) {
  let waiting: T[] = [];
  let working: Promise<void> | null = null;

  async function work(): Promise<void> {
    try {
      for (let next = waiting.shift(); next; next = waiting.shift()) await check(next);
    } finally {
      working = null;
    }
  }

  return {
    add(candidate: T): void {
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
