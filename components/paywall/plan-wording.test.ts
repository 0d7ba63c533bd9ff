import { describeEntitlement, describeProduct } from './plan-wording';

const yearly = (trial) =>
  describeProduct({ plan: 'yearly', price: '¥4,500', trial }, 'Google Play');

test('a trial is named with the price that follows it and how to cancel', () => {
  expect(yearly({ years: 0, months: 0, days: 7 })).toEqual({
    cost: '¥4,500 a year',
    offer: '7 days free',
    action: 'Start free trial',
    terms:
      '7 days free, then ¥4,500 a year. Renews automatically unless you cancel in Google Play ' +
      'at least 24 hours before the trial or year ends.',
  });
});

test('nothing speaks of a trial that the store does not offer', () => {
  expect(JSON.stringify(yearly(null))).not.toMatch(/free|trial/);
});

test.each([
  ['2099-06-15T12:00:00Z', true, /^Yearly plan, free trial until 1\d Jun 2099$/],
  ['2099-06-15T12:00:00Z', false, /^Yearly plan, paid until 1\d Jun 2099$/],
  ['2001-06-15T12:00:00Z', false, /^Yearly plan$/],
  [null, false, /^Yearly plan$/],
])('a plan shows only an end date that is known and ahead (%s)', (expiresAt, trial, text) => {
  expect(describeEntitlement({ plan: 'yearly', expiresAt, trial })).toMatch(text);
});
