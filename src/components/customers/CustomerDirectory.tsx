import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildDirectoryRows, getRowLetter, toCustomerRow, type DirectoryRow } from '@/customers/directoryRows';
import { useCustomerCounts, useCustomerDirectory } from '@/customers/useCustomerDirectory';
import { useCustomerSearch } from '@/customers/useCustomerSearch';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsOffline } from '@/sync/connectivity';
import { GUTTER, MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { Column } from '../Flex';
import { TabListScreen } from '../shell/TabListScreen';
import type { StateMessageProps } from '../States';
import { Text } from '../Text';
import { SearchField } from '../TextField';
import { ConflictNotice } from './ConflictNotice';
import { CustomerRow } from './CustomerRow';
import { LetterHeader } from './LetterHeader';
import { LetterRail } from './LetterRail';
import { findAdjacentLetter } from './letterRailLayout';

const FIRST_LETTER = 'A';
/** A shorter directory fits on a screen or two. */
const MIN_RAIL_CUSTOMER_COUNT = 12;

const openCustomerForm = () => router.navigate('/customer-form');

interface CustomerDirectoryProps {
  selectedId: string | null;
  onSelect(customerId: string): void;
}

export function CustomerDirectory({ selectedId, onSelect }: CustomerDirectoryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOffline = useIsOffline();
  const listRef = useRef<FlashListRef<DirectoryRow>>(null);
  const [searchText, setSearchText] = useState('');
  const [startLetter, setStartLetter] = useState(FIRST_LETTER);
  const [visibleLetter, setVisibleLetter] = useState(FIRST_LETTER);
  const [headerHeight, setHeaderHeight] = useState(0);

  const { totalCount, usedLetters } = useCustomerCounts();
  const directory = useCustomerDirectory(startLetter);
  const search = useCustomerSearch(searchText);
  const isSearching = searchText.trim() !== '';
  const list = isSearching ? search : directory;
  const previousLetter = list.status === 'ready' ? findAdjacentLetter(startLetter, -1, usedLetters) : undefined;
  const rows = useMemo(
    () => (isSearching ? list.items.map(toCustomerRow) : buildDirectoryRows(list.items, previousLetter)),
    [isSearching, list.items, previousLetter],
  );
  const hasRail = !isSearching && (totalCount ?? 0) >= MIN_RAIL_CUSTOMER_COUNT;

  function jumpToLetter(letter: string): void {
    const index = rows.findIndex((row) => row.kind === 'letter' && row.letter === letter);
    setVisibleLetter(letter);
    if (index < 0) setStartLetter(letter);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
    else listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item: row }: { item: DirectoryRow }) {
    switch (row.kind) {
      case 'previousLetter':
        return (
          <Button
            variant="plain"
            icon="chevron-up"
            label={t('customers.directory.showFrom', { letter: row.letter })}
            onPress={() => jumpToLetter(row.letter)}
          />
        );
      case 'letter':
        return <LetterHeader letter={row.letter} usedLetters={usedLetters} onSelect={jumpToLetter} />;
      case 'customer':
        return (
          <View style={hasRail && styles.besideRail}>
            <CustomerRow customer={row.customer} isSelected={row.id === selectedId} onPress={onSelect} />
          </View>
        );
    }
  }

  const noMatch: StateMessageProps = {
    icon: 'search-outline',
    title: t('common.states.noMatchTitle'),
    message: t(isOffline ? 'customers.directory.noCachedMatch' : 'customers.directory.noMatch'),
  };
  const noCustomers: StateMessageProps = {
    icon: 'people-outline',
    title: t('customers.directory.emptyTitle'),
    message: t('customers.directory.emptyMessage'),
    action: { label: t('customers.customer.new'), onPress: openCustomerForm },
  };

  return (
    <TabListScreen
      title={t('common.tabs.customers')}
      subtitle={
        totalCount === null
          ? ''
          : t('customers.directory.count', { count: totalCount, total: formatNumber(totalCount) })
      }
      titleAccessory={
        <Button
          icon="add"
          label={t('common.actions.add')}
          aria-label={t('customers.customer.add')}
          onPress={openCustomerForm}
        />
      }
      listRef={listRef}
      list={{ ...list, items: rows }}
      empty={isSearching ? noMatch : noCustomers}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      // The first viewable row may be a sliver of the previous letter.
      onViewableItemsChanged={({ viewableItems: [, second] }) =>
        second?.item && setVisibleLetter(getRowLetter(second.item))
      }
      controls={
        <>
          <View style={styles.headerArea} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)} />
          <Column gap={SPACE.sm} style={styles.controls}>
            <ConflictNotice onReview={onSelect} />
            <SearchField
              icon="filter"
              label={t('customers.directory.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {search.isTruncated && <Text variant="caption">{t('customers.directory.truncated')}</Text>}
          </Column>
        </>
      }
      overlay={
        hasRail &&
        headerHeight > 0 && (
          <LetterRail
            letter={visibleLetter}
            usedLetters={usedLetters}
            onSelect={jumpToLetter}
            top={headerHeight + SPACE.sm}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Measures the list's header, banners included, so that the rail starts below it.
  headerArea: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  controls: { paddingHorizontal: GUTTER },
  besideRail: { paddingRight: MIN_TOUCH_SIZE - GUTTER },
});
