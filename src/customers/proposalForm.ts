import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { proposalInputSchema, type Proposal } from '@/domain/customers/proposal';
import { formatTypedAmount, parseTypedAmount } from '@/domain/customers/typedAmount';
import type { Language } from '@/domain/fields';
import { translate } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { createTextField } from '@/lib/formFields';
import { useCompany } from '@/session/sessionStore';
import { useDraftedForm } from '@/sync/useDraftedForm';

const CURRENCY_BY_COUNTRY: Partial<Record<CountryCode, string>> = {
  TR: 'TRY',
  GB: 'GBP',
  US: 'USD',
  CA: 'CAD',
  CH: 'CHF',
};

function createProposalFormSchema(language: Language) {
  const { title, currency, status } = proposalInputSchema.shape;
  return z
    .object({
      title: createTextField(title, translate('customers.errors.title')),
      amount: z.string(),
      currency,
      status,
    })
    .superRefine((values, context) => {
      const { error } = parseTypedAmount(values.amount, language, values.currency);
      if (!error) return;
      context.addIssue({ code: 'custom', path: ['amount'], message: translate(`customers.errors.amount.${error}`) });
    })
    .transform((values) => ({
      ...values,
      amount: parseTypedAmount(values.amount, language, values.currency).amount ?? z.NEVER,
    }));
}

export function useProposalForm(customerId: string, original: Proposal | null) {
  const { language } = useFormatters();
  const { defaultCountry } = useCompany();
  return useDraftedForm({
    draftKey: original ? `proposals/${original.id}` : `proposals?customerId=${customerId}`,
    schema: createProposalFormSchema(language),
    initialValues: {
      title: original?.title ?? '',
      amount: original ? formatTypedAmount(original.amount, language) : '',
      currency: original?.currency ?? CURRENCY_BY_COUNTRY[defaultCountry] ?? 'EUR',
      status: original?.status ?? 'draft',
    },
    original,
  });
}
