import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRecordingPlayer } from '@/calls/history/useRecordingPlayer';
import { useIsOffline } from '@/sync/connectivity';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { Card } from '../../Card';
import { Row } from '../../Flex';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Pill } from '../../Pill';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { SeekBar, SKIP_SEC } from './SeekBar';

function SkipButton({ direction, onPress }: { direction: 'back' | 'forward'; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t(`calls.recording.skip.${direction}`, { seconds: SKIP_SEC })}
      onPress={onPress}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={`play-${direction}`} color="text" />
      <Text variant="caption" color="textSupporting" isChrome>
        {t('common.time.seconds', { seconds: SKIP_SEC })}
      </Text>
    </Touchable>
  );
}

/** `expectedDurationSec` is shown until the audio has loaded and gives its own. */
export function RecordingPlayer({ callId, expectedDurationSec }: { callId: string; expectedDurationSec: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { player, playback, isOnCall } = useRecordingPlayer(callId);
  const { phase, positionSec, speed } = playback;
  const durationSec = playback.durationSec ?? expectedDurationSec;
  const isActive = phase === 'playing' || phase === 'loading';
  const speedText = t('calls.recording.speedValue', { speed });
  const seek = (targetSec: number) => player.seek(Math.min(targetSec, durationSec));

  function getNotice() {
    if (isOnCall) return 'onCall';
    if (isOffline && !isActive) return 'offline';
    return phase === 'failed' ? 'failed' : null;
  }
  const notice = getNotice();

  return (
    <Card style={{ paddingTop: 0, gap: SPACE.xs }}>
      <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seek} />
      <Row gap={SPACE.sm}>
        <Row fill>
          {phase === 'loading' && <ActivityIndicator aria-label={t('common.states.loading')} color={colors.accent} />}
        </Row>
        <SkipButton direction="back" onPress={() => seek(positionSec - SKIP_SEC)} />
        <IconButton
          icon={isActive ? 'pause' : 'play'}
          variant="filled"
          color="accent"
          size={52}
          label={t(isActive ? 'calls.recording.pause' : 'calls.recording.play')}
          disabled={notice === 'onCall' || notice === 'offline'}
          onPress={isActive ? player.pause : player.play}
        />
        <SkipButton direction="forward" onPress={() => seek(positionSec + SKIP_SEC)} />
        <Row fill justify="flex-end" style={{ minWidth: 64 }}>
          <Pill label={t('calls.recording.speed', { speed: speedText })} onPress={player.cycleSpeed}>
            <Text variant="figure" color="text" isChrome>
              {speedText}
            </Text>
          </Pill>
        </Row>
      </Row>
      {notice && (
        <Text
          role="alert"
          variant="label"
          align="center"
          color={notice === 'failed' ? 'negative' : undefined}
          style={{ paddingTop: SPACE.sm }}
        >
          {t(`calls.recording.notices.${notice}`)}
        </Text>
      )}
    </Card>
  );
}
