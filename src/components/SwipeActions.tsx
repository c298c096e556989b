import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { triggerHaptic } from '@/lib/haptics';
import { SPACE } from '@/theme/metrics';
import { SHORT_TIMING } from '@/theme/motion';
import type { ColorName } from '@/theme/palette';
import { defineStyles, useTheme } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onTrigger(): void;
}

const ACTION_WIDTH = 96;
/** The horizontal distance at which a touch becomes a swipe. */
const ACTIVATION_DISTANCE = 10;

function ActionPanel({ label, icon, color, side }: SwipeAction & { side: 'left' | 'right' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { [side]: 0, backgroundColor: colors[color] }]}>
      <Icon name={icon} color="onAccent" />
      <Text variant="label" color="onAccent" align="center" isChrome>
        {label}
      </Text>
    </View>
  );
}

/**
 * Gives a row one swipe action a side. A visible button must offer the same action.
 * The row never stays open, so one pan gesture does the work of `ReanimatedSwipeable` at a fraction of its render cost.
 */
export function SwipeActions({
  left,
  right,
  children,
}: {
  left?: SwipeAction;
  right?: SwipeAction;
  children: ReactNode;
}) {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minOffset = right ? -ACTION_WIDTH : 0;
  const maxOffset = left ? ACTION_WIDTH : 0;

  function triggerRevealedAction(releaseOffset: number): void {
    if (Math.abs(releaseOffset) < ACTION_WIDTH) return;
    triggerHaptic('selection');
    (releaseOffset > 0 ? left : right)?.onTrigger();
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, minOffset, maxOffset)))
    .onEnd((_event, isReleased) => {
      if (isReleased) scheduleOnRN(triggerRevealedAction, offset.get());
      offset.set(
        withTiming(0, SHORT_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.frame}>
        {isSwiping && left && <ActionPanel {...left} side="left" />}
        {isSwiping && right && <ActionPanel {...right} side="right" />}
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  row: { backgroundColor: colors.page },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
}));
