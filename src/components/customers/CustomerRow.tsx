import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '@/domain/customers/customer';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useFormatters } from '@/i18n/useFormatters';
import { useSyncState } from '@/sync/useQueuedEdits';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';

interface CustomerRowProps {
  customer: Customer;
  onPress(customerId: string): void;
  isSelected?: boolean;
  /** A control at the right, such as a call button. */
  action?: ReactNode;
}

export const CustomerRow = memo(function CustomerRow({ customer, onPress, ...rowProps }: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const syncState = useSyncState(`customers/${customer.id}`);
  const [phone] = customer.phones;
  const subtitle = customer.companyName ?? (phone ? formatPhoneNumber(phone) : customer.email);
  const totals = customer.openProposalTotals.map(({ amount, currency }) => formatMoney(amount, currency));
  const openCount = totals.length > 0 && t('customers.directory.openCount', { count: customer.openProposalCount });

  return (
    <ListRow
      {...rowProps}
      label={compact([customer.name, subtitle, openCount, ...totals, syncState && t(`common.sync.${syncState}`)]).join(
        ', ',
      )}
      onPress={() => onPress(customer.id)}
      leading={<Avatar name={customer.name} />}
      trailing={
        openCount && (
          <>
            <Text variant="figure" color="text" align="right" isChrome>
              {totals.join('\n')}
            </Text>
            <Text variant="caption" color="textSupporting" isChrome>
              {openCount}
            </Text>
          </>
        )
      }
    >
      <Text variant="rowTitle" numberOfLines={1}>
        {customer.name}
      </Text>
      <Text variant="label" numberOfLines={1}>
        {subtitle}
      </Text>
      <SyncMarker state={syncState} />
    </ListRow>
  );
});
