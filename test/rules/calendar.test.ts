import { deleteDoc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { COMPANY_MEMBERS, listAllowedPersonas, NOBODY, OWNER_ONLY } from './matrix';

const START = new Date('2027-01-07T09:00Z');
const event = {
  title: 'Site visit',
  start: START,
  end: new Date('2027-01-07T10:00Z'),
  assigneeId: 'colleague',
  customerId: 'current',
  createdBy: 'owner',
  declinedBy: null,
  deleted: false,
  updatedAt: START,
};
const documents = {
  'users/colleague': { deleted: false },
  'users/manager': { deleted: false },
  'users/former': { deleted: true },
  'customers/current': { deleted: false },
  'customers/former': { deleted: true },
  'events/owned': event,
  'events/unowned': { ...event, createdBy: null },
  'events/stale': { ...event, assigneeId: 'former', customerId: 'former' },
  'events/deleted': { ...event, deleted: true },
  'events/new': null,
  'eventSummaries/day': { events: {} },
  'eventCopyLocations/owned': { summaryId: 'day' },
};

const createEvent = ({ getRef }, changes) =>
  setDoc(getRef('events/new'), { ...event, updatedAt: serverTimestamp(), ...changes });
const updateEvent = ({ getRef }, id, changes) =>
  updateDoc(getRef(`events/${id}`), { updatedAt: serverTimestamp(), ...changes });

const INVALID_CHANGES = [
  { end: START },
  { start: '2027-01-07' },
  { title: ' ' },
  { title: 'a'.repeat(201) },
  { assigneeId: 'former' },
  { assigneeId: null },
  { customerId: 'former' },
  { declinedBy: 'colleague' },
  { updatedAt: START },
  { panelUpdatedAt: serverTimestamp() },
];

test.each([
  ['an event', ({ getRef }) => getDoc(getRef('events/owned'))],
  ['an event that does not exist yet', ({ getRef }) => getDoc(getRef('events/new'))],
  ['the list of events', ({ getCollection }) => getDocs(getCollection('events'))],
  ['the list of summaries', ({ getCollection }) => getDocs(getCollection('eventSummaries'))],
])('the whole company reads %s', async (_, operate) => {
  expect(await listAllowedPersonas(documents, operate)).toEqual(COMPANY_MEMBERS);
});

test.each(['eventSummaries/day', 'eventCopyLocations/owned'])('nobody writes %s', async (path) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => setDoc(getRef(path), documents[path]))).toEqual(NOBODY);
});

test('nobody reads the location of an event’s copy', async () => {
  const operate = ({ getRef }) => getDoc(getRef('eventCopyLocations/owned'));
  expect(await listAllowedPersonas(documents, operate)).toEqual(NOBODY);
});

test('any member creates an event of their own', async () => {
  const operate = (client) => createEvent(client, { createdBy: client.userId });
  expect(await listAllowedPersonas(documents, operate)).toEqual(COMPANY_MEMBERS);
});

test('nobody creates an event in another’s name', async () => {
  expect(await listAllowedPersonas(documents, (client) => createEvent(client, {}))).toEqual(OWNER_ONLY);
});

test.each([
  ['owned', { title: 'Renamed', assigneeId: 'manager', customerId: null, operationIds: ['a'] }],
  ['owned', { deleted: true }],
  ['stale', { title: 'Renamed' }],
])('only the owner updates the %s event with %j', async (id, changes) => {
  expect(await listAllowedPersonas(documents, (client) => updateEvent(client, id, changes))).toEqual(OWNER_ONLY);
});

test.each([
  ['unowned', COMPANY_MEMBERS],
  ['owned', OWNER_ONLY],
  ['deleted', NOBODY],
])('the %s event can be claimed by %j', async (id, expected) => {
  const operate = (client) => updateEvent(client, id, { createdBy: client.userId, deleted: false });
  expect(await listAllowedPersonas(documents, operate)).toEqual(expected);
});

test.each(INVALID_CHANGES)('nobody creates an event with %j', async (changes) => {
  expect(await listAllowedPersonas(documents, (client) => createEvent(client, changes))).toEqual(NOBODY);
});

test.each([...INVALID_CHANGES, { createdBy: 'colleague' }])('nobody updates an event with %j', async (changes) => {
  expect(await listAllowedPersonas(documents, (client) => updateEvent(client, 'owned', changes))).toEqual(NOBODY);
});

test('nobody removes an event’s document', async () => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => deleteDoc(getRef('events/owned')))).toEqual(NOBODY);
});
