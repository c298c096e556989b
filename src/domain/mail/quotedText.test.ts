import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitQuotedText } from './quotedText';

const QUOTES = [
  '> Is it in stock?',
  'On 5 Jan 2027, Elif wrote:\n> Is it in stock?\n>\n> > Earlier',
  '5 Oca 2027 tarihinde Elif <elif@customer.example> şunu\nyazdı:\n\n> Stokta var mı?',
  'Le 5 janv. 2027, Alice a écrit\u00a0:\n> Est-il en stock ?',
  '-----Özgün İleti-----\nStokta var mı?',
  'De : Alice\nEnvoyé : mardi\n\nEst-il en stock ?',
];

test.each(QUOTES)('folds %j', (quotedText) => {
  expect(splitQuotedText(`Yes.\r\n\r\n${quotedText}\r\n`)).toEqual({ text: 'Yes.', quotedText });
});

test.each([
  '> Is it in stock?\nYes.\n> When?\nMonday.',
  '> Only a quote',
  'From: the warehouse in Izmir\nTo: your office',
])('does not fold %j', (text) => {
  expect(splitQuotedText(text)).toEqual({ text, quotedText: '' });
});

test('no character is lost or reordered', () => {
  const lineArbitrary = fc.oneof(fc.string(), fc.constantFrom('', ...QUOTES));
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const { text, quotedText } = splitQuotedText(lines.join('\n'));
      expect((text + quotedText).replace(/\s/g, '')).toBe(lines.join('').replace(/\s/g, ''));
    }),
  );
});
