import { orderBy } from 'es-toolkit';
import type { Activity } from '@/domain/customers/activity';
import { customerSchema, type Customer } from '@/domain/customers/customer';
import type { Proposal } from '@/domain/customers/proposal';
import { queryActivities, queryProposals } from '@/domain/customers/queries';
import type { BoundQuery, Entity } from '@/domain/query';
import { useEditedRecord } from '@/sync/useEditedRecord';
import type { LiveDocument } from '@/sync/useLiveDocument';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useEditedItems, useSyncState } from '@/sync/useQueuedEdits';

/** Returns a customer with its queued edits applied. A deleted customer is absent. */
export function useCustomer(customerId: string | null): LiveDocument<Customer> {
  const { item, storedItem, ...loadState } = useEditedRecord('customers', customerId, customerSchema);
  const hasConflict = useSyncState(`customers/${customerId}`) === 'conflict';
  // A refused edit keeps the user's text on screen, but it has neither deleted nor claimed the customer.
  const isDeleted = (hasConflict ? storedItem : item)?.deleted;
  if (!item || isDeleted) return { ...loadState, item: null };
  return { ...loadState, item: { ...item, ownerId: storedItem?.ownerId ?? item.ownerId } };
}

function useRecordsNewestFirst<Item extends Entity & { deleted: boolean }>(
  query: BoundQuery<Item>,
  timeField: keyof Item,
): LiveList<Item> {
  const list = useLiveList(query);
  const items = useEditedItems(query.path, list.items, query.schema).filter(({ deleted }) => !deleted);
  return { ...list, items: orderBy(items, [timeField], ['desc']) };
}

/** The queue also holds records that were created for other customers. */
function filterByCustomer<Item extends { customerId: string }>(list: LiveList<Item>, customerId: string) {
  return { ...list, items: list.items.filter((item) => item.customerId === customerId) };
}

export function useProposals(customerId: string): LiveList<Proposal> {
  return filterByCustomer(useRecordsNewestFirst(queryProposals({ customerId }), 'updatedAt'), customerId);
}

export function useActivities(customerId: string): LiveList<Activity> {
  return filterByCustomer(useRecordsNewestFirst(queryActivities({ customerId }), 'at'), customerId);
}
