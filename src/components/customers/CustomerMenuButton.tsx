import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteCustomer } from '@/customers/customerEdits';
import { reassignCustomer, useCanReassign } from '@/customers/reassignCustomer';
import type { Customer } from '@/domain/customers/customer';
import { canEditRecord, isManagerOf } from '@/domain/customers/record';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { copyText } from '@/lib/copyText';
import { showErrorToast } from '@/lib/toast';
import { useAccess } from '@/session/sessionStore';
import { IconButton } from '../IconButton';
import { showMenuSheet, type MenuItem } from '../overlays/menuSheet';
import { showTeammatePicker } from '../people/teammatePicker';
import { confirmDeletion } from './confirmDeletion';

export function CustomerMenuButton({ customer, onDeleted }: { customer: Customer; onDeleted(): void }) {
  const { t } = useTranslation();
  const access = useAccess();
  const canReassign = useCanReassign(customer.ownerId);

  function copyDetails(): void {
    const lines = [customer.name, customer.companyName, ...customer.phones.map(formatPhoneNumber), customer.email];
    copyText(compact(lines).join('\n'));
  }

  function pickNewOwner(): void {
    showTeammatePicker(t('customers.card.reassign'), {
      departmentId: access.departmentIds.length === 1 ? access.departmentIds[0] : undefined,
      excludedUserIds: [customer.ownerId],
      isSelectable: (user) => isManagerOf(access, user),
      onPick: (user) => reassignCustomer(customer.id, user).catch(showErrorToast),
    });
  }

  async function requestDeletion(): Promise<void> {
    if (await confirmDeletion('customer', () => deleteCustomer(customer))) onDeleted();
  }

  const items = compact<MenuItem | false>([
    { title: t('customers.card.copy'), icon: 'copy-outline', onPress: copyDetails },
    {
      title: t('customers.card.schedule'),
      icon: 'calendar-outline',
      onPress: () => router.navigate({ pathname: '/event-form', params: { customerId: customer.id } }),
    },
    canReassign && { title: t('customers.card.reassign'), icon: 'swap-horizontal', onPress: pickNewOwner },
    canEditRecord(customer, access.userId) && {
      title: t('customers.customer.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ]);
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('customers.card.menu')}
      onPress={() => showMenuSheet(customer.name, items)}
    />
  );
}
