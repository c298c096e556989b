import { range, uniq } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { foldText } from './text';

// Firestore has no text search. A document stores `searchTokens`, a query asks for the single most selective token
// of the typed text with `array-contains`, and `matchesSearchFields` filters the candidates that come back.

/** The rules enforce the same limit. */
export const MAX_SEARCH_TOKEN_COUNT = 1000;
const MAX_WORDS_PER_TEXT = 12;
const MAX_PREFIX_LENGTH = 16;
const MIN_DIGIT_GRAM_LENGTH = 3;
const MAX_DIGIT_GRAM_LENGTH = 6;
const PAIR_PREFIX_LENGTH = 3;

export interface SearchFields {
  /** Names, titles and email addresses. A typed word matches the start of any of their words. */
  texts: readonly (string | null)[];
  /** Stored phone numbers. Three or more typed digits match any part of one. */
  phones?: readonly (string | null)[];
}

/** Folds `text` and splits it into words. Digit groups such as `0 (555) 111` form one word. */
function splitWords(text: string): string[] {
  const joinedText = foldText(text.normalize('NFKC')).replace(/(\d)[\s().\u2010-\u2015/-]+(?=\d)/g, '$1');
  return joinedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Drops the `(0)` and the `00` that people type in an international number. */
function splitSearchText(searchText: string): string[] {
  return splitWords(searchText.replace('(0)', '')).map((word) => word.replace(/^00(?=[1-9]\d{4,}$)/, ''));
}

function isDigitSequence(word: string): boolean {
  return word.length >= MIN_DIGIT_GRAM_LENGTH && /^\d+$/.test(word);
}

function listPhoneForms(phone: string): string[] {
  const nationalForm = parsePhoneNumberFromString(phone)?.formatNational() ?? phone;
  return [phone, nationalForm].map((form) => form.replace(/\D/g, ''));
}

function extractTerms({ texts, phones = [] }: SearchFields): { words: string[]; numbers: string[] } {
  // `O'Brien` is found as `brien` and as `obrien`.
  const spellings = uniq(texts.flatMap((text) => (text ? [text, text.replace(/['’]/g, '')] : [])));
  const words = uniq(spellings.flatMap((text) => splitWords(text).slice(0, MAX_WORDS_PER_TEXT)));
  const phoneForms = phones.flatMap((phone) => (phone ? listPhoneForms(phone) : []));
  return { words, numbers: [...phoneForms, ...words.filter(isDigitSequence)] };
}

function listPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function listDigitGrams(digits: string): string[] {
  return range(MIN_DIGIT_GRAM_LENGTH, MAX_DIGIT_GRAM_LENGTH + 1).flatMap((length) =>
    range(length, digits.length + 1).map((end) => digits.slice(end - length, end)),
  );
}

/** Pairs such as `ays dem` and, less selective, `ays d` find a full name whose words are each common. */
function listWordPairs(words: readonly string[]): string[] {
  const listStarts = (length: number) => uniq(words.flatMap((word) => listPrefixes(word)[length - 1] ?? []));
  const prefixes = listStarts(PAIR_PREFIX_LENGTH).sort();
  const initials = listStarts(1);
  return [
    ...prefixes.flatMap((first, index) => prefixes.slice(index + 1).map((second) => `${first} ${second}`)),
    ...prefixes.flatMap((prefix) => initials.map((initial) => `${prefix} ${initial}`)),
  ];
}

/** Many addresses share a domain, so the words before the `@` select best. */
function listSelectiveWords(searchText: string): string[] {
  const wordsBeforeDomain = splitSearchText(searchText.replace(/@\S*/g, '@'));
  return wordsBeforeDomain.length > 0 ? wordsBeforeDomain : splitSearchText(searchText);
}

/** Returns the value of a document's `searchTokens` field. */
export function buildSearchTokens(fields: SearchFields): string[] {
  const { words, numbers } = extractTerms(fields);
  const tokens = [...words.flatMap(listPrefixes), ...numbers.flatMap(listDigitGrams), ...listWordPairs(words)];
  return uniq(tokens).slice(0, MAX_SEARCH_TOKEN_COUNT);
}

/** Returns the token to query `searchTokens` for, or null when `searchText` has no letter or digit. */
export function selectSearchToken(searchText: string): string | null {
  const selectiveWords = listSelectiveWords(searchText).sort((first, second) => second.length - first.length);
  const numberedWord = selectiveWords.find((word) => word.length >= MIN_DIGIT_GRAM_LENGTH && /\d/.test(word));
  if (numberedWord && isDigitSequence(numberedWord)) return numberedWord.slice(-MAX_DIGIT_GRAM_LENGTH);

  const [firstWord = '', secondWord] = uniq([...selectiveWords, ...splitSearchText(searchText)]);
  // The shorter word leads, so that its initial is used when it is too short for a prefix.
  const [pair] = secondWord && !numberedWord ? listWordPairs([secondWord, firstWord]) : [];
  return pair ?? listPrefixes(numberedWord ?? firstWord).at(-1) ?? null;
}

/** True when every word of `searchText` starts a word, or is part of a number, in `fields`. */
export function matchesSearchFields(searchText: string, fields: SearchFields): boolean {
  const { words, numbers } = extractTerms(/\d/.test(searchText.normalize('NFKC')) ? fields : { texts: fields.texts });
  return splitSearchText(searchText).every(
    (typedWord) =>
      words.some((word) => word.startsWith(typedWord)) ||
      (isDigitSequence(typedWord) && numbers.some((digits) => digits.includes(typedWord))),
  );
}
