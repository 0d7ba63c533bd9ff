import { typedMetresSchema } from './start-metres';

test.each([
  ['0', 0],
  ['400', 400],
  [' 112,5 ', 112.5],
  ['50 M', 50],
  ['137.', 137],
])('%j is %d m', (typed, metres) => {
  expect(typedMetresSchema.parse(typed)).toBe(metres);
});

test.each(['', ' ', '-1', '400.1', '1e2', '12 yd', '1,2,3'])('%j is refused', (typed) => {
  expect(typedMetresSchema.safeParse(typed).success).toBe(false);
});
