import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimer } from '@/i18n/formatters';
import { RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Row } from '../../Flex';
import { ScrubArea } from '../../ScrubArea';
import { Text } from '../../Text';

export const SKIP_SEC = 10;

const THUMB_SIZE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The thumb follows the finger, and the audio seeks once, on release.
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const shownSec = draggedFraction === null ? Math.min(positionSec, durationSec) : draggedFraction * durationSec;
  const percent = durationSec > 0 ? (shownSec / durationSec) * 100 : 0;
  const position = formatTimer(shownSec * 1000);
  const duration = formatTimer(durationSec * 1000);

  return (
    <ScrubArea
      accessible
      role="slider"
      aria-label={t('calls.recording.position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationSec)}
      aria-valuenow={Math.floor(shownSec)}
      aria-valuetext={t('calls.recording.positionValue', { position, duration })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
      }
      onScrub={setDraggedFraction}
      onScrubEnd={(fraction) => {
        onSeek(fraction * durationSec);
        setDraggedFraction(null);
      }}
      style={styles.area}
    >
      <View style={styles.track}>
        <View style={[styles.elapsed, { width: `${percent}%` }]} />
        <View style={[styles.thumb, { left: `${percent}%` }]} />
      </View>
      <Row justify="space-between">
        <Text variant="figure" color="text">
          {position}
        </Text>
        <Text variant="figure">{duration}</Text>
      </Row>
    </ScrubArea>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  area: { minHeight: MIN_TOUCH_SIZE, paddingTop: 22, gap: 10 },
  track: { height: 4, justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  elapsed: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
