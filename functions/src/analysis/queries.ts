import { callSchema } from '@/domain/calls/call';
import { defineQuery } from '@/domain/query';
import { analysisJobSchema } from './analysisJob';

export const queryPendingAnalyses = defineQuery({
  path: 'calls',
  schema: callSchema,
  filters: [['analysisState', '==', 'pending']],
  orderBy: [['endedAt', 'asc']],
  pageSize: 500,
  isCollectionGroup: true,
});

export const queryDueAnalysisRetries = defineQuery({
  path: 'analysisJobs',
  schema: analysisJobSchema,
  parameters: { now: ['retryAt', '<='] },
  orderBy: [['retryAt', 'asc']],
  pageSize: 100,
  isCollectionGroup: true,
});
