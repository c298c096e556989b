import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerSearch } from '@/customers/useCustomerSearch';
import { Avatar } from '../Avatar';
import { CardRow } from '../Card';
import { closeSheet, showSheet } from '../overlays/sheet';
import { SheetList } from '../overlays/SheetList';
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
      <SheetList
        list={customers}
        empty={{ icon: 'people-outline', ...emptyText }}
        renderRow={({ id, name, companyName }) => (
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
        )}
      />
    </>
  );
}

export function showCustomerPicker(title: string, onPick: (customerId: string) => void): void {
  showSheet({ title, isTall: true, content: <CustomerPicker onPick={onPick} /> });
}
