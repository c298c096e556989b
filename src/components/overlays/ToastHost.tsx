import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { triggerHaptic } from '@/lib/haptics';
import { hideToast, useToastStore } from '@/lib/toast';
import { GUTTER, SPACE } from '@/theme/metrics';
import { FADE_IN } from '@/theme/motion';
import { FloatingCard } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TOAST_DURATION_MS = 5_000;
/** Under the top bar, where neither the keyboard nor the call bar can cover it. */
const TOAST_TOP_OFFSET = 56;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'negative') triggerHaptic('failure');
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const isNegative = toast.tone === 'negative';
  return (
    <Animated.View entering={FADE_IN} style={[styles.host, { top: insets.top + TOAST_TOP_OFFSET }]}>
      <FloatingCard role="status" style={styles.toast}>
        <Icon name={isNegative ? 'alert-circle' : 'information-circle'} color={isNegative ? 'negative' : 'accent'} />
        <Text weight="medium" style={styles.message}>
          {toast.message}
        </Text>
      </FloatingCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: 480,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  message: { flexShrink: 1 },
});
