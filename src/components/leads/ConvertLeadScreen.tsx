import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerForm } from '@/customers/customerForm';
import type { Customer } from '@/domain/customers/customer';
import { convertLeadAction, type ConversionTarget } from '@/domain/leads/actions';
import type { Lead } from '@/domain/leads/lead';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useLead } from '@/leads/useLead';
import { useMatchingCustomers } from '@/leads/useMatchingCustomers';
import { triggerHaptic } from '@/lib/haptics';
import { showErrorToast } from '@/lib/toast';
import { getRecordHref } from '@/navigation/recordRoutes';
import { callAction } from '@/sync/callAction';
import { Avatar } from '../Avatar';
import { CardList, CardRow } from '../Card';
import { CustomerFields } from '../customers/CustomerFields';
import { FormScreen } from '../screen/FormScreen';
import { RecordStateView } from '../screen/RecordStateView';
import { ScrollScreen } from '../screen/ScrollScreen';
import { Section, SectionHeader } from '../SectionHeader';
import { SkeletonCards } from '../Skeletons';
import { Text } from '../Text';

function ConversionForm({ lead, matchingCustomers }: { lead: Lead; matchingCustomers: Customer[] }) {
  const { t } = useTranslation();
  const prefill = { name: lead.name, phones: compact([lead.phone]), email: lead.email };
  const form = useCustomerForm(`customers?leadId=${lead.id}`, prefill);
  const [isConverting, setIsConverting] = useState(false);

  async function convertLead(target: ConversionTarget): Promise<void> {
    setIsConverting(true);
    try {
      const { customerId } = await callAction(convertLeadAction, { leadId: lead.id, target });
      form.draft.closeDraft();
      triggerHaptic('success');
      router.replace(getRecordHref('customer', customerId));
    } catch (error) {
      setIsConverting(false);
      showErrorToast(error);
    }
  }

  return (
    <FormScreen
      title={t('leads.convert.action')}
      subtitle={t('leads.convert.hint')}
      submitLabel={t('leads.convert.create')}
      draft={form.draft}
      isSubmitting={isConverting}
      onSubmit={form.handleSubmit((contact) => convertLead({ kind: 'new', contact }))}
    >
      {matchingCustomers.length > 0 && (
        <Section title={t('leads.convert.existing')}>
          <CardList>
            {matchingCustomers.map(({ id, name, companyName, phones, email }) => (
              <CardRow
                key={id}
                label={t('leads.convert.linkTo', { name })}
                leading={<Avatar name={name} size={36} />}
                title={name}
                subtitle={companyName ?? email ?? phones.map(formatPhoneNumber).join(', ')}
                trailing={
                  <Text weight="semibold" color="accentText">
                    {t('leads.convert.link')}
                  </Text>
                }
                disabled={isConverting}
                onPress={() => convertLead({ kind: 'existing', customerId: id })}
              />
            ))}
          </CardList>
          <SectionHeader title={t('leads.convert.orCreate')} />
        </Section>
      )}
      <CustomerFields form={form} />
    </FormScreen>
  );
}

export function ConvertLeadScreen({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const { lead, loadState } = useLead(leadId);
  const { customers, isLoading } = useMatchingCustomers(lead);
  // The form waits for the matches, so that a quick tap cannot create a second record of a customer.
  if (lead && !isLoading) return <ConversionForm lead={lead} matchingCustomers={customers} />;
  return (
    <ScrollScreen title={t('leads.convert.action')}>
      {lead ? (
        <SkeletonCards />
      ) : (
        <RecordStateView
          state={loadState}
          missing={{ icon: 'flash-off-outline', ...t('leads.detail.missing', { returnObjects: true }) }}
        />
      )}
    </ScrollScreen>
  );
}
