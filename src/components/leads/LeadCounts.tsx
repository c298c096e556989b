import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '@/domain/counts';
import { leadStatusSchema } from '@/domain/leads/lead';
import type { LeadFilter } from '@/leads/leadList';
import { useLeadCounts } from '@/leads/useLeadCounts';
import { ChipGroup } from '../Chips';

// These follow the counts themselves, so that a new lead renders the list once and not again for its count.

const STATUS_OPTIONS = ['all', ...leadStatusSchema.options] as const;

interface LeadStatusFilterProps extends Pick<LeadFilter, 'source'> {
  value: LeadFilter['status'];
  onChange(status: LeadFilter['status']): void;
}

export const LeadCountSummary = memo(function LeadCountSummary({ source }: Pick<LeadFilter, 'source'>) {
  const { t } = useTranslation();
  const counts = useLeadCounts(source);
  if (counts.new === undefined || counts.all === undefined) return null;
  return t('leads.list.summary', {
    count: counts.new,
    newCount: formatCount(counts.new),
    totalCount: formatCount(counts.all),
  });
});

export const LeadStatusFilter = memo(function LeadStatusFilter({ source, value, onChange }: LeadStatusFilterProps) {
  const { t } = useTranslation();
  const counts = useLeadCounts(source);
  return (
    <ChipGroup
      label={t('leads.fields.status')}
      options={STATUS_OPTIONS.map((status) => ({
        value: status,
        label: t(`leads.statuses.${status}`),
        count: counts[status],
      }))}
      value={value}
      onChange={onChange}
    />
  );
});
