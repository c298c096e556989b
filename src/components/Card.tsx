import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CARD_PADDING = 14;

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A padded card for free content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card of rows, with a hairline between its children. */
export function CardList({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A raised surface above the page: the call bar, menus, toasts and tablet navigation. */
export function FloatingCard({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().floating, style]} {...viewProps} />;
}

export interface CardRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  titleVariant?: TextVariant;
  titleLineCount?: number;
  subtitle?: string;
  subtitleVariant?: TextVariant;
  subtitleLineCount?: number;
  /** Colors the icon and the title. */
  color?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of a `CardList` or a sheet. It is a control when it has `onPress`. */
export function CardRow({
  title,
  titleVariant = 'rowTitle',
  titleLineCount,
  subtitle,
  subtitleVariant = 'label',
  subtitleLineCount,
  color,
  icon,
  leading,
  trailing,
  hasChevron,
  style,
  ...touchableProps
}: CardRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={color} />}
      {leading}
      <Column fill gap={2}>
        <Text variant={titleVariant} color={color} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      style={[styles.row, style]}
      {...touchableProps}
      label={touchableProps.label ?? (subtitle ? `${title}, ${subtitle}` : title)}
    >
      {content}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, scheme }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  padded: { padding: CARD_PADDING, gap: SPACE.sm },
  floating: {
    // In the light scheme, `raised` is also the color of the bubbles and keys that the card floats over.
    backgroundColor: scheme === 'light' ? colors.page : colors.raised,
    borderWidth: 1,
    borderColor: colors.rim,
    borderRadius: RADIUS.lg,
    boxShadow: `0 6px 12px ${colors.shadow}`,
  },
  divider: { height: 1, backgroundColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.sm,
  },
}));
