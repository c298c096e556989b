import { compact, uniq } from 'es-toolkit';
import { proposalInputSchema } from '@/domain/customers/proposal';
import { idSchema } from '@/domain/fields';
import { assertReferenceExists, getDocumentRef } from '../core/firestore';
import { assertUserExists } from '../core/users';
import { defineChangeFeed } from '../panel/changeFeed';
import { defineRecordRoutes } from '../panel/recordRoutes';
import { reconcileCustomer } from './reconcile';

export const proposalRoutes = [
  ...defineRecordRoutes({
    collection: 'proposals',
    body: proposalInputSchema.extend({ ownerId: idSchema.nullish() }),
    defaults: { ownerId: null },
    async toFields(body, companyId) {
      await assertReferenceExists('customerId', getDocumentRef(companyId, `customers/${body.customerId}`));
      await assertUserExists(companyId, 'ownerId', body.ownerId);
      return body;
    },
    deriveFields: () => ({ needsReconcile: true }),
    async afterCommit(companyId, changes) {
      const customerIds = changes.flatMap(({ before, after }) => [before?.customerId, after.customerId]);
      for (const customerId of uniq(compact(customerIds))) await reconcileCustomer(companyId, customerId);
    },
  }),
  defineChangeFeed('proposals', ['customerId', 'title', 'amount', 'currency', 'status', 'ownerId']),
];
