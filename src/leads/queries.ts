import { leadSchema } from '@/domain/leads/lead';
import { defineQuery } from '@/domain/query';

/** A department's new leads, with the longest wait first. */
export const queryUntouchedLeads = defineQuery({
  path: 'leads',
  schema: leadSchema,
  filters: [['status', '==', 'new']],
  parameters: { departmentId: ['departmentId', '=='] },
  orderBy: [['createdAt', 'asc']],
  pageSize: 15,
});
