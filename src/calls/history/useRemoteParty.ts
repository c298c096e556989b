import { useCustomersByPhone } from '@/customers/useCustomersByPhone';
import type { Call } from '@/domain/calls/call';
import type { CallView } from '@/domain/calls/callView';
import { useUserIdentity } from '@/session/directory';

/** The other end of a call. */
export interface RemoteParty {
  kind: 'customer' | 'lead' | 'teammate' | 'unknown';
  /** Empty when the number was withheld. */
  number: string;
  name: string | null;
  companyName: string | null;
  customerId: string | null;
}

/** A call keeps the match made when it rang, so an unknown number is looked up again: it may be a customer by now. */
export function useCurrentParty(party: RemoteParty): RemoteParty {
  const [customer] = useCustomersByPhone(party.kind === 'unknown' ? party.number : null).items;
  if (!customer) return party;
  return {
    ...party,
    kind: 'customer',
    name: customer.name,
    companyName: customer.companyName,
    customerId: customer.id,
  };
}

export function useRemoteParty({ contact, customerId }: Call, { remoteNumber, teammateId }: CallView): RemoteParty {
  const teammate = useUserIdentity(teammateId);
  return useCurrentParty({
    kind: teammateId ? 'teammate' : (contact?.kind ?? 'unknown'),
    number: remoteNumber,
    name: teammate?.name ?? contact?.name ?? null,
    companyName: contact?.companyName ?? null,
    customerId,
  });
}
