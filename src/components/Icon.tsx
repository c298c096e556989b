import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'textSupporting',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
