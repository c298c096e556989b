import { useTranslation } from 'react-i18next';
import type { Lead } from '@/domain/leads/lead';
import { useFormatters } from '@/i18n/useFormatters';
import { openLead } from '@/navigation/recordRoutes';
import { CardList, CardRow } from '../Card';
import { IconTile } from '../Indicators';
import { Section } from '../SectionHeader';
import { LeadStatusTag } from './LeadStatusTag';

/** A section of another record's screen that links to `leads`. Renders nothing for none. */
export function LeadLinks({ title, leads }: { title: string; leads: readonly Lead[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (leads.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {leads.map((lead) => (
          <CardRow
            key={lead.id}
            leading={<IconTile icon="flash-outline" />}
            title={lead.name}
            subtitle={`${t(`leads.sources.${lead.source}`)} · ${formatDate(lead.createdAt)}`}
            trailing={<LeadStatusTag status={lead.status} />}
            hasChevron
            onPress={() => openLead(lead.id)}
          />
        ))}
      </CardList>
    </Section>
  );
}
