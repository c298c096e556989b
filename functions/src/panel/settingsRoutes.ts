import { omit } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CountryCode } from 'libphonenumber-js';
import { companySchema, mailboxSettingsSchema, sipSettingsSchema, timeZoneSchema } from '@/domain/directory/company';
import { queryExtensionsByNumbers } from '@/domain/directory/queries';
import { listEmergencyNumbers } from '@/domain/emergencyNumbers';
import { AppError } from '@/domain/errors';
import { firestore, getCompanyRef, getDocumentRef, readCompany, readQuery } from '../core/firestore';
import { defineRoute } from '../core/route';

const settingsPatchSchema = companySchema
  .pick({ name: true, defaultCountry: true, language: true, mailEnabled: true })
  .extend({ timeZone: timeZoneSchema, sip: sipSettingsSchema, mailbox: mailboxSettingsSchema })
  .partial()
  .strict();

async function assertNoEmergencyExtension(companyId: string, country: CountryCode, transaction: Transaction) {
  const query = queryExtensionsByNumbers({ numbers: listEmergencyNumbers(country) });
  const [extension] = await readQuery(companyId, query, transaction);
  if (!extension) return;
  const { id, number } = extension;
  throw new AppError('conflict', `defaultCountry: extension ${id} has ${number}, an emergency number in ${country}`);
}

export const settingsRoutes = [
  defineRoute({
    method: 'PATCH',
    path: '/v1/settings',
    body: settingsPatchSchema,
    async handle({ companyId, body: { sip, mailbox, ...publicSettings } }) {
      // Phones cannot read the secret, so `sipUpdatedAt` tells them to fetch their SIP account again.
      const sipUpdatedAt = sip && FieldValue.serverTimestamp();
      await firestore.runTransaction(async (transaction) => {
        const { defaultCountry } = publicSettings;
        if (defaultCountry) await assertNoEmergencyExtension(companyId, defaultCountry, transaction);
        transaction.update(getCompanyRef(companyId), {
          ...publicSettings,
          sipUpdatedAt,
          updatedAt: FieldValue.serverTimestamp(),
        });
        if (sip) transaction.set(getDocumentRef(companyId, 'secrets/sip'), sip);
        if (mailbox) transaction.set(getDocumentRef(companyId, 'secrets/mailbox'), mailbox);
      });
      return omit(await readCompany(companyId), ['sipUpdatedAt']);
    },
  }),
];
