import { getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { listAllowedPersonas, NOBODY } from './matrix';

const job = { createdAt: new Date() };

test.each([
  ['read', ({ getRef }) => getDoc(getRef('analysisJobs/call1'))],
  ['create', ({ getRef }) => setDoc(getRef('analysisJobs/call2'), job)],
])('no phone can %s an analysis job', async (_, operate) => {
  expect(await listAllowedPersonas({ 'analysisJobs/call1': job }, operate)).toEqual(NOBODY);
});
