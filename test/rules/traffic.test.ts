import { deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { COMPANY_MEMBERS, listAllowedPersonas, NOBODY } from './matrix';

const snapshot = { date: '2027-01-08', visitors: 10, pageViews: 30, topPages: [], liveVisitors: 2 };

describe.each([
  ['traffic', COMPANY_MEMBERS],
  ['departments/sales/traffic', ['manager']],
])('%s', (collectionPath, readers) => {
  const path = `${collectionPath}/2027-01-08`;

  test.each([
    ['get', ({ getRef }) => getDoc(getRef(path)), readers],
    ['list', ({ getCollection }) => getDocs(getCollection(collectionPath)), readers],
    ['create', ({ getRef }) => setDoc(getRef(`${collectionPath}/2027-01-09`), snapshot), NOBODY],
    ['update', ({ getRef }) => updateDoc(getRef(path), { visitors: 11 }), NOBODY],
    ['delete', ({ getRef }) => deleteDoc(getRef(path)), NOBODY],
  ])('%s is allowed for the expected personas', async (_, operate, expected) => {
    expect(await listAllowedPersonas({ [path]: snapshot }, operate)).toEqual(expected);
  });
});
