import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { triggerHaptic } from '@/lib/haptics';
import { RADIUS } from '@/theme/metrics';
import { SHORT_TIMING } from '@/theme/motion';
import { defineStyles } from '@/theme/theme';
import { CardRow, type CardRowProps } from './Card';

const THUMB_TRAVEL = 18;

export function SwitchRow({
  isOn,
  onToggle,
  ...rowProps
}: CardRowProps & { isOn: boolean; onToggle(isOn: boolean): void }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SHORT_TIMING) }],
  }));
  return (
    <CardRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        triggerHaptic('selection');
        onToggle(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.rim },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.page },
}));
