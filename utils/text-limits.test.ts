import { cleanNote, limitAthlete, limitNote, noteLength } from './text-limits';

test.each(['a', '👨‍👩‍👧‍👦', '🏃🏽‍♀️', '🇯🇲', 'e\u0308'])(
  '%s counts as one and is never split',
  (character) => {
    expect(limitAthlete(character.repeat(41))).toBe(character.repeat(40));
    expect(limitNote('x'.repeat(279) + character.repeat(2))).toBe('x'.repeat(279) + character);
    expect(noteLength(character.repeat(3))).toBe(3);
  },
);

test('a letter under a pile of accents does not get round the limit', () => {
  expect(limitNote(`ok e${'\u0308'.repeat(100_000)}`)).toBe('ok ');
});

test('a note keeps its inner line breaks, and a blank one is none', () => {
  expect(cleanNote(' wind\n+1.2 ')).toBe('wind\n+1.2');
  expect(cleanNote(' \n')).toBeNull();
});
