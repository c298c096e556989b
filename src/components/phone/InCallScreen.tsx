import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { minimizeCall, requestUnlock, sendTones } from '@/calls/callControls';
import { getForegroundLeg, type LiveCall } from '@/calls/machine/liveCall';
import { usePhoneStore } from '@/calls/phoneStore';
import { useIsOverLockScreen } from '@/calls/useCallOverlay';
import { useCallParty } from '@/calls/useCallParty';
import { closeDialog } from '@/lib/dialog';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { useDepartment } from '@/session/directory';
import { useOwnUser } from '@/session/sessionStore';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { closeSheet } from '../overlays/sheet';
import { Text } from '../Text';
import { CallButton } from './CallButton';
import { CallControls, EndingButtons } from './CallControls';
import { UnlockButton, WaitingCaller } from './CallerRecord';
import { CallFrame } from './CallFrame';
import { showTransferSheet } from './callSheets';
import { CallTimer, StatusLabel, useLegStatus } from './CallStatus';
import { FailedCall } from './FailedCall';
import { Keypad } from './Keypad';
import { PartyCard } from './PartyCard';
import { TransferCard } from './TransferCard';
import { useCallLayout } from './useCallLayout';

/** What fits on one line of the narrowest phone. */
const MAX_VISIBLE_TONES = 16;

function CallHeader({ departmentId }: { departmentId: string | null }) {
  const { t } = useTranslation();
  const department = useDepartment(departmentId);
  const number = useOwnUser().extensionNumber ?? '';
  const isOverLockScreen = useIsOverLockScreen();
  useHardwareBack(isOverLockScreen ? requestUnlock : minimizeCall);
  return (
    <>
      {!isOverLockScreen && (
        <IconButton
          icon="chevron-down"
          label={t('phone.inCall.minimize')}
          style={styles.minimize}
          onPress={minimizeCall}
        />
      )}
      <Text variant="label" isChrome numberOfLines={1} style={styles.lineName}>
        {department ? `${department.name} · ${number}` : t('phone.extension', { number })}
      </Text>
    </>
  );
}

function ActiveCall({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  const { isCompact } = useCallLayout();
  const party = useCallParty(call.leg);
  const foregroundLeg = getForegroundLeg(call);
  const { label, color } = useLegStatus(call, foregroundLeg);
  /** Null while the keypad is hidden. */
  const [sentTones, setSentTones] = useState<string | null>(null);

  function pressKey(key: string): void {
    sendTones(key);
    setSentTones((tones) => `${tones}${key}`.slice(-MAX_VISIBLE_TONES));
  }

  return (
    <CallFrame
      label={t('phone.inCall.title')}
      glowColor={color === 'accentText' ? 'accent' : color}
      header={<CallHeader departmentId={call.leg.departmentId} />}
      controls={
        <>
          {sentTones === null ? (
            <CallControls
              call={call}
              onKeypad={() => setSentTones('')}
              onTransfer={() => showTransferSheet(party.teammateId)}
            />
          ) : (
            <Keypad onKey={pressKey} />
          )}
          <Row align="flex-start">
            {sentTones !== null && !call.consultation && <Column fill />}
            <EndingButtons call={call} />
            {sentTones !== null && (
              <CallButton
                isPrimary
                icon="chevron-down"
                label={t('phone.controls.hideKeypad')}
                onPress={() => setSentTones(null)}
              />
            )}
          </Row>
        </>
      }
    >
      <Column align="center" gap={SPACE.xs} style={!isCompact && styles.fullSizeStatus}>
        <Row gap={SPACE.lg}>
          <StatusLabel label={label} color={color} />
          {foregroundLeg.isRecorded && (
            <StatusLabel label={t('phone.inCall.recording')} color="textSupporting" dotColor="negative" />
          )}
        </Row>
        <CallTimer
          variant="figureLarge"
          connectedAt={foregroundLeg.connectedAt}
          style={isCompact ? styles.largeFigure : styles.timer}
        />
        {sentTones ? (
          <Text variant="figureLarge" color="accentText" isChrome style={styles.largeFigure}>
            {sentTones}
          </Text>
        ) : null}
      </Column>
      {call.consultation ? <TransferCard call={call} consultation={call.consultation} /> : <PartyCard party={party} />}
      {party.waitingCaller && <WaitingCaller caller={party.waitingCaller} />}
      <UnlockButton />
    </CallFrame>
  );
}

export function InCallScreen() {
  const { t } = useTranslation();
  const call = usePhoneStore((state) => state.call);
  const isOverLockScreen = useIsOverLockScreen();
  // Each would cover the call's controls, or show CRM data over the lock screen.
  useEffect(() => {
    Keyboard.dismiss();
    closeDialog(false);
    closeSheet();
  }, [isOverLockScreen]);

  // Android leaves the lock screen only some frames after the call has ended.
  if (!call) return <CallFrame label={t('phone.inCall.title')} glowColor="accent" controls={<UnlockButton />} />;
  return call.failure ? <FailedCall leg={call.leg} failure={call.failure} /> : <ActiveCall call={call} />;
}

const styles = StyleSheet.create({
  minimize: { position: 'absolute', left: SPACE.md },
  lineName: { marginHorizontal: MIN_TOUCH_SIZE },
  fullSizeStatus: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  timer: { fontSize: 44, lineHeight: 54, letterSpacing: -1 },
  largeFigure: { fontSize: 26, lineHeight: 32 },
});
