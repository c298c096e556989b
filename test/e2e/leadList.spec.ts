import { range } from 'es-toolkit';
import { expect, getButton, getVisibleText, openTab, test } from '@test/support/browserTest';
import { putLead } from '@test/support/leads';
import { refuseReads } from '@test/support/refuseReads';
import { getLeadRows, listRowLabels } from '@test/support/leadScreens';

test('a lead arrives live in an empty list, and another department’s does not', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  await expect(getVisibleText(page, 'No leads yet')).toBeVisible();

  await putLead(company, { name: 'Support Visitor', departmentId: 'support' });
  await putLead(company);

  await expect(getLeadRows(page)).toHaveText([/Gökhan Arslan/]);
  await expect(getVisibleText(page, '1 new · 1 in all')).toBeVisible();
});

test('the badge and the overdue order reach beyond the loaded page', async ({ company, openApp }) => {
  await putLead(company, { name: 'Oldest Lead' }, { status: 'contacted', followUpAt: new Date(Date.now() - 60_000) });
  await putLead(company, { departmentId: 'support' });
  for (const index of range(26)) await putLead(company, { name: `Visitor ${index}` });

  const page = await openApp('burak');
  await openTab(page, 'Leads');

  await expect(page.getByRole('tab', { name: 'Leads' })).toContainText('27');
  await expect
    .poll(async () => (await listRowLabels(page)).slice(0, 2))
    .toEqual([expect.stringMatching(/^Oldest Lead, Contacted, Overdue/), expect.stringMatching(/^Visitor 25/)]);
});

test('scrolling reaches leads beyond the first page', async ({ company, openApp }) => {
  await putLead(company, { name: 'Oldest Lead' });
  for (const index of range(26)) await putLead(company, { name: `Visitor ${index}` });
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  await getLeadRows(page, 'Visitor 24').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getLeadRows(page, 'Oldest Lead')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(page.getByRole('tab', { name: 'Leads' })).toContainText('27');
});

test('status, source and search narrow the list', async ({ company, openApp }) => {
  await putLead(company, { name: 'İpek Işık', phone: '+905551112233' }, { status: 'contacted', assigneeId: 'deniz' });
  await putLead(company, { name: 'Éloïse Lecœur', source: 'chatbot' }, { assigneeId: 'emre' });
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  const searchField = page.getByRole('searchbox', { name: 'Search leads' });

  for (const [searchText, expected] of [
    ['ISIK', /İpek/],
    ['lecoeur', /Éloïse/],
    ['0555 111', /İpek/],
    ['eloise', /Éloïse/],
    ['2233', /İpek/],
  ]) {
    await searchField.fill(searchText);
    await expect(getLeadRows(page)).toHaveText([expected]);
  }
  await searchField.clear();

  await page.getByRole('radio', { name: 'Contacted, 1' }).click();
  await expect(getLeadRows(page)).toHaveText([/İpek/]);

  await getButton(page, 'Source, All sources').click();
  await page.getByRole('radio', { name: 'Chatbot' }).click();
  await expect(getVisibleText(page, 'No leads match')).toBeVisible();

  await getButton(page, 'Show all leads').click();
  await expect(getLeadRows(page)).toHaveCount(2);
});

test('a list that failed to load recovers on Retry', async ({ company, openApp }) => {
  await putLead(company);
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'leads');
  await openTab(page, 'Leads');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await getButton(page, 'Retry').click();

  await expect(getLeadRows(page)).toHaveCount(1);
});

test('a second lead with the same number is flagged with the first’s owner', async ({ company, openApp }) => {
  await putLead(company, { name: 'Ayşe Demir', phone: '0555 111 22 33' }, { assigneeId: 'emre' });
  await putLead(company, { name: 'Ayşe', phone: '+905551112233', source: 'chatbot' });
  const page = await openApp('deniz');
  await openTab(page, 'Leads');
  await expect(getLeadRows(page)).toHaveCount(2);

  await getLeadRows(page, 'Ayşe').filter({ hasText: 'Duplicate' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'Possible duplicate' })).toContainText('Assigned to Emre Koç');
});
