import { useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { triggerHaptic } from '@/lib/haptics';
import { hideToast, useToastStore, type Toast } from '@/lib/toast';
import { useShellGeometry } from '@/navigation/shellContext';
import { GUTTER, SPACE } from '@/theme/metrics';
import { FADE_IN } from '@/theme/motion';
import { FloatingCard } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useSheetStore } from './sheet';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar together with a composer, the call bar or the Keypad button. */
const TOAST_BOTTOM_OFFSET = 164;
/** Beside a rail there is no tab bar to clear. */
const TOAST_BOTTOM_OFFSET_WITH_RAIL = 76;

const useSlotStore = create(() => ({ slotCount: 0 }));

/** A sheet covers the slot, so the toast then returns to the top layer. */
function useIsToastInSlot(): boolean {
  const hasSheet = useSheetStore(({ sheet }) => sheet !== null);
  return useSlotStore(({ slotCount }) => slotCount > 0) && !hasSheet;
}

function ToastCard({ message, tone }: Toast) {
  const isNegative = tone === 'negative';
  return (
    <Animated.View entering={FADE_IN} style={styles.column}>
      <FloatingCard role="status" style={styles.card}>
        <Icon name={isNegative ? 'alert-circle' : 'information-circle'} color={isNegative ? 'negative' : 'accent'} />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </FloatingCard>
    </Animated.View>
  );
}

/** While mounted, it shows the toast at the bottom of its parent. For screens whose controls fill their lower half. */
export function ToastSlot() {
  const { toast } = useToastStore();
  const isInSlot = useIsToastInSlot();
  useLayoutEffect(() => {
    useSlotStore.setState(({ slotCount }) => ({ slotCount: slotCount + 1 }));
    return () => useSlotStore.setState(({ slotCount }) => ({ slotCount: slotCount - 1 }));
  }, []);
  if (!toast || !isInSlot) return null;

  return (
    <View style={[styles.host, { bottom: SPACE.sm }]}>
      <ToastCard {...toast} />
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = useShellGeometry().navigation === 'rail' ? TOAST_BOTTOM_OFFSET_WITH_RAIL : TOAST_BOTTOM_OFFSET;
  const { toast } = useToastStore();
  const isInSlot = useIsToastInSlot();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'negative') triggerHaptic('failure');
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast || isInSlot) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + bottomOffset }]}
    >
      <ToastCard {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  column: { alignItems: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: 480,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  message: { flexShrink: 1 },
});
