import { sum } from 'es-toolkit';
import { useMemo } from 'react';
import { CUSTOMER_COUNTS_PATH, customerCountsSchema, customerSchema, type Customer } from '@/domain/customers/customer';
import { queryCustomers } from '@/domain/customers/queries';
import { getSectionStartKey, SECTION_LETTERS } from '@/domain/customers/sortKey';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { readCachedItems } from '@/sync/cachedItems';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useEditedItems } from '@/sync/useQueuedEdits';
import { orderCustomers } from './directoryRows';

/** Returns the directory from `startLetter` on, with queued edits applied. Nothing before that letter is read. */
export function useCustomerDirectory(startLetter: string): LiveList<Customer> {
  const startKey = getSectionStartKey(startLetter);
  const list = useLiveList(queryCustomers({ startKey }));
  const storedItems = useMemo(
    () => (list.status === 'offline' ? readCachedItems('customers', customerSchema) : list.items),
    [list.status, list.items],
  );
  const editedItems = useEditedItems('customers', storedItems, customerSchema);
  const items = useMemo(() => orderCustomers(editedItems, startKey), [editedItems, startKey]);
  return { ...list, items };
}

/** Returns the number of customers, null until it is known, and the letters that have any. */
export function useCustomerCounts(): { totalCount: number | null; usedLetters: string[] } {
  const isPaused = useIsScreenHidden();
  const { item, status } = useLiveDocument(CUSTOMER_COUNTS_PATH, customerCountsSchema, { isPaused });
  return useMemo(() => {
    if (status !== 'ready') return { totalCount: null, usedLetters: SECTION_LETTERS };
    const countByLetter = item?.countByLetter ?? {};
    return {
      totalCount: sum(Object.values(countByLetter)),
      usedLetters: SECTION_LETTERS.filter((letter) => countByLetter[letter]),
    };
  }, [item, status]);
}
