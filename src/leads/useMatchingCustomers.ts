import { unionBy } from 'es-toolkit';
import { useCustomersByPhone } from '@/customers/useCustomersByPhone';
import type { Customer } from '@/domain/customers/customer';
import { queryCustomersByEmail } from '@/domain/customers/queries';
import type { Lead } from '@/domain/leads/lead';
import { useLiveList } from '@/sync/useLiveList';

/** Returns the customers who have the lead's phone or email. */
export function useMatchingCustomers(lead: Lead | null): { customers: Customer[]; isLoading: boolean } {
  const byPhone = useCustomersByPhone(lead?.phone ?? null);
  const byEmail = useLiveList(lead?.email ? queryCustomersByEmail({ email: lead.email }) : null, { isMirrored: false });
  return {
    customers: unionBy(byPhone.items, byEmail.items, (customer) => customer.id),
    isLoading: byPhone.status === 'loading' || byEmail.status === 'loading',
  };
}
