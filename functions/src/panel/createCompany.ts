import { z } from 'zod';
import { timeZoneSchema } from '@/domain/directory/company';
import { AppError, parseInput } from '@/domain/errors';
import { idSchema, languageSchema, nameSchema } from '@/domain/fields';
import { countrySchema } from '@/domain/phoneNumber';
import { rotateApiKey, type ApiScope } from '../core/apiKeys';
import { firestore, getCompanyRef } from '../core/firestore';
import { createInitialDocuments, listCompanyDocuments } from './initialDocuments';

const newCompanySchema = z.object({
  id: idSchema,
  name: nameSchema,
  defaultCountry: countrySchema.default('TR'),
  timeZone: timeZoneSchema.default('Europe/Istanbul'),
  language: languageSchema.default('tr'),
});

export interface CompanyCredentials {
  companyId: string;
  keys: Record<ApiScope, string>;
}

export async function createCompany(input: unknown): Promise<CompanyCredentials> {
  const { id, ...settings } = parseInput(newCompanySchema, input);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getCompanyRef(id))).exists)
      throw new AppError('conflict', `id: company ${id} already exists`);
    await createInitialDocuments(transaction, id, listCompanyDocuments());
    transaction.create(getCompanyRef(id), { ...settings, mailEnabled: false });
  });
  const keys = {
    panel: await rotateApiKey(id, 'panel'),
    site: await rotateApiKey(id, 'site'),
    pbx: await rotateApiKey(id, 'pbx'),
  };
  return { companyId: id, keys };
}
