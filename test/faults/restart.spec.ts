import { dropReply, getVisibleText } from '@test/support/browserTest';
import { COMMIT_URL_PATTERN } from '@test/support/chatScreens';
import { putLead } from '@test/support/leads';
import { addNote, getStepper, openLead } from '@test/support/leadScreens';
import { answerCall, createCaller, getIncomingCall, ringIn, waitUntilRoutable } from '@test/support/phoneTest';
import { expect, getToast, test } from './faultTest';

test('after the app is killed mid-call, it names the lost call and rings for the next', async ({
  company,
  openPhone,
}) => {
  const [page] = await Promise.all([openPhone('deniz'), createCaller(company)]);
  const call = await ringIn(company);
  await answerCall(page);
  await expect.poll(call.readLog).toMatchObject({ connectedUserIds: ['deniz'] });

  await Promise.all([page.waitForRequest((request) => request.postData()?.includes('leaveCall')), page.reload()]);

  await expect(getToast(page, 'The call with Ayşe Demir was cut off.')).toBeVisible();
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ activeCall: null });
  await expect.poll(() => company.callDevPanel('GET', '/api/pbx')).toMatchObject({ registeredExtensions: ['101'] });
  await waitUntilRoutable(company, 'deniz');
  await ringIn(company);
  await expect(getIncomingCall(page)).toBeVisible();
});

test('after the app is killed mid-replay, each queued note is saved once', async ({
  company,
  openApp,
  setServiceMode,
}) => {
  const texts = ['First note', 'Second note', 'Third note'];
  const [page, leadId] = await Promise.all([openApp('deniz'), putLead(company, {}, { assigneeId: 'deniz' })]);
  const listSavedTexts = async () =>
    (await company.readCollection(`leads/${leadId}/notes`)).map(({ text }) => text).sort();
  await openLead(page);
  await expect(getStepper(page)).toBeVisible();
  // The server applies the first commit, and its reply never reaches the app.
  await page.route(COMMIT_URL_PATTERN, (route) => setServiceMode('firestore', 'down').then(() => dropReply(route)), {
    times: 1,
  });
  for (const text of texts) await addNote(page, text);
  await expect.poll(listSavedTexts).toEqual(['First note']);

  await page.reload();
  await expect(getVisibleText(page, 'Change queued')).toHaveCount(3);
  await setServiceMode('firestore', 'up');

  await expect(getVisibleText(page, 'Change queued')).toHaveCount(0);
  expect(await listSavedTexts()).toEqual(texts);
});
