import { getButton, VIEWPORTS } from '@test/support/browserTest';
import { addNote, openLead } from '@test/support/leadScreens';
import { putLead } from '@test/support/leads';
import { answerCall, expect, getCallButton, ringIn, startTransfer, test } from '@test/support/phoneTest';

/** Expects the toast to lie in the vertical gap between the elements `upper` and `lower`. */
async function expectToastBetween(page, upper, lower) {
  const toastBox = await page.getByRole('status').boundingBox();
  const upperBox = await upper.boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(upperBox.y + upperBox.height);
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual((await lower.boundingBox()).y);
}

test('a toast covers neither a screen’s title nor its composer', async ({ company, openApp }) => {
  const [page] = await Promise.all([openApp('deniz', { viewport: VIEWPORTS.small }), putLead(company)]);
  await openLead(page);

  await addNote(page, 'Prefers a call in the morning.');

  await expectToastBetween(page, page.getByRole('heading', { name: 'Gökhan Arslan' }), getButton(page, 'Save note'));
});

test('a toast during a call covers neither the timer nor the controls', async ({ company, openPhone }) => {
  const page = await openPhone('deniz', { viewport: VIEWPORTS.small });
  await company.callDevPanel('PUT', '/api/pbx/teammates/zeynep', { behavior: 'busy' });
  await ringIn(company);
  await answerCall(page);

  await startTransfer(page, 'Zeynep Öztürk');

  await expectToastBetween(page, page.getByRole('timer'), getCallButton(page, 'Hold'));
});
