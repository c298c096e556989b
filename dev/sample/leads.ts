import { orderBy } from 'es-toolkit';
import moment from 'moment';
import { getDocumentRef } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { SAMPLE_LEADS, type SampleLead } from './leadRecords';

const ISTANBUL_UTC_OFFSET = '+03:00';

const getPastTime = (ageMinutes: number) => moment().subtract(ageMinutes, 'minutes').toDate();

function getFollowUpTime(dayOffset: number): Date {
  return moment().utcOffset(ISTANBUL_UTC_OFFSET).add(dayOffset, 'days').startOf('day').hour(10).toDate();
}

/** Back-dates the lead and writes what agents have done with it. */
async function saveLeadHistory(companyId: string, lead: SampleLead): Promise<void> {
  const { id, status, assigneeId = null, customerId = null, followUpDayOffset = 0, notes = [] } = lead;
  const followUpAt = followUpDayOffset ? getFollowUpTime(followUpDayOffset) : null;
  const reminderAt = followUpDayOffset > 0 ? followUpAt : null;
  const lastCall = lead.callAgeMinutes
    ? { callId: id, userId: assigneeId, outcome: 'answered', startedAt: getPastTime(lead.callAgeMinutes) }
    : null;
  const createdAt = getPastTime(lead.ageMinutes);
  const ref = getDocumentRef(companyId, `leads/${id}`);
  await Promise.all([
    ref.update({ status, assigneeId, customerId, followUpAt, reminderAt, lastCall, createdAt }),
    ...notes.map(({ authorId, text, ageMinutes }) =>
      ref.collection('notes').add({ leadId: id, authorId, text, createdAt: getPastTime(ageMinutes) }),
    ),
  ]);
}

export async function loadSampleLeads(company: CompanyCredentials): Promise<void> {
  // Oldest first, so that the server flags the later of two duplicates.
  for (const [index, lead] of orderBy(SAMPLE_LEADS, ['ageMinutes'], ['desc']).entries()) {
    const { id, name, message, email, chatId, phone = `0555 ${310 + index * 17} ${20 + index} ${71 - index}` } = lead;
    const source = lead.isFromChatbot ? 'chatbot' : 'web_form';
    const input = { departmentId: 'sales', source, name, phone, email, message, chatId };
    await callApi(company, 'site', 'PUT', `/v1/leads/${id}`, input);
    await saveLeadHistory(company.companyId, lead);
  }
}
