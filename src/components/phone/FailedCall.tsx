import { useTranslation } from 'react-i18next';
import { endCall } from '@/calls/callControls';
import type { DialFailure, Leg } from '@/calls/machine/liveCall';
import { placeCall } from '@/calls/placeCall';
import { useCallParty } from '@/calls/useCallParty';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Row } from '../Flex';
import { CallButton } from './CallButton';
import { CallFrame } from './CallFrame';
import { PartyIdentity } from './PartyIdentity';

/** Shows as text the announcement that is being spoken. */
export function FailedCall({ leg, failure }: { leg: Leg; failure: DialFailure }) {
  const { t } = useTranslation();
  const party = useCallParty(leg);
  // The number has been through the PBX once, so it is not an emergency number.
  const callAgain = () => placeCall({ number: leg.number, name: party.name ?? undefined, isExtension: true });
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
      <PartyIdentity party={party} title={party.name ?? t('phone.callFailed')} />
      <Banner
        icon="volume-medium-outline"
        color="negative"
        title={t(`phone.failures.${failure}.title`)}
        message={t(`phone.failures.${failure}.spoken`)}
      />
    </CallFrame>
  );
}
