import { randomUUID } from 'node:crypto';

/** Sends a sales lead through the site API, then overwrites `storedFields` as agents would have. Returns its id. */
export async function putLead(company, input = {}, storedFields?: object) {
  const id = randomUUID();
  await company.callApi('site', 'PUT', `/v1/leads/${id}`, {
    departmentId: 'sales',
    source: 'web_form',
    name: 'Gökhan Arslan',
    message: 'Furnishing a 40-person office in Maslak.',
    ...input,
  });
  if (storedFields) await company.getRef(`leads/${id}`).update(storedFields);
  return id;
}

/** Returns the sorted ids of the users who have an uncleared alert of `kind` about the lead. */
export async function listAlertedUserIds(company, leadId: string, kind: string) {
  const notifications = await company.readCollection('notifications');
  return notifications
    .filter((alert) => alert.subjectPath === `leads/${leadId}` && alert.kind === kind && !alert.isCleared)
    .map((alert) => alert.userId)
    .sort();
}
