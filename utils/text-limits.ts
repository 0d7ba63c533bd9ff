import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_ATHLETE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 280;

/** Longer than any emoji. One letter can carry endless accents, which would dodge the limits. */
const MAX_UNITS_PER_CHARACTER = 32;

/** The first characters as a reader counts them: an emoji or an accented letter is one. */
function firstCharacters(text: string, limit: number) {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === limit || character.length > MAX_UNITS_PER_CHARACTER) break;
    characters.push(character);
  }
  return characters;
}

/** For a field's onChangeText, since maxLength counts UTF-16 units and splits emoji. */
export const limitAthlete = (typed: string) => firstCharacters(typed, MAX_ATHLETE_LENGTH).join('');

export const limitNote = (typed: string) => firstCharacters(typed, MAX_NOTE_LENGTH).join('');

export const noteLength = (note: string) => firstCharacters(note, MAX_NOTE_LENGTH).length;

export const cleanNote = (typed: string) => limitNote(typed.trim()).trimEnd() || null;
