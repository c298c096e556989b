import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { deleteProposal, saveProposal } from '@/customers/customerEdits';
import { useProposalForm } from '@/customers/proposalForm';
import { useCustomer } from '@/customers/useCustomerRecords';
import { proposalSchema, proposalStatusSchema, type Proposal } from '@/domain/customers/proposal';
import { canEditRecord } from '@/domain/customers/record';
import { COMMON_CURRENCIES } from '@/domain/customers/typedAmount';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { FormTextField } from '../FormTextField';
import { RecordLoader, type FormTarget } from '../screen/RecordLoader';
import { ChoiceField } from './ChoiceField';
import { RecordFormScreen } from './RecordFormScreen';

function ProposalEditor({ id, original, customerId }: FormTarget<Proposal> & { customerId: string }) {
  const { t } = useTranslation();
  const form = useProposalForm(customerId, original);
  const { control } = form;
  const currencies = uniq([form.initialValues.currency, ...COMMON_CURRENCIES]);

  return (
    <RecordFormScreen
      kind="proposal"
      subtitle={useCustomer(customerId).item?.name}
      form={form}
      onSave={(values) => saveProposal({ id, customerId }, form.original, values)}
      onDelete={deleteProposal}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('customers.fields.title')}
        hint={t('customers.hints.required')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('customers.fields.amount')}
        hint={t('customers.hints.amount')}
        inputMode="decimal"
        isMono
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t('customers.fields.currency')}
        options={currencies.map((value) => ({ value, label: value }))}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('customers.fields.status')}
        hint={t('customers.hints.status')}
        options={proposalStatusSchema.options.map((value) => ({ value, label: t(`customers.statuses.${value}`) }))}
      />
    </RecordFormScreen>
  );
}

export function ProposalFormScreen({ id, customerId }: { id?: string; customerId: string }) {
  const { t } = useTranslation();
  const proposal = useEditedRecord('proposals', id ?? null, proposalSchema);
  return (
    <RecordLoader
      title={t('customers.proposal.edit')}
      namespace="customers"
      record={id ? proposal : null}
      canEdit={canEditRecord}
    >
      {(target) => <ProposalEditor {...target} customerId={customerId} />}
    </RecordLoader>
  );
}
