import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSearchTokens, matchesSearchFields, MAX_SEARCH_TOKEN_COUNT, selectSearchToken } from './search';

/** Applies the server's token filter and then the app's match, as a real search does. */
function isFound(searchText: string, fields): boolean {
  return buildSearchTokens(fields).includes(selectSearchToken(searchText)) && matchesSearchFields(searchText, fields);
}

const AYSE = { texts: ['Ayşe Demir', 'Marmara Hukuk', 'ayse.d@marmarahukuk.example'], phones: ['+905551112233'] };

test.each([
  ['İpek Işık', 'ipek'],
  ['İpek Işık', 'ISIK'],
  ['İpek Işık', 'İPEK ışık'],
  ['İpek Işık'.normalize('NFD'), 'ipek isik'],
  ['Éloïse Lecœur', 'eloise'],
  ['Éloïse Lecœur', 'lecoeur'],
  ['Seán O’Brien', 'obrien'],
  ['Seán O’Brien', "o'brien"],
  ['Jean-Luc Picard', 'luc'],
  ['Иван Петров', 'петр'],
  ['3M Türkiye', '3m'],
])('%s is found as %s', (name, searchText) => {
  expect(isFound(searchText, { texts: [name] })).toBe(true);
});

test.each(['0555 111', '2233', '+90 555', '0 (555) 111 22 33', '0090 555 111', '+90 (0)555 111', '111-22'])(
  '+905551112233 is found as %s',
  (searchText) => expect(isFound(searchText, AYSE)).toBe(true),
);

test.each(['demir ayse', 'a dem', ' hukuk  AYŞE ', 'ayse 2233', 'ayse.d@marmara', '@marmarahukuk.example'])(
  'words from several fields match in any order: %s',
  (searchText) => expect(isFound(searchText, AYSE)).toBe(true),
);

test.each(['ayse kaya', 'emir', '2234', '0555 112'])('%s does not match', (searchText) => {
  expect(matchesSearchFields(searchText, AYSE)).toBe(false);
});

test('leading zeros in the last digits of a number are significant', () => {
  expect(isFound('0012', { texts: [], phones: ['+905551110012'] })).toBe(true);
  expect(isFound('0012', { texts: [], phones: ['+905551119912'] })).toBe(false);
});

test('text without a letter or digit selects no token', () => {
  expect(selectSearchToken(' +( ')).toBeNull();
});

test('a full name selects neither namesakes nor relatives', () => {
  const token = selectSearchToken('Ayşe Demir');
  expect(buildSearchTokens({ texts: ['Ayşe Kaya'] })).not.toContain(token);
  expect(buildSearchTokens({ texts: ['Mert Demir'] })).not.toContain(token);
});

test('a short surname still excludes namesakes', () => {
  expect(isFound('mehmet oz', { texts: ['Mehmet Öz'] })).toBe(true);
  expect(buildSearchTokens({ texts: ['Mehmet Kaya'] })).not.toContain(selectSearchToken('mehmet oz'));
});

test('an email address does not select others at its domain', () => {
  expect(buildSearchTokens({ texts: ['mert@hotmail.com'] })).not.toContain(selectSearchToken('ayse@hotmail.com'));
});

test('any prefixes of any of the stored words find the document', () => {
  const word = fc.stringMatching(/^[a-zçğıöşüéA-ZİŞ]{1,24}$/);
  const typedWords = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 24 })), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 8 }), typedWords, (words, selections) => {
      const searchText = selections.map(([index, length]) => words[index % words.length].slice(0, length)).join(' ');
      return isFound(searchText, { texts: [words.join(' ')] });
    }),
  );
});

test('any three or more consecutive digits find the number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^905\d{9}$/), fc.nat(9), fc.integer({ min: 3, max: 12 }), (digits, start, length) =>
      isFound(digits.slice(start, start + length), { texts: [], phones: [`+${digits}`] }),
    ),
  );
});

test('tokens of any text stay within the limits of the rules', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  const phones = fc.array(fc.stringMatching(/^\d{64}$/), { maxLength: 10 });
  fc.assert(
    fc.property(fc.tuple(text, text, text), phones, (texts, phones) => {
      const tokens = buildSearchTokens({ texts, phones });
      expect(tokens.length).toBeLessThanOrEqual(MAX_SEARCH_TOKEN_COUNT);
      expect(tokens.join('').length).toBeLessThanOrEqual(16_000);
      expect(tokens.every((token) => token.isWellFormed() && !token.includes('\n'))).toBe(true);
    }),
    { numRuns: 25 },
  );
});
