import { useTranslation } from 'react-i18next';
import { endCall } from '@/calls/callControls';
import type { DialFailure, Leg } from '@/calls/machine/liveCall';
import { placeCall } from '@/calls/placeCall';
import { useCallParty } from '@/calls/useCallParty';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { CallButton } from './CallButton';
import { CallFrame } from './CallFrame';
import { PartyIdentity } from './PartyIdentity';

/** Shows as text the announcement that is being spoken. */
export function FailedCall({ leg, failure }: { leg: Leg; failure: DialFailure }) {
  const { t } = useTranslation();
  const party = useCallParty(leg);
  const callAgain = () => placeCall({ number: leg.number, name: party.name ?? undefined });
  const title = t(`phone.failures.${failure}.title`);
  useHardwareBack(endCall);

  return (
    <CallFrame
      label={t('phone.inCall.title')}
      glowColor="negative"
      controls={
        <Row gap={SPACE.xxl * 2} align="flex-start">
          <CallButton isPrimary icon="close" label={t('common.actions.close')} onPress={endCall} />
          <CallButton isPrimary icon="call" fill="positive" label={t('phone.controls.callAgain')} onPress={callAgain} />
        </Row>
      }
    >
      <Column justify="center" gap={SPACE.md} style={{ flexGrow: 1 }}>
        <PartyIdentity party={party} title={party.name ?? title} />
        {party.name ? (
          <Text variant="heading" color="negative" align="center">
            {title}
          </Text>
        ) : null}
        <Text
          role="alert"
          variant="input"
          color="textSupporting"
          align="center"
          style={{ paddingHorizontal: SPACE.xl }}
        >
          {t(`phone.failures.${failure}.spoken`)}
        </Text>
      </Column>
    </CallFrame>
  );
}
