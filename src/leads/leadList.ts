import { orderBy, partition, uniqBy } from 'es-toolkit';
import { leadSourceSchema, type Lead, type LeadSource, type LeadStatus } from '@/domain/leads/lead';
import { isFollowUpOverdue } from '@/domain/leads/workflow';

export interface LeadFilter {
  status: LeadStatus | 'all';
  source: LeadSource | 'all';
  searchText: string;
}

/** How often screens compare follow-up times, which are whole minutes, with the clock. */
export const OVERDUE_CHECK_INTERVAL_MS = 30_000;

export const NO_LEAD_FILTER: LeadFilter = { status: 'all', source: 'all', searchText: '' };

export function listSources(source: LeadFilter['source']): readonly LeadSource[] {
  return source === 'all' ? leadSourceSchema.options : [source];
}

/** Returns each lead with the given status and source once: the longest overdue first, then the newest. */
export function arrangeLeads(
  leads: readonly Lead[],
  { status, source }: Pick<LeadFilter, 'status' | 'source'>,
  now: number,
): Lead[] {
  const matches = uniqBy(leads, (lead) => lead.id).filter(
    (lead) => (status === 'all' || lead.status === status) && (source === 'all' || lead.source === source),
  );
  const [overdueLeads, otherLeads] = partition(matches, (lead) => isFollowUpOverdue(lead, now));
  return [...orderBy(overdueLeads, ['followUpAt'], ['asc']), ...orderBy(otherLeads, ['createdAt'], ['desc'])];
}
