import { eventInputSchema } from '@/domain/calendar/event';
import { assertReferenceExists, getDocumentRef } from '../core/firestore';
import { defineChangeFeed } from '../panel/changeFeed';
import { defineRecordRoutes } from '../panel/recordRoutes';

const COLLECTION_BY_REFERENCE = [
  ['assigneeId', 'users'],
  ['createdBy', 'users'],
  ['ownerId', 'users'],
  ['customerId', 'customers'],
] as const;

export const eventRoutes = [
  ...defineRecordRoutes({
    collection: 'events',
    body: eventInputSchema,
    async toFields(body, companyId) {
      for (const [field, collection] of COLLECTION_BY_REFERENCE) {
        if (body[field]) await assertReferenceExists(field, getDocumentRef(companyId, `${collection}/${body[field]}`));
      }
      const { ownerId, ...fields } = body;
      return { ...fields, createdBy: fields.createdBy ?? ownerId };
    },
    deriveFields: ({ assigneeId, createdBy = assigneeId, declinedBy = null }) => ({
      createdBy,
      declinedBy: assigneeId === createdBy ? declinedBy : null,
    }),
  }),
  defineChangeFeed('events', ['title', 'start', 'end', 'assigneeId', 'customerId', 'createdBy', 'declinedBy']),
];
