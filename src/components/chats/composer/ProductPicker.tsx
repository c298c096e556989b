import { once } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOutbox } from '@/chats/messageOutbox';
import { useProducts } from '@/chats/useProducts';
import type { Product } from '@/domain/chats/product';
import { buildProductContent } from '@/domain/chats/writes';
import { useFormatters } from '@/i18n/useFormatters';
import { CardRow } from '../../Card';
import { closeSheet } from '../../overlays/sheet';
import { SheetList } from '../../overlays/SheetList';
import { Text } from '../../Text';
import { SearchField } from '../../TextField';
import { ProductImage } from '../messages/ProductBubble';

export function ProductPicker({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const products = useProducts(searchText);

  // A second tap can arrive before the sheet has closed.
  const sendProduct = useMemo(
    () =>
      once((product: Product) => {
        closeSheet();
        messageOutbox.enqueueEntry(chatId, buildProductContent(product));
      }),
    [chatId],
  );

  return (
    <>
      <SearchField label={t('chats.products.search')} value={searchText} onChangeText={setSearchText} />
      <SheetList
        list={products}
        empty={
          searchText.trim()
            ? { icon: 'search', title: t('common.states.noMatchTitle'), message: t('common.states.noMatchMessage') }
            : {
                icon: 'pricetag-outline',
                title: t('chats.products.emptyTitle'),
                message: t('chats.products.emptyMessage'),
              }
        }
        renderRow={(product) => (
          <CardRow
            key={product.id}
            title={product.name}
            subtitle={formatMoney(product.price, product.currency)}
            subtitleVariant="figure"
            label={t('chats.products.send', {
              name: product.name,
              price: formatMoney(product.price, product.currency),
            })}
            leading={<ProductImage imageUrl={product.imageUrl} size={48} />}
            trailing={
              <Text variant="label" weight="semibold" color="accentText">
                {t('common.actions.send')}
              </Text>
            }
            onPress={() => sendProduct(product)}
          />
        )}
      />
    </>
  );
}
