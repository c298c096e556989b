import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLeadPath, type Lead } from '@/domain/leads/lead';
import { toPreview } from '@/domain/text';
import { useFormatters } from '@/i18n/useFormatters';
import { callLead } from '@/leads/leadCommands';
import { openLead } from '@/navigation/recordRoutes';
import { useUserName } from '@/session/useUserName';
import { useSyncState } from '@/sync/useQueuedEdits';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Tag } from '../Indicators';
import { ListRow } from '../ListRow';
import { SwipeActions } from '../SwipeActions';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';
import { LeadStatusTag } from './LeadStatusTag';

interface LeadRowProps {
  lead: Lead;
  isOverdue?: boolean;
  isSelected?: boolean;
  /** Replaces the call button. */
  action?: ReactNode;
  onOpen?(leadId: string): void;
}

export const LeadRow = memo(function LeadRow({ lead, isOverdue, isSelected, action, onOpen = openLead }: LeadRowProps) {
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const syncState = useSyncState(getLeadPath(lead.id));
  const owner = useUserName(lead.assigneeId);
  const origin = compact([t(`leads.sources.${lead.source}`), lead.assigneeId && owner.label]).join(' · ');
  const preview = toPreview(lead.message);
  const label = compact([
    lead.name,
    t(`leads.statuses.${lead.status}`),
    isOverdue && t('leads.followUp.overdue'),
    lead.duplicateOfId && t('leads.duplicate.title'),
    syncState && t(`common.sync.${syncState}`),
    origin,
    formatRowTime(lead.createdAt),
    preview,
  ]).join(', ');

  const callButton = (
    <IconButton
      icon={lead.phone ? 'call' : 'call-outline'}
      variant={lead.phone ? 'tinted' : 'plain'}
      color={lead.phone ? 'accent' : 'textFaint'}
      label={t('leads.call.label', { name: lead.name })}
      onPress={() => callLead(lead)}
    />
  );

  return (
    <SwipeActions
      left={{ label: t('common.actions.call'), icon: 'call', color: 'positive', onTrigger: () => callLead(lead) }}
    >
      <ListRow
        label={label}
        isTopAligned
        isSelected={isSelected}
        leading={<Avatar name={lead.name} />}
        action={action ?? callButton}
        onPress={() => onOpen(lead.id)}
      >
        <Row gap={SPACE.sm}>
          <Text variant="rowTitle" weight={lead.status === 'new' ? 'semibold' : 'medium'} fill numberOfLines={1}>
            {lead.name}
          </Text>
          <Text variant="figure">{formatRowTime(lead.createdAt)}</Text>
        </Row>
        {preview ? (
          <Text color="textSupporting" numberOfLines={1}>
            {preview}
          </Text>
        ) : null}
        <Row style={{ flexWrap: 'wrap', columnGap: 6, rowGap: SPACE.xs, marginTop: 2 }}>
          <LeadStatusTag status={lead.status} />
          {isOverdue && <Tag label={t('leads.followUp.overdue')} icon="alarm-outline" color="negative" />}
          {lead.duplicateOfId ? <Tag label={t('leads.duplicate.tag')} icon="copy-outline" color="warning" /> : null}
          <Text variant="caption" fill numberOfLines={1} style={{ minWidth: 48 }}>
            {origin}
          </Text>
          <SyncMarker state={syncState} />
        </Row>
      </ListRow>
    </SwipeActions>
  );
});
