import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomerForm } from '@/customers/customerForm';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { useCompany } from '@/session/sessionStore';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';

interface PhoneFieldProps {
  control: CustomerForm['control'];
  index: number;
  onRemove?(): void;
}

export function PhoneField({ control, index, onRemove }: PhoneFieldProps) {
  const { t } = useTranslation();
  const { defaultCountry } = useCompany();
  const name = `phones.${index}.number` as const;
  const number = useWatch({ control, name });
  const isTouched = useFormState({ control, name }).touchedFields.phones?.[index]?.number;
  const isIncomplete = isTouched && number && !parsePhoneNumber(number, defaultCountry);
  const position = index + 1;
  const defaultHint = index === 0 ? t('customers.hints.contact') : undefined;

  return (
    <FormTextField
      control={control}
      name={name}
      label={index === 0 ? t('customers.fields.phones') : t('customers.fields.otherPhone', { position })}
      hint={isIncomplete ? t('customers.hints.incompletePhone') : defaultHint}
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
