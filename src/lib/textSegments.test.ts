import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitTextSegments } from './textSegments';

const listUrls = (text) => splitTextSegments(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://lodosofis.example/chairs?color=sand.', ['https://lodosofis.example/chairs?color=sand']],
  ['(http://example.com/a)', ['http://example.com/a']],
  ['www.example.com', ['https://www.example.com']],
])('%s has a link', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test.each(['javascript:alert(1)', 'file:///tmp/a', 'ahize://link?code=1', 'elif@example.com', 'invoice.zip'])(
  '%s stays plain text',
  (text) => {
    expect(listUrls(text)).toEqual([]);
  },
);

test('the segments join to the original text', () => {
  const partArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constantFrom('\n', '\r\n', ' ', 'İ'));
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const segments = splitTextSegments(parts.join(''));
      expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
  );
});
