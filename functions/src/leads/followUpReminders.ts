import { leadSchema, type Lead } from '@/domain/leads/lead';
import { queryDueReminders } from '@/domain/leads/queries';
import { toTimeValue } from '@/domain/timeValue';
import { firestore, readCollectionGroup, readDocument } from '../core/firestore';
import { sendLeadAlert } from './leadAlerts';
import { getLeadRef } from './leadRef';

async function sendReminder(companyId: string, lead: Lead): Promise<void> {
  // The alert comes first: after a failure the next sweep repeats it under the same key.
  await sendLeadAlert(companyId, lead, 'lead_follow_up', String(lead.reminderAt));
  const ref = getLeadRef(companyId, lead.id);
  await firestore.runTransaction(async (transaction) => {
    const current = await readDocument(ref, leadSchema, transaction);
    if (current?.reminderAt === lead.reminderAt && current.assigneeId === lead.assigneeId)
      transaction.update(ref, { reminderAt: null });
  });
}

export async function sendFollowUpReminders(now: number): Promise<void> {
  const dueLeads = await readCollectionGroup(queryDueReminders({ now: toTimeValue(now) }));
  await Promise.all(dueLeads.map(({ companyId, item }) => sendReminder(companyId, item)));
}
