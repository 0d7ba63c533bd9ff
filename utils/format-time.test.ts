import fc from 'fast-check';

import { formatClock, formatGap, formatSeconds, formatWait } from './format-time';

const time = fc.integer({ min: 0, max: 130_000 });
const seeded = { seed: 1 };

test.each([
  [12_404, '12.40', '00:12.40'],
  [12_405, '12.41', '00:12.41'],
  [59_995, '60.00', '01:00.00'],
  [1005, '1.01', '00:01.01'],
  [0, '0.00', '00:00.00'],
])('%i ms reads %s', (ms, seconds, clock) => {
  expect(formatSeconds(ms)).toBe(seconds);
  expect(formatClock(ms)).toBe(clock);
});

test('a shown time is the nearest hundredth, with halves going up', () => {
  fc.assert(
    fc.property(time, (ms) => {
      const error = Number(formatSeconds(ms).replace('.', '')) * 10 - ms;
      expect(error).toBeGreaterThan(-5);
      expect(error).toBeLessThanOrEqual(5);
    }),
    seeded,
  );
});

test('a gap is the difference of the shown times and never "-0.00"', () => {
  const shown = (text) => Number(text.replace('.', ''));
  fc.assert(
    fc.property(time, fc.integer({ min: 0, max: 30 }), fc.boolean(), (ms, step, faster) => {
      const [a, b] = faster ? [ms, ms + step] : [ms + step, ms];
      expect(formatGap(a, b)).not.toBe('-0.00');
      expect(shown(formatGap(a, b))).toBe(shown(formatSeconds(a)) - shown(formatSeconds(b)));
    }),
    seeded,
  );
  expect(formatGap(12_630, 12_400)).toBe('+0.23');
});

test('a wait reads in minutes and seconds', () => {
  expect([5, 60, 272].map(formatWait)).toEqual(['0:05', '1:00', '4:32']);
});
