import { useIsMutating, useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { returnMissedCall } from '@/calls/history/callCommands';
import { useCurrentParty, type RemoteParty } from '@/calls/history/useRemoteParty';
import { getClaimantId, type CallBack } from '@/domain/calls/callBack';
import { useFormatters } from '@/i18n/useFormatters';
import { useNow } from '@/lib/useNow';
import { useDepartment, useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { IconButton } from '../IconButton';
import { getPartyCaption, getPartyTitle } from './callAppearance';
import { PartyRow } from './PartyRow';

interface CallBackRowProps {
  callBack: CallBack;
  selectedCallId: string | null;
  onSelect(callId: string): void;
}

const CLAIM_EXPIRY_INTERVAL_MS = 15_000;

function getPartyKind({ customerId, name }: CallBack): RemoteParty['kind'] {
  if (customerId !== null) return 'customer';
  return name === null ? 'unknown' : 'lead';
}

export const CallBackRow = memo(function CallBackRow({ callBack, selectedCallId, onSelect }: CallBackRowProps) {
  const { t } = useTranslation();
  const { formatRowTime } = useFormatters();
  const { userId, departmentIds } = useAccess();
  const party = useCurrentParty({ ...callBack, kind: getPartyKind(callBack) });
  const department = useDepartment(departmentIds.length > 1 ? callBack.departmentId : null);

  // The list recycles rows, so the request is tracked by key rather than by component.
  const mutationKey = ['returnMissedCall', callBack.id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => returnMissedCall(callBack.id, party),
  });
  const isStarting = useIsMutating({ mutationKey }) > 0;

  const claimantId = getClaimantId(callBack, useNow(CLAIM_EXPIRY_INTERVAL_MS));
  const isClaimedByTeammate = claimantId !== null && claimantId !== userId;
  const teammate = useUserIdentity(isClaimedByTeammate ? claimantId : null);
  const ownClaimNotice = claimantId === userId ? t('calls.callBacks.ownClaim') : null;
  const lastCallId = callBack.callIds.at(-1);

  return (
    <PartyRow
      party={party}
      direction="in"
      status="missed"
      statusLabel={
        callBack.callIds.length === 2
          ? t('calls.callBacks.missedTwice')
          : t('calls.callBacks.missed', { count: callBack.callIds.length })
      }
      details={[department?.name ?? null, getPartyCaption(t, party, 'in')]}
      notice={teammate ? t('calls.callBacks.teammateClaim', { name: teammate.name }) : ownClaimNotice}
      figures={[formatRowTime(callBack.lastMissedAt)]}
      action={
        !isClaimedByTeammate && (
          <IconButton
            icon="call"
            variant="tinted"
            color="positive"
            label={t('calls.callBacks.call', { name: getPartyTitle(t, party) })}
            disabled={isStarting}
            onPress={() => mutate()}
          />
        )
      }
      isSelected={lastCallId === selectedCallId}
      onPress={() => lastCallId && onSelect(lastCallId)}
      onCall={isClaimedByTeammate || isStarting ? null : mutate}
    />
  );
});
