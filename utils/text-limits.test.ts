import fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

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

test('text added to a nearly full note or name is cut, and the end stays', () => {
  const note = `${'x'.repeat(270)} the end`;
  expect(limitNote(`Windy. ${note}`, note)).toBe(`Wi${note}`);
  const name = `${'n'.repeat(34)} Smith`;
  expect(limitAthlete(`Dr ${name}`, name)).toBe(name);
});

test('an insertion anywhere fills the room that is left and removes nothing', () => {
  const letters = (maxLength) =>
    fc.array(fc.constantFrom('a', 'b', ' ', '🏃🏽‍♀️', '🏃'), { maxLength, size: 'max' });
  fc.assert(
    fc.property(letters(40), letters(60), fc.nat(40), (old, added, at) => {
      const typed = [...old.slice(0, at), ...added, ...old.slice(at)].join('');
      const kept = limitAthlete(typed, old.join(''));
      expect(noteLength(kept)).toBe(Math.min(40, old.length + added.length));
      expect(kept.startsWith(old.slice(0, at).join(''))).toBe(true);
      const unmatched = [...old];
      for (const letter of splitGraphemes(kept)) if (letter === unmatched[0]) unmatched.shift();
      expect(unmatched).toEqual([]);
    }),
    { seed: 1 },
  );
});
