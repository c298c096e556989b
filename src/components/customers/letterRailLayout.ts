import { clamp } from 'es-toolkit';
import { SECTION_LETTERS } from '@/domain/customers/sortKey';

export const RAIL_LINE_HEIGHT = 13;

/** Returns the letters to draw in a rail of `height`: all of them, or every nth where they would overlap. */
export function listRailLetters(height: number): string[] {
  const step = Math.ceil((SECTION_LETTERS.length * RAIL_LINE_HEIGHT) / Math.max(height, 1));
  return SECTION_LETTERS.filter((_, index) => index % step === 0);
}

/** Returns the vertical center of `letter` in a rail of `height`. */
export function getLetterOffset(letter: string, height: number): number {
  return ((SECTION_LETTERS.indexOf(letter) + 0.5) / SECTION_LETTERS.length) * height;
}

/** Returns the closest of `usedLetters` after (`1`) or before (`-1`) `letter`. */
export function findAdjacentLetter(letter: string, direction: 1 | -1, usedLetters: readonly string[]) {
  const letterIndex = SECTION_LETTERS.indexOf(letter);
  const candidates = usedLetters.filter((used) => Math.sign(SECTION_LETTERS.indexOf(used) - letterIndex) === direction);
  return candidates.at(direction === 1 ? 0 : -1);
}

/** Returns the letter for a touch at `offset`. A letter without customers gives way to the next one that has some. */
export function findLetterAt(offset: number, height: number, usedLetters: readonly string[]): string | undefined {
  const touchedIndex = clamp(Math.floor((offset / height) * SECTION_LETTERS.length), 0, SECTION_LETTERS.length - 1);
  return usedLetters.find((letter) => SECTION_LETTERS.indexOf(letter) >= touchedIndex) ?? usedLetters.at(-1);
}
