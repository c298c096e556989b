import { getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { COMPANY_MEMBERS, listAllowedPersonas, NOBODY } from './matrix';

const createDocuments = (mailEnabled: boolean) => ({
  '': { mailEnabled },
  'mail/summary': { unreadCount: 3 },
  'mailReplies/r1': { isSent: true },
});

test.each([
  ['mail/summary', true, COMPANY_MEMBERS],
  ['mail/summary', false, NOBODY],
  ['mailReplies/r1', true, NOBODY],
])('%s with mailEnabled %s is readable by %j', async (path, mailEnabled, expected) => {
  expect(await listAllowedPersonas(createDocuments(mailEnabled), ({ getRef }) => getDoc(getRef(path)))).toEqual(
    expected,
  );
});

test.each(['mail/summary', 'mailReplies/r1'])('nobody writes %s', async (path) => {
  expect(await listAllowedPersonas(createDocuments(true), ({ getRef }) => setDoc(getRef(path), {}))).toEqual(NOBODY);
});
