import { omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { companySchema, mailboxSettingsSchema, sipSettingsSchema, timeZoneSchema } from '@/domain/directory/company';
import { firestore, getCompanyRef, getDocumentRef, readCompany } from '../core/firestore';
import { defineRoute } from '../core/route';

const settingsPatchSchema = companySchema
  .pick({ name: true, defaultCountry: true, language: true, mailEnabled: true })
  .extend({ timeZone: timeZoneSchema, sip: sipSettingsSchema, mailbox: mailboxSettingsSchema })
  .partial()
  .strict();

export const settingsRoutes = [
  defineRoute({
    method: 'PATCH',
    path: '/v1/settings',
    body: settingsPatchSchema,
    async handle({ companyId, body: { sip, mailbox, ...publicSettings } }) {
      const batch = firestore.batch();
      // Phones cannot read the secret, so `sipUpdatedAt` tells them to fetch their SIP account again.
      const sipUpdatedAt = sip && FieldValue.serverTimestamp();
      batch.update(getCompanyRef(companyId), {
        ...publicSettings,
        sipUpdatedAt,
        updatedAt: FieldValue.serverTimestamp(),
      });
      if (sip) batch.set(getDocumentRef(companyId, 'secrets/sip'), sip);
      if (mailbox) batch.set(getDocumentRef(companyId, 'secrets/mailbox'), mailbox);
      await batch.commit();
      return omit(await readCompany(companyId), ['sipUpdatedAt']);
    },
  }),
];
