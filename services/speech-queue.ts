/** An engine may have to start up first, and may be set to speak slowly. */
const START_LIMIT_MS = 4000;
const LIMIT_PER_CHARACTER_MS = 200;

type Voice = {
  /** Settles when the text has been spoken. */
  speak(text: string): Promise<void>;
  stop(): void;
};

/** Says one text after another, and outlasts a voice that fails or never reports its end. */
export function createSpeechQueue(voice: Voice) {
  let last = Promise.resolve();
  let stops = 0;
  let cutShort: (() => void) | null = null;

  async function speak(text: string) {
    const limitMs = START_LIMIT_MS + LIMIT_PER_CHARACTER_MS * text.length;
    const limit = setTimeout(() => cutShort?.(), limitMs);
    await new Promise<void>((resolve, reject) => {
      cutShort = () => {
        resolve();
        voice.stop();
      };
      voice.speak(text).then(resolve, reject);
    }).catch(() => {});
    clearTimeout(limit);
    cutShort = null;
  }

  return {
    /** Resolves when the speech has ended, or at once without a voice. It never rejects. */
    say(text: string): Promise<void> {
      const stopsBefore = stops;
      return (last = last.then(() => (stops === stopsBefore ? speak(text) : undefined)));
    },
    /** Also drops what is still waiting to be said. */
    stopSpeaking(): void {
      stops++;
      cutShort?.();
    },
  };
}
