import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhoneNumber, normalizePhoneNumber, parsePhoneNumber } from './phoneNumber';

test.each([
  '0 (555) 111 22 33',
  '905551112233',
  '05551112233',
  '0090 555 111 22 33',
  '+90 (0555) 111-22-33',
  'tel:+905551112233',
  '\u202a+90\u00a0555\u202f111\u201122\u201133\u202c',
])('parses %j as the same E.164 number', (text) => {
  expect(parsePhoneNumber(text, 'TR')).toBe('+905551112233');
});

test.each(['101', 'anonymous', ''])('does not parse %j as a phone number', (text) => {
  expect(parsePhoneNumber(text, 'TR')).toBeNull();
});

test.each(['0555111', '555 111 2', '0555 111 22 3', '+90 555 111 2'])('does not parse the incomplete %j', (text) => {
  expect(parsePhoneNumber(text, 'TR')).toBeNull();
});

test.each([
  ['444 1 234', '+904441234'],
  ['0555 000 04 86', '+905550000486'],
  ['+1 555 123 4567', '+15551234567'],
  ['0044 7700 900123', '+447700900123'],
])('parses %j, which is short or in an unassigned block', (text, expected) => {
  expect(parsePhoneNumber(text, 'TR')).toBe(expected);
});

test('keeps a number that does not parse as typed', () => {
  expect(normalizePhoneNumber(' ask reception ', 'TR')).toBe('ask reception');
});

test('a formatted number parses back to itself in any default country', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+905[345]\d{8}$/), fc.constantFrom('TR', 'FR', 'GB'), (number, country) => {
      expect(parsePhoneNumber(formatPhoneNumber(number), country)).toBe(number);
    }),
  );
});
