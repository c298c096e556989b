import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { dialParty } from '@/calls/history/callCommands';
import { getCallStatus, getTalkDurationMs } from '@/calls/history/callStatus';
import { useRemoteParty } from '@/calls/history/useRemoteParty';
import type { Call } from '@/domain/calls/call';
import { getCallView } from '@/domain/calls/callView';
import { useFormatters } from '@/i18n/useFormatters';
import { useAccess } from '@/session/sessionStore';
import { getPartyCaption } from './callAppearance';
import { PartyRow } from './PartyRow';
import { useAgentLabel } from './useAgentLabel';

interface CallRowProps {
  call: Call;
  isSelected: boolean;
  onSelect(callId: string): void;
}

export const CallRow = memo(function CallRow({ call, isSelected, onSelect }: CallRowProps) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const view = getCallView(call, useAccess().userId);
  const party = useRemoteParty(call, view);
  const agentLabel = useAgentLabel(call);
  const status = getCallStatus(call, view);
  const durationMs = getTalkDurationMs(call);

  return (
    <PartyRow
      party={party}
      direction={view.direction}
      status={status}
      statusLabel={status === 'answered' ? t(`calls.directions.${view.direction}`) : t(`calls.statuses.${status}`)}
      details={[agentLabel ?? getPartyCaption(t, party, view.direction)]}
      figures={[formatTime(call.startedAt), durationMs === null ? null : formatDuration(durationMs)]}
      isSelected={isSelected}
      onPress={() => onSelect(call.id)}
      onCall={party.number ? () => dialParty(party) : null}
    />
  );
});
