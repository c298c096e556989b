import { uniq } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { applyDefault, emailSchema, makeNullable, nameSchema, timestampSchema } from '../fields';
import { normalizePhoneNumber, phoneInputSchema } from '../phoneNumber';
import { buildSearchTokens, type SearchFields } from '../search';
import { recordSchema } from './record';
import { buildSortKey } from './sortKey';

export const MAX_PHONE_COUNT = 10;

export const customerContactSchema = z.object({
  name: z.string(),
  companyName: makeNullable(z.string()),
  phones: z.array(z.string()),
  email: makeNullable(z.string()),
});
export type CustomerContact = z.infer<typeof customerContactSchema>;

export const customerSchema = recordSchema.extend({
  ...customerContactSchema.shape,
  ownerId: makeNullable(z.string()),
  createdAt: timestampSchema,
  sortKey: z.string(),
  /** Written by the server, like `openProposalTotals`, which has one entry per currency. */
  openProposalCount: z.int().default(0),
  openProposalTotals: z.array(z.object({ amount: z.string(), currency: z.string() })).default([]),
});
export type Customer = z.infer<typeof customerSchema>;

export function isReachable({ phones, email }: Pick<CustomerContact, 'phones' | 'email'>): boolean {
  return phones.length > 0 || email !== null;
}

/** Exports from other systems write a missing value as an empty string. */
function makeOptionalText(schema: z.ZodType<string, string>) {
  return z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

/** A customer's details in a request. Add fields with `safeExtend`, which keeps the refinement. */
export const customerInputSchema = z
  .object({
    name: nameSchema,
    companyName: makeOptionalText(nameSchema),
    phones: applyDefault(z.array(phoneInputSchema.regex(/^.*$/, 'must be one line')).max(MAX_PHONE_COUNT), []),
    email: makeOptionalText(emailSchema),
  })
  .refine(isReachable, {
    path: ['phones'],
    message: 'at least one phone or an email is required',
  });

export function getCustomerSearchFields({ name, companyName, email, phones }: CustomerContact): SearchFields {
  return { texts: [name, companyName, email], phones };
}

/** Returns the stored form of a customer's details: phones in E.164, without repeats. */
export function normalizeContact(contact: CustomerContact, defaultCountry: CountryCode): CustomerContact {
  const { name, companyName, email } = contact;
  const phones = uniq(contact.phones.map((phone) => normalizePhoneNumber(phone, defaultCountry)));
  return { name, companyName, phones, email };
}

/** Returns the stored fields that order and find a customer. `contact` must be normalized. */
export function buildCustomerIndexFields(contact: CustomerContact) {
  return { sortKey: buildSortKey(contact.name), searchTokens: buildSearchTokens(getCustomerSearchFields(contact)) };
}

export const CUSTOMER_COUNTS_PATH = 'customerCounts/directory';

export const customerCountsSchema = z.object({ id: z.string(), countByLetter: z.record(z.string(), z.int()) });
