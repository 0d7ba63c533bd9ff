import { createSpeechQueue } from './speech-queue';

/** A browser's other voices send the text to a server. */
function localVoice(): SpeechSynthesisVoice | undefined {
  const voices = globalThis.speechSynthesis
    ?.getVoices()
    .filter(({ localService, lang }) => localService && lang.startsWith('en'));
  return voices?.find((voice) => voice.default) ?? voices?.[0];
}

// Chrome lists no voice until some time after it was first asked.
localVoice();

export const { say, stopSpeaking } = createSpeechQueue({
  speak: (text) =>
    new Promise((resolve) => {
      const voice = localVoice();
      if (!voice) return resolve();
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.speak(utterance);
    }),
  stop: () => globalThis.speechSynthesis?.cancel(),
});
