import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_ATHLETE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 280;

/** Longer than any emoji. One letter can carry endless accents, which would dodge the limits. */
const MAX_UNITS_PER_CHARACTER = 32;

/** The first characters as a reader counts them: an emoji or an accented letter is one. */
function firstCharacters(text: string, limit: number) {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length >= limit || character.length > MAX_UNITS_PER_CHARACTER) break;
    characters.push(character);
  }
  return characters;
}

/** Cuts only what an edit adds, wherever it is added. Text that was there before stays. */
function limitEdit(before: string, typed: string, limit: number) {
  const [old, next] = [[...splitGraphemes(before)], [...splitGraphemes(typed)]];
  const shared = Math.min(old.length, next.length);
  let [head, tail] = [0, 0];
  while (head < shared && old[head] === next[head]) head += 1;
  while (head + tail < shared && old.at(-1 - tail) === next.at(-1 - tail)) tail += 1;
  const added = next.slice(head, next.length - tail).join('');
  return [
    ...next.slice(0, head),
    ...firstCharacters(added, limit - head - tail),
    ...next.slice(next.length - tail),
  ].join('');
}

/** For a field's onChangeText, since maxLength counts UTF-16 units and splits emoji. */
export const limitAthlete = (typed: string, before = '') =>
  limitEdit(before, typed, MAX_ATHLETE_LENGTH);

export const limitNote = (typed: string, before = '') => limitEdit(before, typed, MAX_NOTE_LENGTH);

export const noteLength = (note: string) => firstCharacters(note, MAX_NOTE_LENGTH).length;

export const cleanNote = (typed: string) => limitNote(typed.trim()).trimEnd() || null;
