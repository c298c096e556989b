import { useEffect } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerForm } from '@/customers/customerForm';
import { MAX_PHONE_COUNT } from '@/domain/customers/customer';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { PhoneField } from './PhoneField';

interface CustomerFieldsProps {
  form: CustomerForm;
  /** The customer being saved. With it, a phone field names any other customer who has that number. */
  customerId?: string;
}

/** The inputs of `useCustomerForm`, as children for a `FormScreen`. */
export function CustomerFields({ form: { control, trigger, setFocus }, customerId }: CustomerFieldsProps) {
  const { t } = useTranslation();
  const { fields: phoneFields, append, remove } = useFieldArray({ control, name: 'phones' });
  const { isSubmitted } = useFormState({ control });
  const [phones, email] = useWatch({ control, name: ['phones', 'email'] });
  const hasContact = email !== '' || phones.some(({ number }) => number !== '');

  // The "phone or email" error sits on the first phone, but typing in any contact field resolves it.
  useEffect(() => {
    if (isSubmitted) void trigger('phones.0.number');
  }, [hasContact, isSubmitted, trigger]);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        hint={t('customers.hints.required')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('companyName')}
      />
      <FormTextField
        control={control}
        name="companyName"
        label={t('customers.fields.companyName')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phones.0.number')}
      />
      {phoneFields.map(({ id }, index) => (
        <PhoneField
          key={id}
          control={control}
          index={index}
          customerId={customerId}
          onRemove={phoneFields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {phoneFields.length < MAX_PHONE_COUNT && (
        <Button
          variant="plain"
          icon="add"
          label={t('customers.customer.addPhone')}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -SPACE.sm }}
          onPress={() => append({ number: '' })}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('customers.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
