import type { CountryCode } from 'libphonenumber-js';
import { extensionNumberSchema } from '@/domain/directory/extension';
import { parsePhoneNumber } from '@/domain/phoneNumber';

export const MAX_DIAL_LENGTH = 24;

/** Every mobile phone treats these as emergency numbers in every country (3GPP TS 22.101). */
const UNIVERSAL_EMERGENCY_NUMBERS = ['112', '911'];
const NATIONAL_EMERGENCY_NUMBERS: Partial<Record<CountryCode, string[]>> = {
  TR: ['110', '155', '156', '158', '177'],
  FR: ['15', '17', '18', '114', '115', '119', '191', '196'],
  BE: ['100', '101'],
  CH: ['117', '118', '144'],
  DE: ['110'],
  GB: ['999'],
  IE: ['999'],
  AU: ['000'],
  NZ: ['111'],
};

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
  const emergencyNumbers = [...UNIVERSAL_EMERGENCY_NUMBERS, ...(NATIONAL_EMERGENCY_NUMBERS[defaultCountry] ?? [])];
  if (emergencyNumbers.includes(number)) return { kind: 'emergency', number };
  if (extensionNumberSchema.safeParse(number).success) return { kind: 'extension', number };
  const phoneNumber = /[*#]/.test(number) ? null : parsePhoneNumber(number, defaultCountry);
  return phoneNumber ? { kind: 'phone', number: phoneNumber } : { kind: 'code', number };
}
