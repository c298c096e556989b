import { useMemo } from 'react';
import { customerSchema, getCustomerSearchFields, type Customer } from '@/domain/customers/customer';
import { queryCustomersByToken } from '@/domain/customers/queries';
import { useTokenSearch, type SearchResult, type SearchSource } from '@/sync/useTokenSearch';
import { orderCustomers } from './directoryRows';

const CUSTOMER_SOURCE: SearchSource<Customer> = {
  collectionPath: 'customers',
  schema: customerSchema,
  createQuery: (token) => queryCustomersByToken({ token }),
  getSearchFields: getCustomerSearchFields,
};

/** Finds customers by name, company, email or part of a number. Pass the text as typed: the query is debounced. */
export function useCustomerSearch(searchText: string): SearchResult<Customer> {
  const result = useTokenSearch(searchText, CUSTOMER_SOURCE);
  const items = useMemo(() => orderCustomers(result.items), [result.items]);
  return { ...result, items };
}
