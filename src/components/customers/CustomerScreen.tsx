import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '@/customers/useCustomerRecords';
import { useFormatters } from '@/i18n/useFormatters';
import { Avatar } from '../Avatar';
import { CustomerLeads } from '../leads/CustomerLeads';
import { RecordStateView } from '../screen/RecordStateView';
import { ScrollScreen } from '../screen/ScrollScreen';
import { CustomerConflicts } from './CustomerConflicts';
import { CustomerContacts } from './CustomerContacts';
import { CustomerMenuButton } from './CustomerMenuButton';
import { ProposalSection } from './ProposalSection';
import { TimelineSection } from './TimelineSection';

export function CustomerScreen({ customerId, onDeleted }: { customerId: string; onDeleted(): void }) {
  const { t } = useTranslation();
  const { toMoment } = useFormatters();
  const { item: customer, ...loadState } = useCustomer(customerId);

  if (!customer) {
    return (
      <ScrollScreen title={t('customers.card.title')}>
        <CustomerConflicts customerId={customerId} />
        <RecordStateView
          state={loadState}
          missing={{
            icon: 'person-remove-outline',
            title: t('customers.card.missingTitle'),
            message: t('customers.card.missingMessage'),
          }}
        />
      </ScrollScreen>
    );
  }

  const customerSince = t('customers.card.since', { date: toMoment(customer.createdAt).format('MMMM YYYY') });
  return (
    <ScrollScreen
      title={customer.name}
      subtitle={compact([customer.companyName, customerSince]).join(' · ')}
      titleAccessory={<Avatar name={customer.name} size={56} />}
      actions={<CustomerMenuButton customer={customer} onDeleted={onDeleted} />}
    >
      <CustomerConflicts customerId={customerId} />
      <CustomerContacts customer={customer} />
      <ProposalSection customerId={customerId} />
      <CustomerLeads customerId={customerId} />
      <TimelineSection customerId={customerId} />
    </ScrollScreen>
  );
}
