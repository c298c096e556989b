import { callSchema } from '../calls/call';
import { defineQuery } from '../query';
import { toTimeValue } from '../timeValue';
import { leadSchema } from './lead';
import { noteSchema } from './note';

const LEADS = { path: 'leads', schema: leadSchema, pageSize: 25 } as const;
const NEWEST_LEADS = { ...LEADS, orderBy: [['createdAt', 'desc']] } as const;
const FOLLOW_UPS = { ...LEADS, orderBy: [['followUpAt', 'asc']] } as const;
/** The rules refuse a phone's query of leads without this filter. */
const IN_DEPARTMENTS = { departmentIds: ['departmentId', 'in'] } as const;
const FROM_SOURCES = { ...IN_DEPARTMENTS, sources: ['source', 'in'] } as const;
const WITH_STATUS = { status: ['status', '=='] } as const;
const WITH_TOKEN = { token: ['searchTokens', 'array-contains'] } as const;

export const queryLeads = defineQuery({
  ...NEWEST_LEADS,
  parameters: FROM_SOURCES,
});

export const queryLeadsByStatus = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...FROM_SOURCES, ...WITH_STATUS },
});

export const queryLatestNewLeads = defineQuery({
  ...NEWEST_LEADS,
  filters: [['status', '==', 'new']],
  parameters: IN_DEPARTMENTS,
  pageSize: 3,
});

export const queryLeadsByToken = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...FROM_SOURCES, ...WITH_TOKEN },
});

export const queryLeadsByStatusAndToken = defineQuery({
  ...NEWEST_LEADS,
  parameters: { ...FROM_SOURCES, ...WITH_STATUS, ...WITH_TOKEN },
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

/** The user's follow-ups that the server has not yet sent a reminder for, earliest first. */
export const queryPendingReminders = defineQuery({
  ...LEADS,
  filters: [['reminderAt', '>', toTimeValue(0)]],
  parameters: { ...IN_DEPARTMENTS, userId: ['assigneeId', '=='] },
  orderBy: [['reminderAt', 'asc']],
  pageSize: 50,
});

export const queryLeadNotes = defineQuery({
  path: 'leads/{leadId}/notes',
  schema: noteSchema,
  orderBy: [['createdAt', 'desc']],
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

/** The calls that a conversion copies to the customer's timeline. */
export const queryEarlierCalls = defineQuery({
  path: 'calls',
  schema: callSchema,
  parameters: { phone: ['remoteNumber', '=='] },
  orderBy: [['startedAt', 'desc']],
  pageSize: 100,
});
