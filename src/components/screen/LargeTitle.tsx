import { useState, type ReactNode } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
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
/** The average width of a character at the title size. */
const TITLE_CHARACTER_WIDTH = 19;
/** A split view's detail pane can be this narrow, however wide the window is. */
const MAX_LINE_WIDTH = 400;

export function useTitleCollapse() {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
  return { isCollapsed, handleScroll };
}

export function LargeTitle({ title, subtitle, titleAccessory }: LargeTitleProps) {
  const lineWidth = Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_LINE_WIDTH);
  const fitsOnOneLine = title.length * TITLE_CHARACTER_WIDTH <= lineWidth;
  return (
    <Row gap={SPACE.md} style={{ paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: 2 }}>
      <Column fill>
        <Text role="heading" aria-level={1} variant={fitsOnOneLine ? 'title' : 'display'} isChrome>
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
