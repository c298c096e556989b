import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '@/domain/counts';
import type { Entity } from '@/domain/query';
import { useIsOffline } from '@/sync/connectivity';
import type { LoadState } from '@/sync/liveData';
import type { LiveList } from '@/sync/useLiveList';
import { GUTTER, MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Banner } from './Banner';
import { Button } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { SkeletonRows } from './Skeletons';
import { Text } from './Text';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 10;

interface ListSectionProps<Item> {
  title: string;
  /** The server's count of all the section's items. */
  totalCount?: number;
  list: LiveList<Item>;
  /** Without it, an empty section is hidden unless it has failed. */
  emptyText?: string;
  renderItem(item: Item): ReactNode;
}

function SectionState({ state, emptyText }: { state: LoadState; emptyText?: string }) {
  const { t } = useTranslation();
  if (state.status === 'loading') return <SkeletonRows rowCount={1} />;
  if (state.status === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        color="negative"
        title={t('common.states.failedTitle')}
        message={t(`common.errors.${state.errorCode ?? 'internal'}`)}
        action={{ label: t('common.actions.retry'), onPress: state.retry }}
        style={{ marginHorizontal: GUTTER }}
      />
    );
  }
  const isUnsaved = state.status === 'offline';
  return (
    <Row gap={SPACE.sm} style={{ minHeight: MIN_TOUCH_SIZE, paddingHorizontal: GUTTER }}>
      <Icon name={isUnsaved ? 'cloud-offline-outline' : 'checkmark-circle-outline'} size={18} />
      <Text color="textSupporting" fill>
        {isUnsaved ? t('common.states.offlineTitle') : emptyText}
      </Text>
    </Row>
  );
}

/** One of several full-width lists on a scrolling screen: its first rows, Show more, and its own load states. */
export function ListSection<Item extends Entity>(props: ListSectionProps<Item>) {
  const { title, totalCount, list, emptyText, renderItem } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const isEmpty = list.items.length === 0;
  if (isEmpty && list.status !== 'failed' && emptyText === undefined) return null;

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (list.items.length <= rowCount + ROW_COUNT_STEP) list.loadMore();
  }

  return (
    <View role="region" aria-label={title}>
      <SectionHeader
        title={title}
        hasGutter
        trailing={totalCount ? <Text variant="figure">{formatCount(totalCount)}</Text> : null}
      />
      {isEmpty && <SectionState state={list} emptyText={emptyText} />}
      {list.items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {(list.items.length > rowCount || (list.hasMore && !isOffline)) && (
        <Button variant="plain" label={t('common.actions.showMore')} onPress={showMoreRows} />
      )}
    </View>
  );
}
