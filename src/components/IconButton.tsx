import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { applyAlpha, type ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** `color` is the circle's for `filled`, and the icon's otherwise. */
  variant?: 'outlined' | 'tinted' | 'filled' | 'plain';
  color?: ColorName;
  /** The circle's diameter. The touch target is never smaller than 44. */
  size?: number;
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export function IconButton({
  icon,
  variant = 'outlined',
  color = 'text',
  size = 36,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors, avatarAlpha } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
    tinted: { backgroundColor: applyAlpha(colors[color], avatarAlpha) },
    filled: { backgroundColor: colors[color] },
    plain: null,
  };
  return (
    <Touchable style={[CENTERED, style]} {...touchableProps}>
      <View style={[CENTERED, { width: size, height: size, borderRadius: RADIUS.pill }, variantStyles[variant]]}>
        <Icon name={icon} size={Math.round(size / 2)} color={variant === 'filled' ? 'onAccent' : color} />
      </View>
    </Touchable>
  );
}
