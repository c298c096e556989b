import type { ReactNode } from 'react';
import { useFormatters } from '@/i18n/useFormatters';
import { GUTTER, MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** `text` is shown, and `label` names the control in full: "Add" and "Add proposal". */
  action?: { text: string; label: string; icon: IconName; onPress(): void };
  /** For full-width lists, whose content has no gutter of its own. */
  hasGutter?: boolean;
}

export function SectionHeader({ title, trailing, action, hasGutter }: SectionHeaderProps) {
  const { toUpperCase } = useFormatters();
  return (
    <Row
      gap={SPACE.sm}
      align="stretch"
      style={{ minHeight: MIN_TOUCH_SIZE, paddingHorizontal: hasGutter ? GUTTER : 0 }}
    >
      <Row fill gap={SPACE.sm} style={{ paddingTop: SPACE.md }}>
        <Text role="heading" aria-level={2} variant="label" color="textFaint" fill style={{ letterSpacing: 1 }}>
          {toUpperCase(title)}
        </Text>
        {trailing}
      </Row>
      {action && (
        <Touchable label={action.label} onPress={action.onPress}>
          <Row fill gap={2} justify="flex-end" style={{ paddingTop: SPACE.md }}>
            <Icon name={action.icon} size={16} color="accentText" />
            <Text variant="label" weight="semibold" color="accentText">
              {action.text}
            </Text>
          </Row>
        </Touchable>
      )}
    </Row>
  );
}

/** A titled block of a `ScrollScreen`. Its header takes the place of the screen's gap above it. */
export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column style={{ marginTop: -SPACE.md }}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}
