import fc from 'fast-check';
import { add } from 'date-fns/add';

import { entitlementSchema } from '@/types/entitlement';

import { entitlementFrom, grantsPro } from './entitlement';

const DAY_MS = 86_400_000;
const CHECKED = new Date('2027-03-01T12:00:00Z');
const after = (date, ms) => new Date(date.getTime() + ms);
const holding = (plan, expiresAt = null) => ({ plan, expiresAt, trial: false });

test('nothing held is not Pro', () => {
  const entitlement = entitlementFrom([], CHECKED);
  expect(entitlementSchema.parse(entitlement)).toMatchObject({ isPro: false, plan: 'none' });
  expect(grantsPro(entitlement, CHECKED)).toBe(false);
  expect(grantsPro(null, CHECKED)).toBe(false);
});

test('lifetime beats a subscription and never expires', () => {
  const held = [holding('monthly', after(CHECKED, DAY_MS)), holding('lifetime')];
  const entitlement = entitlementFrom(held, CHECKED);
  expect(entitlement).toMatchObject({ plan: 'lifetime', expiresAt: null });
  expect(grantsPro(entitlement, new Date('2127-01-01'))).toBe(true);
});

test('a subscription is trusted until 3 days after it expires', () => {
  const expiresAt = after(CHECKED, 10 * DAY_MS);
  const entitlement = entitlementFrom([holding('monthly', expiresAt)], CHECKED);
  expect(grantsPro(entitlement, after(expiresAt, 3 * DAY_MS - 1))).toBe(true);
  expect(grantsPro(entitlement, after(expiresAt, 3 * DAY_MS))).toBe(false);
});

test('a subscriber whom the store keeps past the expiry has 3 days from that answer', () => {
  const entitlement = entitlementFrom([holding('yearly', after(CHECKED, -9 * DAY_MS))], CHECKED);
  expect(grantsPro(entitlement, after(CHECKED, 3 * DAY_MS - 1))).toBe(true);
  expect(grantsPro(entitlement, after(CHECKED, 3 * DAY_MS))).toBe(false);
});

test.each([
  ['monthly', { months: 1 }, 31],
  ['yearly', { years: 1 }, 366],
])('a %s plan with no known expiry never ends early, yet does end', (plan, period, longestDays) => {
  const starts = fc.date({ min: CHECKED, max: new Date('2040-01-01'), noInvalidDate: true });
  const fractions = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(starts, fractions, (start, fraction) => {
      // Stores count their periods in UTC, which local calendar arithmetic misses by an hour.
      const lengthMs = Math.round((add(start, period) - start) / DAY_MS) * DAY_MS;
      const checked = after(start, Math.floor(lengthMs * fraction));
      const entitlement = entitlementFrom([holding(plan)], checked);
      expect(grantsPro(entitlement, after(start, lengthMs + 3 * DAY_MS - 1))).toBe(true);
      expect(grantsPro(entitlement, after(checked, (longestDays + 3) * DAY_MS))).toBe(false);
    }),
    { seed: 7 },
  );
});
