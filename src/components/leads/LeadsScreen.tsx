import { isEqual } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFollowUpOverdue } from '@/domain/leads/workflow';
import { NO_LEAD_FILTER, OVERDUE_CHECK_INTERVAL_MS, type LeadFilter } from '@/leads/leadList';
import { useConflictedLeadIds } from '@/leads/useLead';
import { useLeadList } from '@/leads/useLeadList';
import { useNow } from '@/lib/useNow';
import { useSplitSelection } from '@/navigation/useSplitSelection';
import { useAccess } from '@/session/sessionStore';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Column } from '../Flex';
import { SplitView } from '../screen/SplitView';
import { TabListScreen } from '../shell/TabListScreen';
import type { StateMessageProps } from '../States';
import { SearchField } from '../TextField';
import { LeadCountSummary, LeadStatusFilter } from './LeadCounts';
import { LeadRow } from './LeadRow';
import { LeadScreen } from './LeadScreen';
import { SourceFilter } from './SourceFilter';

function LeadList({ selectedId, onOpen }: { selectedId: string | null; onOpen(leadId: string): void }) {
  const { t } = useTranslation();
  const hasDepartment = useAccess().departmentIds.length > 0;
  const [filter, setFilter] = useState(NO_LEAD_FILTER);
  const now = useNow(OVERDUE_CHECK_INTERVAL_MS);
  const list = useLeadList(filter, now);
  const selectStatus = useCallback(
    (status: LeadFilter['status']) => setFilter((previous) => ({ ...previous, status })),
    [],
  );
  const unlistedConflictId = useConflictedLeadIds().find((id) => !list.items.some((lead) => lead.id === id));

  function describeEmptyList(): StateMessageProps {
    if (!hasDepartment) return { icon: 'people-outline', ...t('leads.list.noDepartment', { returnObjects: true }) };
    if (isEqual(filter, NO_LEAD_FILTER))
      return { icon: 'flash-outline', ...t('leads.list.empty', { returnObjects: true }) };
    return {
      icon: 'funnel-outline',
      ...t('leads.list.noMatch', { returnObjects: true }),
      action: { label: t('leads.list.showAll'), onPress: () => setFilter(NO_LEAD_FILTER) },
    };
  }

  return (
    <TabListScreen
      title={t('common.tabs.leads')}
      subtitle={<LeadCountSummary source={filter.source} />}
      titleAccessory={<SourceFilter value={filter.source} onChange={(source) => setFilter({ ...filter, source })} />}
      controls={
        <Column gap={SPACE.xs}>
          <Column gap={SPACE.md} style={{ paddingHorizontal: GUTTER }}>
            {unlistedConflictId ? (
              <Banner
                icon="alert-circle"
                color="negative"
                title={t('common.sync.conflictTitle')}
                action={{ label: t('leads.list.review'), onPress: () => onOpen(unlistedConflictId) }}
              />
            ) : null}
            <SearchField
              label={t('leads.list.search')}
              value={filter.searchText}
              onChangeText={(searchText) => setFilter({ ...filter, searchText })}
            />
          </Column>
          <LeadStatusFilter source={filter.source} value={filter.status} onChange={selectStatus} />
        </Column>
      }
      list={list}
      empty={describeEmptyList()}
      renderItem={({ item }) => (
        <LeadRow
          lead={item}
          isOverdue={isFollowUpOverdue(item, now)}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      )}
    />
  );
}

export function LeadsScreen() {
  const { t } = useTranslation();
  const { selectedId, selectItem } = useSplitSelection('/lead');
  return (
    <SplitView
      list={<LeadList selectedId={selectedId} onOpen={selectItem} />}
      detail={selectedId && <LeadScreen key={selectedId} leadId={selectedId} />}
      noSelection={{ icon: 'flash-outline', ...t('leads.list.noSelection', { returnObjects: true }) }}
    />
  );
}
