import { z } from 'zod';
import { queryOpenProposals } from '@/domain/customers/queries';
import { defineQuery } from '@/domain/query';

const NEEDS_RECONCILE = ['needsReconcile', '==', true] as const;
const documentIdSchema = z.object({ id: z.string() });

/** A customer's count and totals cover at most this page of open proposals. */
export const queryTotaledProposals = defineQuery({ ...queryOpenProposals.declaration, pageSize: 500 });

export const queryUnreconciledCustomers = defineQuery({
  path: 'customers',
  schema: documentIdSchema,
  filters: [NEEDS_RECONCILE],
  pageSize: 200,
  isCollectionGroup: true,
});

export const queryUnreconciledProposals = defineQuery({
  ...queryUnreconciledCustomers.declaration,
  path: 'proposals',
  schema: z.object({ customerId: z.string() }),
});

export const queryUnreconciledProposalsOfCustomer = defineQuery({
  path: 'proposals',
  schema: documentIdSchema,
  filters: [NEEDS_RECONCILE],
  parameters: { customerId: ['customerId', '=='] },
  pageSize: 200,
});

export const queryOwnedRecords = defineQuery({
  path: '{collection}',
  schema: documentIdSchema,
  filters: [['deleted', '==', false]],
  parameters: { ownerId: ['ownerId', '=='] },
  pageSize: 400,
});
