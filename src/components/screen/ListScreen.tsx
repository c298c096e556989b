import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode, type RefObject } from 'react';
import type { Entity } from '@/domain/query';
import { useIsOffline } from '@/sync/connectivity';
import type { LiveList } from '@/sync/useLiveList';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Column } from '../Flex';
import { ListCell } from '../ListCell';
import { SkeletonRows } from '../Skeletons';
import { LoadStateView, type StateMessageProps } from '../States';
import { OfflineBanner } from '../sync/OfflineBanner';
import { StaleDataBanner } from '../sync/StaleDataBanner';
import { ContentColumn } from './ContentColumn';
import { LargeTitle, useTitleCollapse, type LargeTitleProps } from './LargeTitle';
import { Screen } from './Screen';
import { TopBar, type TopBarProps } from './TopBar';

export interface ListScreenProps<Item>
  extends
    TopBarProps,
    LargeTitleProps,
    Pick<
      FlashListProps<Item>,
      'renderItem' | 'getItemType' | 'extraData' | 'onViewableItemsChanged' | 'contentContainerStyle'
    > {
  list: LiveList<Item>;
  empty: StateMessageProps;
  /** Replaces the general explanation of why the list is out of date. */
  staleMessage?: string;
  /** Filters and search fields under the title. They span the full width. */
  controls?: ReactNode;
  /** Absolutely positioned content above the list. Leave room for it with `contentContainerStyle`. */
  overlay?: ReactNode;
  footer?: ReactNode;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** New rows must appear at the top rather than push the scroll position down. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A screen with a collapsing title over a paged list, and the list's loading, empty, offline and failed states. */
export function ListScreen<Item extends Entity>({
  list,
  empty,
  staleMessage,
  controls,
  overlay,
  footer,
  listRef,
  renderItem,
  getItemType,
  extraData,
  onViewableItemsChanged,
  contentContainerStyle,
  ...headerProps
}: ListScreenProps<Item>) {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const isOffline = useIsOffline();
  const { isCollapsed, handleScroll } = useTitleCollapse();
  useScrollToTop(listRef ?? ownListRef);

  return (
    <Screen footer={footer && <ContentColumn>{footer}</ContentColumn>}>
      <ContentColumn fill>
        <TopBar {...headerProps} isCollapsed={isCollapsed} />
        <Column fill>
          <FlashList
            ref={listRef ?? ownListRef}
            data={list.items}
            keyExtractor={(item) => item.id}
            renderItem={renderItem}
            CellRendererComponent={ListCell}
            getItemType={getItemType}
            extraData={extraData}
            onViewableItemsChanged={onViewableItemsChanged}
            contentContainerStyle={contentContainerStyle}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onScroll={handleScroll}
            onEndReached={list.loadMore}
            onEndReachedThreshold={0.5}
            ListHeaderComponent={
              <Column gap={SPACE.md} style={{ paddingBottom: SPACE.xs }}>
                <LargeTitle {...headerProps} />
                <OfflineBanner style={{ marginHorizontal: GUTTER }} />
                <StaleDataBanner state={list} message={staleMessage} style={{ marginHorizontal: GUTTER }} />
                {controls}
              </Column>
            }
            ListEmptyComponent={<LoadStateView state={list} empty={empty} />}
            ListFooterComponent={list.hasMore && !isOffline ? <SkeletonRows rowCount={2} /> : null}
          />
          {overlay}
        </Column>
      </ContentColumn>
    </Screen>
  );
}
