import { useState, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { Text } from '../Text';

export interface LargeTitleProps {
  title: string;
  /** Text, or nested `Text` spans. */
  subtitle?: ReactNode;
  /** A button or an avatar beside the title. */
  titleAccessory?: ReactNode;
}

/** The scroll offset at which the large title's first line has left the screen. */
const COLLAPSE_OFFSET = 40;
/** Longer titles, which are people's and companies' names, take the smaller display size. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function useTitleCollapse() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
  return { isCollapsed, handleScroll };
}

export function LargeTitle({ title, subtitle, titleAccessory }: LargeTitleProps) {
  return (
    <Row gap={SPACE.md} style={{ paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: 2 }}>
      <Column fill>
        <Text
          role="heading"
          aria-level={1}
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'display' : 'title'}
          isChrome
        >
          {title}
        </Text>
        {subtitle === undefined ? null : (
          <Text variant="label" style={{ minHeight: 16 }}>
            {subtitle}
          </Text>
        )}
      </Column>
      {titleAccessory}
    </Row>
  );
}
