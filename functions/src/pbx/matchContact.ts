import type { Call } from '@/domain/calls/call';
import { contactSchema } from '@/domain/calls/contact';
import type { Customer } from '@/domain/customers/customer';
import { toPreview } from '@/domain/text';
import { readCallerRecord } from '../customers/callerRecord';
import { findLeadByPhone } from '../leads/leadCalls';

type ContactFields = Partial<Pick<Call, 'contact' | 'customerId' | 'leadId' | 'departmentId'>>;

export async function describeCustomer(companyId: string, customer: Customer): Promise<ContactFields> {
  const record = await readCallerRecord(companyId, customer.id);
  return { customerId: customer.id, contact: contactSchema.parse({ ...customer, ...record, kind: 'customer' }) };
}

/** A lead of one of `departmentIds` makes the call that department's. Any other lead gives only its name. */
export async function matchLead(
  companyId: string,
  number: string,
  departmentIds: readonly string[],
): Promise<ContactFields> {
  const lead = number ? await findLeadByPhone(companyId, number, departmentIds) : null;
  if (!lead) return {};
  const contact = contactSchema.parse({ kind: 'lead', name: lead.name });
  if (!departmentIds.includes(lead.departmentId)) return { contact };
  const { id: leadId, departmentId, status, source, message } = lead;
  return { leadId, departmentId, contact: { ...contact, lead: { status, source, message: toPreview(message) } } };
}
