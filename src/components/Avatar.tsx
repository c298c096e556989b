import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { getInitials } from '@/domain/text';
import { useFormatters } from '@/i18n/useFormatters';
import { applyAlpha, getIdentityColor } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null, or a name without letters, draws a neutral person icon. */
  name: string | null;
  size?: number;
  imageUrl?: string | null;
  /** Replaces the initials. */
  icon?: IconName;
}

export function Avatar({ name, size = 44, imageUrl, icon }: AvatarProps) {
  const theme = useTheme();
  const { toUpperCase } = useFormatters();
  const initials = name && !icon ? toUpperCase(getInitials(name)) : '';
  const color = name && initials ? getIdentityColor(theme, name) : theme.colors.textSupporting;
  const circle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[circle, { backgroundColor: applyAlpha(color, theme.avatarAlpha) }]}
    >
      {initials ? (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon ?? 'person'} size={size * 0.45} />
      )}
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={imageUrl} alt="" style={[StyleSheet.absoluteFill, circle]} />
      ) : null}
    </Column>
  );
}
