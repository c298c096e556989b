import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';
import { summarizeEvent } from '@functions/calendar/eventSummaries';

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

function putEvent(id: string, date: string, changes = {}) {
  const event = { title: 'Site visit', start: `${date}T09:00:00Z`, end: `${date}T10:00:00Z`, assigneeId: 'deniz' };
  return company.callApi('panel', 'PUT', `/v1/events/${id}`, { ...event, ...changes });
}

/** Returns the event's copies, each with its summary. */
async function listCopies(eventId: string) {
  const summaries = await company.readCollection('eventSummaries');
  return summaries.filter(({ events }) => events[eventId]).map((summary) => ({ ...summary.events[eventId], summary }));
}

const pollCopies = (eventId: string) => expect.poll(() => listCopies(eventId));

test('an event is copied with its assignee’s name', async () => {
  await putEvent('crm.1', '2030-01-01');
  await pollCopies('crm.1').toMatchObject([{ title: 'Site visit', assignee: { name: 'Deniz Aksoy' } }]);
});

test('a moved event is only in the summary of its new day', async () => {
  await putEvent('moved', '2030-01-02');
  await pollCopies('moved').toHaveLength(1);
  await putEvent('moved', '2030-01-03');
  await pollCopies('moved').toMatchObject([{ summary: { start: Date.parse('2030-01-03') } }]);
});

test('a deleted event leaves its summary, and the day’s other event stays', async () => {
  for (const id of ['crm.deleted', 'kept']) {
    await putEvent(id, '2030-01-04');
    await pollCopies(id).toHaveLength(1);
  }
  await company.callApi('panel', 'DELETE', '/v1/events/crm.deleted');
  await pollCopies('crm.deleted').toEqual([]);
  expect(await listCopies('kept')).toHaveLength(1);
});

test('repeated and simultaneous deliveries leave the summary unchanged', async () => {
  await putEvent('repeated', '2030-01-05');
  await pollCopies('repeated').toHaveLength(1);
  const expected = await listCopies('repeated');
  await Promise.all(range(2).map(() => summarizeEvent(company.companyId, 'repeated')));
  expect(await listCopies('repeated')).toEqual(expected);
});

test('a full day continues in another summary', async () => {
  await company.putUser('oya', { avatarUrl: `https://lodosofis.example/${'€'.repeat(1900)}` });
  const eventIds = range(24).map((index) => `full-${index}`);
  for (const id of eventIds) await putEvent(id, '2030-01-06', { assigneeId: 'oya' });
  for (const id of eventIds) await pollCopies(id).toHaveLength(1);
  const summaries = await company.readCollection('eventSummaries');
  expect(summaries.filter(({ start }) => start === Date.parse('2030-01-06'))).toHaveLength(2);
});

test('renaming a user renames the copies of their coming events', async () => {
  await putEvent('renamed', '2199-01-07', { assigneeId: 'emre' });
  await pollCopies('renamed').toHaveLength(1);
  await company.putUser('emre', { name: 'Emre Kaya' });
  expect(await listCopies('renamed')).toMatchObject([{ assignee: { name: 'Emre Kaya' } }]);
});
