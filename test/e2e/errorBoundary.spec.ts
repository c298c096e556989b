import { openTab, waitUntilStored } from '@test/support/browserTest';
import { answerCall, expect, ringIn, test } from '@test/support/phoneTest';

const setTimeZone = (company, timeZone: string) => company.getRef('users/deniz').parent.parent.update({ timeZone });

/** The More tab formats a date in the company's time zone, which throws for a zone that the device does not know. */
async function openFailingScreen(company, page) {
  await openTab(page, 'More');
  await setTimeZone(company, 'Europe/Nowhere');
  await expect(page.getByText('Something went wrong')).toBeVisible();
}

test('a screen that fails to render is reported, and recovers on Retry', async ({ company, openApp, pageErrors }) => {
  const page = await openApp('deniz');
  await openFailingScreen(company, page);
  await setTimeZone(company, 'Europe/Paris');
  await waitUntilStored(page, 'Europe/Paris');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(pageErrors.splice(0)).toContainEqual(expect.stringContaining('Europe/Nowhere'));
});

test('a call is answered while a screen fails to render', async ({ company, openPhone, pageErrors }) => {
  const page = await openPhone('deniz');
  await openFailingScreen(company, page);
  const call = await ringIn(company);
  await answerCall(page);
  await expect.poll(call.readState).toMatchObject({ state: 'connected' });
  await page.close();
  pageErrors.splice(0);
});
