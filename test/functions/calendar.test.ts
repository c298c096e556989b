import { afterAll, beforeAll, expect, test } from 'vitest';
import { declineEventAction } from '@/domain/calendar/actions';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const EVENT = {
  title: 'Site visit',
  start: '2027-01-07T09:00:00+03:00',
  end: '2027-01-07T10:00:00+03:00',
  assigneeId: 'deniz',
};

let company;
let deniz;

beforeAll(async () => {
  company = await createTestCompany();
  deniz = await linkPhoneClient(company, 'deniz');
});
afterAll(() => deniz.close());

const putEvent = (id: string, changes = {}) =>
  company.sendRequest('panel', 'PUT', `/v1/events/${id}`, { ...EVENT, ...changes });
const declineEvent = (eventId: string) => deniz.callAction(declineEventAction, { eventId });

async function findFeedItem(id: string) {
  return (await company.callApi('panel', 'GET', '/v1/events')).items.find((item) => item.id === id);
}

test('the change feed lists an event with its times in UTC', async () => {
  await putEvent('listed');
  expect(await findFeedItem('listed')).toMatchObject({
    ...EVENT,
    start: '2027-01-07T06:00:00.000Z',
    end: '2027-01-07T07:00:00.000Z',
    customerId: null,
  });
});

test.each([
  [{}, 'deniz'],
  [{ createdBy: 'selin' }, 'selin'],
  [{ ownerId: 'emre' }, 'emre'],
])('an event put with %j is owned by %s', async (changes, expected) => {
  await putEvent(`owner-${expected}`, changes);
  expect((await findFeedItem(`owner-${expected}`)).createdBy).toBe(expected);
});

test('a repeated request changes nothing', async () => {
  await putEvent('repeated');
  const before = await findFeedItem('repeated');
  await putEvent('repeated');
  expect(await findFeedItem('repeated')).toEqual(before);
});

test.each([
  [{ end: EVENT.start }, 'end'],
  [{ end: '2027-01-07T09:30:00+05:00' }, 'end'],
  [{ start: '2027-01-07T09:00:00' }, 'start'],
  [{ start: null }, 'start'],
  [{ title: ' ' }, 'title'],
  [{ assigneeId: 'nobody' }, 'assigneeId'],
  [{ createdBy: 'nobody' }, 'createdBy'],
  [{ customerId: 'a/b' }, 'customerId'],
  [{ customerId: 'nobody' }, 'customerId'],
])('an event with %j gets 400 naming %s', async (changes, field) => {
  expect(await putEvent('invalid', changes)).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringMatching(`^${field}:`) } },
  });
});

test('a deleted event is a tombstone in the change feed', async () => {
  await putEvent('deleted');
  await company.callApi('panel', 'DELETE', '/v1/events/deleted');
  expect(await findFeedItem('deleted')).toEqual({ id: 'deleted', deleted: true, updatedAt: expect.any(String) });
});

test('declining, even twice, returns the event to its owner', async () => {
  await putEvent('declined', { createdBy: 'selin' });
  await declineEvent('declined');
  await declineEvent('declined');
  expect(await findFeedItem('declined')).toMatchObject({ assigneeId: 'selin', declinedBy: 'deniz' });
});

test('the panel overwrites a declined event only with its current updatedAt', async () => {
  await putEvent('versioned', { createdBy: 'selin' });
  await declineEvent('versioned');
  expect((await putEvent('versioned')).status).toBe(409);
  await putEvent('versioned', { updatedAt: (await findFeedItem('versioned')).updatedAt });
  expect(await findFeedItem('versioned')).toMatchObject({ assigneeId: 'deniz', createdBy: 'selin', declinedBy: null });
});

test.each([
  ['a teammate’s event', { assigneeId: 'emre', createdBy: 'selin' }],
  ['an event of their own', { createdBy: 'deniz' }],
])('an agent cannot decline %s', async (_, changes) => {
  await putEvent('kept', changes);
  await expect(declineEvent('kept')).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  ['missing', 'not_found'],
  ['../users/deniz', 'invalid_argument'],
])('declining the event %s fails with %s', async (eventId, code) => {
  await expect(declineEvent(eventId)).rejects.toMatchObject({ code });
});

test('removing a user frees the events that they owned', async () => {
  await putEvent('freed', { createdBy: 'burak' });
  await company.callApi('panel', 'DELETE', '/v1/users/burak');
  expect(await findFeedItem('freed')).toMatchObject({ assigneeId: 'deniz', createdBy: null });
});
