import fc from 'fast-check';

import { createStampCheck } from './stamp-check';

const MS = 1e6;

/** The verdicts on a stamp every 50 ms, while the thread is busy for a time before some of them. */
function judge(errorMs, busyMs = new Map()) {
  const check = createStampCheck();
  let nowMs = 0;
  return Array.from({ length: 1000 }, (_, index) => {
    nowMs = Math.max(nowMs, index * 50 + 60) + (busyMs.get(index) ?? 0);
    return check((index * 50 + errorMs) * MS, nowMs * MS);
  });
}

it('never blames a true clock for a few long jobs on the thread', () => {
  const jobs = fc.array(fc.tuple(fc.nat(100), fc.nat(5000)), { maxLength: 6 });
  fc.assert(
    fc.property(jobs, (busy) => {
      const verdicts = judge(0, new Map(busy));
      expect(verdicts).not.toContain('wrong');
      expect(verdicts.at(-1)).toBe('fits');
    }),
    { seed: 1 },
  );
});

it('refuses the future at once, and the distant past after two seconds', () => {
  expect(judge(100)[0]).toBe('wrong');
  expect(judge(-1000).indexOf('wrong')).toBe(40);
  expect(judge(-1000)).not.toContain('fits');
});
