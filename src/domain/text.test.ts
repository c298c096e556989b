import { expect, test } from 'vitest';
import { matchesSearch, toPreview } from './text';

test.each([
  ['ipek', 'İpek Işık'],
  ['ISIK', 'İpek Işık'],
  ['eloise', 'Éloïse Lecœur'],
  [' lecoeur  elo', 'Éloïse Lecœur'],
])('%j matches %j', (searchText, name) => {
  expect(matchesSearch(searchText, [name])).toBe(true);
});

test('a search does not match when one of its words is absent', () => {
  expect(matchesSearch('ipek demir', ['İpek Işık', null])).toBe(false);
});

test('a preview never ends in half an emoji', () => {
  expect(toPreview(`a${'😀'.repeat(200)}`).isWellFormed()).toBe(true);
});
