import { sum, sumBy } from 'es-toolkit';
import type { LeadStatus } from '@/domain/leads/lead';
import { getLeadCountsPath, leadCountsSchema } from '@/domain/leads/leadCounts';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocuments } from '@/sync/useLiveDocuments';
import type { LeadFilter } from './leadList';

/** Returns the server's count over the user's departments, or undefined while it is unknown. */
export function useLeadCount(status: LeadStatus, source: LeadFilter['source'] = 'all'): number | undefined {
  const { departmentIds } = useAccess();
  const list = useLiveDocuments(getLeadCountsPath(status), departmentIds, leadCountsSchema);
  if (list.status !== 'ready') return undefined;
  return sumBy(list.items, (counts) => (source === 'all' ? counts.web_form + counts.chatbot : counts[source]));
}

export function useLeadCounts(source: LeadFilter['source']): Record<LeadFilter['status'], number | undefined> {
  const countsByStatus = {
    new: useLeadCount('new', source),
    contacted: useLeadCount('contacted', source),
    qualified: useLeadCount('qualified', source),
    won: useLeadCount('won', source),
    lost: useLeadCount('lost', source),
  };
  const counts = Object.values(countsByStatus);
  return { all: counts.every((count) => count !== undefined) ? sum(counts) : undefined, ...countsByStatus };
}
