import { useCustomerSearch } from '@/customers/useCustomerSearch';
import { queryUsersByExtensionRange } from '@/domain/directory/queries';
import { matchesSearchFields } from '@/domain/search';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useAccess } from '@/session/sessionStore';
import { useLiveList } from '@/sync/useLiveList';

const MAX_EXTENSION_LENGTH = 6;
const MAX_CUSTOMER_COUNT = 6;

/** Returns the teammates whose extension starts with `dialString`, and the customers' numbers that contain it. */
export function useDialerMatches(dialString: string) {
  const { userId } = useAccess();
  const prefix = useDebouncedValue(dialString);
  const extensionRange = { first: prefix, last: prefix.padEnd(MAX_EXTENSION_LENGTH, '9') };
  const canBeExtension = /^\d+$/.test(prefix) && prefix.length <= MAX_EXTENSION_LENGTH;
  const users = useLiveList(canBeExtension ? queryUsersByExtensionRange(extensionRange) : null, { isMirrored: false });
  // The search index holds no sequence shorter than three digits.
  const searchText = /^\+?\d{3,}$/.test(dialString) ? dialString : '';
  const customers = useCustomerSearch(searchText);

  return {
    teammates: users.items.filter(({ id, deleted }) => id !== userId && !deleted),
    customerNumbers: customers.items.slice(0, searchText ? MAX_CUSTOMER_COUNT : 0).flatMap((customer) => {
      const number = customer.phones.find((phone) => matchesSearchFields(searchText, { texts: [], phones: [phone] }));
      return number ? [{ customer, number }] : [];
    }),
  };
}
