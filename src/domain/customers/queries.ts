import { defineQuery } from '../query';
import { activitySchema } from './activity';
import { customerSchema } from './customer';
import { OPEN_PROPOSAL_STATUSES, proposalSchema } from './proposal';

const NOT_DELETED = ['deleted', '==', false] as const;
const CUSTOMERS = { path: 'customers', schema: customerSchema, filters: [NOT_DELETED] } as const;

/** The directory from `startKey` on. An empty `startKey` is its beginning. */
export const queryCustomers = defineQuery({
  ...CUSTOMERS,
  parameters: { startKey: ['sortKey', '>='] },
  orderBy: [['sortKey', 'asc']],
  pageSize: 40,
});

export const queryCustomersByToken = defineQuery({
  ...CUSTOMERS,
  parameters: { token: ['searchTokens', 'array-contains'] },
  orderBy: [['sortKey', 'asc']],
  pageSize: 25,
});

export const queryCustomersByPhone = defineQuery({
  ...CUSTOMERS,
  parameters: { phone: ['phones', 'array-contains'] },
  pageSize: 3,
});

export const queryCustomersByEmail = defineQuery({ ...CUSTOMERS, parameters: { email: ['email', '=='] }, pageSize: 3 });

export const queryProposals = defineQuery({
  path: 'proposals',
  schema: proposalSchema,
  filters: [NOT_DELETED],
  parameters: { customerId: ['customerId', '=='] },
  orderBy: [['updatedAt', 'desc']],
  pageSize: 10,
});

export const queryOpenProposals = defineQuery({
  ...queryProposals.declaration,
  filters: [NOT_DELETED, ['status', 'in', OPEN_PROPOSAL_STATUSES]],
});

export const queryActivities = defineQuery({
  path: 'activities',
  schema: activitySchema,
  filters: [NOT_DELETED],
  parameters: { customerId: ['customerId', '=='] },
  orderBy: [['at', 'desc']],
  pageSize: 20,
});

export const queryLastActivity = defineQuery({ ...queryActivities.declaration, pageSize: 1 });
