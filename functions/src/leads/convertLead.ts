import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { customerSchema, normalizeContact } from '@/domain/customers/customer';
import { AppError } from '@/domain/errors';
import { convertLeadAction } from '@/domain/leads/actions';
import { leadSchema } from '@/domain/leads/lead';
import { queryEarlierCalls } from '@/domain/leads/queries';
import { canEditLead } from '@/domain/leads/workflow';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { assertDepartmentMember } from '../core/access';
import { handleAction } from '../core/callable';
import { firestore, getDocumentRef, readCompany, readDocument, readQuery, requireDocument } from '../core/firestore';
import { saveCallActivity } from '../customers/callerRecord';
import { createCustomer } from '../customers/customerIndex';
import { getLeadRef } from './leadRef';

async function copyEarlierCalls(companyId: string, phone: string, customerId: string): Promise<void> {
  const calls = await readQuery(companyId, queryEarlierCalls({ phone }));
  await Promise.all(
    calls.map(({ id, userId, startedAt }) =>
      saveCallActivity(companyId, { customerId, callId: id, userId, at: startedAt }),
    ),
  );
}

export const convertLead = handleAction(convertLeadAction, async ({ leadId, target }, caller) => {
  const { companyId, userId } = caller;
  const { defaultCountry } = await readCompany(companyId);
  const leadRef = getLeadRef(companyId, leadId);
  const getCustomerRef = (customerId: string) => getDocumentRef(companyId, `customers/${customerId}`);

  const { phone, customerId } = await firestore.runTransaction(async (transaction) => {
    const lead = await requireDocument(leadRef, leadSchema, transaction);
    assertDepartmentMember(caller, lead.departmentId);
    const linked =
      lead.customerId && (await readDocument(getCustomerRef(lead.customerId), customerSchema, transaction));
    if (linked && !linked.deleted) return { phone: lead.phone, customerId: linked.id };
    if (!canEditLead(lead, userId)) throw new AppError('forbidden', 'The caller does not own this lead');

    const id = target.kind === 'existing' ? target.customerId : randomUUID();
    if (target.kind === 'existing') {
      await requireDocument(getCustomerRef(id), customerSchema, transaction);
    } else {
      const contact = normalizeContact(target.contact, defaultCountry);
      createCustomer(transaction, companyId, { id, contact, ownerId: userId });
    }
    transaction.update(leadRef, { customerId: id, assigneeId: userId, updatedAt: FieldValue.serverTimestamp() });
    return { phone: lead.phone, customerId: id };
  });

  // A phone that was kept as typed could equal an extension's number.
  if (phone && parsePhoneNumber(phone, defaultCountry)) await copyEarlierCalls(companyId, phone, customerId);
  return { customerId };
});
