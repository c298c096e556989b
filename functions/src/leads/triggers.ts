import { leadSchema } from '@/domain/leads/lead';
import { createTrigger } from '../core/trigger';
import { clearStaleAlerts } from './leadAlerts';
import { recountLeads } from './leadCounts';

export const onLeadWritten = createTrigger('leads/{leadId}', leadSchema, async ({ companyId, before, after }) => {
  if (!before || !after) return;
  const changedStatuses = before.status === after.status ? [] : [before.status, after.status];
  const canAlertsBeStale = before.assigneeId !== after.assigneeId || before.followUpAt !== after.followUpAt;
  await Promise.all([
    ...changedStatuses.map((status) => recountLeads(companyId, after.departmentId, status)),
    canAlertsBeStale && clearStaleAlerts(companyId, after.id),
  ]);
});
