import { expect, test } from 'vitest';
import { SECTION_LETTERS } from '@/domain/customers/sortKey';
import {
  findAdjacentLetter,
  findLetterAt,
  getLetterOffset,
  listRailLetters,
  RAIL_LINE_HEIGHT,
} from './letterRailLayout';

test('a tall rail draws every letter', () => {
  expect(listRailLetters(500)).toEqual(SECTION_LETTERS);
});

test.each([120, 250, 428])('letters do not overlap in a rail of height %i', (height) => {
  const [first, second] = listRailLetters(height);
  expect(getLetterOffset(second, height) - getLetterOffset(first, height)).toBeGreaterThanOrEqual(RAIL_LINE_HEIGHT);
});

test('a touch on a letter selects it', () => {
  const touchedLetters = SECTION_LETTERS.map((letter) =>
    findLetterAt(getLetterOffset(letter, 300), 300, SECTION_LETTERS),
  );
  expect(touchedLetters).toEqual(SECTION_LETTERS);
});

test.each([
  [-40, 'B'],
  [getLetterOffset('Ğ', 330), 'M'],
  [900, 'M'],
])('a touch at %d, on no used letter, selects %s', (offset, expectedLetter) => {
  expect(findLetterAt(offset, 330, ['B', 'M'])).toBe(expectedLetter);
});

test.each([
  ['Ç', 1, 'İ'],
  ['Ç', -1, 'A'],
  ['A', -1, undefined],
])('a step from %s by %i skips unused letters and gives %s', (letter, direction, expectedLetter) => {
  expect(findAdjacentLetter(letter, direction, ['A', 'Ç', 'İ'])).toBe(expectedLetter);
});
