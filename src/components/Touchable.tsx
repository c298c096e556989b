import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  /** Rows highlight and buttons dim. */
  feedback?: 'highlight' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a role, a label, a 44-point target and pressed feedback. */
export function Touchable({ label, role = 'button', feedback = 'dim', style, ...pressableProps }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  highlight: { backgroundColor: colors.pressed },
  dim: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
