import { foldText } from '../text';

/** The Turkish alphabet, with Q, W and X in their Latin positions. */
const UPPERCASE_LETTERS = 'ABCÇDEFGĞHIİJKLMNOÖPQRSŞTUÜVWXYZ';
const LOWERCASE_LETTERS = 'abcçdefgğhıijklmnoöpqrsştuüvwxyz';
/** Letters are encoded as consecutive characters from `A`, which is above the space and the digits. */
const FIRST_LETTER_CODE = 65;
/** Sorts after every encoded letter. */
const OTHER_SECTION_PREFIX = '~';
const OTHER_SECTION = '#';
const MAX_SORT_KEY_LENGTH = 100;

/** The directory's sections in order. `#` holds the names that start with a digit or in another script. */
export const SECTION_LETTERS = [...UPPERCASE_LETTERS, OTHER_SECTION];

function encodeLetter(character: string): string | null {
  const index = Math.max(UPPERCASE_LETTERS.indexOf(character), LOWERCASE_LETTERS.indexOf(character));
  return index < 0 ? null : String.fromCharCode(FIRST_LETTER_CODE + index);
}

function encodeCharacter(character: string): string {
  return encodeLetter(character) ?? Array.from(foldText(character), (base) => encodeLetter(base) ?? base).join('');
}

export function getSectionLetter(sortKey: string): string {
  return UPPERCASE_LETTERS[sortKey.charCodeAt(0) - FIRST_LETTER_CODE] ?? OTHER_SECTION;
}

/** Returns the lowest sort key in the section of `letter`. */
export function getSectionStartKey(letter: string): string {
  return encodeLetter(letter) ?? OTHER_SECTION_PREFIX;
}

/** Returns a key whose byte order, which Firestore sorts by, is the Turkish alphabetical order of names. */
export function buildSortKey(name: string): string {
  const words =
    name
      .normalize('NFKC')
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const key = Array.from(words.join(' '), encodeCharacter).slice(0, MAX_SORT_KEY_LENGTH).join('');
  return getSectionLetter(key) === OTHER_SECTION ? OTHER_SECTION_PREFIX + key : key;
}
