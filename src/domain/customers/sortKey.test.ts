import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSortKey, getSectionLetter, getSectionStartKey } from './sortKey';

/** Firestore orders strings by their UTF-8 bytes. */
const compareNames = (first: string, second: string) =>
  Buffer.compare(Buffer.from(buildSortKey(first)), Buffer.from(buildSortKey(second)));

test.each([
  [['Can', 'Çelik', 'Işık', 'İpek', 'Oya', 'Ömer']],
  [['Ali', 'Ali Zor', 'Alican', 'alize']],
  [['Elif', 'Éloïse', 'Emre']],
  [['Zeynep', '3M', 'Иван']],
])('sorts as %j', (names) => {
  expect(names.toReversed().sort(compareNames)).toEqual(names);
});

test.each([
  ['ılgın', 'I'],
  ['ipek', 'İ'],
  ['Çağla'.normalize('NFD'), 'Ç'],
  ['Éloïse', 'E'],
  ['"Şans" Ltd', 'Ş'],
  ['3M', '#'],
  ['🙂', '#'],
])('%s is listed under %s', (name, letter) => {
  expect(getSectionLetter(buildSortKey(name))).toBe(letter);
});

test('agrees with the Turkish collation of ICU', () => {
  const collator = new Intl.Collator('tr', { sensitivity: 'base' });
  const name = fc.stringMatching(/^[a-zA-ZçğıöşüÇĞİÖŞÜé]{1,4}$/);
  fc.assert(
    fc.property(name, name, (first, second) => compareNames(first, second) === collator.compare(first, second)),
  );
});

test('any name sorts at or after the start of its section', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      const sortKey = buildSortKey(name);
      return sortKey.startsWith(getSectionStartKey(getSectionLetter(sortKey)));
    }),
  );
});
