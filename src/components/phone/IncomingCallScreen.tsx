import { compact, noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { answerCall, endCall, openCustomerForm } from '@/calls/callControls';
import type { Leg } from '@/calls/machine/liveCall';
import { usePhoneStore } from '@/calls/phoneStore';
import { useCallParty } from '@/calls/useCallParty';
import { formatTimer } from '@/i18n/formatters';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { useNow } from '@/lib/useNow';
import { useDepartment, useUserIdentity } from '@/session/directory';
import { RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { CallButton } from './CallButton';
import { CallerRecord, UnlockButton, WaitingCaller } from './CallerRecord';
import { CallFrame } from './CallFrame';
import { CLOCK_INTERVAL_MS } from './CallStatus';
import { PartyIdentity } from './PartyIdentity';

/** Its line is always there, so that the buttons below it do not move under a thumb. */
function RingCountdown() {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const ringDeadline = usePhoneStore(({ callLog }) => callLog?.ringDeadline);
  const nextUserId = usePhoneStore(({ callLog }) => callLog?.nextUserId ?? null);
  const nextUser = useUserIdentity(nextUserId);
  if (!ringDeadline || (nextUserId && !nextUser)) return <Text variant="label"> </Text>;
  return (
    <Text variant="label" align="center">
      {nextUser ? t('phone.incoming.movesTo', { name: nextUser.name }) : t('phone.incoming.ringsFor')}{' '}
      <Text variant="figure" color="text">
        {formatTimer(ringDeadline - now).replace(/^0/, '')}
      </Text>
    </Text>
  );
}

function IncomingCall({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const party = useCallParty(leg);
  const department = useDepartment(leg.departmentId);
  // Back would otherwise navigate the screens underneath.
  useHardwareBack(noop);

  return (
    <CallFrame
      label={t('phone.incoming.title')}
      glowColor="accent"
      header={
        <Row gap={6} style={styles.badge}>
          <Icon name="call" size={14} color="accentText" />
          <Text variant="label" color="text" isChrome numberOfLines={1}>
            {compact([t('phone.incoming.title'), department?.name]).join(' · ')}
          </Text>
        </Row>
      }
      controls={
        <>
          <RingCountdown />
          <Row gap={SPACE.xxl * 2} align="flex-start">
            <CallButton
              isPrimary
              icon="hang-up"
              fill="negative"
              label={t('phone.incoming.decline')}
              onPress={endCall}
            />
            <CallButton isPrimary icon="call" fill="positive" label={t('phone.incoming.answer')} onPress={answerCall} />
          </Row>
        </>
      }
    >
      <PartyIdentity party={party} title={party.name ?? t('phone.unknownCaller')} />
      {party.contact && <CallerRecord contact={party.contact} />}
      {party.waitingCaller && <WaitingCaller caller={party.waitingCaller} />}
      {party.canAddCustomer && (
        <Column align="center" gap={SPACE.md}>
          <Text color="textSupporting" align="center">
            {t('phone.record.noMatch')}
          </Text>
          <Button
            variant="outlined"
            icon="person-add-outline"
            label={t('phone.record.addCustomer')}
            onPress={() => openCustomerForm(party.number)}
          />
        </Column>
      )}
      <UnlockButton />
    </CallFrame>
  );
}

export function IncomingCallScreen() {
  const leg = usePhoneStore(({ call }) => call?.leg);
  return leg ? <IncomingCall leg={leg} /> : null;
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    flexShrink: 1,
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
