import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { dialParty } from '@/calls/history/callCommands';
import { getCallStatus, getTalkDurationMs } from '@/calls/history/callStatus';
import { useRemoteParty } from '@/calls/history/useRemoteParty';
import { callSchema, type Call } from '@/domain/calls/call';
import { getCallView } from '@/domain/calls/callView';
import { useFormatters } from '@/i18n/useFormatters';
import { useSubjectOnScreen } from '@/notifications/useSubjectOnScreen';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { IconButton } from '../../IconButton';
import { RecordStateView } from '../../screen/RecordStateView';
import { ScrollScreen } from '../../screen/ScrollScreen';
import { Text } from '../../Text';
import { getPartyTitle, STATUS_COLORS } from '../callAppearance';
import { useAgentLabel } from '../useAgentLabel';
import { PartySection } from './PartySection';
import { RecordingSection } from './RecordingSection';
import { RingAttempts } from './RingAttempts';
import { SummaryCard } from './SummaryCard';

function CallDetail({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, formatDuration } = useFormatters();
  const { userId } = useAccess();
  const view = getCallView(call, userId);
  const party = useRemoteParty(call, view);
  const agentLabel = useAgentLabel(call);
  const title = getPartyTitle(t, party);
  const status = getCallStatus(call, view);
  const durationMs = getTalkDurationMs(call);
  // A participant arrives here on hanging up, which can be before the PBX reports the end.
  const hasAnalysis = call.answeredAt !== null && (call.endedAt !== null || call.participantIds.includes(userId));

  const subtitle = (
    <>
      {t(`calls.directions.${view.direction}`)} ·{' '}
      <Text variant="label" color={STATUS_COLORS[status]}>
        {t(`calls.statuses.${status}`)}
      </Text>
      {` · ${compact([agentLabel, formatRelativeDay(call.startedAt)]).join(' · ')}\u00a0`}
      <Text variant="figure">{formatTime(call.startedAt)}</Text>
      {durationMs !== null && (
        <>
          {'\u00a0· '}
          <Text variant="figure">{formatDuration(durationMs)}</Text>
        </>
      )}
    </>
  );

  return (
    <ScrollScreen
      title={title}
      subtitle={subtitle}
      actions={
        party.number ? (
          <IconButton icon="call" label={t('calls.detail.call', { name: title })} onPress={() => dialParty(party)} />
        ) : null
      }
    >
      {hasAnalysis && (
        <>
          <SummaryCard call={call} />
          <RecordingSection call={call} />
        </>
      )}
      {call.direction === 'in' && call.attempts.length > 0 && <RingAttempts call={call} />}
      {party.number ? <PartySection party={party} leadId={call.leadId} /> : null}
    </ScrollScreen>
  );
}

export function CallDetailScreen({ callId }: { callId: string }) {
  const { t } = useTranslation();
  const call = useLiveDocument(`calls/${callId}`, callSchema);
  useSubjectOnScreen(`calls/${callId}`);
  if (call.item) return <CallDetail call={call.item} />;
  return (
    <ScrollScreen title={t('calls.detail.title')}>
      <RecordStateView
        state={call}
        missing={{
          icon: 'time-outline',
          title: t('calls.detail.missingTitle'),
          message: t('calls.detail.missingMessage'),
        }}
        forbidden={{
          icon: 'lock-closed-outline',
          title: t('calls.detail.forbiddenTitle'),
          message: t('calls.detail.forbiddenMessage'),
        }}
      />
    </ScrollScreen>
  );
}
