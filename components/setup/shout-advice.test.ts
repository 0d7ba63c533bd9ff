import { adviseOnShouts } from './shout-advice';

it.each([
  [['clear', 'clear', 'clear'], 'Loud and clear', 'done'],
  [['clear', 'faint', 'clear'], 'Heard, but only just', 'again'],
  [['clear', 'clear', 'missed'], 'Not every shout was heard', 'countdown'],
  [['missed', 'missed', 'missed'], 'Nothing was heard', 'countdown'],
])('%j is "%s"', (grades, title, next) => {
  expect(adviseOnShouts(grades)).toMatchObject({ title, next });
});
