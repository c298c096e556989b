import { reassignCustomerAction } from '@/domain/customers/actions';
import { canReassignFrom } from '@/domain/customers/record';
import { userSchema, type User } from '@/domain/directory/user';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import { useAccess } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { useLiveDocument } from '@/sync/useLiveDocument';

export function useCanReassign(ownerId: string | null): boolean {
  const access = useAccess();
  const owner = useLiveDocument(access.role === 'manager' && ownerId ? `users/${ownerId}` : null, userSchema);
  return owner.status === 'ready' && canReassignFrom(access, owner.item);
}

export async function reassignCustomer(customerId: string, newOwner: User): Promise<void> {
  await callAction(reassignCustomerAction, { customerId, ownerId: newOwner.id });
  showToast(translate('customers.card.reassigned', { name: newOwner.name }));
}
