import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import PQueue from 'p-queue';
import { Platform } from 'react-native';

import { SprintCapture } from '@/modules/sprint-capture';
import type { Recogniser, VoiceFault } from '@/types/audio';

import { transcribeClip, type Transcription } from './transcribe-clip';

const PREFERRED_LOCALE = 'en-US';
/** The burst's end is the start, so START has to come last. Distance takes its final t. */
const ENDS_WITH_START = /\bstar(ts?)?\W*$/i;
const NOTHING_SAID: Transcription['error'][] = [null, 'no-speech', 'speech-timeout'];

const turns = new PQueue({ concurrency: 1 });
/** Set once a clip has gone through the recogniser in this language. */
let provenLocale: string | null = null;

function english(locales: string[]): string[] {
  const others = locales.filter((one) => /^en\b/.test(one) && one !== PREFERRED_LOCALE);
  return locales.includes(PREFERRED_LOCALE) ? [PREFERRED_LOCALE, ...others] : others;
}

/**
 * `requiresOnDeviceRecognition` alone does not keep speech off a server. iOS drops it for a language
 * without a local model, and Android honours it from version 13, before which no locale is listed.
 */
async function findOnDeviceLocale(): Promise<{ locale: string } | { fault: VoiceFault }> {
  const { locales, installedLocales } = await Speech.getSupportedLocales({});
  for (const locale of english(installedLocales)) {
    if (await staysOnDevice(locale)) return { locale };
  }
  const downloadable = Platform.OS === 'android' && english(locales).length > 0;
  return { fault: downloadable ? 'model-not-downloaded' : 'no-on-device-recogniser' };
}

async function staysOnDevice(locale: string): Promise<boolean> {
  return Platform.OS === 'android' || SprintCapture.recognisesOnDevice(locale);
}

/** A trial on silence shows that Dictation is off before the runner has walked to the start. */
async function prove(): Promise<VoiceFault | null> {
  if (provenLocale) return null;
  const found = await findOnDeviceLocale();
  if ('fault' in found) return found.fault;
  const { error } = await transcribeClip(new Float32Array(0), found.locale);
  if (error === 'not-allowed') return 'speech-denied';
  if (error === 'service-not-allowed' || error === 'language-not-supported') {
    return 'no-on-device-recogniser';
  }
  provenLocale = found.locale;
  return null;
}

async function confirm(samples: Float32Array): Promise<boolean> {
  let failure: string | null = await prove();
  // A service that has only just ended one request may refuse the next, so it gets a second try.
  for (let attempt = 0; attempt < 2 && provenLocale; attempt++) {
    if (!(await staysOnDevice(provenLocale))) break;
    const { readings, error } = await transcribeClip(samples, provenLocale);
    if (readings.some((reading) => ENDS_WITH_START.test(reading))) return true;
    if (NOTHING_SAID.includes(error)) return false;
    failure = error;
  }
  provenLocale = null;
  throw new Error(`The speech recogniser failed: ${failure ?? 'no-on-device-recogniser'}.`);
}

export const recognisers: Recogniser[] = [
  { recognise: async (samples) => ({ score: Number(await turns.add(() => confirm(samples))) }) },
];

export async function checkRecogniser(): Promise<VoiceFault | null> {
  try {
    if ((await Speech.getMicrophonePermissionsAsync()).status === 'denied') {
      return 'microphone-denied';
    }
    if ((await Speech.getPermissionsAsync()).status === 'denied') return 'speech-denied';
    return await turns.add(prove);
  } catch {
    return 'recogniser-failed';
  }
}

/** Android only. It may resolve while the download is still going on, so check again later. */
export async function downloadSpeechModel(): Promise<void> {
  const { locales } = await Speech.getSupportedLocales({});
  const [locale = PREFERRED_LOCALE] = english(locales);
  await Speech.androidTriggerOfflineModelDownload({ locale });
}
