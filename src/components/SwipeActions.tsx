import { useRef, type ReactNode } from 'react';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { triggerHaptic } from '@/lib/haptics';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onTrigger(): void;
}

const ACTION_WIDTH = 96;

function ActionPanel({ label, icon, color }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      gap={SPACE.xs}
      style={{ width: ACTION_WIDTH, backgroundColor: colors[color] }}
    >
      <Icon name={icon} color="onAccent" />
      <Text variant="label" color="onAccent" align="center" isChrome>
        {label}
      </Text>
    </Column>
  );
}

/** Gives a row one swipe action a side. A visible button must offer the same action. */
export function SwipeActions({
  left,
  right,
  children,
}: {
  left?: SwipeAction;
  right?: SwipeAction;
  children: ReactNode;
}) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { colors } = useTheme();
  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      childrenContainerStyle={{ backgroundColor: colors.page }}
      renderLeftActions={left && (() => <ActionPanel {...left} />)}
      renderRightActions={right && (() => <ActionPanel {...right} />)}
      onSwipeableWillOpen={(direction) => {
        swipeableRef.current?.close();
        triggerHaptic('selection');
        (direction === SwipeDirection.RIGHT ? left : right)?.onTrigger();
      }}
    >
      {children}
    </Swipeable>
  );
}
