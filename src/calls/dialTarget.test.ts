import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDialTarget } from './dialTarget';

test.each([
  '0555 111 22 33',
  '0 (555) 111-22-33',
  '905551112233',
  '00905551112233',
  '+90 (0555) 111 22 33',
  '\u202a+90 555 111 22 33\u202c',
  'tel:+905551112233',
  'Tel: 0555 111 22 33 ext. 12',
])('%s is dialed in E.164 form', (text) => {
  expect(parseDialTarget(text, 'TR')).toEqual({ kind: 'phone', number: '+905551112233' });
});

test.each([
  ['101', 'TR', 'extension'],
  ['112', 'TR', 'emergency'],
  [' 1 1 2 ', 'FR', 'emergency'],
  ['911', 'TR', 'emergency'],
  ['15', 'FR', 'emergency'],
  ['15', 'TR', 'extension'],
  ['*97', 'TR', 'code'],
  ['05551112233#', 'TR', 'code'],
])('%s in %s has the kind %s', (text, country, kind) => {
  expect(parseDialTarget(text, country).kind).toBe(kind);
});

test.each(['', '+', '#', 'anonymous', 'call after 11', '1'.repeat(25)])('"%s" cannot be dialed', (text) => {
  expect(parseDialTarget(text, 'TR')).toBeNull();
});

test('a dialed number holds only keypad characters, whatever is typed', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d+*#@;<>"\r\n ()-]*$/));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseDialTarget(text, 'TR')?.number ?? '').toMatch(/^\+?[\d*#]*$/);
    }),
  );
});
