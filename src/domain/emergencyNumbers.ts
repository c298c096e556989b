import type { CountryCode } from 'libphonenumber-js';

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

/** The app hands these numbers to the phone's own dialer, so no extension may have one. */
export function listEmergencyNumbers(country: CountryCode): string[] {
  return [...UNIVERSAL_EMERGENCY_NUMBERS, ...(NATIONAL_EMERGENCY_NUMBERS[country] ?? [])];
}
