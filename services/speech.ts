import { SprintCapture } from '@/modules/sprint-capture';

import { createSpeechQueue } from './speech-queue';

// expo-speech cannot tell which Android voices need a network, so the capture module speaks.
export const { say, stopSpeaking } = createSpeechQueue({
  speak: (text) => SprintCapture.say(text),
  stop: () => void SprintCapture.stopSpeaking(),
});
