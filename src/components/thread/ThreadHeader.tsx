import { use, type ReactNode } from 'react';
import { GUTTER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { BackButton, DetailPaneContext } from '../screen/TopBar';
import { Text } from '../Text';

interface ThreadHeaderProps {
  /** A 36-point avatar. */
  avatar: ReactNode;
  title: string;
  /** Text, or nested `Text` spans. */
  subtitle: ReactNode;
  actions?: ReactNode;
}

/** The compact bar above a thread, which has no room for a large title. */
export function ThreadHeader({ avatar, title, subtitle, actions }: ThreadHeaderProps) {
  const styles = useStyles();
  const isInPane = use(DetailPaneContext);
  return (
    <Row style={[styles.bar, isInPane && styles.paneBar]}>
      <BackButton hasText={false} />
      <Row fill gap={10} style={[styles.identity, !isInPane && styles.afterBack]}>
        {avatar}
        <Column fill gap={1}>
          <Text
            role="heading"
            aria-level={1}
            variant={isInPane ? 'subheading' : 'rowTitle'}
            weight="semibold"
            isChrome
            numberOfLines={1}
          >
            {title}
          </Text>
          <Text variant="label" isChrome numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      {actions}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    minHeight: 56,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    gap: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  paneBar: { minHeight: 64, paddingLeft: GUTTER },
  identity: { pointerEvents: 'none' },
  // The avatar overlaps the empty part of the back button's touch target.
  afterBack: { marginLeft: -14 },
}));
