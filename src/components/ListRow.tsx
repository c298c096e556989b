import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from './Flex';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  /** A 44-point avatar. */
  leading: ReactNode;
  /** Figures at the right, inside the row's press target. */
  trailing?: ReactNode;
  /** A control of its own at the right, such as a call button. */
  action?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
  /** For rows of three lines. */
  isTopAligned?: boolean;
}

const TEXT_OFFSET = GUTTER + 44 + SPACE.md;

/** A row of a full-width list. `children` are its lines of text. */
export function ListRow({
  leading,
  trailing,
  action,
  isSelected,
  isTopAligned,
  children,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Row>
      <View style={isSelected ? styles.selection : styles.hairline} />
      <Touchable
        feedback="highlight"
        accessibilityState={{ selected: isSelected }}
        style={[styles.content, Boolean(action) && styles.beforeAction]}
        {...touchableProps}
      >
        <View style={isTopAligned && styles.topAligned}>{leading}</View>
        <Column fill gap={2}>
          {children}
        </Column>
        {trailing ? (
          <Column align="flex-end" gap={2}>
            {trailing}
          </Column>
        ) : null}
      </Touchable>
      {action ? <Row style={styles.action}>{action}</Row> : null}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: SPACE.sm },
  topAligned: { alignSelf: 'flex-start' },
  action: { paddingRight: SPACE.md },
  hairline: {
    position: 'absolute',
    left: TEXT_OFFSET,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.sm,
    right: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.rim,
    backgroundColor: colors.raised,
  },
}));
