import { useScrollToTop } from 'expo-router';
import { use, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Column } from '../Flex';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ContentColumn } from './ContentColumn';
import { LargeTitle, useTitleCollapse, type LargeTitleProps } from './LargeTitle';
import { Screen } from './Screen';
import { DetailPaneContext, TopBar, type TopBarProps } from './TopBar';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface ScrollScreenProps extends TopBarProps, LargeTitleProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a collapsing title. Its children get the gutter and a gap between them. */
export function ScrollScreen({ footer, children, ...headerProps }: ScrollScreenProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isInPane = use(DetailPaneContext);
  const { isCollapsed, handleScroll } = useTitleCollapse();
  useScrollToTop(scrollRef);
  useScrollToFocusedInput(scrollRef);
  return (
    <Screen footer={footer && <ContentColumn inset={SPACE.md}>{footer}</ContentColumn>}>
      <ContentColumn>
        <TopBar {...headerProps} isCollapsed={isCollapsed} />
      </ContentColumn>
      <ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <ContentColumn>
          <LargeTitle {...headerProps} />
          <Column gap={SPACE.md} style={{ paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.xl }}>
            {/* Beside a list, the list's banner speaks for both. */}
            {!isInPane && <OfflineBanner />}
            {children}
          </Column>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}
