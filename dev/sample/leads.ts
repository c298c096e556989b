import { partition, uniq } from 'es-toolkit';
import moment from 'moment';
import { leadInputSchema, type LeadInput } from '@/domain/leads/lead';
import { firestore } from '@functions/core/firestore';
import { buildStoredLead } from '@functions/leads/createLead';
import { recountLeads } from '@functions/leads/leadCounts';
import { getLeadRef } from '@functions/leads/leadRef';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { SAMPLE_LEADS, type SampleLead } from './leadRecords';
import { getPastTime, SAMPLE_UTC_OFFSET } from './sampleTime';

const DEPARTMENT_ID = 'sales';

function getFollowUpTime(dayOffset: number): Date {
  return moment().utcOffset(SAMPLE_UTC_OFFSET).add(dayOffset, 'days').startOf('day').hour(10).toDate();
}

function buildLeadInput(lead: SampleLead): LeadInput {
  const index = SAMPLE_LEADS.indexOf(lead);
  return leadInputSchema.parse({
    phone: `+90555${310 + index * 17}${20 + index}${71 - index}`,
    ...lead,
    departmentId: DEPARTMENT_ID,
    source: lead.isFromChatbot ? 'chatbot' : 'web_form',
  });
}

function buildProgressedLead(lead: SampleLead) {
  const { id, status, assigneeId = null, customerId = null, followUpDayOffset = 0, callAgeMinutes } = lead;
  const followUpAt = followUpDayOffset ? getFollowUpTime(followUpDayOffset) : null;
  return {
    ...buildStoredLead({ ...buildLeadInput(lead), assigneeId }, null),
    status,
    customerId,
    followUpAt,
    reminderAt: followUpDayOffset > 0 ? followUpAt : null,
    lastCall: callAgeMinutes
      ? { callId: id, userId: assigneeId, outcome: 'answered', startedAt: getPastTime(callAgeMinutes) }
      : null,
    createdAt: getPastTime(lead.ageMinutes),
  };
}

/** Writes leads that agents have already worked on, which the site API cannot express. */
async function saveProgressedLeads(companyId: string, leads: SampleLead[]): Promise<void> {
  const batch = firestore.batch();
  for (const lead of leads) {
    const ref = getLeadRef(companyId, lead.id);
    batch.set(ref, buildProgressedLead(lead));
    for (const { ageMinutes, ...note } of lead.notes ?? [])
      batch.set(ref.collection('notes').doc(), { ...note, leadId: lead.id, createdAt: getPastTime(ageMinutes) });
  }
  await batch.commit();
  const statuses = uniq(leads.map((lead) => lead.status));
  await Promise.all(statuses.map((status) => recountLeads(companyId, DEPARTMENT_ID, status)));
}

export async function loadSampleLeads(company: CompanyCredentials): Promise<void> {
  const [newLeads, progressedLeads] = partition(SAMPLE_LEADS, (lead) => lead.status === 'new');
  await saveProgressedLeads(company.companyId, progressedLeads);
  for (const lead of newLeads) {
    await callApi(company, 'site', 'PUT', `/v1/leads/${lead.id}`, buildLeadInput(lead));
    await getLeadRef(company.companyId, lead.id).update({ createdAt: getPastTime(lead.ageMinutes) });
  }
}
