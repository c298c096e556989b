import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { answerCall, endCall, expandCall, setCallMuted } from '@/calls/callControls';
import { describeParty } from '@/calls/describeParty';
import { getForegroundLeg, type LiveCall } from '@/calls/machine/liveCall';
import { usePhoneStore } from '@/calls/phoneStore';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { FloatingCard } from '../Card';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallDisc } from './CallButton';
import { CallTimer, StatusLabel, useLegStatus } from './CallStatus';

function BarButtons({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  const isRinging = call.leg.phase === 'incoming';
  if (call.failure)
    return <IconButton icon="close" size={MIN_TOUCH_SIZE} label={t('common.actions.close')} onPress={endCall} />;
  return (
    <>
      {isRinging ? (
        <Touchable label={t('phone.incoming.answer')} onPress={answerCall}>
          <CallDisc icon="call" fill="positive" size={MIN_TOUCH_SIZE} />
        </Touchable>
      ) : (
        <IconButton
          icon="mic-off"
          size={MIN_TOUCH_SIZE}
          variant={call.isMuted ? 'filled' : 'outlined'}
          label={t(call.isMuted ? 'phone.controls.muted' : 'phone.controls.mute')}
          onPress={() => setCallMuted(!call.isMuted)}
        />
      )}
      {/* During a transfer it would also drop the caller, whom the bar does not show. */}
      {!call.consultation && (
        <Touchable label={t(isRinging ? 'phone.incoming.decline' : 'phone.controls.hangUp')} onPress={endCall}>
          <CallDisc icon="hang-up" fill="negative" size={MIN_TOUCH_SIZE} />
        </Touchable>
      )}
    </>
  );
}

function CallSummary({ call }: { call: LiveCall }) {
  const { t } = useTranslation();
  const leg = getForegroundLeg(call);
  const { status, label, color } = useLegStatus(call, leg);
  return (
    <Touchable
      label={t('phone.inCall.expand', { name: describeParty(leg) })}
      style={styles.summary}
      onPress={expandCall}
    >
      <Avatar name={leg.name} size={40} />
      <Column fill gap={2}>
        <Text variant="rowTitle" weight="semibold" isChrome numberOfLines={1}>
          {describeParty(leg)}
        </Text>
        <Row gap={6}>
          <StatusLabel label={status === 'connected' ? t('common.presence.on_call') : label} color={color} />
          {leg.connectedAt !== null && <CallTimer connectedAt={leg.connectedAt} />}
        </Row>
      </Column>
    </Touchable>
  );
}

/** The minimized call. */
export function OngoingCallBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const call = usePhoneStore((state) => (state.isMinimized ? state.call : null));
  if (!call) return null;
  return (
    <FloatingCard style={[styles.bar, style]}>
      <CallSummary call={call} />
      <BarButtons call={call} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 60, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: 10 },
  summary: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
