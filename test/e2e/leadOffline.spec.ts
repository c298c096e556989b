import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  reconnectServer,
  test,
  waitUntilStored,
} from '@test/support/browserTest';
import { putLead } from '@test/support/leads';
import { addNote, getLeadRows, getStepper, openLead } from '@test/support/leadScreens';

test('a status change made offline is queued, then synced after reconnecting', async ({ company, openApp }) => {
  const id = await putLead(company);
  const page = await openApp('deniz');
  await openLead(page);
  await expect(getStepper(page)).toBeVisible();
  await disconnectServer(page);

  await getButton(page, 'Mark as contacted').click();
  await getButton(page, 'Back').click();
  await expect(getLeadRows(page)).toHaveText([/Contacted.*Change queued/]);
  expect((await company.readDocument(`leads/${id}`)).status).toBe('new');

  await reconnectServer(page);
  await expect(getVisibleText(page, 'Change queued')).toBeHidden();
  expect((await company.readDocument(`leads/${id}`)).status).toBe('contacted');
});

test('a note added after an offline cold start survives a restart and is saved once', async ({ company, openApp }) => {
  const id = await putLead(company, {}, { assigneeId: 'deniz' });
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  await waitUntilStored(page, `"id":"${id}"`);
  await disconnectServer(page);

  await page.reload();
  await expect(page.getByRole('alert').filter({ hasText: 'Changes send when you reconnect' })).toBeVisible();
  await getLeadRows(page).click();
  await addNote(page, 'Written on the ferry');
  await waitUntilStored(page, '"text":"Written on the ferry"');
  await page.reload();
  await expect(getVisibleText(page, 'Written on the ferry')).toBeVisible();
  await expect(getVisibleText(page, 'Change queued')).toBeVisible();

  await reconnectServer(page);
  await expect(getVisibleText(page, 'Change queued')).toBeHidden();
  await expect(getVisibleText(page, 'Written on the ferry')).toHaveCount(1);
  expect(await company.readCollection(`leads/${id}/notes`)).toMatchObject([{ text: 'Written on the ferry' }]);
});

test('a lead marked lost offline, but reassigned and won meanwhile, shows both values', async ({
  company,
  openApp,
}) => {
  const id = await putLead(company, {}, { status: 'qualified', assigneeId: 'deniz' });
  const page = await openApp('deniz');
  await openLead(page);
  await getButton(page, 'Mark as won or lost').click();
  await getButton(page, 'Mark as lost').click();
  await disconnectServer(page);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as lost' }).click();
  await addNote(page, 'Chose another supplier');
  await getButton(page, 'Back').click();

  await company.getRef(`leads/${id}`).update({ status: 'won', assigneeId: 'emre' });
  await reconnectServer(page);

  await getLeadRows(page).filter({ hasText: 'Conflict · Review' }).click();
  await expect(page.getByText('StatusYoursLostCurrentWon')).toBeVisible();
  await expect(page.getByText('OwnerYoursYouCurrentEmre Koç')).toBeVisible();
  await expect(getButton(page, 'Keep mine')).toBeHidden();
  await expect.poll(() => company.readCollection(`leads/${id}/notes`)).toHaveLength(1);
  expect(await company.readDocument(`leads/${id}`)).toMatchObject({ status: 'won', assigneeId: 'emre' });

  await getButton(page, 'Discard').click();
  await getButton(page, 'Back').click();
  await expect(getLeadRows(page)).toHaveAccessibleName(/^Gökhan Arslan, Won, Web form/);
});

test('offline, a filter that was never opened and the search use the cached leads', async ({ company, openApp }) => {
  const id = await putLead(company, { name: 'İpek Işık' }, { status: 'contacted', assigneeId: 'emre' });
  await putLead(company, {}, { assigneeId: 'emre' });
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  await waitUntilStored(page, `"id":"${id}"`);
  await disconnectServer(page);

  await page.getByRole('searchbox', { name: 'Search leads' }).fill('gokh');
  await expect(getLeadRows(page)).toHaveText([/Gökhan/]);

  await getButton(page, 'Clear').click();
  await page.getByRole('radio', { name: 'Contacted' }).click();
  await expect(getLeadRows(page)).toHaveText([/İpek/]);
});

test('a list that was never cached says so offline, and loads on reconnecting', async ({ company, openApp }) => {
  await putLead(company);
  const page = await openApp('deniz');
  await disconnectServer(page);
  await openTab(page, 'Leads');
  await expect(getVisibleText(page, 'Not saved on this phone').last()).toBeVisible();

  await reconnectServer(page);

  await expect(getLeadRows(page)).toHaveCount(1);
});

test('a note for a department that the user has left meanwhile keeps its text for review', async ({
  company,
  openApp,
}) => {
  const id = await putLead(company, {}, { assigneeId: 'emre' });
  const page = await openApp('burak');
  await openLead(page);
  await expect(getStepper(page)).toBeVisible();
  await disconnectServer(page);
  await addNote(page, 'Wants lockable doors');
  await getButton(page, 'Back').click();

  await company.putUser('burak', { departmentIds: ['support'] });
  await reconnectServer(page);
  await getButton(page, 'Review').click();

  await expect(getVisibleText(page, 'Wants lockable doors')).toBeVisible();
  expect(await company.readCollection(`leads/${id}/notes`)).toEqual([]);
});
