import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ProposalValues } from '@/customers/customerEdits';
import type { ProposalStatus } from '@/domain/customers/proposal';
import { useFormatters } from '@/i18n/useFormatters';
import type { SyncState } from '@/sync/useQueuedEdits';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { CardRow } from '../Card';
import { Column, Row } from '../Flex';
import { Tag } from '../Indicators';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';

const STATUS_COLORS: Record<ProposalStatus, ColorName> = {
  draft: 'textSupporting',
  sent: 'accentText',
  accepted: 'positive',
  rejected: 'negative',
};
/** In a narrower window, measured in scaled text, the status and the amount side by side would crowd out the title. */
const MIN_INLINE_WIDTH = 360;

interface ProposalRowProps {
  proposal: ProposalValues;
  subtitle?: string;
  syncState?: SyncState | null;
  onPress?(): void;
}

/** A proposal as a row of a `CardList`. */
export function ProposalRow({ proposal, subtitle, syncState = null, onPress }: ProposalRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const amount = useFormatters().formatMoney(proposal.amount, proposal.currency);
  const status = t(`customers.statuses.${proposal.status}`);
  const figures = (
    <>
      <Tag label={status} color={STATUS_COLORS[proposal.status]} />
      <Text variant="figureLarge">{amount}</Text>
    </>
  );
  return (
    <CardRow
      title={proposal.title}
      subtitle={subtitle}
      label={compact([proposal.title, status, amount, subtitle, syncState && t(`common.sync.${syncState}`)]).join(', ')}
      onPress={onPress}
      trailing={
        <Column align="flex-end" gap={2}>
          {width / fontScale < MIN_INLINE_WIDTH ? figures : <Row gap={SPACE.sm}>{figures}</Row>}
          <SyncMarker state={syncState} />
        </Column>
      }
    />
  );
}
