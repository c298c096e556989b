import { defineQuery } from '../query';
import { leadSchema } from './lead';
import { leadCountsSchema } from './leadCounts';
import { noteSchema } from './note';

const LEADS = { path: 'leads', schema: leadSchema, pageSize: 25 } as const;
const NEWEST_LEADS = { ...LEADS, orderBy: [['createdAt', 'desc']] } as const;
const FOLLOW_UPS = { ...LEADS, orderBy: [['followUpAt', 'asc']] } as const;
/** The rules refuse a phone's query of leads without this filter. */
const IN_DEPARTMENTS = { departmentIds: ['departmentId', 'in'] } as const;

export const queryLeads = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...IN_DEPARTMENTS, sources: ['source', 'in'] },
});

export const queryLeadsByStatus = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...IN_DEPARTMENTS, sources: ['source', 'in'], status: ['status', '=='] },
});

export const queryLatestNewLeads = defineQuery({
  ...NEWEST_LEADS,
  filters: [['status', '==', 'new']],
  parameters: IN_DEPARTMENTS,
  pageSize: 3,
});

export const queryLeadsByToken = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...IN_DEPARTMENTS, token: ['searchTokens', 'array-contains'] },
});

export const queryChatLeads = defineQuery({ ...LEADS, parameters: { ...IN_DEPARTMENTS, chatId: ['chatId', '=='] } });

export const queryCustomerLeads = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...IN_DEPARTMENTS, customerId: ['customerId', '=='] },
});

export const queryDepartmentFollowUps = defineQuery({
  ...FOLLOW_UPS,
  parameters: { ...IN_DEPARTMENTS, before: ['followUpAt', '<'] },
});

export const queryOwnFollowUps = defineQuery({
  ...FOLLOW_UPS,
  parameters: {
    ...IN_DEPARTMENTS,
    userId: ['assigneeId', '=='],
    from: ['followUpAt', '>='],
    before: ['followUpAt', '<'],
  },
  pageSize: 50,
});

export const queryLeadNotes = defineQuery({
  path: 'leads/{leadId}/notes',
  schema: noteSchema,
  orderBy: [['createdAt', 'desc']],
  pageSize: 25,
});

export const queryLeadCounts = defineQuery({
  path: 'leadCounts/{status}/byDepartment',
  schema: leadCountsSchema,
  parameters: { departmentIds: ['__name__', 'in'] },
  pageSize: 25,
});

// Queries of the Functions

export const queryLeadsByPhone = defineQuery({ ...NEWEST_LEADS, parameters: { phone: ['phone', '=='] }, pageSize: 10 });

const FIRST_LEAD = { ...LEADS, orderBy: [['createdAt', 'asc']], pageSize: 1 } as const;

export const queryFirstLeadByPhone = defineQuery({
  ...FIRST_LEAD,
  parameters: { departmentId: ['departmentId', '=='], phone: ['phone', '=='] },
});

export const queryFirstLeadByEmail = defineQuery({
  ...FIRST_LEAD,
  parameters: { departmentId: ['departmentId', '=='], email: ['email', '=='] },
});

export const queryOwnedLeads = defineQuery({
  ...LEADS,
  parameters: { ...IN_DEPARTMENTS, userId: ['assigneeId', '=='] },
  pageSize: 200,
});

export const queryDueReminders = defineQuery({
  ...LEADS,
  parameters: { now: ['reminderAt', '<='] },
  orderBy: [['reminderAt', 'asc']],
  pageSize: 500,
  isCollectionGroup: true,
});
