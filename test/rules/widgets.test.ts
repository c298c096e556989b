import { getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { listAllowedPersonas, NOBODY, SALES_MEMBERS } from './matrix';

const PATH = 'widgetSnapshots/sales';
const documents = { [PATH]: { newLeadCount: 4, latestLeads: [] } };

test('only the department reads its widget snapshot', async () => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => getDoc(getRef(PATH)))).toEqual(SALES_MEMBERS);
});

test('nobody writes a widget snapshot', async () => {
  expect(await listAllowedPersonas(documents, ({ getRef }) => setDoc(getRef(PATH), documents[PATH]))).toEqual(NOBODY);
});
