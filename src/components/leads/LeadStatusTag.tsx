import { useTranslation } from 'react-i18next';
import type { LeadStatus } from '@/domain/leads/lead';
import type { ColorName } from '@/theme/palette';
import { Tag } from '../Indicators';

const STATUS_COLORS: Record<LeadStatus, ColorName> = {
  new: 'accentText',
  contacted: 'info',
  qualified: 'bot',
  won: 'positive',
  lost: 'textSupporting',
};

export function LeadStatusTag({ status }: { status: LeadStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`leads.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
