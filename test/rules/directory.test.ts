import { deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { COMPANY_MEMBERS, createClient, isAllowed, listAllowedPersonas, NOBODY, OWNER_ONLY } from './matrix';

const notificationSettings = { calls: true, chats: true, leads: true, team: true };
const documents = {
  '': { name: 'Acme', mailEnabled: false },
  'users/owner': {
    role: 'agent',
    departmentIds: ['sales'],
    language: 'en',
    availability: 'available',
    notificationSettings,
    favoriteIds: [],
    isOnline: false,
    hasMicrophone: false,
  },
  'departments/sales': { name: 'Sales', ringOrder: ['colleague', 'owner'] },
  'extensions/e1': { userId: 'owner', number: '101', status: 'linked' },
  'heartbeats/owner': { at: new Date() },
  'secrets/mailbox': { password: 'secret' },
  'sipPasswords/e1': { password: 'secret' },
};

test.each([
  ['', COMPANY_MEMBERS],
  ['users/owner', COMPANY_MEMBERS],
  ['departments/sales', COMPANY_MEMBERS],
  ['extensions/e1', ['owner', 'admin']],
  ['heartbeats/owner', NOBODY],
  ['secrets/mailbox', NOBODY],
  ['sipPasswords/e1', NOBODY],
  ['unknownCollection/x', NOBODY],
])('%j is readable by %j', async (path, expected) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => getDoc(getRef(path)))).toEqual(expected);
});

test.each([
  ['users', COMPANY_MEMBERS],
  ['departments', COMPANY_MEMBERS],
  ['extensions', ['admin']],
])('%s can be listed by %j', async (path, expected) => {
  expect(await listAllowedPersonas(documents, ({ getCollection }) => getDocs(getCollection(path)))).toEqual(expected);
});

test.each([
  ['users/owner', { language: 'fr' }],
  ['users/owner', { availability: 'break' }],
  ['users/owner', { favoriteIds: ['a', 'b', 'c', 'd'] }],
  ['users/owner', { notificationSettings: { ...notificationSettings, chats: false } }],
  ['extensions/e1', { status: 'registered' }],
  ['heartbeats/owner', { at: serverTimestamp() }],
])('only the owner updates %s with %j', async (path, changes) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => updateDoc(getRef(path), changes))).toEqual(OWNER_ONLY);
});

test.each([
  ['', { mailEnabled: true }],
  ['users/owner', { role: 'manager' }],
  ['users/owner', { departmentIds: ['sales', 'support'] }],
  ['users/owner', { activeCall: null }],
  ['users/owner', { language: 'de' }],
  ['users/owner', { favoriteIds: ['a', 'b', 'c', 'd', 'e'] }],
  ['users/owner', { favoriteIds: [1] }],
  ['users/owner', { notificationSettings: { ...notificationSettings, chats: 'no' } }],
  ['departments/sales', { ringOrder: ['owner'] }],
  ['extensions/e1', { number: '102' }],
  ['extensions/e1', { status: 'unlinked' }],
  ['heartbeats/owner', { at: new Date('2100-01-01') }],
  ['secrets/mailbox', { password: 'mine' }],
])('nobody updates %j with %j', async (path, changes) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => updateDoc(getRef(path), changes))).toEqual(NOBODY);
});

test.each(Object.keys(documents))('nobody deletes %j', async (path) => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => deleteDoc(getRef(path)))).toEqual(NOBODY);
});

test.each(['linkCodes/hash', 'apiKeys/hash', 'access/another-uid'])('nobody reads %s', async (path) => {
  expect(await listAllowedPersonas({}, ({ firestore }) => getDoc(doc(firestore, path)))).toEqual(NOBODY);
});

test('only a current device reads its own access document', async () => {
  const allowed = await listAllowedPersonas({}, ({ firestore, uid }) => getDoc(doc(firestore, `access/${uid}`)));
  expect(allowed).toEqual([...COMPANY_MEMBERS, 'otherCompany']);
});

test('nobody writes their own access document', async () => {
  const allowed = await listAllowedPersonas({}, ({ firestore, uid }) =>
    setDoc(doc(firestore, `access/${uid}`), { role: 'admin' }, { merge: true }),
  );
  expect(allowed).toEqual(NOBODY);
});

test('a role that is still in the token but no longer in the access document grants nothing', async () => {
  const claims = { companyId: 'acme', userId: 'former', deviceId: 'current', role: 'admin', departmentIds: [] };
  const { getCollection } = await createClient({ claims, access: { ...claims, role: 'agent' } });
  expect(await isAllowed(getDocs(getCollection('extensions')))).toBe(false);
});
