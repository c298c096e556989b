import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { use, useCallback } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useShellGeometry } from '@/navigation/shellContext';
import { RAIL_WIDTH } from '@/navigation/shellGeometry';
import { TAB_NAMES, type TabName } from '@/navigation/tabs';
import { SPACE } from '@/theme/metrics';
import { LONG_TIMING } from '@/theme/motion';
import { defineStyles } from '@/theme/theme';
import { FloatingCard } from '../Card';
import { Row } from '../Flex';
import { OngoingCallBar } from '../phone/OngoingCallBar';
import { CallBarContext } from '../screen/Screen';
import { TabButton } from './TabButton';
import { useTabBadges } from './useTabBadges';

const TAB_SHARE_PERCENT = 100 / TAB_NAMES.length;

function SelectionMarker({ tabIndex, isVertical }: { tabIndex: number; isVertical: boolean }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    [isVertical ? 'top' : 'left']: withTiming(`${tabIndex * TAB_SHARE_PERCENT}%`, LONG_TIMING),
  }));
  return (
    <Animated.View style={[isVertical ? styles.verticalSlot : styles.horizontalSlot, positionStyle]}>
      <View style={isVertical ? styles.verticalMarker : styles.horizontalMarker} />
    </Animated.View>
  );
}

function TabList({ state, navigation, isVertical }: BottomTabBarProps & { isVertical: boolean }) {
  const badges = useTabBadges();

  const selectTab = useCallback(
    (name: TabName) => {
      const index = TAB_NAMES.indexOf(name);
      // Screens listen for this event to scroll to the top, and the More stack to return to its first screen.
      navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
      if (index !== state.index) navigation.navigate(name, undefined, { merge: true });
    },
    [navigation, state],
  );

  return (
    <View role="tablist" style={{ flex: 1, flexDirection: isVertical ? 'column' : 'row' }}>
      <SelectionMarker tabIndex={state.index} isVertical={isVertical} />
      {TAB_NAMES.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          badgeCount={badges[name]}
          isSelected={index === state.index}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

/** The five tabs as a bottom bar, a side rail, or a floating card beside the ongoing-call bar. */
export function NavigationBar(props: BottomTabBarProps) {
  const styles = useStyles();
  const callBar = use(CallBarContext);
  const { top, bottom, left } = props.insets;

  switch (useShellGeometry().navigation) {
    case 'bottom':
      return (
        <>
          {callBar}
          <View style={[styles.bottomBar, { height: 56 + bottom, paddingBottom: bottom }]}>
            <TabList {...props} isVertical={false} />
          </View>
        </>
      );
    case 'rail':
      return (
        <View
          style={[styles.rail, { width: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top, paddingBottom: bottom }]}
        >
          <TabList {...props} isVertical />
        </View>
      );
    case 'floating':
      return (
        <Row gap={SPACE.md} justify="center" style={{ padding: SPACE.md, paddingBottom: Math.max(bottom, SPACE.md) }}>
          <FloatingCard style={styles.floatingTabs}>
            <TabList {...props} isVertical={false} />
          </FloatingCard>
          <OngoingCallBar style={styles.floatingCallBar} />
        </Row>
      );
  }
}

const useStyles = defineStyles(({ colors }) => ({
  bottomBar: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.hairline },
  rail: { backgroundColor: colors.bar, borderRightWidth: 1, borderRightColor: colors.hairline },
  floatingTabs: { flexShrink: 1, width: 458, height: 72, paddingHorizontal: SPACE.sm },
  floatingCallBar: { flexShrink: 1, width: 360, height: 72 },
  horizontalSlot: { position: 'absolute', top: -1, width: `${TAB_SHARE_PERCENT}%`, alignItems: 'center' },
  verticalSlot: { position: 'absolute', right: -1, height: `${TAB_SHARE_PERCENT}%`, justifyContent: 'center' },
  horizontalMarker: {
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.accent,
  },
  verticalMarker: {
    width: 3,
    height: 28,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    backgroundColor: colors.accent,
  },
}));
