import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLinkUrl, LINK_CODE_ALPHABET, parseLinkCode } from './linkCode';

const codeArbitrary = fc.string({ unit: fc.constantFrom(...LINK_CODE_ALPHABET), minLength: 32, maxLength: 32 });

test.each([
  ['a deep link', buildLinkUrl],
  ['a web link with other parameters', (code) => `http://localhost:8081/link?from=panel&code=${code}#top`],
  ['lowercase text with a line break', (code) => ` ${code.toLowerCase()}\n`],
  ['groups of four', (code) => code.match(/.{4}/g).join(' - ')],
  ['letters typed for digits', (code) => code.replaceAll('0', 'o').replaceAll('1', 'l')],
])('reads the code from %s', (_, formatCode) => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parseLinkCode(formatCode(code))).toBe(code);
    }),
  );
});

test('arbitrary text yields null or 32 alphanumeric characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(String(parseLinkCode(text))).toMatch(/^(null|[0-9A-Z]{32})$/);
    }),
  );
});
