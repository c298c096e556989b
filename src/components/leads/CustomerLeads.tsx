import { useTranslation } from 'react-i18next';
import { queryCustomerLeads } from '@/domain/leads/queries';
import { useAccess } from '@/session/sessionStore';
import { useLiveList } from '@/sync/useLiveList';
import { LeadLinks } from './LeadLinks';

/** Links a customer's card to its leads in the user's departments, which is where their notes stay. */
export function CustomerLeads({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { departmentIds } = useAccess();
  const leads = useLiveList(queryCustomerLeads({ departmentIds, customerId }));
  return <LeadLinks title={t('leads.convert.leadAndNotes')} leads={leads.items} />;
}
