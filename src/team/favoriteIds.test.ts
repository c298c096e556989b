import { expect, test } from 'vitest';
import { toggleFavoriteId } from './favoriteIds';

const FULL_LIST = ['emre', 'selin', 'burak', 'zeynep'];

test('a new favorite is appended', () => {
  expect(toggleFavoriteId(['selin'], 'emre', [])).toEqual(['selin', 'emre']);
});

test('a favorite is removed from a full list', () => {
  expect(toggleFavoriteId(FULL_LIST, 'selin', [])).toEqual(['emre', 'burak', 'zeynep']);
});

test('a fifth favorite is refused', () => {
  expect(toggleFavoriteId(FULL_LIST, 'mina', [])).toBeNull();
});

test('a removed user does not count toward the limit', () => {
  expect(toggleFavoriteId(FULL_LIST, 'mina', ['emre'])).toEqual(['selin', 'burak', 'zeynep', 'mina']);
});
