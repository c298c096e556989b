import { deleteDoc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import {
  COMPANY_MEMBERS,
  createClient,
  isAllowed,
  listAllowedPersonas,
  NOBODY,
  OWNER_ONLY,
  seedDocuments,
} from './matrix';

const NEW_RECORDS = {
  customers: (ownerId: string) => ({
    name: 'Ayşe Demir',
    companyName: null,
    phones: ['+905551112233'],
    email: null,
    sortKey: 'A',
    searchTokens: ['a'],
    createdAt: serverTimestamp(),
    ownerId,
  }),
  proposals: (ownerId: string) => ({
    customerId: 'owned',
    title: 'Chairs',
    amount: '1250.50',
    currency: 'TRY',
    status: 'draft',
    ownerId,
  }),
  activities: (userId: string) => ({ customerId: 'owned', type: 'note', text: 'Moving', at: new Date(), userId }),
};
const COLLECTIONS = Object.keys(NEW_RECORDS);

const documents = { 'customerCounts/directory': { countByLetter: { A: 1 } } };
for (const [collection, buildRecord] of Object.entries(NEW_RECORDS)) {
  const storedFields = { deleted: false, createdAt: new Date(), updatedAt: new Date() };
  documents[`${collection}/owned`] = { ...buildRecord('owner'), ...storedFields };
  documents[`${collection}/unowned`] = { ...buildRecord(null), ...storedFields };
  documents[`${collection}/deleted`] = { ...buildRecord('owner'), ...storedFields, deleted: true };
  documents[`${collection}/new`] = null;
}
documents['activities/call'] = { ...documents['activities/owned'], type: 'call', callId: 'call-1' };

function getWriteFields(collection: string) {
  return { updatedAt: serverTimestamp(), ...(collection !== 'activities' && { needsReconcile: true }) };
}

function createRecord(client, collection: string, changes = {}) {
  const fields = { ...NEW_RECORDS[collection](client.userId), deleted: false, ...getWriteFields(collection) };
  return setDoc(client.getRef(`${collection}/new`), { ...fields, ...changes });
}

function updateRecord(client, collection: string, id: string, changes = {}) {
  return updateDoc(client.getRef(`${collection}/${id}`), { ...getWriteFields(collection), ...changes });
}

const listAllowed = (operate) => listAllowedPersonas(documents, operate);

describe.each(COLLECTIONS)('%s', (collection) => {
  test.each([
    ['listing', COMPANY_MEMBERS, (client) => getDocs(client.getCollection(collection))],
    ['reading an absent record', COMPANY_MEMBERS, (client) => getDoc(client.getRef(`${collection}/new`))],
    ['creating an own record', COMPANY_MEMBERS, (client) => createRecord(client, collection)],
    [
      'creating for the owner',
      OWNER_ONLY,
      (client) => createRecord(client, collection, NEW_RECORDS[collection]('owner')),
    ],
    ['a queued edit', OWNER_ONLY, (client) => updateRecord(client, collection, 'owned', { operationIds: ['a'] })],
    ['leaving a tombstone', OWNER_ONLY, (client) => updateRecord(client, collection, 'owned', { deleted: true })],
    ['restoring a tombstone', NOBODY, (client) => updateRecord(client, collection, 'deleted', { deleted: false })],
    ['editing an unowned record without a claim', NOBODY, (client) => updateRecord(client, collection, 'unowned')],
    ['removing the document', NOBODY, (client) => deleteDoc(client.getRef(`${collection}/owned`))],
  ])('%s is allowed for %j', async (_, expectedPersonas, operate) => {
    expect(await listAllowed(operate)).toEqual(expectedPersonas);
  });
});

describe.each(['customers', 'proposals'])('ownership of %s', (collection) => {
  test.each([
    ['claiming an unowned record', COMPANY_MEMBERS, 'unowned', (client) => client.userId],
    ['claiming an owned record', OWNER_ONLY, 'owned', (client) => client.userId],
    ['giving a record away', NOBODY, 'owned', () => 'colleague'],
  ])('%s is allowed for %j', async (_, expectedPersonas, id, getOwnerId) => {
    const operate = (client) => updateRecord(client, collection, id, { ownerId: getOwnerId(client) });
    expect(await listAllowed(operate)).toEqual(expectedPersonas);
  });
});

test('nobody edits the activity of a logged call', async () => {
  expect(await listAllowed((client) => updateRecord(client, 'activities', 'call', { text: 'Edited' }))).toEqual(NOBODY);
});

test('members read the customer counts', async () => {
  expect(await listAllowed((client) => getDoc(client.getRef('customerCounts/directory')))).toEqual(COMPANY_MEMBERS);
});

test('nobody writes the customer counts', async () => {
  const operate = (client) => setDoc(client.getRef('customerCounts/directory'), { countByLetter: {} });
  expect(await listAllowed(operate)).toEqual(NOBODY);
});

const owner = await createClient({
  claims: { companyId: 'acme', deviceId: 'current', role: 'agent', departmentIds: [], userId: 'owner' },
});

test.each([
  ['customers', 'a blank name', { name: ' ' }],
  ['customers', 'a long name', { name: 'a'.repeat(201) }],
  ['customers', 'no phone and no email', { phones: [] }],
  ['customers', 'an empty phone', { phones: [''] }],
  ['customers', 'a numeric phone', { phones: [5551112233] }],
  ['customers', 'a malformed email', { email: 'ayse' }],
  ['customers', 'too many search tokens', { searchTokens: Array(1001).fill('a') }],
  ['customers', 'a proposal total', { openProposalCount: 3 }],
  ['customers', 'a counted letter', { countedLetter: 'B' }],
  ['customers', 'a chosen creation time', { createdAt: new Date(0) }],
  ['customers', 'no reconcile flag', { needsReconcile: false }],
  ['proposals', 'a negative amount', { amount: '-1.00' }],
  ['proposals', 'a float amount', { amount: 12.5 }],
  ['proposals', 'an unknown status', { status: 'won' }],
  ['proposals', 'a malformed currency', { currency: 'lira' }],
  ['proposals', 'a deleted customer', { customerId: 'deleted' }],
  ['proposals', 'a chosen update time', { updatedAt: new Date(0) }],
  ['activities', 'a long text', { text: 'a'.repeat(2001) }],
  ['activities', 'an unknown type', { type: 'visit' }],
  ['activities', 'a time as text', { at: 'today' }],
  ['activities', 'an unknown customer', { customerId: 'absent' }],
  ['activities', 'a call link', { callId: 'call-1' }],
])('%s: the owner cannot write %s', async (collection, _, changes) => {
  await seedDocuments(documents);
  expect(await isAllowed(createRecord(owner, collection, changes))).toBe(false);
  expect(await isAllowed(updateRecord(owner, collection, 'owned', changes))).toBe(false);
});
