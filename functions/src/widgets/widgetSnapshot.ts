import { queryLatestNewLeads } from '@/domain/leads/queries';
import { WIDGET_SNAPSHOTS_PATH, widgetLeadSchema } from '@/domain/widgets/widgetSnapshot';
import { buildCountQuery, saveSummary } from '../core/counts';
import { firestore, readQuery } from '../core/firestore';

export async function saveWidgetSnapshot(companyId: string, departmentId: string): Promise<void> {
  const query = queryLatestNewLeads({ departmentIds: [departmentId] });
  const [leads, count] = await firestore.runTransaction(
    (transaction) =>
      Promise.all([readQuery(companyId, query, transaction), transaction.get(buildCountQuery(companyId, query))]),
    { readOnly: true },
  );
  const snapshot = { newLeadCount: count.data().count, latestLeads: leads.map((lead) => widgetLeadSchema.parse(lead)) };
  await saveSummary(companyId, `${WIDGET_SNAPSHOTS_PATH}/${departmentId}`, snapshot, count.readTime);
}
