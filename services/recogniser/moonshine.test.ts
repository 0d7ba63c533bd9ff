import { execFileSync } from 'node:child_process';

import { scoreStart } from './moonshine-verdict';

const [VOCABULARY, END, START, STOP, GO] = [32_768, 2, 1369, 5040, 748];

/** The same opinion at every place of the prompt. */
function scoreOf(logits) {
  const rows = new Float32Array(4 * VOCABULARY).fill(-10);
  for (let row = 0; row < 4; row++) {
    for (const [id, logit] of Object.entries(logits)) rows[row * VOCABULARY + Number(id)] = logit;
  }
  return scoreStart(rows);
}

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

// The runtime loads its WebAssembly with import(), which Jest's sandbox lacks.
it("confirms the sample's word with the real model, but not that word backwards or a vowel", () => {
  const script = ['--import', 'tsx', `${__dirname}/testing/hear-sample.ts`];
  const heard = JSON.parse(execFileSync(process.execPath, script, { encoding: 'utf8' }));
  const onTime = [expect.closeTo(2, 1)];
  expect(heard).toEqual({ plain: onTime, faint: onTime, far: onTime, backwards: [], vowel: [] });
});
