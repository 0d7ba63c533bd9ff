import { execFileSync } from 'node:child_process';

import { footstep, mix, noise, vowel } from '@/timing/voice/testing/sounds';

import { reduceNoise } from './moonshine-noise';
import { findMargins, isClose, scoreLooks } from './moonshine-verdict';

const [VOCABULARY, END, START, STOP, GO] = [32_768, 2, 1369, 5040, 748];

/** The same opinion at every place of the prompt. */
function marginsOf(logits) {
  const rows = new Float32Array(4 * VOCABULARY).fill(-10);
  for (let row = 0; row < 4; row++) {
    for (const [id, logit] of Object.entries(logits)) rows[row * VOCABULARY + Number(id)] = logit;
  }
  return findMargins(rows);
}
const scoreOf = (logits) => scoreLooks([marginsOf(logits)]);

it('scores START high, even where the model would rather say nothing', () => {
  expect(scoreOf({ [START]: 10, [END]: 20, [GO]: 9 }).score).toBeGreaterThan(0.99);
});

it('scores another word near 0, and leaves no room above "stop"', () => {
  expect(scoreOf({ [START]: 3, [GO]: 10 })).toEqual({
    score: expect.closeTo(0, 1),
    ceiling: expect.closeTo(1),
  });
  expect(scoreOf({ [START]: 9, [STOP]: 10 }).ceiling).toBeLessThan(0.1);
});

it('takes a second look only at a close verdict', () => {
  const rivals = [{ [GO]: 5 }, { [GO]: 14 }, { [STOP]: 9.5 }, { [GO]: 20 }];
  const verdicts = rivals.map((rival) => isClose(marginsOf({ [START]: 10, ...rival })));
  expect(verdicts).toEqual([false, true, true, false]);
});

describe('noise reduction', () => {
  const energy = (samples) => samples.reduce((sum, value) => sum + value * value, 0);
  const word = mix(new Float32Array(12_000), [0.3, vowel()]);
  const error = (clip) => energy(clip.map((value, i) => value - word[i]));

  it.each([
    ['a steady background', mix(noise(0.75, 0.02), [0, word])],
    ['a footstep', mix(word, [0.1, footstep()])],
  ])('turns %s down and keeps the word', (_, noisy) => {
    expect(error(reduceNoise(noisy))).toBeLessThan(error(noisy) / 2);
  });

  it('passes silence through', () => {
    expect(energy(reduceNoise(new Float32Array(8000)))).toBe(0);
  });
});

// The runtime loads its WebAssembly with import(), which Jest's sandbox lacks.
it("confirms the sample's word with the real model, but not that word backwards or a vowel", () => {
  const script = ['--import', 'tsx', `${__dirname}/testing/hear-sample.ts`];
  const heard = JSON.parse(execFileSync(process.execPath, script, { encoding: 'utf8' }));
  const onTime = [expect.closeTo(2, 1)];
  expect(heard).toEqual({ plain: onTime, faint: onTime, far: onTime, backwards: [], vowel: [] });
});
