import { leadSourceSchema, type LeadStatus } from '@/domain/leads/lead';
import { getLeadCountsPath } from '@/domain/leads/leadCounts';
import { queryLeadsByStatus } from '@/domain/leads/queries';
import { saveCounts } from '../core/counts';
import { saveWidgetSnapshot } from '../widgets/widgetSnapshot';

/** Recounts one status only, so that the phones that follow the other statuses are billed nothing. */
export async function recountLeads(companyId: string, departmentId: string, status: LeadStatus): Promise<void> {
  const queries = leadSourceSchema.options.map(
    (source) => [source, queryLeadsByStatus({ departmentIds: [departmentId], sources: [source], status })] as const,
  );
  await saveCounts(companyId, `${getLeadCountsPath(status)}/${departmentId}`, Object.fromEntries(queries));
  if (status === 'new') await saveWidgetSnapshot(companyId, departmentId);
}
