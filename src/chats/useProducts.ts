import { getProductSearchFields, productSchema, type Product } from '@/domain/chats/product';
import { queryProducts, queryProductsByToken } from '@/domain/chats/queries';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useTokenSearch, type SearchSource } from '@/sync/useTokenSearch';

const PRODUCT_SOURCE: SearchSource<Product> = {
  collectionPath: 'products',
  schema: productSchema,
  createQuery: (token) => queryProductsByToken({ token }),
  getSearchFields: getProductSearchFields,
};

/** Returns the catalog by name, or the products that match `searchText` when there is one. */
export function useProducts(searchText: string): LiveList<Product> {
  const catalog = useLiveList(queryProducts({}));
  const matches = useTokenSearch(searchText, PRODUCT_SOURCE);
  return searchText.trim() ? matches : catalog;
}
