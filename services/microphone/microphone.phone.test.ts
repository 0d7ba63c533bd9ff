import { Platform } from 'react-native';

import { SAMPLE_RATE } from '@/constants/audio';
import { capture, outcome, pass, speech, startEachWithAPhone, trueNs } from '@/testing/phone/phone';

import { openMicrophone, requestMicrophonePermission } from './microphone';

const listen = () => ({ onChunk: jest.fn(), onLost: jest.fn() });
const open = (listener) => outcome(openMicrophone('device', listener));

startEachWithAPhone();
afterEach(async () => {
  await pass(50);
  expect(capture.isRecording()).toBe(false);
  expect(capture.listenerCount()).toBe(0);
});

it('puts a clap at its true time and level', async () => {
  const clapNs = trueNs() + 0.4321e9;
  capture.soundAt = (ns) => (ns >= clapNs ? -0.5 : 0);
  const listener = listen();
  const microphone = await open(listener);
  await pass(1000);
  microphone.close();
  const { timestampNs, samples } = listener.onChunk.mock.calls
    .flat()
    .find((chunk) => chunk.samples.at(-1) < 0);
  const heardNs = timestampNs + (samples.findIndex((sample) => sample < 0) * 1e9) / SAMPLE_RATE;
  expect(Math.abs(heardNs - clapNs)).toBeLessThan(1e9 / SAMPLE_RATE);
  expect(samples.at(-1)).toBeCloseTo(-0.5, 3);
});

it('reports a call once, and cannot be opened during it', async () => {
  const listener = listen();
  const microphone = await open(listener);
  capture.ring();
  await pass(200);
  microphone.close();
  expect(listener.onLost).toHaveBeenCalledTimes(1);
  await expect(open(listen())).rejects.toThrow('A call or another app');
});

it('stays open for a new arming when a cancelled one closes late', async () => {
  const [first, second] = [listen(), listen()];
  const [cancelled, current] = [await open(first), await open(second)];
  cancelled.close();
  cancelled.close();
  jest.clearAllMocks();
  await pass(300);
  expect(first.onChunk).not.toHaveBeenCalled();
  expect(second.onChunk).toHaveBeenCalled();
  current.close();
});

it.each([1e9, -60e9])('refuses timestamps that are %d ns out', async (errorNs) => {
  capture.stampErrorNs = errorNs;
  const listener = listen();
  await expect(open(listener)).rejects.toThrow('timestamps cannot be right');
  expect(listener.onChunk).not.toHaveBeenCalled();
});

it('is lost when its timestamps jump into the future', async () => {
  const listener = listen();
  await open(listener);
  await pass(20);
  listener.onChunk.mockClear();
  capture.stampErrorNs = 1e9;
  await pass(300);
  expect(listener.onLost).toHaveBeenCalledTimes(1);
  expect(
    listener.onChunk.mock.calls.flat().filter((chunk) => chunk.timestampNs > trueNs()),
  ).toEqual([]);
});

it('asks once for the microphone, and on iOS for speech', async () => {
  Object.assign(speech, { microphone: 'undetermined', recognition: 'undetermined' });
  speech.answers.recognition = 'denied';
  expect(await requestMicrophonePermission()).toBe('granted');
  expect(await requestMicrophonePermission()).toBe('granted');
  expect(speech.prompts).toEqual(
    Platform.OS === 'ios' ? ['microphone', 'recognition'] : ['microphone'],
  );
});

if (Platform.OS === 'android') {
  it('asks again after "Only this time", but once a launch', async () => {
    speech.microphone = speech.answers.microphone = 'lapsed';
    let relaunched;
    jest.isolateModules(() => (relaunched = jest.requireActual('./microphone')));
    expect(await relaunched.requestMicrophonePermission()).toBe('denied');
    expect(await relaunched.requestMicrophonePermission()).toBe('denied');
    expect(speech.prompts).toEqual(['microphone']);
  });
}

it('asks for nothing more once the microphone is denied', async () => {
  Object.assign(speech, { microphone: 'denied', recognition: 'undetermined' });
  expect(await requestMicrophonePermission()).toBe('denied');
  expect(speech.prompts).toEqual([]);
});
