import { deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { listViewerKeys } from '@/domain/calls/callView';
import {
  COMPANY_MEMBERS,
  createClient,
  isAllowed,
  listAllowedPersonas,
  NOBODY,
  OWNER_ONLY,
  SALES_MEMBERS,
} from './matrix';

const buildStoredCall = (keys: string[]) => ({ audiences: { all: keys, incoming: keys, outgoing: [], missed: [] } });
const documents = {
  'calls/answered': buildStoredCall(['sales', '@owner']),
  'calls/transferred': buildStoredCall(['sales', '@owner', '@otherDepartment']),
  'calls/internal': buildStoredCall(['@owner', '@admin']),
  'callBacks/open': { departmentId: 'sales', isOpen: true },
  'callBackCounts/sales': { openCount: 1 },
  'earlyCallReports/early': { end: {} },
};
const FILTERS = ['all', 'incoming', 'outgoing', 'missed'];

function listCalls({ getCollection }, filter: string, viewerKeys: string[]) {
  return getDocs(query(getCollection('calls'), where(`audiences.${filter}`, 'array-contains-any', viewerKeys)));
}

test.each([
  ['calls/answered', SALES_MEMBERS],
  ['calls/transferred', [...SALES_MEMBERS, 'otherDepartment']],
  ['calls/internal', ['owner', 'admin']],
  ['calls/notReportedYet', COMPANY_MEMBERS],
  ['callBacks/open', SALES_MEMBERS],
  ['callBackCounts/sales', SALES_MEMBERS],
  ['earlyCallReports/early', NOBODY],
])('%s is readable by %j', async (path, expected) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => getDoc(getRef(path)))).toEqual(expected);
});

test.each(FILTERS)('the %s calls of a department and the caller are listed by its members', async (filter) => {
  const listOwnCalls = (client) => listCalls(client, filter, listViewerKeys({ ...client, departmentIds: ['sales'] }));
  expect(await listAllowedPersonas(documents, listOwnCalls)).toEqual(SALES_MEMBERS);
});

test.each([
  [['@owner', 'sales'], OWNER_ONLY],
  [['sales', 'support'], NOBODY],
])('calls with the viewer keys %j are listed by %j', async (viewerKeys, expected) => {
  expect(await listAllowedPersonas(documents, (client) => listCalls(client, 'all', viewerKeys))).toEqual(expected);
});

test.each(['calls', 'callBacks', 'callBackCounts'])('nobody lists %s without a filter', async (path) => {
  expect(await listAllowedPersonas(documents, ({ getCollection }) => getDocs(getCollection(path)))).toEqual(NOBODY);
});

test('the call-backs of a department are listed by its members', async () => {
  const listCallBacks = ({ getCollection }) =>
    getDocs(query(getCollection('callBacks'), where('departmentId', 'in', ['sales'])));
  expect(await listAllowedPersonas(documents, listCallBacks)).toEqual(SALES_MEMBERS);
});

const claims = { companyId: 'acme', deviceId: 'current', role: 'agent', userId: 'colleague', departmentIds: ['sales'] };

test.each(FILTERS)('a member of ten departments lists their %s calls', async (filter) => {
  const access = { ...claims, departmentIds: Array.from({ length: 10 }, (_, index) => `department${index}`) };
  expect(await isAllowed(listCalls(await createClient({ claims: access }), filter, listViewerKeys(access)))).toBe(true);
});

test('a token that still names a former department does not list its calls', async () => {
  const client = await createClient({ claims, access: { ...claims, departmentIds: ['support'] } });
  expect(await isAllowed(listCalls(client, 'all', ['sales']))).toBe(false);
});

test.each(['calls/answered', 'callBacks/open', 'callBackCounts/sales', 'earlyCallReports/early'])(
  'no phone creates, updates or deletes %s',
  async (path) => {
    const writes = [
      ({ getRef }) => setDoc(getRef(`${path}Copy`), documents[path]),
      ({ getRef }) => updateDoc(getRef(path), { summary: 'Edited' }),
      ({ getRef }) => deleteDoc(getRef(path)),
    ];
    for (const write of writes) expect(await listAllowedPersonas(documents, write)).toEqual(NOBODY);
  },
);
