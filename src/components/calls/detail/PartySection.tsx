import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RemoteParty } from '@/calls/history/useRemoteParty';
import { customerSchema } from '@/domain/customers/customer';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { openCustomer, openLead } from '@/navigation/recordRoutes';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { Avatar } from '../../Avatar';
import { CardList, CardRow, type CardRowProps } from '../../Card';
import { IconTile } from '../../Indicators';
import { Section } from '../../SectionHeader';
import { Text } from '../../Text';
import { getPartyTitle } from '../callAppearance';

const AVATAR_SIZE = 40;

function LinkRow(rowProps: CardRowProps) {
  return <CardRow hasChevron={Boolean(rowProps.onPress)} style={{ minHeight: 68 }} {...rowProps} />;
}

function CustomerLink({ party, customerId }: { party: RemoteParty; customerId: string }) {
  const { t } = useTranslation();
  const customer = useLiveDocument(`customers/${customerId}`, customerSchema).item;
  const { name, companyName } = customer ?? party;
  const leading = <Avatar name={name} size={AVATAR_SIZE} />;
  const title = getPartyTitle(t, { ...party, name });
  if (customer?.deleted) return <LinkRow leading={leading} title={title} subtitle={t('calls.party.deleted')} />;

  const proposalCount = customer?.openProposalCount ?? 0;
  return (
    <LinkRow
      leading={leading}
      title={title}
      subtitle={compact([
        companyName,
        proposalCount > 0 && t('calls.party.openProposals', { count: proposalCount }),
      ]).join(' · ')}
      onPress={() => openCustomer(customerId)}
    />
  );
}

function PartyLink({ party, leadId }: { party: RemoteParty; leadId: string | null }) {
  const { t } = useTranslation();
  if (party.customerId) return <CustomerLink party={party} customerId={party.customerId} />;
  if (party.kind === 'unknown') {
    return (
      <LinkRow
        leading={<IconTile icon="person-add-outline" size={AVATAR_SIZE} isRound />}
        title={t('calls.party.addCustomer')}
        subtitle={t('calls.party.addCustomerHint')}
        label={t('calls.party.addCustomer')}
        color="accentText"
        onPress={() => router.navigate({ pathname: '/customer-form', params: { phone: party.number } })}
      />
    );
  }

  const rowProps = { leading: <Avatar name={party.name} size={AVATAR_SIZE} />, title: getPartyTitle(t, party) };
  if (party.kind === 'teammate')
    return <LinkRow {...rowProps} subtitle={t('calls.party.extension', { number: party.number })} />;
  if (leadId === null) return <LinkRow {...rowProps} subtitle={t('calls.party.otherDepartment')} />;
  return <LinkRow {...rowProps} subtitle={t('calls.party.leadHint')} onPress={() => openLead(leadId)} />;
}

/** Links to the record of the call's other end, or offers to create one. */
export function PartySection(props: { party: RemoteParty; leadId: string | null }) {
  const { t } = useTranslation();
  const { kind, number } = props.party;
  const isContact = kind === 'customer' || kind === 'lead';
  return (
    <Section
      title={t(`calls.party.${kind === 'unknown' ? 'customer' : kind}`)}
      trailing={
        isContact && (
          <Text variant="figure" selectable>
            {formatPhoneNumber(number)}
          </Text>
        )
      }
    >
      <CardList>
        <PartyLink {...props} />
      </CardList>
    </Section>
  );
}
