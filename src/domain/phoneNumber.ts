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

/** Returns the E.164 form of `text`, or null when it is not a complete phone number. */
export function parsePhoneNumber(text: string, defaultCountry: CountryCode): string | null {
  const parsed = parsePhoneNumberFromString(text.normalize('NFKC').replace(INVISIBLE_MARKS, ''), defaultCountry);
  // `isPossible` checks only the length, and Turkey's 7-digit service numbers make `0555111` a possible one.
  return parsed?.isValid() ? parsed.number : null;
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
