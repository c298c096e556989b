import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

export const countrySchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isSupportedCountry(value),
  'must be an ISO 3166 alpha-2 code, such as TR',
);

export const MAX_PHONE_LENGTH = 64;
export const phoneInputSchema = z.string().trim().min(1).max(MAX_PHONE_LENGTH);

/** Bidirectional and zero-width marks, which contact apps add to copied numbers. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Excludes what `isPossible` lets through: Turkey's 7-digit length, and a trunk prefix counted as a digit. */
const FULL_NATIONAL_NUMBER_PATTERN = /^[1-9]\d{8,}$/;

/** Returns the E.164 form of `text`, or null when it is not a complete phone number. */
export function parsePhoneNumber(text: string, defaultCountry: CountryCode): string | null {
  const parsed = parsePhoneNumberFromString(text.normalize('NFKC').replace(INVISIBLE_MARKS, ''), defaultCountry);
  if (!parsed) return null;
  // A range that was issued after the library's metadata is not valid, but its numbers must still work.
  const hasFullLength = parsed.isPossible() && FULL_NATIONAL_NUMBER_PATTERN.test(parsed.nationalNumber);
  return parsed.isValid() || hasFullLength ? parsed.number : null;
}

/** Returns the form to store: E.164, or the trimmed `text` when it does not parse. */
export function normalizePhoneNumber(text: string, defaultCountry: CountryCode): string {
  return parsePhoneNumber(text, defaultCountry) ?? text.trim();
}

/** Groups the digits of an E.164 number. Extensions and unparsed text are returned unchanged. */
export function formatPhoneNumber(storedNumber: string): string {
  if (!/^\+\d+$/.test(storedNumber)) return storedNumber;
  return parsePhoneNumberFromString(storedNumber)?.formatInternational() ?? storedNumber;
}
