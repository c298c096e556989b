import { deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { listAllowedPersonas, NOBODY, OWNER_ONLY } from './matrix';

const PATH = 'notifications/n1';
const notification = {
  userId: 'owner',
  kind: 'chat_new',
  subjectPath: 'chats/c1',
  departmentId: 'sales',
  name: 'Elif',
  preview: 'Hello',
  isCleared: false,
  createdAt: new Date(),
};
const documents = { [PATH]: notification, 'notifications/cleared': { ...notification, isCleared: true } };

test.each([
  ['read it', OWNER_ONLY, ({ getRef }) => getDoc(getRef(PATH))],
  [
    'list the recipient’s',
    OWNER_ONLY,
    ({ getCollection }) => getDocs(query(getCollection('notifications'), where('userId', '==', 'owner'))),
  ],
  [
    'list the department’s',
    NOBODY,
    ({ getCollection }) => getDocs(query(getCollection('notifications'), where('departmentId', '==', 'sales'))),
  ],
  ['clear it', OWNER_ONLY, ({ getRef }) => updateDoc(getRef(PATH), { isCleared: true })],
  ['restore it', NOBODY, ({ getRef }) => updateDoc(getRef('notifications/cleared'), { isCleared: false })],
  ['readdress it', NOBODY, ({ getRef }) => updateDoc(getRef(PATH), { isCleared: true, userId: 'colleague' })],
  ['create one', NOBODY, ({ getRef, userId }) => setDoc(getRef('notifications/new'), { ...notification, userId })],
  ['delete it', NOBODY, ({ getRef }) => deleteDoc(getRef(PATH))],
])('notification: those who may %s are %j', async (_, expected, operate) => {
  expect(await listAllowedPersonas(documents, operate)).toEqual(expected);
});
