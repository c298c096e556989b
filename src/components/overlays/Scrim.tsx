import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { FADE_IN } from '@/theme/motion';
import { useTheme } from '@/theme/theme';

/** Dims what lies under a modal surface. A tap on it, or Android's back button, dismisses the surface. */
export function Scrim({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useHardwareBack(onDismiss);
  return (
    <Animated.View entering={FADE_IN} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label={t('common.actions.dismiss')}
        style={StyleSheet.absoluteFill}
        onPress={() => onDismiss()}
      />
    </Animated.View>
  );
}
