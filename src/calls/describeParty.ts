import { formatPhoneNumber } from '@/domain/phoneNumber';
import { translate } from '@/i18n/i18n';

/** Returns the party's name, or else their number, for places that have room for only one. */
export function describeParty({ name, number }: { name: string | null; number: string }): string {
  return name ?? (formatPhoneNumber(number) || translate('phone.unknownCaller'));
}
