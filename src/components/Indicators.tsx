import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount } from '@/domain/counts';
import { RADIUS, SPACE } from '@/theme/metrics';
import { applyAlpha, type ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { MONO_FONTS } from '@/theme/typography';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status as a word on a tint of its color, with an optional monospaced `figure`. */
export function Tag({
  label,
  color = 'textSupporting',
  icon,
  figure,
}: {
  label: string;
  color?: ColorName;
  icon?: IconName;
  figure?: string;
}) {
  const { colors, tintAlpha, tagTextColors } = useTheme();
  const textColor = tagTextColors[color] ?? colors[color];
  return (
    <Row
      gap={SPACE.xs}
      style={{
        minHeight: 20,
        paddingHorizontal: 7,
        borderRadius: RADIUS.sm,
        backgroundColor: applyAlpha(colors[color], tintAlpha),
      }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" style={{ color: textColor }}>
        {label}
      </Text>
      {figure !== undefined && (
        <Text variant="caption" style={{ color: textColor, fontFamily: MONO_FONTS.medium }}>
          {figure}
        </Text>
      )}
    </Row>
  );
}

/** Renders nothing for zero. */
export function CountBadge({
  count,
  color = 'accent',
  style,
}: {
  count: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <Column
      align="center"
      justify="center"
      style={[
        { minWidth: 18, height: 18, paddingHorizontal: 5, borderRadius: RADIUS.pill, backgroundColor: colors[color] },
        style,
      ]}
    >
      <Text variant="caption" weight="bold" color="onAccent" isChrome>
        {formatCount(count)}
      </Text>
    </Column>
  );
}

export function StatusDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={{ width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors[color] }} />;
}

/** An icon on a tinted square, which leads a card's row. */
export function IconTile({
  icon,
  color,
  size = 36,
  isRound,
}: {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isRound?: boolean;
}) {
  const { colors, avatarAlpha } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADIUS.pill : RADIUS.sm,
        backgroundColor: applyAlpha(colors[color ?? 'accent'], avatarAlpha),
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color ?? 'accentText'} />
    </Column>
  );
}

/** A thin bar filled to `fraction`, from 0 to 1. Decorative: show the figure as text beside it. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ height: 3, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.hairline }}>
      <View style={{ height: 3, width: `${fraction * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
