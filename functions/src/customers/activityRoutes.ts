import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { activityTextSchema, activityTypeSchema } from '@/domain/customers/activity';
import { idSchema, isoTimeSchema } from '@/domain/fields';
import { assertReferenceExists, getDocumentRef } from '../core/firestore';
import { assertUserExists } from '../core/users';
import { defineChangeFeed } from '../panel/changeFeed';
import { defineRecordRoutes } from '../panel/recordRoutes';

export const activityRoutes = [
  ...defineRecordRoutes({
    collection: 'activities',
    body: z.object({
      customerId: idSchema,
      type: activityTypeSchema,
      text: activityTextSchema,
      at: isoTimeSchema.nullish(),
      userId: idSchema.nullish(),
      /** An activity's owner is its author, so this is another name for `userId`. */
      ownerId: idSchema.nullish(),
    }),
    defaults: { userId: null, callId: null, at: FieldValue.serverTimestamp() },
    async toFields({ ownerId, userId = ownerId, ...fields }, companyId) {
      await assertReferenceExists('customerId', getDocumentRef(companyId, `customers/${fields.customerId}`));
      await assertUserExists(companyId, 'userId', userId);
      return { ...fields, at: fields.at ?? undefined, userId };
    },
  }),
  defineChangeFeed('activities', ['customerId', 'type', 'text', 'at', 'userId', 'callId']),
];
