import { chunk, uniqBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { customerContactSchema, customerInputSchema, normalizeContact } from '@/domain/customers/customer';
import { idSchema, isoTimeSchema } from '@/domain/fields';
import { readCompany } from '../core/firestore';
import { defineRoute } from '../core/route';
import { assertUserExists } from '../core/users';
import { defineChangeFeed } from '../panel/changeFeed';
import { defineRecordRoutes, recordVersionSchema } from '../panel/recordRoutes';
import { saveRecords, type RecordStore } from '../panel/recordStore';
import { deriveCustomerFields, updateCustomerCounts } from './customerIndex';

const MAX_BATCH_SIZE = 500;
/** Firestore's 10 MiB transaction limit counts index entries, and each search token is one. */
const ROWS_PER_TRANSACTION = 50;

const customerBodySchema = customerInputSchema.safeExtend({
  ownerId: idSchema.nullish(),
  createdAt: isoTimeSchema.nullish(),
});

const batchBodySchema = z.object({
  customers: z
    .array(customerBodySchema.safeExtend({ id: idSchema, ...recordVersionSchema.shape }))
    .max(MAX_BATCH_SIZE)
    .superRefine((rows, context) => {
      const lastIndexById = new Map(rows.map(({ id }, index) => [id, index]));
      const repeatedIndex = rows.findIndex(({ id }, index) => lastIndexById.get(id) !== index);
      if (repeatedIndex >= 0) context.addIssue({ code: 'custom', path: [repeatedIndex, 'id'], message: 'is repeated' });
    }),
});

const indexSourceSchema = customerContactSchema.extend({ deleted: z.boolean() });

const customerStore: RecordStore = {
  collection: 'customers',
  defaults: { ownerId: null, createdAt: FieldValue.serverTimestamp() },
  deriveFields: (record) => deriveCustomerFields(indexSourceSchema.parse(record)),
  onWrite: updateCustomerCounts,
};

function toCustomerFields(body: z.infer<typeof customerBodySchema>, defaultCountry: CountryCode) {
  return { ...normalizeContact(body, defaultCountry), ownerId: body.ownerId, createdAt: body.createdAt ?? undefined };
}

export const customerRoutes = [
  ...defineRecordRoutes({
    ...customerStore,
    body: customerBodySchema,
    async toFields(body, companyId) {
      await assertUserExists(companyId, 'ownerId', body.ownerId);
      return toCustomerFields(body, (await readCompany(companyId)).defaultCountry);
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/customers/batch',
    body: batchBodySchema,
    async handle({ companyId, body: { customers } }) {
      await Promise.all(
        uniqBy(customers, ({ ownerId }) => ownerId).map((row) =>
          assertUserExists(companyId, `customers.${customers.indexOf(row)}.ownerId`, row.ownerId),
        ),
      );
      const { defaultCountry } = await readCompany(companyId);
      const inputs = customers.map((row) => ({
        id: row.id,
        updatedAt: row.updatedAt,
        fields: toCustomerFields(row, defaultCountry),
      }));
      // A conflict leaves the earlier chunks saved. Sending them again changes nothing.
      for (const rows of chunk(inputs, ROWS_PER_TRANSACTION)) await saveRecords(customerStore, companyId, rows);
      return { count: customers.length };
    },
  }),
  defineChangeFeed('customers', ['name', 'companyName', 'phones', 'email', 'ownerId', 'createdAt']),
];
