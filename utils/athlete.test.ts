import fc from 'fast-check';

import { athleteKey, athleteLabel, cleanAthlete, recentAthletes, squadOf } from './athlete';

test.each([
  ['Sam', 'sam '],
  ['Sam', 'SAM'],
  ['Zo\u00EB', 'Zoe\u0308'],
  ['Mary Jo', ' mary \u00A0jo'],
  ["O'Neil", 'O’Neil'],
  ['Weiß', 'WEISS'],
  ['Sam', 'Sam\u200B'],
  [null, ' me'],
])('%j and %j are one athlete', (a, b) => {
  expect(athleteKey(a)).toBe(athleteKey(b));
});

test('an accent tells two athletes apart', () => {
  expect(athleteKey('Zoe')).not.toBe(athleteKey('Zoë'));
});

test.each(['', '  ', 'Me', 'ME ', '\u200B'])('%j is the owner', (typed) => {
  expect(cleanAthlete(typed)).toBeNull();
  expect(athleteLabel(cleanAthlete(typed))).toBe('Me');
});

test('a name keeps its case and is stored in one Unicode form', () => {
  expect(cleanAthlete('  Zoe\u0308\n McKay ')).toBe('Zo\u00EB McKay');
});

test('cleaning a clean name changes nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }), (typed) => {
      const name = cleanAthlete(typed);
      expect(cleanAthlete(name ?? '')).toBe(name);
    }),
    { seed: 1 },
  );
});

test('recent athletes are listed once each, latest first, without the owner', () => {
  const runs = ['sam', null, 'Zoë', 'SAM'].map((athlete) => ({ athlete }));
  expect(recentAthletes(runs)).toEqual(['sam', 'Zoë']);
});

test('a squad keeps its running order through every rep of a session', () => {
  const squad = ['Tom', 'Ana', 'Zoë', 'Ben', 'Kim', 'Sam', 'Lea', 'Max', 'Ivy', 'Joe'];
  const runs = squad.map((athlete) => ({ athlete })).reverse();
  for (const athlete of [...squad, null, 'Ben', 'Ana']) {
    runs.unshift({ athlete });
    expect(squadOf(runs)).toEqual(squad);
  }
  expect(squadOf([{ athlete: 'Abe' }, ...runs])).toEqual([...squad, 'Abe']);
});
