import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerForm } from '@/customers/customerForm';
import { useCustomersByPhone } from '@/customers/useCustomersByPhone';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { useCompany } from '@/session/sessionStore';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';

interface PhoneFieldProps {
  control: CustomerForm['control'];
  index: number;
  customerId?: string;
  onRemove?(): void;
}

export function PhoneField({ control, index, customerId, onRemove }: PhoneFieldProps) {
  const { t } = useTranslation();
  const { defaultCountry } = useCompany();
  const name = `phones.${index}.number` as const;
  const number = useWatch({ control, name });
  const isTouched = useFormState({ control, name }).touchedFields.phones?.[index]?.number;
  const phone = parsePhoneNumber(number, defaultCountry);
  const matches = useCustomersByPhone(customerId ? phone : null);
  const duplicate = matches.items.find(({ id }) => id !== customerId);
  const position = index + 1;

  function getWarning(): string | undefined {
    if (duplicate) return t('customers.hints.duplicatePhone', { name: duplicate.name });
    return isTouched && number && !phone ? t('customers.hints.incompletePhone') : undefined;
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={index === 0 ? t('customers.fields.phones') : t('customers.fields.otherPhone', { position })}
      warning={getWarning()}
      hint={index === 0 ? t('customers.hints.contact') : undefined}
      inputMode="tel"
      isMono
      trailing={
        onRemove && (
          <IconButton
            icon="remove-circle-outline"
            variant="plain"
            color="negative"
            label={t('customers.customer.removePhone', { position })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
