import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveList } from '@/sync/useLiveList';
import { Button } from '../Button';
import { CardList } from '../Card';
import { LoadStateView, type StateMessageProps } from '../States';

interface SheetListProps<Item> {
  list: LiveList<Item>;
  empty: StateMessageProps;
  /** Returns a keyed `CardRow`. */
  renderRow(item: Item): ReactNode;
}

/** A paged list inside a sheet, with its loading, empty, offline and failed states. */
export function SheetList<Item>({ list, empty, renderRow }: SheetListProps<Item>) {
  const { t } = useTranslation();
  return (
    <>
      {list.items.length > 0 ? (
        <CardList>{list.items.map(renderRow)}</CardList>
      ) : (
        <LoadStateView state={list} empty={empty} />
      )}
      {list.hasMore && <Button variant="plain" label={t('common.actions.showMore')} onPress={list.loadMore} />}
    </>
  );
}
