import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
  waitUntilStored,
} from '@test/support/browserTest';
import { getComposer, startChat } from '@test/support/chatScreens';
import { putCustomer } from '@test/support/customers';
import { putLead } from '@test/support/leads';
import { refuseReads } from '@test/support/refuseReads';
import { getRow } from '@test/support/team';

const getSearchField = (page) => page.getByRole('searchbox', { name: 'Search', exact: true });
const getSection = (page, name: string) => page.getByRole('region', { name });

async function startSearch(page, searchText: string) {
  await getButton(page, 'Search').click();
  await getSearchField(page).fill(searchText);
}

test('every tab opens search at its prompt, with the field focused', async ({ openApp }) => {
  const page = await openApp('deniz');
  for (const title of ['Calls', 'Chats', 'Leads', 'Customers', 'More']) {
    await openTab(page, title);
    await getButton(page, 'Search').click();
    await expect(getVisibleText(page, 'Find anyone')).toBeVisible();
    await expect(getSearchField(page)).toBeFocused();
    await getButton(page, 'Back').click();
  }
});

test('a search finds customers, teammates, and the department’s leads and open chats', async ({ company, openApp }) => {
  await Promise.all([
    putCustomer(company, { name: 'İpek Işık' }),
    putLead(company, { name: 'Kerem Işık' }),
    putLead(company, { name: 'Tolga Işık', departmentId: 'support' }),
    startChat(company, 'Elif Işık'),
    startChat(company, 'Defne Işık', { messages: [] }),
    company.putUser('oya', { name: 'Oya Işık' }),
  ]);
  await company.getRef('chats/defne').update({ status: 'closed', listRank: 2 });
  const page = await openApp('deniz');

  await startSearch(page, 'ISIK');

  await expect(getSection(page, 'Customers')).toContainText('İpek Işık');
  await expect(getSection(page, 'Leads')).toContainText('Kerem Işık');
  await expect(getSection(page, 'Open chats')).toContainText('Elif Işık');
  await expect(getRow(page, '(Tolga|Defne) Işık')).toHaveCount(0);
  for (const name of ['İpek Işık', 'Kerem Işık', 'Elif Işık']) {
    await getRow(page, name).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await getRow(page, 'Oya Işık').click();
  await expect(getComposer(page)).toBeVisible();
});

test('offline, a search covers what the phone has saved and says so', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openApp('deniz');
  await openTab(page, 'Customers');
  await waitUntilStored(page, 'Ayşe Demir');
  await startSearch(page, 'nobody');
  await expect(getVisibleText(page, 'Check the spelling, or try fewer words.')).toBeVisible();

  await disconnectServer(page);

  await expect(getVisibleText(page, /^Nothing saved on this phone matches/)).toBeVisible();
  await getSearchField(page).fill('2233');
  await expect(getSection(page, 'Customers')).toContainText('Ayşe Demir');
});

test('a failed search is not reported as no match, and recovers on Retry', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'customers');
  await startSearch(page, 'ayse');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await getButton(page, 'Retry').click();

  await expect(getRow(page, 'Ayşe Demir')).toBeVisible();
});
