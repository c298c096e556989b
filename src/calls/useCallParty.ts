import { useCustomersByPhone } from '@/customers/useCustomersByPhone';
import type { Call } from '@/domain/calls/call';
import { getConnectedTeammateId } from '@/domain/calls/callView';
import type { Contact } from '@/domain/calls/contact';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import type { Leg } from './machine/liveCall';
import { usePhoneStore } from './phoneStore';

export interface CallParty {
  name: string | null;
  /** Empty when withheld. */
  number: string;
  avatarUrl: string | null;
  teammateId: string | null;
  contact: Contact | null;
  customerId: string | null;
  leadId: string | null;
  /** The caller whom the teammate on this call wants to transfer. */
  waitingCaller: Call['heldCall'];
  canAddCustomer: boolean;
}

/** Joins the call's main `leg` with the server's log. Over the lock screen it holds the name and number only. */
export function useCallParty({ name, number, hasStaleLog }: Leg): CallParty {
  const { userId } = useAccess();
  const loadedLog = usePhoneStore((state) => (state.isOverLockScreen ? null : state.callLog));
  const callLog = hasStaleLog ? null : loadedLog;
  const teammateId = callLog && getConnectedTeammateId(callLog, userId);
  const teammate = useUserIdentity(teammateId);
  const { contact = null, customerId = null, leadId = null, heldCall = null } = callLog ?? {};
  // The log is matched once, so a customer who is added or transferred in during the call is looked up here.
  const isUnmatched = loadedLog !== null && !contact && number.startsWith('+');
  const [currentCustomer] = useCustomersByPhone(isUnmatched ? number : null).items;
  return {
    name: currentCustomer?.name ?? name ?? teammate?.name ?? null,
    number,
    avatarUrl: teammate?.avatarUrl ?? null,
    teammateId,
    contact,
    customerId: currentCustomer?.id ?? customerId,
    leadId,
    waitingCaller: heldCall,
    canAddCustomer: isUnmatched && !currentCustomer,
  };
}
