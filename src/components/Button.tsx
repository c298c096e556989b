import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { defineStyles, useTheme } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onAccent',
  destructive: 'onAccent',
  outlined: 'accentText',
  plain: 'accentText',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ variant = 'filled', icon, isLarge, isBusy, disabled, style, ...touchableProps }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={isLarge ? 'input' : 'body'} weight="semibold" color={color} align="center" numberOfLines={2}>
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: 52, paddingVertical: SPACE.sm },
  filled: { backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.negative },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  plain: {},
}));
