import { deburr } from 'es-toolkit';

/** Lowercases `text` and removes accents for matching: `Işık` and `ISIK` both become `isik`. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase();
}

/** True when every word of `searchText` occurs in one of `fields`, ignoring case and accents. */
export function matchesSearch(searchText: string, fields: readonly (string | null)[]): boolean {
  const foldedFields = foldText(fields.join(' '));
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedFields.includes(word));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

const MAX_PREVIEW_LENGTH = 140;

/** Collapses `text` to one short line without splitting a surrogate pair. */
export function toPreview(text: string): string {
  return Array.from(collapseWhitespace(text)).slice(0, MAX_PREVIEW_LENGTH).join('');
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('');
}
