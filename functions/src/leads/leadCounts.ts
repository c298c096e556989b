import { leadSourceSchema, type LeadStatus } from '@/domain/leads/lead';
import { getLeadCountsPath } from '@/domain/leads/leadCounts';
import { queryLeadsByStatus } from '@/domain/leads/queries';
import { saveCounts } from '../core/counts';
import { saveWidgetSnapshot } from '../widgets/widgetSnapshot';

/** Recounts one status only: a count is billed by its size, and won and lost leads accumulate without bound. */
export async function recountLeads(companyId: string, departmentId: string, status: LeadStatus): Promise<void> {
  const queries = leadSourceSchema.options.map(
    (source) => [source, queryLeadsByStatus({ departmentIds: [departmentId], sources: [source], status })] as const,
  );
  await saveCounts(companyId, `${getLeadCountsPath(status)}/${departmentId}`, Object.fromEntries(queries));
  if (status === 'new') await saveWidgetSnapshot(companyId, departmentId);
}
