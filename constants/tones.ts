/** The notes in `hz` follow one another and share the duration evenly. */
export const TONES = {
  beep: { hz: [1000], durationMs: 150 },
  set: { hz: [660], durationMs: 300 },
  go: { hz: [1320], durationMs: 500 },
  finish: { hz: [1760], durationMs: 250 },
  warning: { hz: [880, 587], durationMs: 800 },
};
