import type { CountryCode } from 'libphonenumber-js';
import { extensionNumberSchema } from '@/domain/directory/extension';
import { listEmergencyNumbers } from '@/domain/emergencyNumbers';
import { parsePhoneNumber } from '@/domain/phoneNumber';

export const MAX_DIAL_LENGTH = 24;

export interface DialTarget {
  /** `code` is any other sequence of keys, such as `*97`, which the PBX's dial plan interprets. */
  kind: 'emergency' | 'extension' | 'phone' | 'code';
  number: string;
}

/** Reduces typed or pasted `text` to keypad characters. Returns '' when it holds no number that can be dialed. */
export function toDialString(text: string, defaultCountry: CountryCode): string {
  // Digits among words, as in `ext. 12`, are not all part of the number.
  if (/\p{L}/u.test(text)) return parsePhoneNumber(text, defaultCountry) ?? '';
  const keys = text
    .normalize('NFKC')
    .replace(/[^\d+*#]/g, '')
    .replace(/(?!^)\+/g, '');
  return keys.length > MAX_DIAL_LENGTH ? '' : keys;
}

/** Returns what dialing `text` reaches, or null when it cannot be dialed. */
export function parseDialTarget(text: string, defaultCountry: CountryCode): DialTarget | null {
  const number = toDialString(text, defaultCountry);
  if (!/\d/.test(number)) return null;
  if (listEmergencyNumbers(defaultCountry).includes(number)) return { kind: 'emergency', number };
  if (extensionNumberSchema.safeParse(number).success) return { kind: 'extension', number };
  const phoneNumber = /[*#]/.test(number) ? null : parsePhoneNumber(number, defaultCountry);
  return phoneNumber ? { kind: 'phone', number: phoneNumber } : { kind: 'code', number };
}
