import { eventSummarySchema } from '@/domain/calendar/eventSummary';
import { defineQuery } from '@/domain/query';

export const queryPeriodSummaries = defineQuery({
  path: 'eventSummaries',
  schema: eventSummarySchema,
  parameters: { periodId: ['periodId', '=='] },
  pageSize: 100,
});
