import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { capture, outcome, pass, speech, startEachWithAPhone } from '@/testing/phone/phone';

import { checkRecogniser, downloadSpeechModel, recognisers } from './recogniser';

const CLIP = new Float32Array(8000).fill(0.25);
const confirms = async (clip) => (await recognisers[0].recognise(clip)).score === 1;
const isStart = (clip = CLIP) => outcome(confirms(clip));
const check = () => outcome(checkRecogniser());

startEachWithAPhone();
afterEach(async () => {
  expect(speech.sentToServer).toBe(0);
  expect(speech.listenerCount()).toBe(0);
  expect(speech.requests.filter(({ audioSource }) => new File(audioSource.uri).exists)).toEqual([]);
  // A failure makes the recogniser forget its language, so the next test meets a new phone.
  speech.refusal = 'service-not-allowed';
  await isStart().catch(() => {});
});

it('hands over the clip as a padded 16 kHz mono WAV', async () => {
  expect(await isStart()).toBe(true);
  const { format, samples, lang } = speech.requests.at(-1);
  expect(lang).toBe('en-US');
  expect(format).toMatchObject({ numChannels: 1, sampleRate: 16_000, bitsPerSample: 16 });
  expect(samples.filter((sample) => sample === 8191)).toHaveLength(CLIP.length);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});

it.each([
  [['START!'], true],
  [['Ready, set, start.'], true],
  [['Stark', ' start'], true],
  [['Star'], true],
  [['Stop'], false],
  [['Restart'], false],
  [['Start over there'], false],
  [[], false],
  [{ error: 'no-speech' }, false],
  [{ error: 'speech-timeout' }, false],
])('takes %j as %s', async (answer, expected) => {
  speech.hear = () => answer;
  expect(await isStart()).toBe(expected);
});

it('gives each of several clips its own answer, however late', async () => {
  speech.answerDelayMs = 3000;
  speech.hear = (samples) => [samples.includes(8191) ? 'start' : 'stop'];
  const other = CLIP.map(() => 0.5);
  const answers = Promise.all([other, CLIP, other].map(confirms));
  expect(await outcome(answers)).toEqual([false, true, false]);
});

it("does not take the last request's late end for this one's", async () => {
  await check();
  speech.emit('end');
  expect(await isStart()).toBe(true);
});

it.each([{ error: 'busy' }, null])(
  'tries again after %j, and fails the second time',
  async (failure) => {
    speech.hear = jest.fn(() => ['start']).mockReturnValueOnce(failure);
    expect(await isStart()).toBe(true);
    speech.hear = () => failure;
    await expect(isStart()).rejects.toThrow(`failed: ${failure?.error ?? 'aborted'}`);
    await pass(1000);
  },
);

it.each([
  [{}, null],
  [{ microphone: 'denied' }, 'microphone-denied'],
  [{ refusal: 'not-allowed' }, 'speech-denied'],
  [{ refusal: 'service-not-allowed' }, 'no-on-device-recogniser'],
  [{ locales: ['de-DE'], installedLocales: ['de-DE'] }, 'no-on-device-recogniser'],
])('checks a phone with %j and finds %s', async (phone, fault) => {
  Object.assign(speech, phone);
  expect(await check()).toBe(fault);
});

it('uses whichever English the phone has a model for', async () => {
  capture.onDeviceLocales = speech.installedLocales = ['de-DE', 'en-GB'];
  expect(await isStart()).toBe(true);
  expect(speech.requests.at(-1).lang).toBe('en-GB');
});

if (Platform.OS === 'ios') {
  it('finds that speech is denied', async () => {
    speech.recognition = 'denied';
    expect(await check()).toBe('speech-denied');
  });

  it('sends nothing once the local model has gone', async () => {
    expect(await check()).toBeNull();
    capture.onDeviceLocales = [];
    await expect(isStart()).rejects.toThrow('no-on-device-recogniser');
    expect(await check()).toBe('no-on-device-recogniser');
  });
} else {
  it('sends nothing before Android 13', async () => {
    speech.androidVersion = 12;
    expect(await check()).toBe('no-on-device-recogniser');
    await expect(isStart()).rejects.toThrow('no-on-device-recogniser');
  });

  it('downloads a missing model', async () => {
    speech.installedLocales = [];
    expect(await check()).toBe('model-not-downloaded');
    await downloadSpeechModel();
    expect(await check()).toBeNull();
  });
}
