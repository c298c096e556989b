import { useTranslation } from 'react-i18next';
import {
  cancelTransfer,
  completeTransfer,
  endCall,
  findPrivateRoute,
  selectAudioRoute,
  setCallHeld,
  setCallMuted,
} from '@/calls/callControls';
import { canCompleteTransfer, canControlAudio, canStartTransfer, type LiveCall } from '@/calls/machine/liveCall';
import { usePhoneStore } from '@/calls/phoneStore';
import { Row } from '../Flex';
import { CallButton } from './CallButton';
import { ROUTE_ICONS, showRouteSheet } from './callSheets';

const getFill = (isOn: boolean) => (isOn ? 'text' : undefined);

function SpeakerButton() {
  const { t } = useTranslation();
  const { available, current } = usePhoneStore(({ audioRoutes }) => audioRoutes);
  const isOn = current === 'speaker';
  const nextRoute = isOn ? findPrivateRoute(available) : 'speaker';
  return (
    <CallButton
      icon="volume-high"
      fill={getFill(isOn)}
      label={t(isOn ? 'phone.controls.speakerOn' : 'phone.controls.speaker')}
      disabled={!nextRoute}
      onPress={() => nextRoute && selectAudioRoute(nextRoute)}
    />
  );
}

function RouteButton() {
  const { t } = useTranslation();
  const route = usePhoneStore(({ audioRoutes }) => audioRoutes.current);
  const isHeadset = route === 'wired' || route === 'bluetooth';
  return (
    <CallButton
      icon={isHeadset ? ROUTE_ICONS[route] : 'headset'}
      fill={getFill(isHeadset)}
      label={`${t('phone.controls.audioRoute')}, ${t(`phone.routes.${route}`)}`}
      caption={isHeadset ? t(`phone.routes.${route}`) : t('phone.controls.audioRoute')}
      onPress={showRouteSheet}
    />
  );
}

/** The six controls. One that is on turns solid and says so. */
export function CallControls({ call, onKeypad, onTransfer }: { call: LiveCall; onKeypad(): void; onTransfer(): void }) {
  const { t } = useTranslation();
  const { isHeld, isMuted } = call;
  return (
    <>
      <Row align="flex-start">
        <CallButton
          icon={isHeld ? 'play' : 'pause'}
          fill={getFill(isHeld)}
          label={t(isHeld ? 'phone.controls.resume' : 'phone.controls.hold')}
          disabled={!canControlAudio(call)}
          onPress={() => setCallHeld(!isHeld)}
        />
        <CallButton
          icon="keypad"
          label={t('phone.controls.keypad')}
          disabled={!canControlAudio(call)}
          onPress={onKeypad}
        />
        <SpeakerButton />
      </Row>
      <Row align="flex-start">
        <RouteButton />
        <CallButton
          icon="mic-off"
          fill={getFill(isMuted)}
          label={t(isMuted ? 'phone.controls.muted' : 'phone.controls.mute')}
          onPress={() => setCallMuted(!isMuted)}
        />
        <CallButton
          icon="swap-horizontal"
          label={t('phone.controls.transfer')}
          disabled={!canStartTransfer(call)}
          onPress={onTransfer}
        />
      </Row>
    </>
  );
}

/** Hang up or, during a transfer, Cancel and Complete. */
export function EndingButtons({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  const canReturnToCaller = call.consultation !== null && (call.leg.phase !== 'ended' || call.isCompletingTransfer);
  return (
    <>
      <CallButton
        isPrimary
        icon={canReturnToCaller ? 'close' : 'hang-up'}
        fill="negative"
        label={t(canReturnToCaller ? 'common.actions.cancel' : 'phone.controls.hangUp')}
        disabled={call.isCompletingTransfer}
        onPress={canReturnToCaller ? cancelTransfer : endCall}
      />
      {call.consultation && (
        <CallButton
          isPrimary
          icon="checkmark"
          fill="positive"
          label={t('phone.transfer.complete')}
          disabled={!canCompleteTransfer(call)}
          onPress={completeTransfer}
        />
      )}
    </>
  );
}
