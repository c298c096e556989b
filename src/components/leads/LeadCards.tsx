import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { callSchema } from '@/domain/calls/call';
import { emailSchema } from '@/domain/fields';
import { getLeadPath, leadSchema, type Lead, type LeadCall } from '@/domain/leads/lead';
import { isClosedStatus } from '@/domain/leads/workflow';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useFormatters } from '@/i18n/useFormatters';
import { callLead } from '@/leads/leadCommands';
import { composeMail } from '@/lib/composeMail';
import { getRecordHref, openCall, openChat } from '@/navigation/recordRoutes';
import { useUserName } from '@/session/useUserName';
import { useDocumentOnce, useLiveDocument } from '@/sync/useLiveDocument';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { CardList, CardRow } from '../Card';
import { IconTile } from '../Indicators';
import { LinkedText } from '../LinkedText';
import { FollowUpRow } from './FollowUpRow';
import { useAssignmentText, useDayTimeFormatter } from './leadText';

export function DuplicateBanner({ firstLeadId }: { firstLeadId: string }) {
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const firstLead = useLiveDocument(getLeadPath(firstLeadId), leadSchema).item;
  const assignment = useAssignmentText(firstLead?.assigneeId ?? null);
  return (
    <Banner
      icon="copy-outline"
      title={t('leads.duplicate.title')}
      message={firstLead ? `${firstLead.name} · ${formatRowTime(firstLead.createdAt)} · ${assignment}` : undefined}
      action={{
        label: t('leads.duplicate.open'),
        onPress: () => router.push(getRecordHref('lead', firstLeadId)),
      }}
    />
  );
}

/** What the visitor sent. */
export function ContactCard({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const { message, phone, email } = lead;
  const address = emailSchema.safeParse(email).data;

  return (
    <CardList>
      {message ? (
        <LinkedText
          selectable
          text={message}
          variant="message"
          style={{ paddingHorizontal: 14, paddingVertical: SPACE.md }}
        />
      ) : null}
      {phone ? (
        <CardRow
          icon="call-outline"
          title={formatPhoneNumber(phone)}
          titleVariant="figureLarge"
          label={t('leads.call.label', { name: formatPhoneNumber(phone) })}
          onPress={() => callLead(lead)}
        />
      ) : (
        <CardRow icon="call-outline" title={t('leads.detail.noPhone')} titleVariant="body" color="textSupporting" />
      )}
      {email ? (
        <CardRow
          icon="mail-outline"
          title={email}
          titleVariant="body"
          label={t('leads.detail.sendEmail', { email })}
          onPress={address ? () => composeMail(address) : undefined}
        />
      ) : null}
    </CardList>
  );
}

function LastCallRow({ call }: { call: LeadCall }) {
  const { t } = useTranslation();
  const formatDayTime = useDayTimeFormatter();
  const agentName = useUserName(call.userId).label;
  // An agent of two departments may have placed the call for the other one, whose logs the user cannot read.
  const callLog = useDocumentOnce(`calls/${call.callId}`, callSchema).item;
  return (
    <CardRow
      leading={<IconTile icon="call-outline" />}
      title={t('leads.call.last', { outcome: t(`leads.call.outcomes.${call.outcome}`) })}
      subtitle={`${formatDayTime(call.startedAt)} · ${agentName}`}
      hasChevron={callLog !== null}
      onPress={callLog ? () => openCall(callLog.id) : undefined}
    />
  );
}

/** The follow-up, the last call and the chat that the lead came from. */
export function ActivityCard({ lead, isEditable }: { lead: Lead; isEditable: boolean }) {
  const { t } = useTranslation();
  const { chatId } = lead;
  const hasFollowUpRow = lead.followUpAt !== null || (isEditable && !isClosedStatus(lead.status));
  const rows = compact([
    hasFollowUpRow && <FollowUpRow key="followUp" lead={lead} isEditable={isEditable} />,
    lead.lastCall && <LastCallRow key="lastCall" call={lead.lastCall} />,
    chatId && (
      <CardRow
        key="chat"
        leading={<IconTile icon="chatbubbles-outline" />}
        title={t('leads.detail.openChat')}
        subtitle={t('leads.detail.openChatHint')}
        hasChevron
        onPress={() => openChat(chatId)}
      />
    ),
  ]);
  return rows.length > 0 ? <CardList>{rows}</CardList> : null;
}
