import { deleteDoc, getDoc, getDocs, query, serverTimestamp, setDoc, updateDoc, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { leadStatusSchema } from '@/domain/leads/lead';
import { listNextStatuses } from '@/domain/leads/workflow';
import {
  COMPANY_MEMBERS,
  createClient,
  isAllowed,
  listAllowedPersonas,
  NOBODY,
  OWNER_ONLY,
  SALES_MEMBERS,
  seedDocuments,
} from './matrix';

const FOLLOW_UP_AT = new Date('2030-01-02T10:00:00Z');
const lead = {
  departmentId: 'sales',
  name: 'Gökhan Arslan',
  status: 'new',
  assigneeId: 'owner',
  customerId: null,
  followUpAt: null,
  reminderAt: null,
};
const documents = {
  'leads/owned': lead,
  'leads/unowned': { ...lead, assigneeId: null },
  'leads/missing': null,
  'leads/owned/notes/stored': { leadId: 'owned', authorId: 'owner', text: 'Budget', createdAt: new Date() },
  'leads/owned/notes/added': null,
  'leadCounts/new/byDepartment/sales': { web_form: 1, chatbot: 0 },
};

const owner = await createClient({
  claims: { companyId: 'acme', userId: 'owner', deviceId: 'current', role: 'agent', departmentIds: ['sales'] },
});

function updateLead({ getRef, userId }, leadId: string, changes: object) {
  return updateDoc(getRef(`leads/${leadId}`), { assigneeId: userId, updatedAt: serverTimestamp(), ...changes });
}

function addNote({ getRef, userId }, changes = {}) {
  const note = { leadId: 'owned', authorId: userId, text: 'Called back', createdAt: serverTimestamp() };
  return setDoc(getRef('leads/owned/notes/added'), { ...note, ...changes });
}

async function canOwnerUpdate(storedFields: object, changes: object) {
  await seedDocuments({ 'leads/owned': { ...lead, ...storedFields } });
  return isAllowed(updateLead(owner, 'owned', changes));
}

describe('reading', () => {
  test.each([
    ['leads/owned', SALES_MEMBERS],
    ['leads/missing', COMPANY_MEMBERS],
    ['leads/owned/notes/stored', SALES_MEMBERS],
    ['leads/owned/notes/added', SALES_MEMBERS],
    ['leadCounts/new/byDepartment/sales', SALES_MEMBERS],
  ])('%s is readable by %j', async (path, expected) => {
    expect(await listAllowedPersonas(documents, ({ getRef }) => getDoc(getRef(path)))).toEqual(expected);
  });

  test.each([
    ['leads', NOBODY],
    ['leads/owned/notes', SALES_MEMBERS],
    ['leadCounts/new/byDepartment', NOBODY],
  ])('all of %s can be listed by %j', async (path, expected) => {
    expect(await listAllowedPersonas(documents, ({ getCollection }) => getDocs(getCollection(path)))).toEqual(expected);
  });

  test('a department’s leads can be listed by its members', async () => {
    const listLeads = ({ getCollection }) =>
      getDocs(query(getCollection('leads'), where('departmentId', 'in', ['sales'])));
    expect(await listAllowedPersonas(documents, listLeads)).toEqual(SALES_MEMBERS);
  });
});

describe('writing', () => {
  const followUp = { followUpAt: FOLLOW_UP_AT, reminderAt: FOLLOW_UP_AT };

  test.each([
    ['step an owned lead', (client) => updateLead(client, 'owned', { status: 'contacted' }), OWNER_ONLY],
    [
      'step an owned lead in its owner’s name',
      (client) => updateLead(client, 'owned', { status: 'contacted', assigneeId: 'owner' }),
      OWNER_ONLY,
    ],
    ['set an owned lead’s follow-up', (client) => updateLead(client, 'owned', followUp), OWNER_ONLY],
    ['claim an unowned lead', (client) => updateLead(client, 'unowned', {}), SALES_MEMBERS],
    ['claim by a status step', (client) => updateLead(client, 'unowned', { status: 'contacted' }), SALES_MEMBERS],
    [
      'step an unowned lead without claiming it',
      (client) => updateLead(client, 'unowned', { status: 'contacted', assigneeId: null }),
      NOBODY,
    ],
    ['give an unowned lead away', (client) => updateLead(client, 'unowned', { assigneeId: 'other' }), NOBODY],
    ['give an owned lead away', (client) => updateLead(client, 'owned', { assigneeId: 'other' }), NOBODY],
    ['create a lead', ({ getRef }) => setDoc(getRef('leads/missing'), lead), NOBODY],
    ['delete a lead', ({ getRef }) => deleteDoc(getRef('leads/owned')), NOBODY],
    ['write a count', ({ getRef }) => setDoc(getRef('leadCounts/new/byDepartment/sales'), { chatbot: 9 }), NOBODY],
    ['add a note', (client) => addNote(client), SALES_MEMBERS],
    ['add a note in the owner’s name', (client) => addNote(client, { authorId: 'owner' }), OWNER_ONLY],
    ['edit a note', ({ getRef }) => updateDoc(getRef('leads/owned/notes/stored'), { text: 'Changed' }), NOBODY],
    ['delete a note', ({ getRef }) => deleteDoc(getRef('leads/owned/notes/stored')), NOBODY],
  ])('who can %s', async (_, operate, expected) => {
    expect(await listAllowedPersonas(documents, operate)).toEqual(expected);
  });

  test.each(leadStatusSchema.options)('the rules and the app agree on the steps from %s', async (status) => {
    const allowedStatuses = [];
    for (const nextStatus of [...leadStatusSchema.options, 'archived'].filter((other) => other !== status)) {
      if (await canOwnerUpdate({ status }, { status: nextStatus })) allowedStatuses.push(nextStatus);
    }
    expect(allowedStatuses).toEqual(listNextStatuses(status));
  });

  test.each([
    { name: 'Renamed' },
    { departmentId: 'support' },
    { customerId: 'ayse' },
    { lastCall: { outcome: 'answered' } },
    { updatedAt: new Date(0) },
    { operationIds: [1] },
    { followUpAt: 'tomorrow', reminderAt: 'tomorrow' },
    { followUpAt: FOLLOW_UP_AT },
    { reminderAt: FOLLOW_UP_AT },
  ])('the owner cannot write %j', async (changes) => {
    expect(await canOwnerUpdate({}, changes)).toBe(false);
  });

  test('a lead whose reminder has been sent can still be stepped', async () => {
    expect(await canOwnerUpdate({ followUpAt: FOLLOW_UP_AT }, { status: 'contacted' })).toBe(true);
  });

  test('a closed lead cannot have a follow-up', async () => {
    expect(await canOwnerUpdate({ status: 'won' }, followUp)).toBe(false);
  });

  test.each([
    ['2,000 accented letters', { text: 'ş'.repeat(2000) }, true],
    ['2,001 letters', { text: 'a'.repeat(2001) }, false],
    ['blank text', { text: '  ' }, false],
    ['a number as text', { text: 7 }, false],
    ['another lead’s id', { leadId: 'unowned' }, false],
    ['a chosen time', { createdAt: new Date(0) }, false],
    ['an unknown field', { isPinned: true }, false],
  ])('a note with %s', async (_, changes, expected) => {
    await seedDocuments(documents);
    expect(await isAllowed(addNote(owner, changes))).toBe(expected);
  });
});
