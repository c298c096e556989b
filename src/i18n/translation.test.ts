import { flattenObject } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { en } from './en';
import { fr } from './fr';
import { tr } from './tr';

const englishMessages = flattenObject(en);

/** `count` is left out: a singular form may spell the number as a word. */
function listPlaceholders(message: string): string[] {
  return [...new Set(String(message).match(/\{\{(?!count\b)\w+/g))].sort();
}

describe.each([
  ['Turkish', flattenObject(tr)],
  ['French', flattenObject(fr)],
])('%s', (_, messages) => {
  test('has exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('uses the same placeholders as English', () => {
    for (const [key, message] of Object.entries(messages)) {
      expect(listPlaceholders(message), key).toEqual(listPlaceholders(englishMessages[key]));
    }
  });
});

test('French never has a breaking space before high punctuation', () => {
  expect(Object.values(flattenObject(fr)).filter((message) => / [?!:;»]|« /.test(message))).toEqual([]);
});
