import { useTranslation } from 'react-i18next';
import { customerSchema } from '@/domain/customers/customer';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { useConflictedIds } from '@/sync/useQueuedEdits';
import { Banner } from '../Banner';

/** Leads to a refused edit whose customer may have no row on screen. */
export function ConflictNotice({ onReview }: { onReview(customerId: string): void }) {
  const { t } = useTranslation();
  const [customerId = null] = useConflictedIds('customers');
  const { item: customer } = useEditedRecord('customers', customerId, customerSchema);
  if (!customerId) return null;
  return (
    <Banner
      icon="alert-circle"
      color="negative"
      title={t('customers.directory.conflict')}
      message={customer?.name}
      action={{ label: t('customers.directory.review'), onPress: () => onReview(customerId) }}
    />
  );
}
