import type { Customer } from '@/domain/customers/customer';
import { queryCustomersByPhone } from '@/domain/customers/queries';
import { useLiveList, type LiveList } from '@/sync/useLiveList';

/** Returns the customers who have `phone`, which must be in its stored form. A null `phone` reads nothing. */
export function useCustomersByPhone(phone: string | null): LiveList<Customer> {
  return useLiveList(phone ? queryCustomersByPhone({ phone }) : null, { isMirrored: false });
}
