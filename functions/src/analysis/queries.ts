import { callSchema } from '@/domain/calls/call';
import { defineQuery } from '@/domain/query';

export const queryPendingAnalyses = defineQuery({
  path: 'calls',
  schema: callSchema,
  filters: [['analysisState', '==', 'pending']],
  orderBy: [['endedAt', 'asc']],
  pageSize: 500,
  isCollectionGroup: true,
});
