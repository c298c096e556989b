import fc from 'fast-check';
import { NameAddrHeader } from 'jssip';
import { expect, test } from 'vitest';
import { toSipDisplayName } from './sipHeaders';

test.each([
  ['İpek Işık', 'İpek Işık'],
  ['Ali "Usta" Kaya', "Ali 'Usta' Kaya"],
  ['Ayşe\r\nX-Call-Id: 1', 'Ayşe X-Call-Id: 1'],
  ['😀'.repeat(100), '😀'.repeat(64)],
])('%j becomes %j', (name, expected) => {
  expect(toSipDisplayName(name)).toBe(expected);
});

test('any name stays the display name of a From header', () => {
  const character = fc.oneof(fc.constantFrom(...'"\\<>;\r\n\0'), fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 100 }), (text) => {
      const displayName = toSipDisplayName(`A${text}`);
      const header = NameAddrHeader.parse(`"${displayName}" <sip:101@pbx.test>`);
      expect([header.display_name, header.uri.user]).toEqual([displayName, '101']);
    }),
  );
});
