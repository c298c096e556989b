import { sum, sumBy } from 'es-toolkit';
import type { LeadStatus } from '@/domain/leads/lead';
import { getLeadCountsPath, leadCountsSchema } from '@/domain/leads/leadCounts';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocuments } from '@/sync/useLiveDocuments';
import type { LeadFilter } from './leadList';

/** Returns the server's count over the user's departments, or undefined while it is unknown. */
export function useLeadCount(
  status: LeadStatus,
  source: LeadFilter['source'] = 'all',
  { isPaused = false } = {},
): number | undefined {
  const { departmentIds } = useAccess();
  const list = useLiveDocuments(getLeadCountsPath(status), departmentIds, leadCountsSchema, { isPaused });
  if (list.status !== 'ready') return undefined;
  return sumBy(list.items, (counts) => (source === 'all' ? counts.web_form + counts.chatbot : counts[source]));
}

export function useLeadCounts(source: LeadFilter['source']): Record<LeadFilter['status'], number | undefined> {
  const isPaused = useIsScreenHidden();
  const countsByStatus = {
    new: useLeadCount('new', source, { isPaused }),
    contacted: useLeadCount('contacted', source, { isPaused }),
    qualified: useLeadCount('qualified', source, { isPaused }),
    won: useLeadCount('won', source, { isPaused }),
    lost: useLeadCount('lost', source, { isPaused }),
  };
  const counts = Object.values(countsByStatus);
  return { all: counts.every((count) => count !== undefined) ? sum(counts) : undefined, ...countsByStatus };
}
