import { execFileSync } from 'node:child_process';

import { mix, noise, scaled, vowel } from '@/timing/voice/testing/sounds';

import { cancelEcho } from './moonshine-echo';
import { reduceNoise } from './moonshine-noise';

const energy = (samples) => samples.reduce((sum, value) => sum + value * value, 0);
const distance = (a, b) => energy(a.map((value, i) => value - b[i]));
const word = mix(new Float32Array(12_000), [0.3, vowel()]);

it.each([0.08, 0.13, 0.2])('cancels an echo after %d s', (delayS) => {
  const echoed = mix(word, [delayS, scaled(word, 0.4)]);
  expect(distance(cancelEcho(echoed), word)).toBeLessThan(distance(echoed, word) / 50);
});

it('leaves a clip without an echo alone', () => {
  const clip = mix(noise(0.75, 0.01), [0, word]);
  expect(distance(cancelEcho(clip), clip)).toBe(0);
});

it('turns the background down and keeps the word', () => {
  const noisy = mix(noise(0.75, 0.02), [0, word]);
  expect(distance(reduceNoise(noisy), word)).toBeLessThan(distance(noisy, word) / 2);
});

it('passes silence through', () => {
  expect(energy(reduceNoise(cancelEcho(new Float32Array(8000))))).toBe(0);
});

// The runtime loads its WebAssembly with import(), which Jest's sandbox lacks.
it("confirms the sample's word with the real model, but not that word backwards or a vowel", () => {
  const script = ['--import', 'tsx', `${__dirname}/testing/hear-sample.ts`];
  const heard = JSON.parse(execFileSync(process.execPath, script, { encoding: 'utf8' }));
  const onTime = [expect.closeTo(2, 1)];
  expect(heard).toEqual({ plain: onTime, faint: onTime, far: onTime, backwards: [], vowel: [] });
});
