import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { saveCustomer } from '@/customers/customerEdits';
import { useCustomerForm } from '@/customers/customerForm';
import type { CustomerFormParams } from '@/customers/formParams';
import { useCustomer } from '@/customers/useCustomerRecords';
import type { Customer, CustomerContact } from '@/domain/customers/customer';
import { canEditRecord } from '@/domain/customers/record';
import { getRecordHref } from '@/navigation/recordRoutes';
import { RecordLoader, type FormTarget } from '../screen/RecordLoader';
import { CustomerFields } from './CustomerFields';
import { RecordFormScreen } from './RecordFormScreen';

function CustomerEditor({ id, original, prefill }: FormTarget<Customer> & { prefill: Partial<CustomerContact> }) {
  const draftKey = original ? `customers/${id}` : `customers?phone=${prefill.phones?.[0] ?? ''}`;
  const form = useCustomerForm(draftKey, original ?? prefill, original);
  return (
    <RecordFormScreen
      kind="customer"
      form={form}
      onSave={(contact) => saveCustomer(id, form.original, contact)}
      onSaved={original ? undefined : () => router.replace(getRecordHref('customer', id))}
    >
      <CustomerFields form={form} customerId={id} />
    </RecordFormScreen>
  );
}

export function CustomerFormScreen({ id, name, phone, email }: CustomerFormParams) {
  const { t } = useTranslation();
  const customer = useCustomer(id || null);
  return (
    <RecordLoader
      title={t('customers.customer.edit')}
      namespace="customers"
      record={id ? customer : null}
      canEdit={canEditRecord}
    >
      {(target) => <CustomerEditor {...target} prefill={{ name, email, phones: compact([phone]) }} />}
    </RecordLoader>
  );
}
