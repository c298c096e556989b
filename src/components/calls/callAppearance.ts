import type { TFunction } from 'i18next';
import type { CallStatus } from '@/calls/history/callStatus';
import type { RemoteParty } from '@/calls/history/useRemoteParty';
import type { Call } from '@/domain/calls/call';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import type { ColorName } from '@/theme/palette';

export const STATUS_COLORS: Partial<Record<CallStatus, ColorName>> = {
  missed: 'negative',
  ringing: 'positive',
  in_progress: 'positive',
};

export function getPartyTitle(t: TFunction, { name, number }: RemoteParty): string {
  return name ?? (formatPhoneNumber(number) || t('calls.party.withheld'));
}

/** Returns what follows the status in a row: "Marmara Hukuk", "Lead", "Ext. 102" or "Unknown caller". */
export function getPartyCaption(t: TFunction, party: RemoteParty, direction: Call['direction']): string | null {
  switch (party.kind) {
    case 'customer':
      return party.companyName;
    case 'lead':
      return t('calls.party.lead');
    case 'teammate':
      return t('calls.party.extension', { number: party.number });
    case 'unknown':
      return party.number ? t(`calls.party.unknown.${direction}`) : null;
  }
}
