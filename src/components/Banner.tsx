import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { applyAlpha, type ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Pill } from './Pill';
import { Text } from './Text';

/** An action that would leave the icon and the text less than this width moves below them. */
const MIN_MESSAGE_WIDTH = 190;

interface BannerProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Banner({ icon, color = 'warning', title, message, action, style, children }: BannerProps) {
  const { colors } = useTheme();
  return (
    <Card
      style={[
        { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderColor: applyAlpha(colors[color], 0.5) },
        style,
      ]}
    >
      <Row justify="flex-end" style={{ flexWrap: 'wrap', columnGap: SPACE.md, rowGap: 2 }}>
        <Row gap={SPACE.md} style={{ flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH }}>
          <Icon name={icon} color={color} />
          <Column fill role="alert" aria-live="polite">
            <Text weight="semibold" color={color}>
              {title}
            </Text>
            {message ? (
              <Text variant="label" weight="regular">
                {message}
              </Text>
            ) : null}
          </Column>
        </Row>
        {action && (
          <Pill label={action.label} onPress={action.onPress} style={{ maxWidth: '100%' }}>
            <Text variant="label" color="text" align="center" numberOfLines={2}>
              {action.label}
            </Text>
          </Pill>
        )}
      </Row>
      {children}
    </Card>
  );
}
