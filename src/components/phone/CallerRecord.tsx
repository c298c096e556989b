import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { requestUnlock } from '@/calls/callControls';
import { useCallDescription } from '@/calls/history/useCallDescription';
import { useIsOverLockScreen } from '@/calls/useCallOverlay';
import type { CallParty } from '@/calls/useCallParty';
import type { Contact } from '@/domain/calls/contact';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useFormatters } from '@/i18n/useFormatters';
import { useUserIdentity } from '@/session/directory';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CardList, CardRow } from '../Card';
import { ActivityIcon } from '../customers/ActivityIcon';
import { ProposalRow } from '../customers/ProposalRow';
import { LeadStatusTag } from '../leads/LeadStatusTag';
import { Section } from '../SectionHeader';
import { Text } from '../Text';

const TALL_ROW = { minHeight: 64 };
const MAX_TEXT_LINE_COUNT = 3;

function LastActivity({ activity }: { activity: NonNullable<Contact['lastActivity']> }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const author = useUserIdentity(activity.userId);
  const text = useCallDescription(activity.callId) ?? activity.text;
  const typeName = t(`customers.activityTypes.${activity.type}`);
  return (
    <Section title={t('phone.record.lastActivity')}>
      <CardList>
        <CardRow
          leading={<ActivityIcon type={activity.type} />}
          title={text || typeName}
          titleVariant="message"
          titleLineCount={MAX_TEXT_LINE_COUNT}
          subtitle={compact([text && typeName, formatRelativeDay(activity.at), author?.name]).join(' · ')}
          style={TALL_ROW}
        />
      </CardList>
    </Section>
  );
}

function OpenProposals({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = contact.openProposalTotals.map(({ amount, currency }) => formatMoney(amount, currency));
  return (
    <Section
      title={`${t('phone.record.openProposals')} · ${contact.openProposalCount}`}
      trailing={<Text variant="figure">{totals.join(' + ')}</Text>}
    >
      <CardList>
        {contact.openProposals.map((proposal) => (
          <ProposalRow key={proposal.id} proposal={proposal} />
        ))}
      </CardList>
    </Section>
  );
}

export function LeadSummaryRow({ lead }: { lead: NonNullable<Contact['lead']> }) {
  const { t } = useTranslation();
  return (
    <CardRow
      title={lead.message || t('phone.lead')}
      titleVariant="message"
      titleLineCount={MAX_TEXT_LINE_COUNT}
      subtitle={t(`leads.sources.${lead.source}`)}
      trailing={<LeadStatusTag status={lead.status} />}
      style={TALL_ROW}
    />
  );
}

/** The sections of a caller's CRM record. */
export function CallerRecord({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  return (
    <>
      {contact.lead && (
        <Section title={t('phone.lead')}>
          <CardList>
            <LeadSummaryRow lead={contact.lead} />
          </CardList>
        </Section>
      )}
      {contact.lastActivity && <LastActivity activity={contact.lastActivity} />}
      {contact.openProposals.length > 0 && <OpenProposals contact={contact} />}
    </>
  );
}

/** What a teammate sees before a transfer: who waits on hold, with their record. */
export function WaitingCaller({ caller }: { caller: NonNullable<CallParty['waitingCaller']> }) {
  const { t } = useTranslation();
  const { remoteNumber, contact, teammateId } = caller;
  const name = (useUserIdentity(teammateId) ?? contact)?.name ?? null;
  const number = teammateId ? t('phone.extension', { number: remoteNumber }) : formatPhoneNumber(remoteNumber);
  return (
    <>
      <Section title={t('phone.record.wantsToTransfer')}>
        <CardList>
          <CardRow
            leading={<Avatar name={name} size={36} />}
            title={name ?? t(teammateId ? 'common.teammate' : 'phone.unknownCaller')}
            subtitle={contact?.companyName ?? number}
            style={TALL_ROW}
          />
        </CardList>
      </Section>
      {contact && <CallerRecord contact={contact} />}
    </>
  );
}

export function UnlockButton() {
  const { t } = useTranslation();
  if (!useIsOverLockScreen()) return null;
  return <Button variant="plain" icon="lock-closed-outline" label={t('phone.record.unlock')} onPress={requestUnlock} />;
}
