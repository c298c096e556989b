import { compact } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import {
  customerInputSchema,
  isReachable,
  normalizeContact,
  type Customer,
  type CustomerContact,
} from '@/domain/customers/customer';
import { MAX_PHONE_LENGTH, formatPhoneNumber } from '@/domain/phoneNumber';
import { translate } from '@/i18n/i18n';
import { createTextField } from '@/lib/formFields';
import { useCompany } from '@/session/sessionStore';
import { useDraftedForm } from '@/sync/useDraftedForm';

/** Empty, or at least three digits. An incomplete number is kept as typed, and the field warns about it. */
const typedPhoneSchema = z
  .string()
  .max(MAX_PHONE_LENGTH)
  .regex(/^$|^(\D*\d){3}/);

const listNumbers = (phones: { number: string }[]) => compact(phones.map(({ number }) => number.replace(/\s+/g, ' ')));

function createCustomerFormSchema(defaultCountry: CountryCode) {
  const { name, companyName, email } = customerInputSchema.shape;
  return z
    .object({
      name: createTextField(name, translate('customers.errors.name')),
      companyName: createTextField(companyName),
      phones: z.array(z.object({ number: createTextField(typedPhoneSchema, translate('customers.errors.phone')) })),
      email: createTextField(email, translate('customers.errors.email')),
    })
    .refine((values) => isReachable({ phones: listNumbers(values.phones), email: values.email || null }), {
      path: ['phones', 0, 'number'],
      message: translate('customers.errors.unreachable'),
    })
    .transform((values) =>
      normalizeContact(customerInputSchema.parse({ ...values, phones: listNumbers(values.phones) }), defaultCountry),
    );
}

/** The state of `CustomerFields`. `handleSubmit` receives a normalized `CustomerContact`. */
export function useCustomerForm(draftKey: string, contact: Partial<CustomerContact>, original: Customer | null = null) {
  const { name, companyName, phones = [], email } = contact;
  const { defaultCountry } = useCompany();
  return useDraftedForm({
    draftKey,
    schema: createCustomerFormSchema(defaultCountry),
    initialValues: {
      name: name ?? '',
      companyName: companyName ?? '',
      phones: (phones.length > 0 ? phones : ['']).map((phone) => ({ number: formatPhoneNumber(phone) })),
      email: email ?? '',
    },
    original,
  });
}

export type CustomerForm = ReturnType<typeof useCustomerForm>;
