import { getLeadSearchFields, leadSchema, type Lead } from '@/domain/leads/lead';
import { queryLeadsByStatusAndToken, queryLeadsByToken } from '@/domain/leads/queries';
import { useAccess } from '@/session/sessionStore';
import { useTokenSearch, type SearchResult } from '@/sync/useTokenSearch';
import { listSources, NO_LEAD_FILTER, type LeadFilter } from './leadList';

/** Finds leads of the user's departments by name, email or part of a number. The query is debounced. */
export function useLeadSearch(
  searchText: string,
  { status, source }: Pick<LeadFilter, 'status' | 'source'> = NO_LEAD_FILTER,
): SearchResult<Lead> {
  const scope = { departmentIds: useAccess().departmentIds, sources: listSources(source) };
  return useTokenSearch<Lead>(searchText, {
    collectionPath: 'leads',
    schema: leadSchema,
    getSearchFields: getLeadSearchFields,
    createQuery: (token) =>
      status === 'all'
        ? queryLeadsByToken({ ...scope, token })
        : queryLeadsByStatusAndToken({ ...scope, status, token }),
  });
}
