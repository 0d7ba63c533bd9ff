import { capture, outcome, pass, startEachWithAPhone, trueNs } from '@/testing/phone/phone';

import { say, stopSpeaking } from './speech';

startEachWithAPhone();

async function msUntil(promise) {
  const fromNs = trueNs();
  return ((await outcome(promise.then(trueNs))) - fromNs) / 1e6;
}

it('says one text after another, and resolves as each ends', async () => {
  const first = say('12.40');
  const second = say('Personal best');
  expect(await msUntil(first)).toBe(1200);
  expect(await msUntil(second)).toBe(1200);
  expect(capture.said).toEqual(['12.40', 'Personal best']);
});

it.each([{ hasVoice: false }, { inCall: true }])('resolves at once with %j', async (phone) => {
  Object.assign(capture, phone);
  expect(await msUntil(say('12.40'))).toBe(0);
  expect(capture.said).toEqual([]);
});

it('silences a voice that never reports its end', async () => {
  capture.speechMs = null;
  expect(await msUntil(say('12.40'))).toBe(5000);
  expect(capture.isSpeaking()).toBe(false);
});

it('stops, drops what was waiting, and speaks again afterwards', async () => {
  const both = Promise.all([say('12.40'), say('Personal best')]);
  await pass(100);
  stopSpeaking();
  expect(await msUntil(both)).toBe(0);
  expect(capture.isSpeaking()).toBe(false);
  await outcome(say('13.10'));
  expect(capture.said).toEqual(['12.40', '13.10']);
});
