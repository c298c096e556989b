import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProposals } from '@/customers/useCustomerRecords';
import type { Proposal } from '@/domain/customers/proposal';
import { canEditRecord } from '@/domain/customers/record';
import { useFormatters } from '@/i18n/useFormatters';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { useSyncState } from '@/sync/useQueuedEdits';
import { CardList } from '../Card';
import { ProposalRow } from './ProposalRow';
import { RecordSection } from './RecordSection';

function ProposalItem({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, customerId } = proposal;
  const canEdit = canEditRecord(proposal, useAccess().userId);
  const owner = useUserIdentity(canEdit ? null : proposal.ownerId);
  const updatedText = t('customers.proposal.updated', { date: formatDate(proposal.updatedAt) });
  return (
    <ProposalRow
      proposal={proposal}
      subtitle={compact([updatedText, owner?.name]).join(' · ')}
      syncState={useSyncState(`proposals/${id}`)}
      onPress={canEdit ? () => router.navigate({ pathname: '/proposal-form', params: { id, customerId } }) : undefined}
    />
  );
}

export function ProposalSection({ customerId }: { customerId: string }) {
  const proposals = useProposals(customerId);
  return (
    <RecordSection kind="proposal" customerId={customerId} list={proposals}>
      <CardList>
        {proposals.items.map((proposal) => (
          <ProposalItem key={proposal.id} proposal={proposal} />
        ))}
      </CardList>
    </RecordSection>
  );
}
