import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerSearch } from '@/customers/useCustomerSearch';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CardList, CardRow } from '../Card';
import { closeSheet, showSheet } from '../overlays/sheet';
import { LoadStateView } from '../States';
import { SearchField } from '../TextField';

function CustomerPicker({ onPick }: { onPick(customerId: string): void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customers = useCustomerSearch(searchText);
  const emptyText = searchText.trim()
    ? { title: t('common.states.noMatchTitle'), message: t('common.states.noMatchMessage') }
    : { title: t('calendar.customerPicker.title'), message: t('calendar.customerPicker.message') };

  return (
    <>
      <SearchField label={t('calendar.customerPicker.search')} value={searchText} onChangeText={setSearchText} />
      {customers.items.length === 0 ? (
        <LoadStateView state={customers} empty={{ icon: 'people-outline', ...emptyText }} />
      ) : (
        <CardList>
          {customers.items.map(({ id, name, companyName }) => (
            <CardRow
              key={id}
              title={name}
              subtitle={companyName ?? undefined}
              leading={<Avatar name={name} size={36} />}
              onPress={() => {
                closeSheet();
                onPick(id);
              }}
            />
          ))}
        </CardList>
      )}
      {customers.hasMore && (
        <Button variant="plain" label={t('common.actions.showMore')} onPress={customers.loadMore} />
      )}
    </>
  );
}

export function showCustomerPicker(title: string, onPick: (customerId: string) => void): void {
  showSheet({ title, isTall: true, content: <CustomerPicker onPick={onPick} /> });
}
