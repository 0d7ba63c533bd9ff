import { say } from './speech.web';

const REMOTE = { lang: 'en-US', localService: false, default: true };
const GERMAN = { lang: 'de-DE', localService: true };
const LOCAL = { lang: 'en-GB', localService: true };

it.each([
  [[REMOTE, GERMAN, LOCAL], [LOCAL]],
  [[REMOTE, GERMAN], []],
])('speaks only with an English voice on the device', async (voices, expected) => {
  const used = [];
  globalThis.SpeechSynthesisUtterance = class {};
  globalThis.speechSynthesis = {
    getVoices: () => voices,
    speak(utterance) {
      used.push(utterance.voice);
      utterance.onend();
    },
  };
  await say('12.40');
  expect(used).toEqual(expected);
});
