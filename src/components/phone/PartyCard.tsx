import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openCustomerForm, openDuringCall } from '@/calls/callControls';
import { describeParty } from '@/calls/describeParty';
import type { CallParty } from '@/calls/useCallParty';
import { getRecordHref } from '@/navigation/recordRoutes';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ProposalRow } from '../customers/ProposalRow';
import { Column } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LeadSummaryRow } from './CallerRecord';
import { showNoteSheet } from './noteSheet';
import { PartyNumber } from './PartyIdentity';
import { useCallLayout } from './useCallLayout';

function getPartyHref({ customerId, leadId }: CallParty): Href | null {
  if (customerId) return getRecordHref('customer', customerId);
  return leadId ? getRecordHref('lead', leadId) : null;
}

function PartyHeader({ party }: { party: CallParty }) {
  const { t } = useTranslation();
  const style = [styles.header, useCallLayout().isCompact && styles.compactHeader];
  const href = getPartyHref(party);
  const subtitle = party.contact?.kind === 'lead' ? t('phone.lead') : party.contact?.companyName;
  const content = (
    <>
      <Avatar name={party.name} imageUrl={party.avatarUrl} size={52} />
      <Column fill gap={2}>
        <Text variant="subheading" numberOfLines={2}>
          {describeParty(party)}
        </Text>
        {subtitle ? <Text variant="label">{subtitle}</Text> : null}
        {party.name || !party.number ? <PartyNumber party={party} /> : null}
      </Column>
    </>
  );
  if (!href) return <View style={style}>{content}</View>;
  return (
    <Touchable feedback="highlight" label={describeParty(party)} style={style} onPress={() => openDuringCall(href)}>
      {content}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** The other party during a call, with their record and a note at hand. */
export function PartyCard({ party }: { party: CallParty }) {
  const { t } = useTranslation();
  // More would push Add note off the screen. The customer's card lists them all.
  const maxProposalCount = useCallLayout().isCompact ? 1 : 2;
  return (
    <CardList>
      <PartyHeader party={party} />
      {party.contact?.lead && <LeadSummaryRow lead={party.contact.lead} />}
      {party.contact?.openProposals.slice(0, maxProposalCount).map((proposal) => (
        <ProposalRow key={proposal.id} proposal={proposal} />
      ))}
      {getPartyHref(party) !== null && (
        <Button
          variant="plain"
          icon="create-outline"
          label={t('phone.note.add')}
          onPress={() => showNoteSheet(party)}
        />
      )}
      {party.canAddCustomer && (
        <Button
          variant="plain"
          icon="person-add-outline"
          label={t('phone.record.addCustomer')}
          onPress={() => openCustomerForm(party.number)}
        />
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.lg,
  },
  compactHeader: { paddingVertical: SPACE.sm },
});
