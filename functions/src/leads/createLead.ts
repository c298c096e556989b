import { minBy } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { chatSchema } from '@/domain/chats/chat';
import type { Company } from '@/domain/directory/company';
import { emailSchema } from '@/domain/fields';
import { createLeadFromChatAction } from '@/domain/leads/actions';
import { getLeadSearchFields, leadInputSchema, leadSchema, type Lead, type LeadInput } from '@/domain/leads/lead';
import { queryFirstLeadByEmail, queryFirstLeadByPhone } from '@/domain/leads/queries';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { buildSearchTokens } from '@/domain/search';
import { assertDepartmentMember } from '../core/access';
import { handleAction } from '../core/callable';
import {
  assertReferenceExists,
  firestore,
  getDocumentRef,
  readCompany,
  readDocument,
  readQuery,
  requireDocument,
} from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import { sendLeadAlert } from './leadAlerts';
import { recountLeads } from './leadCounts';
import { getLeadRef } from './leadRef';

type NewLead = LeadInput & Pick<Lead, 'assigneeId'>;

/** `lead` must have its phone and email in their stored form. */
export function buildStoredLead(lead: NewLead, duplicateOfId: string | null) {
  return {
    ...lead,
    duplicateOfId,
    status: 'new',
    customerId: null,
    followUpAt: null,
    reminderAt: null,
    lastCall: null,
    searchTokens: buildSearchTokens(getLeadSearchFields(lead)),
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the id of the department's oldest lead with the same phone or email. */
async function findFirstLeadId(
  transaction: Transaction,
  companyId: string,
  { departmentId, phone, email }: Pick<Lead, 'departmentId' | 'phone' | 'email'>,
): Promise<string | null> {
  const matches = await Promise.all([
    phone ? readQuery(companyId, queryFirstLeadByPhone({ departmentId, phone }), transaction) : [],
    email ? readQuery(companyId, queryFirstLeadByEmail({ departmentId, email }), transaction) : [],
  ]);
  return minBy(matches.flat(), (lead) => lead.createdAt)?.id ?? null;
}

/** Creates a lead, and returns it. When `leadId` exists, the stored lead is returned unchanged. */
async function createLead(company: Company, leadId: string, input: NewLead): Promise<NewLead> {
  const { departmentId } = input;
  const { id: companyId, defaultCountry } = company;
  // Only a valid phone or email identifies a person: many visitors type "-" or "none".
  const phone = input.phone && parsePhoneNumber(input.phone, defaultCountry);
  const email = emailSchema.safeParse(input.email).data ?? null;
  const fields = { ...input, phone: phone ?? input.phone, email: email ?? input.email };
  const ref = getLeadRef(companyId, leadId);

  return firestore.runTransaction(async (transaction) => {
    const storedLead = await readDocument(ref, leadSchema, transaction);
    if (storedLead) return storedLead;
    const [duplicateOfId] = await Promise.all([
      findFirstLeadId(transaction, companyId, { departmentId, phone, email }),
      assertReferenceExists('departmentId', getDocumentRef(companyId, `departments/${departmentId}`), transaction),
    ]);
    transaction.create(ref, buildStoredLead(fields, duplicateOfId));
    return fields;
  });
}

export const putLeadRoute = defineRoute({
  method: 'PUT',
  path: '/v1/leads/:id',
  params: idParamsSchema,
  body: leadInputSchema,
  prefetch: ({ companyId }, transaction) => transaction.readCompany(companyId),
  async handle({ companyId, params: { id }, body }, prefetched) {
    const lead = await createLead(await prefetched.readCompany(companyId), id, { ...body, assigneeId: null });
    // Also on a repeated request, which then finishes what a failed one began.
    await Promise.all([
      recountLeads(companyId, lead.departmentId, 'new'),
      lead.assigneeId === null && sendLeadAlert(companyId, { ...lead, id }, 'lead_new', 'created'),
    ]);
    return { id };
  },
});

export const createLeadFromChat = handleAction(createLeadFromChatAction, async ({ leadId, ...input }, caller) => {
  const { companyId, userId } = caller;
  const { departmentId } = await requireDocument(getDocumentRef(companyId, `chats/${input.chatId}`), chatSchema);
  assertDepartmentMember(caller, departmentId);
  const company = await readCompany(companyId);
  const lead = await createLead(company, leadId, { ...input, departmentId, source: 'chatbot', assigneeId: userId });
  await recountLeads(companyId, lead.departmentId, 'new');
  return null;
});
